import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';
import { Pulse } from './Pulse';

type SkeletonProps = {
  width?: DimensionValue;
  height?: DimensionValue;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
};

export function Skeleton({
  width,
  height = 12,
  borderRadius = radius.small,
  style,
}: SkeletonProps) {
  const { tints } = useTheme();
  return <Pulse style={[{ width, height, borderRadius, backgroundColor: tints.neutral }, style]} />;
}
