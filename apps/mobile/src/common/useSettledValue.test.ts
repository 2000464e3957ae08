import { act, renderHook } from '@testing-library/react-native';

import { useSettledValue } from './useSettledValue';

jest.useFakeTimers();

function renderSettledValue(value: string) {
  const renderedValues: string[] = [];
  const { rerender } = renderHook(
    (nextValue: string) => renderedValues.push(useSettledValue(nextValue, 'initial')),
    { initialProps: value },
  );
  return { renderedValues, rerender };
}

test('initialValue is returned until the delay has passed', () => {
  expect(renderSettledValue('first').renderedValues).toEqual(['initial']);
});

test('a value that is replaced within the delay is skipped', () => {
  const { renderedValues, rerender } = renderSettledValue('first');
  rerender('second');

  act(() => jest.runAllTimers());

  expect(renderedValues).toEqual(['initial', 'initial', 'second']);
});

test('a value that equals initialValue causes no later render', () => {
  const { renderedValues } = renderSettledValue('initial');

  act(() => jest.runAllTimers());

  expect(renderedValues).toEqual(['initial']);
});
