import { IconTile, spacing, Text } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SourceDescription } from './describeSource';

interface SourceLabelProps {
  excerptNumber: number;
  source: SourceDescription;
}

export function SourceLabel({ excerptNumber, source }: SourceLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile size="small" text={String(excerptNumber)} tone={source.tone} />
      <Text variant="captionStrong" numberOfLines={1} style={styles.names}>
        {source.author}
        <Text variant="caption" color="textTertiary">{`  ${source.branchName}`}</Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flex: 1 },
});
