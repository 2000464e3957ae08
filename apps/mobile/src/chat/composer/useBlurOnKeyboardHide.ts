import { useEffect, type RefObject } from 'react';
import { Keyboard, type TextInput } from 'react-native';

/**
 * Android's back button hides the keyboard but leaves the input focused, and the system reopens
 * the keyboard of a focused input when the app returns to the foreground.
 */
export function useBlurOnKeyboardHide(inputRef: RefObject<TextInput | null>): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => inputRef.current?.blur());
    return () => subscription.remove();
  }, [inputRef]);
}
