import {
  createThemedStyles,
  IconTile,
  ListRow,
  radius,
  Sheet,
  sizes,
  spacing,
} from '@branchlight/design';
import type { ReactNode } from 'react';

import { ModelList } from './ModelList';
import type { ModelOutput } from './modelSelection';

interface ModelSelectionSheetProps {
  isOpen: boolean;
  title?: string;
  /** `null` is Auto, here and in `onSelect`. Omit it to mark nothing. */
  selectedModelId?: string | null;
  output?: ModelOutput;
  onSelect: (modelId: string | null) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

export function ModelSelectionSheet({
  isOpen,
  title = 'Model',
  selectedModelId,
  output = 'text',
  onSelect,
  onClose,
}: ModelSelectionSheetProps): ReactNode {
  const styles = useStyles();

  function selectModel(modelId: string | null): void {
    onSelect(modelId);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      subtitle={output === 'image' ? 'Costs are for one image' : 'Costs are for a typical reply'}
      isEdgeToEdge
      onClose={onClose}
    >
      <ListRow
        title="Auto"
        subtitle="The cheapest model that fits the task"
        leading={<IconTile icon="creation" tone="accent" />}
        isSelected={selectedModelId === null}
        onPress={() => selectModel(null)}
        style={[styles.auto, selectedModelId === null && styles.selectedAuto]}
      />
      <ModelList
        output={output}
        rowRole="radio"
        selectedModelIds={selectedModelId ? [selectedModelId] : []}
        onPressModel={selectModel}
        onClose={onClose}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  auto: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  selectedAuto: { borderColor: colors.accent },
}));
