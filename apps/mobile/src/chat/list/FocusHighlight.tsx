import { timings, useTheme } from '@branchlight/design';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const VISIBLE_DURATION_MS = 1500;

/** Briefly tints the row that a search result, a tree node or a citation opened. */
export function FocusHighlight(): ReactElement {
  const { tints } = useTheme();
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(VISIBLE_DURATION_MS, withTiming(0, timings.slow), ReduceMotion.Never));
  }, [opacity]);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { backgroundColor: tints.accent }, fadeStyle]}
    />
  );
}
