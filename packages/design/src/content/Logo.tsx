import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../theme/ThemeProvider';

interface LogoProps {
  size?: number;
}

export function Logo({ size = 64 }: LogoProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Circle cx={32} cy={11} r={9} fill={colors.accent} opacity={0.2} />
        <G fill="none" strokeWidth={2.8} strokeLinecap="round">
          <Path d="M32 12C32 24 14 22 14 33S32 43 32 56" stroke={colors.blue} />
          <Path d="M32 12C32 24 50 22 50 33S32 43 32 56" stroke={colors.warning} />
          <Path d="M32 12V56" stroke={colors.accent} />
        </G>
        <G fill={colors.background} strokeWidth={2.6}>
          <Circle cx={14} cy={33} r={4.2} stroke={colors.blue} />
          <Circle cx={32} cy={33} r={4.2} stroke={colors.accent} />
          <Circle cx={50} cy={33} r={4.2} stroke={colors.warning} />
        </G>
        <Circle cx={32} cy={11} r={5.2} fill={colors.accent} />
        <Circle cx={32} cy={57} r={3.6} fill={colors.accent} />
      </Svg>
    </View>
  );
}
