import type { Branch, Conversation, Message } from '../api/schema';
import type { PendingEdit } from '../offline/editQueue';
import { mergeMessages, type ConversationSnapshot } from './conversationSnapshot';
import { indexMessages, type MessageIndex } from './messageIndex';
import { findMessage, getBranchLeaf, getBranchRemoval, getChildren } from './treeTraversal';

/** A conversation as the user sees it: the snapshot, indexed, with unconfirmed changes applied. */
export type ConversationTree = MessageIndex &
  Omit<ConversationSnapshot, 'conversation' | 'revision'> & {
    /** Null until the server has accepted the first prompt. */
    conversation: Conversation | null;
    branchesById: ReadonlyMap<string, Branch>;
    /** False while older messages or other branches are still downloading. */
    isComplete: boolean;
  };

const NEW_CONVERSATION = {
  conversation: null,
  messages: [],
  branches: [],
  compareGroups: [],
  mergeJobs: [],
  activeLeafId: null,
  revision: 0,
};

/** `snapshot` is undefined for a conversation that exists only on this device. */
export function buildConversationTree(
  snapshot: ConversationSnapshot | undefined,
  pendingEdits: PendingEdit[] = [],
  pendingMessages: Message[] = [],
): ConversationTree {
  const { revision, ...records } = snapshot
    ? pendingEdits.reduce(applyPendingEdit, snapshot)
    : NEW_CONVERSATION;
  const messages = mergeMessages(records.messages, pendingMessages);

  return {
    ...records,
    ...indexMessages(messages),
    messages,
    branchesById: new Map(records.branches.map((branch) => [branch.id, branch])),
    activeLeafId: pendingMessages.at(-1)?.id ?? records.activeLeafId,
    isComplete: revision !== null,
  };
}

function applyPendingEdit(snapshot: ConversationSnapshot, edit: PendingEdit): ConversationSnapshot {
  if (!('conversationId' in edit) || edit.conversationId !== snapshot.conversation.id) {
    return snapshot;
  }
  switch (edit.type) {
    case 'renameConversation':
      return { ...snapshot, conversation: { ...snapshot.conversation, title: edit.title } };
    case 'renameBranch':
      return {
        ...snapshot,
        branches: snapshot.branches.map((branch) =>
          branch.id === edit.branchId ? { ...branch, name: edit.name } : branch,
        ),
      };
    case 'deleteBranch':
      return removeBranch(snapshot, edit.branchId);
    case 'deleteConversation':
      return snapshot;
  }
}

function removeBranch(snapshot: ConversationSnapshot, branchId: string): ConversationSnapshot {
  const branch = snapshot.branches.find(({ id }) => id === branchId);
  if (!branch) {
    return snapshot;
  }
  const { messageIds, branchIds } = getBranchRemoval(indexMessages(snapshot.messages), branchId);
  const isRemoved = (messageId: string | null): boolean => messageIds.has(messageId ?? '');
  const messages = snapshot.messages.filter(({ id }) => !isRemoved(id));

  return {
    ...snapshot,
    messages,
    branches: snapshot.branches.filter(({ id }) => !branchIds.has(id)),
    compareGroups: snapshot.compareGroups.map((group) =>
      isRemoved(group.keptMessageId) ? { ...group, keptMessageId: null } : group,
    ),
    activeLeafId: isRemoved(snapshot.activeLeafId)
      ? findSurvivingLeafId(indexMessages(messages), branch)
      : snapshot.activeLeafId,
  };
}

/** Returns the end of the branch that `removedBranch` forked from, or of the root branch. */
function findSurvivingLeafId(index: MessageIndex, removedBranch: Branch): string | null {
  const start = findMessage(index, removedBranch.forkMessageId) ?? getChildren(index, null)[0];
  return start ? getBranchLeaf(index, start).id : null;
}
