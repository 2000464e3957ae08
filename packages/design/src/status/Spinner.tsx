import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/themes';

interface SpinnerProps {
  size?: number;
  color?: ColorName;
  /** The accessible name. */
  label?: string;
}

/** iOS draws the small indicator at this size whatever its frame is, so other sizes are scaled. */
const NATIVE_SIZE = 20;

export function Spinner({
  size = NATIVE_SIZE,
  color = 'textSecondary',
  label = 'Loading',
}: SpinnerProps): ReactElement {
  const { colors } = useTheme();

  return (
    <ActivityIndicator
      aria-label={label}
      color={colors[color]}
      style={{ width: size, height: size, transform: [{ scale: size / NATIVE_SIZE }] }}
    />
  );
}
