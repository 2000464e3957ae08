import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Spinner } from '../status/Spinner';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/themes';
import { radius, spacing } from '../theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'inverse' | 'danger' | 'text' | 'textNeutral' | 'textDanger';

type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
};

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorName; content: ColorName }> = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surfaceRaised', content: 'textPrimary' },
  inverse: { fill: 'textPrimary', content: 'background' },
  danger: { fill: 'danger', content: 'background' },
  text: { content: 'accent' },
  textNeutral: { content: 'textSecondary' },
  textDanger: { content: 'danger' },
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  const shapeStyle = fill ? [styles[size], { backgroundColor: colors[fill] }] : styles.unfilled;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading || disabled}
      {...touchableProps}
      style={[styles.button, shapeStyle, style]}
    >
      {isLoading && <Spinner color={content} />}
      {!isLoading && icon && <Icon name={icon} color={content} />}
      <Text
        variant={fill && size === 'regular' ? 'bodyStrong' : 'rowStrong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: 48, paddingHorizontal: spacing.xl, borderRadius: radius.card },
  compact: { paddingHorizontal: spacing.md, borderRadius: radius.control },
  unfilled: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
