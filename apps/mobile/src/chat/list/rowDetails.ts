import type { Branch, MergeJob, Message } from '../../api/schema';
import { getUndecidedGroups } from '../../compare/comparisonSelectors';
import { findMergeJob } from '../../merge/findMergeJob';
import type { ConversationTree } from '../../messages/conversationTree';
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
}

export function getRowDetails(tree: ConversationTree, message: Message): RowDetails {
  const siblings = getSiblings(tree, message);
  const siblingIndex = siblings.indexOf(message);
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
    previousSiblingId: siblings[siblingIndex - 1]?.id,
    nextSiblingId: siblings[siblingIndex + 1]?.id,
  };
}
