import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import type { Tone } from '../theme/themes';

interface ColorDotProps {
  tone: Tone;
  size?: number;
}

export function ColorDot({ tone, size = 8 }: ColorDotProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: colors[tone] }}
    />
  );
}
