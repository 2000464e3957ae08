import type { MergeJob, Message } from '../api/schema';
import type { ConversationTree } from '../messages/conversationTree';

/** Returns the merge that produced `message`, if one did. */
export function findMergeJob(tree: ConversationTree, message: Message): MergeJob | undefined {
  return tree.mergeJobs.find((job) => job.resultMessageId === message.id);
}
