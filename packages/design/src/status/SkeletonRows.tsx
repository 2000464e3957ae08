import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme/tokens';
import { Skeleton } from './Skeleton';

interface SkeletonRowsProps {
  /** The accessible name, such as "Loading personas". */
  label: string;
  rowCount?: number;
  hasTile?: boolean;
}

/** The loading state of a list of `ListRow`s. */
export function SkeletonRows({
  label,
  rowCount = 4,
  hasTile = true,
}: SkeletonRowsProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {hasTile && <Skeleton width={36} height={36} borderRadius={radius.control} />}
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '55%' : '40%'} height={14} />
            <Skeleton width={index % 2 === 0 ? '80%' : '90%'} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
});
