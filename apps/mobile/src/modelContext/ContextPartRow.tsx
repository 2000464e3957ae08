import { Badge, formatCount, spacing, Text } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ContextPart } from './contextEntries';

interface ContextPartRowProps {
  part: ContextPart;
}

export function ContextPartRow({ part }: ContextPartRowProps): ReactElement {
  const { title, text, tokenCount, isTrimmed } = part;

  return (
    <View accessible style={styles.row}>
      {title ? (
        <View style={styles.titleLine}>
          <Text
            variant="rowStrong"
            color={isTrimmed ? 'textTertiary' : 'textPrimary'}
            style={styles.title}
          >
            {title}
          </Text>
          {isTrimmed && <Badge label="Left out" icon="content-cut" tone="warning" />}
          {!isTrimmed && tokenCount !== undefined && (
            <Text variant="label" color="textTertiary">
              {formatCount(tokenCount, 'token')}
            </Text>
          )}
        </View>
      ) : null}
      {text ? (
        <Text variant="row" color={isTrimmed ? 'textTertiary' : 'textSecondary'}>
          {text}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
