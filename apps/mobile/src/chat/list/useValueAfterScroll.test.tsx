import { act, renderHook } from '@testing-library/react-native';

import { IsScrollingContext } from './scrollActivity';
import { useValueAfterScroll } from './useValueAfterScroll';

jest.useFakeTimers();

function renderValueAfterScroll(value: string, isScrolling = () => false) {
  const renderedValues: string[] = [];
  const { rerender } = renderHook(
    (nextValue: string) => renderedValues.push(useValueAfterScroll(nextValue, 'initial')),
    {
      initialProps: value,
      wrapper: ({ children }) => (
        <IsScrollingContext value={isScrolling}>{children}</IsScrollingContext>
      ),
    },
  );
  return { renderedValues, rerender };
}

test('initialValue is returned until the delay has passed', () => {
  expect(renderValueAfterScroll('first').renderedValues).toEqual(['initial']);
});

test('a value that is replaced within the delay is skipped', () => {
  const { renderedValues, rerender } = renderValueAfterScroll('first');
  rerender('second');

  act(() => jest.runAllTimers());

  expect(renderedValues).toEqual(['initial', 'initial', 'second']);
});

test('a value that equals initialValue causes no later render', () => {
  const { renderedValues } = renderValueAfterScroll('initial');

  act(() => jest.runAllTimers());

  expect(renderedValues).toEqual(['initial']);
});

test('a value is not returned while the list scrolls', () => {
  const { renderedValues } = renderValueAfterScroll('first', () => true);

  act(() => jest.advanceTimersByTime(5000));

  expect(renderedValues).toEqual(['initial']);
});

test('a value is returned once the scroll has ended', () => {
  const isScrolling = jest.fn(() => false).mockReturnValueOnce(true);
  const { renderedValues } = renderValueAfterScroll('first', isScrolling);

  act(() => jest.runAllTimers());

  expect(renderedValues).toEqual(['initial', 'first']);
});
