import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ComponentProps, type ReactElement } from 'react';

import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/themes';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the control or text beside an icon carries its label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'textSecondary',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
});
