import { act, renderHook } from '@testing-library/react-native';

import { useDrawDistance } from './useDrawDistance';

jest.useFakeTimers();

function changeBranch(branchId: string | undefined) {
  const { result, rerender } = renderHook(useDrawDistance, { initialProps: 'main' });
  rerender(branchId);
  return result;
}

test('a branch switch first renders only the rows in view', () => {
  expect(changeBranch('side').current).toBe(0);
});

test('the rows around them render when the thread is idle', () => {
  const result = changeBranch('side');

  act(() => jest.runAllTimers());

  expect(result.current).toBeGreaterThan(0);
});

test('sending a message keeps the rows around the viewport', () => {
  expect(changeBranch(undefined).current).toBeGreaterThan(0);
});

test('a switch that is undone before the thread is idle causes no later render', () => {
  const useTrackedDrawDistance = jest.fn(useDrawDistance);
  const { rerender } = renderHook(useTrackedDrawDistance, { initialProps: 'main' });
  rerender('side');
  rerender('main');
  useTrackedDrawDistance.mockClear();

  act(() => jest.runAllTimers());

  expect(useTrackedDrawDistance).not.toHaveBeenCalled();
});
