import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../content/Icon';
import { IconTile } from '../content/IconTile';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import type { Tone } from '../theme/themes';
import { spacing } from '../theme/tokens';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View style={styles.texts}>
        <Text role="heading" variant="sectionTitle" align="center">
          {title}
        </Text>
        <Text variant="row" color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  texts: { gap: spacing.sm, width: '100%', maxWidth: 320, marginBottom: spacing.xs },
});
