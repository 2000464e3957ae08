import {
  ActionSheet,
  ConfirmationDialog,
  formatCount,
  TextInputDialog,
  type SheetAction,
} from '@branchlight/design';
import { useState, type ReactElement } from 'react';

import type { Branch } from '../api/schema';
import type { ConversationTree } from '../messages/conversationTree';
import { getBranchRemoval } from '../messages/treeTraversal';
import { useQueueEdit } from '../offline/editQueue';

interface BranchMenuProps {
  tree: ConversationTree;
  branch: Branch;
  isOpen: boolean;
  onOpenBranch: () => void;
  onClose: () => void;
}

const MAX_BRANCH_NAME_LENGTH = 40;

/** A branch's actions, with the dialogs that they open. Its edits also work offline. */
export function BranchMenu({
  tree,
  branch,
  isOpen,
  onOpenBranch,
  onClose,
}: BranchMenuProps): ReactElement {
  const queueEdit = useQueueEdit();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const target = { conversationId: branch.conversationId, branchId: branch.id };

  const actions: SheetAction[] = [
    { label: 'Open branch', icon: 'chat-outline', onPress: onOpenBranch },
    { label: 'Rename branch', icon: 'pencil-outline', onPress: () => setDialog('rename') },
    {
      label: 'Delete branch',
      icon: 'trash-can-outline',
      description: branch.isRoot ? 'To remove the first branch, delete the chat' : undefined,
      isDestructive: true,
      disabled: branch.isRoot,
      onPress: () => setDialog('delete'),
    },
  ];

  function deleteBranch(): void {
    queueEdit({ type: 'deleteBranch', ...target });
    setDialog(null);
  }

  return (
    <>
      <ActionSheet isOpen={isOpen} title={branch.name} actions={actions} onClose={onClose} />
      <TextInputDialog
        isOpen={dialog === 'rename'}
        title="Rename branch"
        label="Name"
        initialValue={branch.name}
        characterLimit={MAX_BRANCH_NAME_LENGTH}
        onSubmit={(name) => queueEdit({ type: 'renameBranch', ...target, name })}
        onClose={() => setDialog(null)}
      />
      <ConfirmationDialog
        isOpen={dialog === 'delete'}
        title={`Delete “${branch.name}”?`}
        message={describeBranchRemoval(tree, branch.id)}
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteBranch}
        onClose={() => setDialog(null)}
      />
    </>
  );
}

function describeBranchRemoval(tree: ConversationTree, branchId: string): string {
  const { messageIds, branchIds } = getBranchRemoval(tree, branchId);
  const messages = formatCount(messageIds.size, 'message');
  const forkCount = branchIds.size - 1;
  const forks = formatCount(forkCount, 'branch', 'branches');
  return forkCount === 0
    ? `This deletes the branch, with ${messages}. It can’t be undone.`
    : `This deletes the branch and ${forks} below it, ${messages} in all. It can’t be undone.`;
}
