import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/tokens';

/** Space between the caret and the keyboard, for a `BottomBar` and a field's error text. */
const CARET_OFFSET = 120;

/** A screen's padded, scrolling body. It keeps the focused field above the keyboard. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollProps
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement {
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottom + spacing.lg },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
