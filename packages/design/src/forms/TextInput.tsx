import type { ReactElement, ComponentPropsWithRef } from 'react';
import { TextInput as NativeTextInput, StyleSheet } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { typography } from '../theme/typography';

export type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput>;

/** A text input with the theme's font, colours and keyboard, and no frame of its own. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const { name, colors } = useTheme();

  return (
    <NativeTextInput
      keyboardAppearance={name}
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      {...inputProps}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        { color: colors.textPrimary },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A `lineHeight` on a single-line input shifts its text off centre on iOS.
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
});
