import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '../content/Text';
import type { ColorName } from '../theme/themes';
import { spacing } from '../theme/tokens';

interface SectionHeaderProps {
  title: string;
  color?: ColorName;
  /** A text `Button` at the end of the line. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  color = 'textTertiary',
  action,
  style,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="labelStrong" color={color} style={styles.title}>
        {title}
      </Text>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: spacing.xl },
  title: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.5 },
  action: { marginRight: -spacing.sm },
});
