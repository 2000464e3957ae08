import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ColorDot } from '../content/ColorDot';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { createThemedStyles } from '../theme/createThemedStyles';
import type { Tone } from '../theme/themes';
import { sizes, spacing } from '../theme/tokens';
import { MAX_TITLE_FONT_SCALE } from '../theme/typography';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a dot of this tone before the subtitle. */
  subtitleTone?: Tone;
  /** Makes the titles a button with this accessible name, and adds a chevron. */
  titleAction?: { label: string; onPress: () => void };
  backVariant?: keyof typeof BACK_BUTTONS;
  onBack: () => void;
  actions?: ReactNode;
}

const BACK_BUTTONS = {
  back: { icon: 'chevron-left', label: 'Back', iconSize: 28 },
  close: { icon: 'close', label: 'Close', iconSize: 24 },
} as const;

const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: MAX_TITLE_FONT_SCALE };

export function StackHeader({
  title,
  subtitle,
  subtitleTone,
  titleAction,
  backVariant = 'back',
  onBack,
  actions,
}: StackHeaderProps): ReactElement {
  const styles = useStyles();
  const titles = (
    <>
      <Text role="heading" variant="bodyStrong" {...SINGLE_LINE}>
        {title}
      </Text>
      {subtitle ? (
        <View style={styles.subtitleRow}>
          {subtitleTone && <ColorDot tone={subtitleTone} />}
          <Text variant="label" color="textSecondary" {...SINGLE_LINE} style={styles.subtitle}>
            {subtitle}
          </Text>
          {titleAction && <Icon name="chevron-down" size={16} />}
        </View>
      ) : null}
    </>
  );

  return (
    <View style={styles.header}>
      <IconButton {...BACK_BUTTONS[backVariant]} color="textPrimary" onPress={() => onBack()} />
      {titleAction ? (
        <Touchable
          aria-label={titleAction.label}
          // The label replaces the button's text for a screen reader.
          accessibilityValue={{ text: title }}
          onPress={titleAction.onPress}
          style={styles.titles}
        >
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {actions}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  titles: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xs },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  subtitle: { flexShrink: 1 },
}));
