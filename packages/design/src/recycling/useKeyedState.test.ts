import { act, renderHook } from '@testing-library/react-native';

import { useKeyedState } from './useKeyedState';

function renderKeyedState() {
  const { result, rerender } = renderHook(
    (key: string) => useKeyedState(key, () => `initial ${key}`),
    { initialProps: 'first' },
  );
  const [, setValue] = result.current;
  return {
    getValue: () => result.current[0],
    setFirstValue: (value: string) => act(() => setValue(value)),
    setKey: rerender,
  };
}

test('keeps the value while the key is unchanged', () => {
  const { getValue, setFirstValue, setKey } = renderKeyedState();
  setFirstValue('changed');

  setKey('first');

  expect(getValue()).toBe('changed');
});

test('resets the value when the key changes', () => {
  const { getValue, setFirstValue, setKey } = renderKeyedState();
  setFirstValue('changed');

  setKey('second');

  expect(getValue()).toBe('initial second');
});

test('no render of a new key receives the previous value', () => {
  const onRender = jest.fn();
  const { rerender } = renderHook((key: string) => onRender(useKeyedState(key, () => key)[0]), {
    initialProps: 'first',
  });
  onRender.mockClear();

  rerender('second');

  expect(onRender).not.toHaveBeenCalledWith('first');
});

test('does not return a value that was set for a previous key', () => {
  const { getValue, setFirstValue, setKey } = renderKeyedState();
  setKey('second');

  setFirstValue('changed');

  expect(getValue()).toBe('initial second');
});
