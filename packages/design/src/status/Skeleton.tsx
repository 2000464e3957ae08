import type { ReactElement } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';
import { Pulse } from './Pulse';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width,
  height = 12,
  borderRadius = radius.small,
  style,
}: SkeletonProps): ReactElement {
  const { tints } = useTheme();
  return <Pulse style={[{ width, height, borderRadius, backgroundColor: tints.neutral }, style]} />;
}
