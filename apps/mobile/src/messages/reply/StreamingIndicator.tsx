import { Icon, Pulse, spacing, Text, type ColorName, type IconName } from '@branchlight/design';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export type StreamingPhase = 'waiting' | 'reasoning' | 'writing' | 'reconnecting';

interface StreamingIndicatorProps {
  phase: StreamingPhase;
}

const PHASES: Record<StreamingPhase, { label: string; icon: IconName; color: ColorName }> = {
  waiting: { label: 'Waiting for the model…', icon: 'dots-horizontal', color: 'accent' },
  reasoning: { label: 'Thinking…', icon: 'lightbulb-on-outline', color: 'accent' },
  writing: { label: 'Writing…', icon: 'dots-horizontal', color: 'accent' },
  reconnecting: { label: 'Reconnecting…', icon: 'wifi-sync', color: 'warning' },
};

export const StreamingIndicator = memo(function StreamingIndicator({
  phase,
}: StreamingIndicatorProps): ReactElement {
  const { label, icon, color } = PHASES[phase];
  return (
    <View role="status" aria-live="polite" style={styles.row}>
      <Pulse>
        <Icon name={icon} size={20} color={color} />
      </Pulse>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
