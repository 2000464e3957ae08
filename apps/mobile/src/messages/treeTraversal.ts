// These functions iterate instead of recursing, because a path can be thousands of messages deep.
import type { Message } from '../api/schema';
import type { MessageIndex } from './messageIndex';

export interface BranchRemoval {
  messageIds: ReadonlySet<string>;
  /** Includes the deleted branch itself. */
  branchIds: ReadonlySet<string>;
}

/** Returns the messages from the root, or the oldest downloaded ancestor, to `leafId`. */
export function getPath(index: MessageIndex, leafId: string | null): Message[] {
  const path: Message[] = [];
  let message = findMessage(index, leafId);
  while (message) {
    path.push(message);
    message = findMessage(index, message.parentId);
  }
  return path.reverse();
}

export function findMessage(index: MessageIndex, messageId: string | null): Message | undefined {
  return messageId === null ? undefined : index.messagesById.get(messageId);
}

export function getChildren(index: MessageIndex, parentId: string | null): readonly Message[] {
  return index.childrenByParentId.get(parentId) ?? [];
}

/** Returns the children of `message`'s parent, including `message`. */
export function getSiblings(index: MessageIndex, message: Message): readonly Message[] {
  return getChildren(index, message.parentId);
}

/** Returns the last message of the branch that `message` is on. */
export function getBranchLeaf(index: MessageIndex, message: Message): Message {
  let leaf = message;
  let successor = findBranchSuccessor(index, leaf);
  while (successor) {
    leaf = successor;
    successor = findBranchSuccessor(index, leaf);
  }
  return leaf;
}

/** Returns the last message of each branch, keyed by branch id. */
export function getBranchLeaves(index: MessageIndex): Map<string, Message> {
  const leaves = new Map<string, Message>();
  for (const message of index.messagesById.values()) {
    if (!findBranchSuccessor(index, message)) {
      leaves.set(message.branchId, message);
    }
  }
  return leaves;
}

/** Returns what deleting `branchId` removes: its messages and every branch below them. */
export function getBranchRemoval(index: MessageIndex, branchId: string): BranchRemoval {
  const messageIds = new Set<string>();
  const branchIds = new Set([branchId]);
  const stack = [...index.messagesById.values()].filter((message) => message.branchId === branchId);
  for (let message = stack.pop(); message; message = stack.pop()) {
    if (!messageIds.has(message.id)) {
      messageIds.add(message.id);
      branchIds.add(message.branchId);
      stack.push(...getChildren(index, message.id));
    }
  }
  return { messageIds, branchIds };
}

function findBranchSuccessor(index: MessageIndex, message: Message): Message | undefined {
  return getChildren(index, message.id).find((child) => child.branchId === message.branchId);
}
