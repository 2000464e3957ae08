import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../content/Text';
import { sizes, spacing } from '../theme/tokens';

interface LargeTitleHeaderProps {
  title: string;
  actions?: ReactNode;
}

export function LargeTitleHeader({ title, actions }: LargeTitleHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="pageTitle" style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.touchTarget + spacing.md + spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
});
