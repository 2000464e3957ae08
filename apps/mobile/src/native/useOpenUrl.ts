import { showToast } from '@branchlight/design';
import { useCallback } from 'react';

import { useNativeServices } from './NativeServicesProvider';

/** Returns a function that opens a URL in another app, and reports when none can open it. */
export function useOpenUrl(): (url: string) => void {
  const { links } = useNativeServices();
  return useCallback(
    (url) => {
      links.openUrl(url).catch(() => showToast({ type: 'error', title: 'Couldn’t open the link' }));
    },
    [links],
  );
}
