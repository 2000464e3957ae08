import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { sizes } from '../theme/tokens';

interface ScreenProps {
  header?: ReactNode;
  /** Lets the content fill a tablet instead of a centred column. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** An app-wide notice that every `Screen` shows between the status bar and its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/**
 * Applies the top and side safe-area insets. The bottom inset belongs to the last child, so that
 * lists can scroll under the home indicator.
 */
export function Screen({ header, isFullWidth = false, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);

  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {banner}
      {header}
      <View style={[styles.content, !isFullWidth && styles.column]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
}));
