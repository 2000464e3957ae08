import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { useTheme } from '../theme/ThemeProvider';
import type { Tone } from '../theme/themes';
import { radius, spacing } from '../theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

type ChipProps = Omit<TouchableProps, 'children' | 'role'> & {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Shown before the label, such as a `ColorDot` or a `Spinner`. */
  leading?: ReactNode;
  trailingIcon?: IconName;
  /** When set, the chip is an option, and has its tone only while selected. */
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
};

export function Chip({
  label,
  isSelected,
  tone = isSelected ? 'accent' : 'neutral',
  role = isSelected === undefined ? 'button' : 'radio',
  icon,
  leading,
  trailingIcon,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const { tints } = useTheme();
  const currentTone = isSelected === false ? 'neutral' : tone;

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={role === 'radio' || role === 'checkbox' ? isSelected : undefined}
      {...touchableProps}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, { backgroundColor: tints[currentTone] }]}>
        {leading}
        {icon && <Icon name={icon} size={16} color={currentTone} />}
        <Text variant="captionStrong" color={currentTone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={currentTone} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', flexShrink: 1, maxWidth: 280, paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
