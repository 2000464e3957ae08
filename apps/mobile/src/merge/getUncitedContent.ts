import { removeCitations } from '@branchlight/design/markdown';

import type { Message } from '../api/schema';
import type { ConversationTree } from '../messages/conversationTree';
import { findMergeJob } from './findMergeJob';

/** Returns a message's Markdown without the citations that only have a meaning inside it. */
export function getUncitedContent(tree: ConversationTree, message: Message): string {
  return findMergeJob(tree, message) ? removeCitations(message.content) : message.content;
}
