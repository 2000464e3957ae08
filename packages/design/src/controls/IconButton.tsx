import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Icon, type IconName } from '../content/Icon';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/themes';
import { radius } from '../theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: 'plain' | 'raised' | 'primary';
  color?: ColorName;
  iconSize?: number;
  /** When set, the button is a switch with this state. */
  isChecked?: boolean;
};

/** A new `onPress` alone does not render the button again, so callers need not memoise it. */
export function IconButton({ onPress, ...props }: IconButtonProps): ReactElement {
  const handlePress = useLatestCallback((event: GestureResponderEvent) => onPress?.(event));
  return <MemoizedIconButton {...props} onPress={handlePress} />;
}

const MemoizedIconButton = memo(function MemoizedIconButton({
  icon,
  label,
  variant = 'plain',
  color = 'textSecondary',
  iconSize = 22,
  isChecked,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors, tints } = useTheme();
  const appearances = {
    plain: { backgroundColor: undefined, iconColor: color },
    raised: { backgroundColor: colors.surfaceRaised, iconColor: color },
    primary: { backgroundColor: colors.accent, iconColor: 'onAccent' },
    checked: { backgroundColor: tints.accent, iconColor: 'accent' },
  } as const;
  const { backgroundColor, iconColor } = appearances[isChecked ? 'checked' : variant];
  const glyph = <Icon name={icon} size={iconSize} color={iconColor} />;

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      {...touchableProps}
      style={[styles.centered, style]}
    >
      {backgroundColor ? (
        <View style={[styles.centered, styles.circle, { backgroundColor }]}>{glyph}</View>
      ) : (
        glyph
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  circle: { width: 36, height: 36, borderRadius: radius.pill },
});
