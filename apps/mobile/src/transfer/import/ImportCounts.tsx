import { createThemedStyles, formatNumber, radius, spacing, Text } from '@branchlight/design';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AddedCount } from './importSummary';

interface ImportCountsProps {
  counts: AddedCount[];
}

export function ImportCounts({ counts }: ImportCountsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {counts.map(({ count, noun }) => (
        <View key={noun} accessible style={styles.tile}>
          <Text variant="headline">{formatNumber(count)}</Text>
          <Text variant="caption" color="textSecondary">
            {noun}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
