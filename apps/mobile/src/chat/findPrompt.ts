import type { Message } from '../api/schema';
import { findMergeJob } from '../merge/findMergeJob';
import type { ConversationTree } from '../messages/conversationTree';
import { findMessage } from '../messages/treeTraversal';

/** Returns the prompt that `reply` answers. A merged reply answers none, whatever its parent is. */
export function findPrompt(tree: ConversationTree, reply: Message): Message | undefined {
  const parent = findMessage(tree, reply.parentId);
  return parent?.role === 'user' && !findMergeJob(tree, reply) ? parent : undefined;
}
