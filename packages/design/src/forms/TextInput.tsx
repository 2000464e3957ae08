import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type ComponentPropsWithRef,
  type ReactElement,
} from 'react';
import { TextInput as NativeTextInput, Platform, StyleSheet } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { typography } from '../theme/typography';
import { WindowFocusContext } from './WindowFocusContext';

export type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput>;

/** A text input with the theme's font, colours and keyboard, and no frame of its own. */
export function TextInput({ ref, autoFocus, style, ...inputProps }: TextInputProps): ReactElement {
  const { name, colors } = useTheme();
  const shouldFocus = useContext(WindowFocusContext) && autoFocus;
  const inputRef = useRef<NativeTextInput>(null);
  useImperativeHandle<NativeTextInput | null, NativeTextInput | null>(
    ref,
    () => inputRef.current,
    [],
  );

  useEffect(() => {
    if (shouldFocus) {
      inputRef.current?.focus();
    }
  }, [shouldFocus]);

  return (
    <NativeTextInput
      ref={inputRef}
      autoFocus={shouldFocus}
      keyboardAppearance={name}
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      // This colours the caret on iOS. On Android it would make the selection opaque.
      selectionColor={Platform.select({ ios: colors.accent })}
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
