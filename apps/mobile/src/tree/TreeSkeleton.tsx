import { radius, Skeleton, spacing } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NODE_SIZE } from './graph/geometry';

const NODE_COUNTS_BY_ROW = [1, 1, 2, 2];

export function TreeSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading the tree" style={styles.skeleton}>
      <View style={styles.row}>
        <Skeleton width={120} height={32} borderRadius={radius.pill} />
        <Skeleton width={96} height={32} borderRadius={radius.pill} />
      </View>
      {NODE_COUNTS_BY_ROW.map((nodeCount, rowIndex) => (
        <View key={rowIndex} style={[styles.row, styles.centered]}>
          {Array.from({ length: nodeCount }, (_, index) => (
            <Skeleton key={index} {...NODE_SIZE} borderRadius={radius.control} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xxl, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  centered: { justifyContent: 'center' },
});
