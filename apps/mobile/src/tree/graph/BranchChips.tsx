import { Chip, ColorDot, getBranchTone, spacing } from '@branchlight/design';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Branch } from '../../api/schema';
import type { TreeModel } from '../treeModel';

interface BranchChipsProps {
  model: TreeModel;
  onFocusBranch: (branchId: string) => void;
  onShowBranchMenu: (branchId: string) => void;
}

/** The graph's legend. A tap moves to a branch, and a second tap opens that branch's menu. */
export function BranchChips({
  model,
  onFocusBranch,
  onShowBranchMenu,
}: BranchChipsProps): ReactElement {
  const { tree, activeBranchId } = model;
  const [tappedBranchId, setTappedBranchId] = useState<string>();
  const focusedBranchId =
    tappedBranchId && tree.branchesById.has(tappedBranchId) ? tappedBranchId : activeBranchId;
  const branches = [
    ...tree.branches.filter(({ id }) => id === activeBranchId),
    ...tree.branches.filter(({ id }) => id !== activeBranchId),
  ];

  function focusBranch(branchId: string): void {
    setTappedBranchId(branchId);
    onFocusBranch(branchId);
  }

  function renderChip({ id, name, colorIndex }: Branch): ReactElement {
    const tone = getBranchTone(colorIndex);
    const isFocused = id === focusedBranchId;
    return (
      <Chip
        label={name}
        aria-label={isFocused ? `Options for ${name}` : `Show ${name}`}
        tone={isFocused ? tone : 'neutral'}
        leading={<ColorDot tone={tone} />}
        trailingIcon={isFocused ? 'dots-horizontal' : undefined}
        onPress={() => (isFocused ? onShowBranchMenu(id) : focusBranch(id))}
        onLongPress={() => onShowBranchMenu(id)}
        style={styles.chip}
      />
    );
  }

  return (
    <FlatList
      horizontal
      data={branches}
      renderItem={({ item }) => renderChip(item)}
      initialNumToRender={4}
      windowSize={2}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  chip: { maxWidth: 200, marginHorizontal: spacing.xs },
});
