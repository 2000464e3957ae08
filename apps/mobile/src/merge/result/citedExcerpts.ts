import type { MergeJob } from '../../api/schema';
import type { ConversationTree } from '../../messages/conversationTree';
import { describeSource, type SourceDescription } from '../describeSource';

export interface CitedExcerpt {
  excerptNumber: number;
  sourceMessageId: string;
  text: string;
  source: SourceDescription;
}

export function getCitedExcerpts(tree: ConversationTree, job: MergeJob): CitedExcerpt[] {
  return job.sourceMessageIds.map((sourceMessageId, index) => ({
    excerptNumber: index + 1,
    sourceMessageId,
    text: job.excerpts[index] ?? '',
    source: describeSource(tree, sourceMessageId),
  }));
}
