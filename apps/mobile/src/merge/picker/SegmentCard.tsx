import { Chip, createThemedStyles, radius, sizes, spacing } from '@branchlight/design';
import type { MarkdownSegment } from '@branchlight/design/markdown';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SelectableRow } from './SelectableRow';

interface SegmentCardProps {
  segment: MarkdownSegment;
  selectedIds: ReadonlySet<string>;
  onSelectionChange: (fragmentIds: string[], isSelected: boolean) => void;
}

const MAX_INDENT_LEVEL = 2;
const SPLIT_LABELS: Partial<Record<MarkdownSegment['blockType'], string>> = {
  paragraph: 'Pick sentences',
  code: 'Pick sections',
  table: 'Pick rows',
};

/** One paragraph, list item or other block. Once selected, it can be split into its fragments. */
export function SegmentCard({
  segment,
  selectedIds,
  onSelectionChange,
}: SegmentCardProps): ReactElement {
  const styles = useStyles();
  const fragmentIds = segment.fragments.map(({ id }) => id);
  const selectedCount = fragmentIds.filter((id) => selectedIds.has(id)).length;
  const isFullySelected = selectedCount === fragmentIds.length;
  const [isSplit, setIsSplit] = useState(selectedCount > 0 && !isFullySelected);
  const splitLabel = SPLIT_LABELS[segment.blockType];
  const indentLevel = Math.min(Math.max(segment.listDepth - 1, 0), MAX_INDENT_LEVEL);

  return (
    <View
      style={[
        styles.card,
        isSplit && styles.split,
        selectedCount > 0 && styles.selected,
        { marginLeft: indentLevel * spacing.lg },
      ]}
    >
      {isSplit ? (
        segment.fragments.map(({ id, markdown }) => (
          <SelectableRow
            key={id}
            markdown={markdown}
            isSelected={selectedIds.has(id)}
            onChange={(isSelected) => onSelectionChange([id], isSelected)}
          />
        ))
      ) : (
        <SelectableRow
          markdown={segment.markdown}
          isSelected={isFullySelected}
          onChange={(isSelected) => onSelectionChange(fragmentIds, isSelected)}
        />
      )}
      {splitLabel && !isSplit && selectedCount > 1 && (
        <Chip
          label={splitLabel}
          icon="content-cut"
          tone="accent"
          onPress={() => setIsSplit(true)}
          style={styles.splitButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  card: { borderRadius: radius.card, borderWidth: sizes.border, borderColor: colors.background },
  split: { borderColor: colors.border },
  selected: { borderColor: colors.accent, backgroundColor: tints.accent },
  splitButton: { alignSelf: 'flex-start', marginLeft: spacing.xxl, marginTop: -spacing.md },
}));
