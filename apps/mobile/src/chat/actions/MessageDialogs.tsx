import { ActionSheet, type SheetAction } from '@branchlight/design';
import type { ReactElement } from 'react';

import type { Message } from '../../api/schema';
import { ReportSheet } from '../../feedback/ReportSheet';
import { SaveToMemorySheet } from '../../memory/SaveToMemorySheet';
import { getUncitedContent } from '../../merge/getUncitedContent';
import type { ConversationTree } from '../../messages/conversationTree';
import { getMessagePreview } from '../../messages/messageText';
import { useMessageCommands, type MessageDialog } from './messageCommands';
import { RegenerateSheet } from './RegenerateSheet';
import { TextSelectionSheet } from './TextSelectionSheet';
import { useTextActions } from './useTextActions';
import { useTreeActions } from './useTreeActions';

interface MessageDialogsProps {
  tree: ConversationTree;
  message: Message;
  /** Null while every dialog is closed. */
  openType: MessageDialog['type'] | null;
  onClose: () => void;
}

/** One set of sheets serves every row. */
export function MessageDialogs({
  tree,
  message,
  openType,
  onClose,
}: MessageDialogsProps): ReactElement {
  const isReply = message.role !== 'user';
  const text = getUncitedContent(tree, message);
  const treeActions = useTreeActions(tree, message);
  const textActions = useTextActions(message, text);
  const { openDialog } = useMessageCommands();
  const reportAction: SheetAction = {
    label: 'Report',
    icon: 'flag-outline',
    onPress: () => openDialog({ type: 'report', messageId: message.id }),
  };

  return (
    <>
      <ActionSheet
        isOpen={openType === 'actions'}
        title={isReply ? 'Reply' : 'Your message'}
        subtitle={getMessagePreview(message)}
        featuredActions={treeActions}
        actions={isReply ? [...textActions, reportAction] : textActions}
        onClose={onClose}
      />
      <RegenerateSheet isOpen={openType === 'regenerate'} message={message} onClose={onClose} />
      <TextSelectionSheet
        isOpen={openType === 'selectText'}
        text={text}
        isMarkdown={isReply}
        onClose={onClose}
      />
      <SaveToMemorySheet
        message={openType === 'saveToMemory' ? message : null}
        conversationTitle={tree.conversation?.title ?? ''}
        onClose={onClose}
      />
      <ReportSheet replyId={openType === 'report' ? message.id : null} onClose={onClose} />
    </>
  );
}
