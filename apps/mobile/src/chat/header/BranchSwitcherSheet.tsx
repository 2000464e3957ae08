import { Button, getBranchTone, IconTile, ListRow, Sheet, formatCount } from '@branchlight/design';
import type { ReactElement, ReactNode } from 'react';

import type { Branch } from '../../api/schema';
import { skipRendersWhileClosed } from '../../common/skipRendersWhileClosed';
import type { ConversationTree } from '../../messages/conversationTree';
import { getMessagePreview } from '../../messages/messageText';
import { getBranchLeaves } from '../../messages/treeTraversal';
import { useStackNavigation } from '../../navigation/routes';
import { useOpenBranch } from '../useOpenBranch';

interface BranchRowsProps {
  conversationId: string;
  tree: ConversationTree;
  activeBranch: Branch | undefined;
  onClose: () => void;
}

interface BranchSwitcherSheetProps extends BranchRowsProps {
  isOpen: boolean;
}

/** The sheet is not virtualised. Older branches are reached through the tree. */
const MAX_RECENT_BRANCH_COUNT = 40;

const ORIGIN_ICONS = {
  manual: 'source-branch',
  compare: 'view-column-outline',
  merge: 'call-merge',
} as const;

export const BranchSwitcherSheet = skipRendersWhileClosed(function BranchSwitcherSheet({
  isOpen,
  ...rowsProps
}: BranchSwitcherSheetProps): ReactElement {
  const { conversationId, tree, onClose } = rowsProps;
  const navigation = useStackNavigation();

  function openTree(): void {
    onClose();
    navigation.navigate('Tree', { conversationId });
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Branches"
      subtitle={`${formatCount(tree.branches.length, 'branch', 'branches')} in this chat`}
      isEdgeToEdge
      footer={<Button label="See them all in the tree" variant="secondary" onPress={openTree} />}
      onClose={onClose}
    >
      <BranchRows {...rowsProps} />
    </Sheet>
  );
});

function BranchRows({ conversationId, tree, activeBranch, onClose }: BranchRowsProps): ReactNode {
  const navigation = useStackNavigation();
  const openBranch = useOpenBranch(conversationId);
  const leaves = getBranchLeaves(tree);
  const firstRecentIndex = tree.branches.length - MAX_RECENT_BRANCH_COUNT;

  function selectLeaf(leafId: string): void {
    onClose();
    openBranch(leafId);
    navigation.setParams({ focusMessageId: leafId });
  }

  return tree.branches.map((branch, index) => {
    const leaf = leaves.get(branch.id);
    const isListed = index >= firstRecentIndex || branch.isRoot || branch === activeBranch;
    return (
      leaf &&
      isListed && (
        <ListRow
          key={branch.id}
          title={branch.name}
          subtitle={getMessagePreview(leaf)}
          subtitleLineCount={1}
          leading={
            <IconTile icon={ORIGIN_ICONS[branch.origin]} tone={getBranchTone(branch.colorIndex)} />
          }
          isSelected={branch === activeBranch}
          onPress={() => selectLeaf(leaf.id)}
        />
      )
    );
  });
}
