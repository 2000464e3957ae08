import { formatCount, type Tone } from '@branchlight/design';

import type { CompareGroup, Message } from '../api/schema';
import { formatCredits } from '../billing/formatCredits';
import { describeSource } from '../merge/describeSource';
import type { ConversationTree } from '../messages/conversationTree';
import { isReplyRunning } from '../messages/replyStatus';
import { getChildren } from '../messages/treeTraversal';

export interface Answer {
  reply: Message;
  /** The model's label. While the comparison is blind, the server sends a letter in its place. */
  name: string;
  tone: Tone;
}

export interface Comparison {
  group: CompareGroup;
  prompt: Message;
  /** In column order. */
  answers: Answer[];
}

function getAnswers(tree: ConversationTree, group: CompareGroup): Answer[] {
  const getColumnIndex = (reply: Message): number => group.modelIds.indexOf(reply.modelId ?? '');
  return getChildren(tree, group.promptMessageId)
    .filter((reply) => reply.compareGroupId === group.id)
    .sort((first, second) => getColumnIndex(first) - getColumnIndex(second))
    .map((reply) => {
      const { author, tone } = describeSource(tree, reply.id);
      return { reply, name: author, tone };
    });
}

/** Returns `undefined` if the prompt or all of the answers were deleted. */
export function findComparison(tree: ConversationTree, groupId: string): Comparison | undefined {
  const group = tree.compareGroups.find(({ id }) => id === groupId);
  const prompt = group && tree.messagesById.get(group.promptMessageId);
  const answers = group ? getAnswers(tree, group) : [];
  return group && prompt && answers.length > 0 ? { group, prompt, answers } : undefined;
}

/** Returns the comparisons of a prompt in which no answer has been kept. */
export function getUndecidedGroups(tree: ConversationTree, promptId: string): CompareGroup[] {
  return tree.compareGroups.filter(
    (group) => group.promptMessageId === promptId && group.keptMessageId === null,
  );
}

/** Returns a line such as "3 models · 11 credits". A blind comparison has no visible cost. */
export function summarizeComparison({ group, answers }: Comparison): string {
  const modelCount = formatCount(answers.length, 'model');
  const runningCount = answers.filter(({ reply }) => isReplyRunning(reply)).length;
  if (runningCount > 0) {
    return `${modelCount} · ${runningCount} writing`;
  }
  if (group.isBlind) {
    return `${modelCount} · Names hidden`;
  }
  const totalCredits = answers.reduce((sum, { reply }) => sum + reply.creditsCharged, 0);
  return totalCredits > 0 ? `${modelCount} · ${formatCredits(totalCredits)}` : modelCount;
}
