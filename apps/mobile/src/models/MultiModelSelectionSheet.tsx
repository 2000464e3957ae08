import { Sheet } from '@branchlight/design';
import type { ReactNode } from 'react';

import { ModelList } from './ModelList';
import { MAX_COMPARED_MODELS, MIN_COMPARED_MODELS } from './modelSelection';

interface MultiModelSelectionSheetProps {
  isOpen: boolean;
  selectedModelIds: string[];
  footer: ReactNode;
  onChange: (modelIds: string[]) => void;
  onClose: () => void;
}

export function MultiModelSelectionSheet({
  isOpen,
  selectedModelIds,
  footer,
  onChange,
  onClose,
}: MultiModelSelectionSheetProps): ReactNode {
  function toggleModel(modelId: string): void {
    onChange(
      selectedModelIds.includes(modelId)
        ? selectedModelIds.filter((id) => id !== modelId)
        : [...selectedModelIds, modelId],
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Compare models"
      subtitle={`Choose ${MIN_COMPARED_MODELS} to ${MAX_COMPARED_MODELS} · ${selectedModelIds.length} selected`}
      isEdgeToEdge
      footer={footer}
      onClose={onClose}
    >
      <ModelList
        output="text"
        rowRole="checkbox"
        selectedModelIds={selectedModelIds}
        isSelectionFull={selectedModelIds.length >= MAX_COMPARED_MODELS}
        onPressModel={toggleModel}
        onClose={onClose}
      />
    </Sheet>
  );
}
