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
      <View style={styles.names}>
        <Text variant="captionStrong" numberOfLines={1}>
          {source.author}
        </Text>
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {source.branchName}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
