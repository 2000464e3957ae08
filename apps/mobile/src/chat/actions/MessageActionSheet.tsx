import { ActionSheet, type SheetAction } from '@branchlight/design';
import type { ReactElement } from 'react';

import type { Message } from '../../api/schema';
import { getUncitedContent } from '../../merge/getUncitedContent';
import type { ConversationTree } from '../../messages/conversationTree';
import { getMessagePreview } from '../../messages/messageText';
import { useMessageCommands } from './messageCommands';
import { useTextActions } from './useTextActions';
import { useTreeActions } from './useTreeActions';

interface MessageActionSheetProps {
  tree: ConversationTree;
  message: Message;
  isOpen: boolean;
  onClose: () => void;
}

export function MessageActionSheet({
  tree,
  message,
  ...sheetProps
}: MessageActionSheetProps): ReactElement {
  const isReply = message.role !== 'user';
  const treeActions = useTreeActions(tree, message);
  const textActions = useTextActions(message, getUncitedContent(tree, message));
  const { openDialog } = useMessageCommands();
  const reportAction: SheetAction = {
    label: 'Report',
    icon: 'flag-outline',
    onPress: () => openDialog({ type: 'report', messageId: message.id }),
  };

  return (
    <ActionSheet
      {...sheetProps}
      title={isReply ? 'Reply' : 'Your message'}
      subtitle={getMessagePreview(message)}
      featuredActions={treeActions}
      actions={isReply ? [...textActions, reportAction] : textActions}
    />
  );
}
