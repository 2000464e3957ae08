import { getBranchTone, type Tone } from '@branchlight/design';

import type { ConversationTree } from '../messages/conversationTree';

export interface SourceDescription {
  author: string;
  branchName: string;
  tone: Tone;
}

/** Names the author and the branch of the message that an excerpt was taken from. */
export function describeSource(tree: ConversationTree, messageId: string): SourceDescription {
  const message = tree.messagesById.get(messageId);
  const branch = message && tree.branchesById.get(message.branchId);
  if (!message || !branch) {
    return {
      author: 'Source',
      branchName: tree.isComplete ? 'Deleted' : 'Not downloaded',
      tone: 'neutral',
    };
  }

  const author = message.role === 'user' ? 'You' : (message.modelLabel ?? 'Assistant');
  const isNamedAfterModel = branch.origin === 'compare' && branch.name.startsWith(author);
  return {
    author,
    branchName: isNamedAfterModel ? 'Compared' : branch.name,
    tone: getBranchTone(branch.colorIndex),
  };
}
