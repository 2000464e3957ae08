import { act, renderHook } from '@testing-library/react-native';

import { useIdleValue } from './useIdleValue';

jest.useFakeTimers();

function renderIdleValue(value: string) {
  const renderedValues: string[] = [];
  const { rerender } = renderHook(
    (nextValue: string) => renderedValues.push(useIdleValue(nextValue, 'initial')),
    { initialProps: value },
  );
  return { renderedValues, rerender };
}

test('initialValue is returned until the thread is idle', () => {
  expect(renderIdleValue('first').renderedValues).toEqual(['initial']);
});

test('a value that is replaced before the thread is idle is skipped', () => {
  const { renderedValues, rerender } = renderIdleValue('first');
  rerender('second');

  act(() => jest.runAllTimers());

  expect(renderedValues).toEqual(['initial', 'initial', 'second']);
});

test('a value that equals initialValue causes no later render', () => {
  const { renderedValues } = renderIdleValue('initial');

  act(() => jest.runAllTimers());

  expect(renderedValues).toEqual(['initial']);
});
