import { Badge, Divider, getBranchTone, spacing } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Branch } from '../../api/schema';

interface BranchDividerProps {
  branch: Branch;
}

/** Marks where the path enters `branch`. */
export function BranchDivider({ branch }: BranchDividerProps): ReactElement {
  return (
    <View style={styles.row}>
      <Divider style={styles.line} />
      <Badge
        icon="source-branch"
        label="Branch starts here"
        tone={getBranchTone(branch.colorIndex)}
      />
      <Divider style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  line: { flex: 1 },
});
