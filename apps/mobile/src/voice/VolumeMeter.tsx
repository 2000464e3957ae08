import { createThemedStyles, radius, timings } from '@branchlight/design';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

interface VolumeMeterProps {
  /** From 0 to 1. */
  volume: SharedValue<number>;
}

const BAR_HEIGHTS = [10, 18, 24, 16, 10];
const SILENT_SCALE = 0.35;

export function VolumeMeter({ volume }: VolumeMeterProps): ReactElement {
  const styles = useStyles();
  const scaleStyle = useAnimatedStyle(() => {
    const scale = SILENT_SCALE + (1 - SILENT_SCALE) * volume.get();
    return { transform: [{ scaleY: withTiming(scale, timings.fast) }] };
  });

  return (
    <Animated.View aria-hidden style={[styles.meter, scaleStyle]}>
      {BAR_HEIGHTS.map((height, index) => (
        <View key={index} style={[styles.bar, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  meter: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  bar: { width: 3, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
