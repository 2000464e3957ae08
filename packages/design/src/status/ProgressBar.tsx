import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/createThemedStyles';
import { timings } from '../theme/motion';
import { useTheme } from '../theme/ThemeProvider';
import type { Tone } from '../theme/themes';
import { radius } from '../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ progress, label, tone = 'accent' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const fraction = Math.min(progress, 1);
  const fillScale = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(fraction, timings.normal) }],
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[tone] }, fillScale]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  fill: { flex: 1, transformOrigin: 'left' },
}));
