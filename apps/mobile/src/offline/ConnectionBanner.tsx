import { Banner, formatCount } from '@branchlight/design';
import type { ReactNode } from 'react';

import { usePendingEdits } from './editQueue';
import { useConnectionStatus } from './useConnectionStatus';

const BANNER_TITLES = { offline: 'Offline', unreachable: 'Can’t reach Branchlight' };

export function ConnectionBanner(): ReactNode {
  const status = useConnectionStatus();
  const editCount = usePendingEdits().length;

  if (status === 'online') {
    return null;
  }
  const message =
    editCount > 0 ? `${formatCount(editCount, 'change')} will sync later` : 'Showing saved content';
  return <Banner variant="strip" title={BANNER_TITLES[status]} message={message} />;
}
