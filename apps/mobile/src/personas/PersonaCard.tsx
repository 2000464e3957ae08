import { Card, Icon, spacing, Text, Touchable } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Persona } from '../api/schema';
import { useModelLabel } from '../models/useModels';
import { PersonaAvatar } from './PersonaAvatar';

interface PersonaCardProps {
  persona: Persona;
  onPress: () => void;
}

export function PersonaCard({ persona, onPress }: PersonaCardProps): ReactElement {
  const modelText = `Model: ${useModelLabel(persona.defaultModelId)}`;

  return (
    <Touchable aria-label={`Edit ${persona.name}`} accessibilityHint={modelText} onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <PersonaAvatar persona={persona} />
          <View style={styles.titles}>
            <Text variant="rowStrong">{persona.name}</Text>
            <Text variant="caption" color="textTertiary">
              {modelText}
            </Text>
          </View>
          <Icon name="chevron-right" color="textTertiary" />
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {persona.instructions}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
