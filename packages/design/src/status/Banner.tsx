import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { useIsLargeText } from '../layout/useIsLargeText';
import { useTheme } from '../theme/ThemeProvider';
import type { Tone } from '../theme/themes';
import { radius, spacing } from '../theme/tokens';
import { MAX_TITLE_FONT_SCALE } from '../theme/typography';

interface BannerProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** `strip` spans the screen with centred text; `inline` is a rounded notice within content. */
  variant?: 'inline' | 'strip';
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** Reports a lasting condition. A passing event is a toast. */
export function Banner({
  title,
  message,
  tone = 'warning',
  icon,
  variant = 'inline',
  action,
  style,
}: BannerProps): ReactElement {
  const { tints } = useTheme();
  const isStrip = variant === 'strip';
  const maxFontSizeMultiplier = isStrip ? MAX_TITLE_FONT_SCALE : undefined;
  const isActionBelowText = useIsLargeText();
  const actionButton = action && (
    <Touchable onPress={action.onPress} style={styles.action}>
      <Text variant="captionStrong">{action.label}</Text>
    </Touchable>
  );

  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, !isStrip && styles.rounded, { backgroundColor: tints[tone] }, style]}
    >
      {icon && <Icon name={icon} size={18} color={tone} />}
      <View style={isStrip ? styles.stripTexts : styles.inlineTexts}>
        {title ? (
          <Text variant="captionStrong" color={tone} maxFontSizeMultiplier={maxFontSizeMultiplier}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="caption" color={tone} maxFontSizeMultiplier={maxFontSizeMultiplier}>
            {message}
          </Text>
        ) : null}
        {isActionBelowText && actionButton}
      </View>
      {!isActionBelowText && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  rounded: { borderRadius: radius.control },
  inlineTexts: { flex: 1, alignItems: 'flex-start', paddingVertical: spacing.md },
  stripTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  action: { alignItems: 'center', justifyContent: 'center' },
});
