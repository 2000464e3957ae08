import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

function createTiming(duration: number): WithTimingConfig {
  return { duration, easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.System };
}

/** Configurations for `withTiming`. Each is instant when the system asks for reduced motion. */
export const timings = {
  fast: createTiming(120),
  normal: createTiming(200),
  slow: createTiming(320),
};
