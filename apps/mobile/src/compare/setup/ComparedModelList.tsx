import {
  Button,
  IconButton,
  IconTile,
  ListRow,
  RowGroup,
  SectionHeader,
  spacing,
} from '@branchlight/design';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ModelInfo } from '../../api/schema';
import { MAX_COMPARED_MODELS } from '../../models/modelSelection';
import { MultiModelSelectionSheet } from '../../models/MultiModelSelectionSheet';
import { useModels } from '../../models/useModels';

interface ComparedModelListProps {
  modelIds: string[];
  onChange: (modelIds: string[]) => void;
}

function describeModel({ providerLabel, keptCount, comparedCount }: ModelInfo): string {
  return comparedCount > 0
    ? `${providerLabel} · Kept ${keptCount} of ${comparedCount}`
    : providerLabel;
}

/** Memoised, because its parent renders on every keystroke. */
export const ComparedModelList = memo(function ComparedModelList({
  modelIds,
  onChange,
}: ComparedModelListProps): ReactElement {
  const { data: allModels = [] } = useModels();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const models = modelIds.flatMap((modelId) => allModels.filter(({ id }) => id === modelId));
  const isFull = modelIds.length >= MAX_COMPARED_MODELS;
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <SectionHeader
        title={`Models · ${modelIds.length} of ${MAX_COMPARED_MODELS}`}
        style={styles.header}
      />
      <RowGroup>
        {models.map((model) => (
          <ListRow
            key={model.id}
            title={model.label}
            subtitle={describeModel(model)}
            leading={<IconTile text={model.providerLabel.charAt(0)} />}
            trailing={
              <IconButton
                icon="close"
                iconSize={18}
                label={`Remove ${model.label}`}
                onPress={() => onChange(modelIds.filter((id) => id !== model.id))}
              />
            }
            style={styles.row}
          />
        ))}
        <ListRow
          title={isFull ? 'Change models' : 'Add or change models'}
          titleColor="accent"
          leading={<IconTile icon={isFull ? 'swap-horizontal' : 'plus'} tone="accent" />}
          onPress={() => setIsSheetOpen(true)}
          style={styles.row}
        />
      </RowGroup>
      <MultiModelSelectionSheet
        isOpen={isSheetOpen}
        selectedModelIds={modelIds}
        onChange={onChange}
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}
      />
    </>
  );
});

const styles = StyleSheet.create({
  header: { marginBottom: -spacing.xs },
  row: { paddingVertical: spacing.sm, paddingRight: spacing.xs },
});
