import { useMemo, useState, type ReactElement } from 'react';

import type { Branch, Message } from '../api/schema';
import type { ConversationTree } from '../messages/conversationTree';
import { useNativeServices } from '../native/NativeServicesProvider';
import { BranchMenu } from './BranchMenu';
import { TreeGraph } from './graph/TreeGraph';
import { TreeOutline } from './outline/TreeOutline';
import { buildTreeModel, type TreeActions } from './treeModel';

interface TreeExplorerProps {
  /** Has at least one message. */
  tree: ConversationTree;
  isOutline: boolean;
  onOpenMessage: (message: Message) => void;
}

export function TreeExplorer({ tree, isOutline, onOpenMessage }: TreeExplorerProps): ReactElement {
  const { haptics } = useNativeServices();
  const model = useMemo(() => buildTreeModel(tree), [tree]);
  const [menu, setMenu] = useState<{ branch: Branch; isOpen: boolean }>();

  const actions = useMemo(
    (): TreeActions => ({
      onOpenMessage,
      onShowBranchMenu(branchId) {
        const branch = tree.branchesById.get(branchId);
        haptics.playEffect('longPress');
        setMenu(branch && { branch, isOpen: true });
      },
    }),
    [haptics, onOpenMessage, tree],
  );

  function openBranch(branch: Branch): void {
    const leaf = model.leavesByBranchId.get(branch.id);
    if (leaf) {
      onOpenMessage(leaf);
    }
  }

  return (
    <>
      {isOutline ? (
        <TreeOutline model={model} actions={actions} />
      ) : (
        <TreeGraph model={model} actions={actions} />
      )}
      {menu && (
        <BranchMenu
          {...menu}
          tree={tree}
          onOpenBranch={() => openBranch(menu.branch)}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
}
