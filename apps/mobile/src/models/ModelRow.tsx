import { Badge, Icon, IconTile, spacing, Text, Touchable } from '@branchlight/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Capability, ModelInfo } from '../api/schema';
import { formatCredits } from '../billing/formatCredits';

interface ModelRowProps {
  model: ModelInfo;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

const CAPABILITY_LABELS: [Capability, string][] = [
  ['code', 'Code'],
  ['vision', 'Photos'],
  ['long_context', 'Long documents'],
  ['audio', 'Audio'],
];

export function ModelRow({ model, role, isSelected, disabled, onPress }: ModelRowProps): ReactNode {
  const capabilityLabels = CAPABILITY_LABELS.flatMap(([capability, label]) =>
    model.capabilities.includes(capability) ? label : [],
  );
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      <SelectionMark model={model} role={role} isSelected={isSelected} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="rowStrong" color={isSelected ? 'accent' : 'textPrimary'}>
            {model.label}
          </Text>
          <ModelCost model={model} />
        </View>
        <Text variant="caption" color="textSecondary">
          {model.description}
        </Text>
        <View style={styles.line}>
          <Text variant="label" color="textTertiary">
            {capabilityLabels.join(' · ')}
          </Text>
          {model.comparedCount > 0 && (
            <Text variant="label" color="blue">
              {`Kept ${model.keptCount} of ${model.comparedCount}`}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

function SelectionMark({
  model,
  role,
  isSelected,
}: Pick<ModelRowProps, 'model' | 'role' | 'isSelected'>): ReactNode {
  if (role === 'checkbox') {
    return isSelected ? (
      <Icon name="checkbox-marked" size={24} color="accent" />
    ) : (
      <Icon name="checkbox-blank-outline" size={24} color="textTertiary" />
    );
  }
  return isSelected ? (
    <IconTile icon="check" tone="accent" />
  ) : (
    <IconTile text={model.providerLabel.charAt(0)} />
  );
}

function ModelCost({ model }: { model: ModelInfo }): ReactNode {
  switch (model.paymentMode) {
    case 'key':
      return <Badge label="Your key" icon="key-outline" tone="accent" style={styles.badge} />;
    case 'needs_key':
      return <Badge label="Needs a key" icon="key-plus" tone="warning" style={styles.badge} />;
    case 'credits':
      return (
        <Text variant="caption" color="textSecondary">
          {`~${formatCredits(model.typicalCreditCost)}`}
        </Text>
      );
  }
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  badge: { paddingVertical: 2 },
});
