import { useMemo } from 'react';

import type { Message } from '../../api/schema';
import type { ConversationTree } from '../../messages/conversationTree';
import { findMessage } from '../../messages/treeTraversal';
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
  const targetMessage = findMessage(tree, target?.messageId ?? null);
  const leaf = findMessage(tree, tree.activeLeafId);
  const isEdit = target?.type === 'edit';
  const { activeLeafId } = tree;

  return useMemo(() => {
    if (!targetMessage) {
      return {
        type: 'continue',
        parentId: activeLeafId,
        lastMessage: leaf,
        draftKey: conversationId,
      };
    }
    const { id, parentId } = targetMessage;
    return isEdit
      ? { type: 'edit', parentId, lastMessage: targetMessage, draftKey: id }
      : { type: 'branch', parentId: id, lastMessage: targetMessage, draftKey: conversationId };
  }, [conversationId, activeLeafId, leaf, targetMessage, isEdit]);
}
