import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { sizes, spacing } from '../theme/tokens';

interface DividerProps {
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Divider({ isInset, style }: DividerProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.line, isInset && styles.inset, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { height: sizes.border, backgroundColor: colors.border },
  inset: { marginHorizontal: spacing.lg },
}));
