import type { SheetAction } from '@branchlight/design';

import type { Message } from '../../api/schema';
import { useDraftAttachments } from '../../attachments/useDraftAttachments';
import { canExcerptMessage } from '../../merge/canExcerptMessage';
import type { ConversationTree } from '../../messages/conversationTree';
import { usePromptDraftActions } from '../../messages/sending/usePromptDraft';
import { useStackNavigation } from '../../navigation/routes';
import { useConnectionStatus } from '../../offline/useConnectionStatus';
import { findPrompt } from '../findPrompt';
import { useMessageCommands } from './messageCommands';

/** Returns the actions that grow the tree from `message`. */
export function useTreeActions(tree: ConversationTree, message: Message): SheetAction[] {
  const { id: messageId, conversationId } = message;
  const navigation = useStackNavigation();
  const { openDialog, setComposerTarget } = useMessageCommands();
  const editedText = usePromptDraftActions(messageId);
  const editedAttachments = useDraftAttachments(messageId);
  const disabled = useConnectionStatus() !== 'online';
  const isPrompt = message.role === 'user';
  const prompt = isPrompt ? message : findPrompt(tree, message);

  function startEdit(): void {
    editedText.setText(editedText.getText() || message.content);
    editedAttachments.clear();
    editedAttachments.restore(message.attachments);
    setComposerTarget({ type: 'edit', messageId });
  }

  const actions: (SheetAction | false)[] = [
    {
      label: 'Branch from here',
      icon: 'source-branch',
      tone: 'accent',
      disabled,
      onPress: () => setComposerTarget({ type: 'branch', messageId }),
    },
    prompt !== undefined && {
      label: 'Compare models',
      icon: 'view-column-outline',
      tone: 'blue',
      disabled,
      onPress: () =>
        navigation.navigate('CompareSetup', { conversationId, promptMessageId: prompt.id }),
    },
    canExcerptMessage(message) && {
      label: 'Add to merge tray',
      icon: 'tray-plus',
      tone: 'purple',
      onPress: () => navigation.navigate('ExcerptPicker', { conversationId, messageId }),
    },
    isPrompt && { label: 'Edit', icon: 'pencil-outline', disabled, onPress: startEdit },
    !isPrompt &&
      prompt !== undefined && {
        label: 'Regenerate',
        icon: 'refresh',
        disabled,
        onPress: () => openDialog({ type: 'regenerate', messageId }),
      },
  ];
  return actions.filter((action) => action !== false);
}
