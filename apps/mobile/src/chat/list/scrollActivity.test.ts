import { renderHook } from '@testing-library/react-native';

import { useScrollActivity } from './scrollActivity';

jest.useFakeTimers();

test('a list is scrolling just after a scroll event', () => {
  const activity = renderHook(useScrollActivity).result.current;

  activity.recordScroll();

  expect(activity.isScrolling()).toBe(true);
});

test('a list is not scrolling a second after its last scroll event', () => {
  const activity = renderHook(useScrollActivity).result.current;
  activity.recordScroll();

  jest.advanceTimersByTime(1000);

  expect(activity.isScrolling()).toBe(false);
});
