import { useEffect, type RefObject } from 'react';
import { Keyboard, Platform, type TextInput } from 'react-native';

/**
 * Android's back button hides the keyboard but leaves the input focused, and the system reopens
 * the keyboard of a focused input when the app returns to the foreground. iOS is excluded, because
 * it also reports a floating or hardware keyboard as hidden.
 */
export function useBlurOnKeyboardHide(inputRef: RefObject<TextInput | null>): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidHide', () => inputRef.current?.blur());
    return () => subscription.remove();
  }, [inputRef]);
}
