import { ProgressBar, spacing, Text } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatProgress } from './formatProgress';

interface ImportProgressProps {
  label: string;
  progress: number;
  caption: string;
}

export function ImportProgress({ label, progress, caption }: ImportProgressProps): ReactElement {
  return (
    <View style={styles.progress}>
      <ProgressBar label={label} progress={progress} />
      <View style={styles.captions}>
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {caption}
        </Text>
        <Text variant="captionStrong">{formatProgress(progress)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingTop: spacing.xs },
  captions: { flexDirection: 'row', gap: spacing.md },
  caption: { flex: 1 },
});
