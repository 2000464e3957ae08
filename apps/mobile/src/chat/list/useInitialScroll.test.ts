import { act, renderHook } from '@testing-library/react-native';

import { useInitialScroll } from './useInitialScroll';

jest.useFakeTimers();

test('a list that opens at its end has no scroll to wait for', () => {
  const { result } = renderHook(() => useInitialScroll(false));

  expect(result.current.isScrollingToInitialRow).toBe(false);
});

test('the scroll to a row does not end before the list has loaded', () => {
  const { result } = renderHook(() => useInitialScroll(true));

  act(() => jest.runAllTimers());

  expect(result.current.isScrollingToInitialRow).toBe(true);
});

test('the scroll to a row ends some time after the list has loaded', () => {
  const { result } = renderHook(() => useInitialScroll(true));
  act(() => result.current.handleLoad());
  expect(result.current.isScrollingToInitialRow).toBe(true);

  act(() => jest.runAllTimers());

  expect(result.current.isScrollingToInitialRow).toBe(false);
});
