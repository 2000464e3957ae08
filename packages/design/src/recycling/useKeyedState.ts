import { useCallback, useState } from 'react';

/**
 * State that is reset when `key` changes, for a component that a list recycles. Unlike an element's
 * `key`, it keeps the native views. Unlike FlashList's `useRecyclingState`, it is safe to set in a
 * transition.
 */
export function useKeyedState<Value>(
  key: string | undefined,
  createInitialValue: () => Value,
): [Value, (value: Value) => void] {
  const [state, setState] = useState(() => ({ key, value: createInitialValue() }));
  const setValue = useCallback((value: Value) => setState({ key, value }), [key]);

  if (state.key !== key) {
    // React finishes this render before it repeats it, so the caller needs the new value now.
    const initialValue = createInitialValue();
    setValue(initialValue);
    return [initialValue, setValue];
  }
  return [state.value, setValue];
}
