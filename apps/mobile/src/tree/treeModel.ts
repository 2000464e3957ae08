import { getBranchTone, type Tone } from '@branchlight/design';

import type { Message } from '../api/schema';
import type { ConversationTree } from '../messages/conversationTree';
import { getBranchLeaves, getPath } from '../messages/treeTraversal';

/** A conversation, with the lookups that both the graph and the outline need. */
export interface TreeModel {
  tree: ConversationTree;
  activeBranchId: string | undefined;
  activePathIds: ReadonlySet<string>;
  leavesByBranchId: ReadonlyMap<string, Message>;
}

export interface TreeActions {
  onOpenMessage: (message: Message) => void;
  onShowBranchMenu: (branchId: string) => void;
}

export function buildTreeModel(tree: ConversationTree): TreeModel {
  const activePath = getPath(tree, tree.activeLeafId);
  return {
    tree,
    activeBranchId: activePath.at(-1)?.branchId,
    activePathIds: new Set(activePath.map((message) => message.id)),
    leavesByBranchId: getBranchLeaves(tree),
  };
}

export function getMessageTone({ tree }: TreeModel, message: Message): Tone {
  return getBranchTone(tree.branchesById.get(message.branchId)?.colorIndex ?? 0);
}
