import { mayHaveFormula } from '@branchlight/design/markdown';

import type { Branch, MergeJob, Message } from '../../api/schema';
import { getUndecidedGroups } from '../../compare/comparisonSelectors';
import { findMergeJob } from '../../merge/findMergeJob';
import type { ConversationTree } from '../../messages/conversationTree';
import { hasLinkDefinition } from '../../messages/reply/hasLinkDefinition';
import { isReplyRunning } from '../../messages/replyStatus';
import { getSiblings } from '../../messages/treeTraversal';
import { findPrompt } from '../findPrompt';

/**
 * What a row needs from the rest of the tree. Each value is a primitive or a record that keeps its
 * identity, so a change elsewhere in the tree does not render the row.
 */
export interface RowDetails {
  /** Undefined until the server has accepted the message. */
  branch: Branch | undefined;
  mergeJob: MergeJob | undefined;
  /** Given only to rows that show other messages: a merge's sources or a comparison's answers. */
  tree: ConversationTree | undefined;
  isBlind: boolean;
  canRegenerate: boolean;
  isActiveLeaf: boolean;
  siblingIndex: number;
  siblingCount: number;
  previousSiblingId: string | undefined;
  nextSiblingId: string | undefined;
  /** The adjacent siblings whose text the row can render before a switch. */
  prerenderedPreviousReply: Message | undefined;
  prerenderedNextReply: Message | undefined;
}

export function getRowDetails(tree: ConversationTree, message: Message): RowDetails {
  const siblings = getSiblings(tree, message);
  const siblingIndex = siblings.indexOf(message);
  const previousSibling = siblings[siblingIndex - 1];
  const nextSibling = siblings[siblingIndex + 1];
  const mergeJob = findMergeJob(tree, message);
  return {
    branch: tree.branchesById.get(message.branchId),
    mergeJob,
    tree: mergeJob || getUndecidedGroups(tree, message.id).length > 0 ? tree : undefined,
    isBlind: tree.compareGroups.some(({ id, isBlind }) => isBlind && id === message.compareGroupId),
    canRegenerate: findPrompt(tree, message) !== undefined,
    isActiveLeaf: message.id === tree.activeLeafId,
    siblingIndex,
    siblingCount: siblings.length,
    previousSiblingId: previousSibling?.id,
    nextSiblingId: nextSibling?.id,
    prerenderedPreviousReply: canPrerender(tree, previousSibling) ? previousSibling : undefined,
    prerenderedNextReply: canPrerender(tree, nextSibling) ? nextSibling : undefined,
  };
}

/**
 * The text must be final, and its first screen must not depend on a merge or on later text. A
 * formula would load MathJax, which blocks the thread.
 */
function canPrerender(tree: ConversationTree, message: Message | undefined): boolean {
  return (
    message?.role === 'assistant' &&
    message.status !== 'failed' &&
    !isReplyRunning(message) &&
    !findMergeJob(tree, message) &&
    !hasLinkDefinition(message.content) &&
    !mayHaveFormula(message.content)
  );
}
