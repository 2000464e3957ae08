import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/createThemedStyles';
import { timings } from '../theme/motion';
import { radius } from '../theme/tokens';

interface SwitchIndicatorProps {
  isOn: boolean;
}

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 2;

export function SwitchIndicator({ isOn }: SwitchIndicatorProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, timings.fast) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.switchThumb,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
}));
