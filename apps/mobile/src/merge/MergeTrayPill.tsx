import { Chip } from '@branchlight/design';
import type { ReactNode } from 'react';

import type { ConversationTree } from '../messages/conversationTree';
import { useStackNavigation } from '../navigation/routes';
import { useMergeTray } from './useMergeTray';

interface MergeTrayPillProps {
  conversationId: string;
  tree: ConversationTree;
  /** Shows only the count, for a header. */
  isCompact?: boolean;
}

export function MergeTrayPill({ conversationId, tree, isCompact }: MergeTrayPillProps): ReactNode {
  const navigation = useStackNavigation();
  const { excerpts, droppedCount } = useMergeTray(conversationId, tree);
  if (excerpts.length + droppedCount === 0) {
    return null;
  }

  const label = `${excerpts.length} in merge tray`;
  return (
    <Chip
      label={isCompact ? String(excerpts.length) : label}
      aria-label={label}
      tone="purple"
      icon={droppedCount > 0 ? 'tray-alert' : 'tray-full'}
      trailingIcon="chevron-right"
      onPress={() => navigation.navigate('MergeTray', { conversationId })}
    />
  );
}
