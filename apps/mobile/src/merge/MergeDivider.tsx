import { Badge, Divider, spacing } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MergeJob } from '../api/schema';

export function MergeDivider({ job }: { job: MergeJob }): ReactElement {
  return (
    <View style={styles.row}>
      <Divider style={styles.line} />
      <Badge tone="purple" icon="call-merge" label={`Merged from ${job.excerpts.length} parts`} />
      <Divider style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  line: { flex: 1 },
});
