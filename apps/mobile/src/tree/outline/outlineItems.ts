import type { Branch, Message } from '../../api/schema';
import { findMessage } from '../../messages/treeTraversal';
import type { TreeModel } from '../treeModel';

export type OutlineItem =
  | { type: 'branch'; id: string; branch: Branch; messageCount: number }
  | { type: 'message'; id: string; message: Message };

/** Lists each branch in creation order, followed by its own messages from first to last. */
export function buildOutlineItems(model: TreeModel): OutlineItem[] {
  return model.tree.branches.flatMap((branch): OutlineItem[] => {
    const messages = getBranchMessages(model, branch.id);
    return [
      { type: 'branch', id: branch.id, branch, messageCount: messages.length },
      ...messages.map((message) => ({ type: 'message' as const, id: message.id, message })),
    ];
  });
}

function getBranchMessages({ tree, leavesByBranchId }: TreeModel, branchId: string): Message[] {
  const messages: Message[] = [];
  let message = leavesByBranchId.get(branchId);
  while (message?.branchId === branchId) {
    messages.push(message);
    message = findMessage(tree, message.parentId);
  }
  return messages.reverse();
}
