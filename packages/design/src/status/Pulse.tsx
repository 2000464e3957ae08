import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

/** A view that fades in and out to show work in progress. It is still under reduced motion. */
export function Pulse({ style, ...viewProps }: ViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return <Animated.View {...viewProps} style={[style, !isMotionReduced && styles.pulse]} />;
}

const styles = css.create({
  pulse: {
    animationName: css.keyframes({ from: { opacity: 1 }, to: { opacity: 0.45 } }),
    animationDuration: '800ms',
    animationTimingFunction: 'ease-in-out',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});
