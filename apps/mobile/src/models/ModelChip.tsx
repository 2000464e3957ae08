import { Chip } from '@branchlight/design';
import { useState, type ReactNode } from 'react';

import type { ModelOutput } from './modelSelection';
import { ModelSelectionSheet } from './ModelSelectionSheet';
import { useModelLabel } from './useModels';

interface ModelChipProps {
  /** `null` is Auto, here and in `onChange`. */
  modelId: string | null;
  output?: ModelOutput;
  disabled?: boolean;
  onChange: (modelId: string | null) => void;
}

/** Names the selected model, and opens the sheet that changes it. */
export function ModelChip({ modelId, output, disabled, onChange }: ModelChipProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = useModelLabel(modelId);
  const isAuto = modelId === null;

  return (
    <>
      <Chip
        label={label}
        aria-label={`Model: ${label}`}
        tone={isAuto ? 'accent' : 'neutral'}
        icon={isAuto ? 'creation' : undefined}
        trailingIcon="chevron-down"
        disabled={disabled}
        onPress={() => setIsSheetOpen(true)}
      />
      <ModelSelectionSheet
        isOpen={isSheetOpen}
        selectedModelId={modelId}
        output={output}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
