import type { Message } from '../../api/schema';
import type { ConversationTree } from '../../messages/conversationTree';
import { useComposerOption, type ComposerTarget } from './composerStore';

/** Where the next prompt will be added to the tree. */
export interface PromptPosition {
  type: 'continue' | ComposerTarget['type'];
  parentId: string | null;
  /** The last message that the list shows. It is the target when branching or editing. */
  lastMessage: Message | undefined;
  /** An edit has a draft of its own, so that it never replaces the conversation's. */
  draftKey: string;
}

/** A target whose message has been deleted is ignored. */
export function usePromptPosition(conversationId: string, tree: ConversationTree): PromptPosition {
  const target = useComposerOption(conversationId, 'target');
  const message = target && tree.messagesById.get(target.messageId);
  if (!message) {
    const lastMessage = tree.messagesById.get(tree.activeLeafId ?? '');
    return { type: 'continue', parentId: tree.activeLeafId, lastMessage, draftKey: conversationId };
  }
  return target.type === 'edit'
    ? { type: 'edit', parentId: message.parentId, lastMessage: message, draftKey: message.id }
    : { type: 'branch', parentId: message.id, lastMessage: message, draftKey: conversationId };
}
