import { ColorDot, spacing, Text, type ColorName } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Answer } from './comparisonSelectors';

export function AnswerName({ answer, color }: { answer: Answer; color?: ColorName }): ReactElement {
  return (
    <View style={styles.row}>
      <ColorDot tone={answer.tone} />
      <Text variant="captionStrong" color={color} style={styles.name}>
        {answer.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
