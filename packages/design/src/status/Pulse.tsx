import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const MIN_OPACITY = 0.45;
const FADE_DURATION_MS = 800;

/** A view that fades in and out to show work in progress. It is still under reduced motion. */
export function Pulse({ style, ...viewProps }: ViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: FADE_DURATION_MS }), -1, true));
    }
  }, [isMotionReduced, opacity]);

  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
