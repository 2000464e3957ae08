import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, sizes, spacing } from '../theme/tokens';

export interface ToastContent {
  type: keyof typeof TOAST_ICONS;
  title: string;
  message?: string;
}

const TOAST_ICONS = {
  success: { name: 'check-circle', color: 'accent' },
  info: { name: 'information', color: 'blue' },
  error: { name: 'alert-circle', color: 'danger' },
} as const;

export function ToastView({ type, title, message }: ToastContent): ReactElement | null {
  const styles = useStyles();

  // The library renders an empty toast off screen until the first one is shown.
  if (title === '') {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.toast}>
      <Icon {...TOAST_ICONS[type]} />
      <View style={styles.texts}>
        <Text variant="rowStrong">{title}</Text>
        {message ? (
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ name, colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: name === 'dark' ? colors.surfaceRaised : colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  texts: { flexShrink: 1, maxWidth: 420 },
}));
