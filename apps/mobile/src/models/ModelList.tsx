import { ErrorState, SectionHeader, SkeletonRows, spacing } from '@branchlight/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getQueryErrorText } from '../api/errorText';
import type { ModelInfo } from '../api/schema';
import { usePaymentPrompts } from '../billing/usePaymentPrompts';
import { ModelRow } from './ModelRow';
import { filterModelsByOutput, groupModelsByProvider, type ModelOutput } from './modelSelection';
import { useModels } from './useModels';

interface ModelListProps {
  output: ModelOutput;
  rowRole: 'radio' | 'checkbox';
  selectedModelIds: string[];
  /** Disables the models that are not selected. */
  isSelectionFull?: boolean;
  onPressModel: (modelId: string) => void;
  /** Closes the enclosing sheet, so that the provider keys can open in its place. */
  onClose: () => void;
}

export function ModelList({
  output,
  rowRole,
  selectedModelIds,
  isSelectionFull = false,
  onPressModel,
  onClose,
}: ModelListProps): ReactNode {
  const { data: allModels, error, isFetching, refetch } = useModels();
  const { showProviders } = usePaymentPrompts();

  function pressModel(model: ModelInfo): void {
    if (model.paymentMode === 'needs_key' && !selectedModelIds.includes(model.id)) {
      onClose();
      showProviders();
    } else {
      onPressModel(model.id);
    }
  }

  if (!allModels) {
    return isFetching ? (
      <SkeletonRows label="Loading models" />
    ) : (
      <ErrorState
        title="Couldn’t load the models"
        message={getQueryErrorText(error)}
        onRetry={() => void refetch()}
      />
    );
  }
  const groups = groupModelsByProvider(filterModelsByOutput(allModels, output));
  return groups.map(({ providerLabel, models }) => (
    <View key={providerLabel} role="group" aria-label={providerLabel}>
      <SectionHeader title={providerLabel} style={styles.heading} />
      {models.map((model) => (
        <ModelRow
          key={model.id}
          model={model}
          role={rowRole}
          isSelected={selectedModelIds.includes(model.id)}
          disabled={isSelectionFull && !selectedModelIds.includes(model.id)}
          onPress={() => pressModel(model)}
        />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md, paddingHorizontal: spacing.lg },
});
