import { IconTile, ListRow, RowGroup, spacing, Text } from '@branchlight/design';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModelSelectionSheet } from '../models/ModelSelectionSheet';
import { useModelLabel } from '../models/useModels';

interface DefaultModelFieldProps {
  modelId: string | null;
  onChange: (modelId: string | null) => void;
}

export function DefaultModelField({ modelId, onChange }: DefaultModelFieldProps): ReactElement {
  const modelLabel = useModelLabel(modelId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="textSecondary">
        Default model
      </Text>
      <RowGroup>
        <ListRow
          title={modelLabel}
          subtitle="You can still change it in any chat"
          aria-label={`Default model: ${modelLabel}`}
          leading={<IconTile icon={modelId === null ? 'creation' : 'cube-outline'} tone="accent" />}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <ModelSelectionSheet
        isOpen={isSheetOpen}
        title="Default model"
        selectedModelId={modelId}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
