import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';

/**
 * Returns `value`. While another screen is in front, its changes render at low priority, so they
 * do not delay that screen.
 */
export function useDeferredWhileUnfocused<Value>(value: Value): Value {
  const deferredValue = useDeferredValue(value);
  return useIsFocused() ? value : deferredValue;
}
