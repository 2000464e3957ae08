import {
  ActionSheet,
  ConfirmationDialog,
  formatCount,
  TextInputDialog,
  type SheetAction,
} from '@branchlight/design';
import type { ReactNode } from 'react';

import { useQueueEdit } from '../offline/editQueue';
import { ShareConversationSheet } from '../transfer/export/ShareConversationSheet';
import type { ConversationActions } from './useConversationActions';

interface ConversationDialogsProps extends ConversationActions {
  /** Header actions that do not fit the screen. The menu lists them first. */
  overflowActions?: SheetAction[];
}

const MAX_TITLE_LENGTH = 80;

export function ConversationDialogs({
  activeAction,
  conversation,
  startAction,
  endAction,
  overflowActions = [],
}: ConversationDialogsProps): ReactNode {
  const queueEdit = useQueueEdit();

  if (conversation === null) {
    return null;
  }
  const { id: conversationId, title, branchCount } = conversation;

  function deleteConversation(): void {
    queueEdit({ type: 'deleteConversation', conversationId });
    endAction();
  }

  return (
    <>
      <ActionSheet
        isOpen={activeAction === 'showMenu'}
        title={title}
        actions={[
          ...overflowActions,
          {
            label: 'Share',
            icon: 'export-variant',
            onPress: () => startAction('share', conversation),
          },
          {
            label: 'Rename',
            icon: 'pencil-outline',
            onPress: () => startAction('rename', conversation),
          },
          {
            label: 'Delete',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => startAction('delete', conversation),
          },
        ]}
        onClose={endAction}
      />
      <ShareConversationSheet
        conversation={conversation}
        isOpen={activeAction === 'share'}
        onClose={endAction}
      />
      <TextInputDialog
        isOpen={activeAction === 'rename'}
        title="Rename chat"
        label="Title"
        initialValue={title}
        characterLimit={MAX_TITLE_LENGTH}
        onSubmit={(newTitle) =>
          queueEdit({ type: 'renameConversation', conversationId, title: newTitle })
        }
        onClose={endAction}
      />
      <ConfirmationDialog
        isOpen={activeAction === 'delete'}
        title="Delete this chat?"
        message={`“${title}” and its ${formatCount(branchCount, 'branch', 'branches')} will be deleted. This can’t be undone.`}
        confirmLabel="Delete chat"
        isDestructive
        onConfirm={deleteConversation}
        onClose={endAction}
      />
    </>
  );
}
