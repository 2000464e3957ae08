import { act, renderHook } from '@testing-library/react-native';

import { createMessageChain, createPrompt } from '../../../test/conversationFixtures';
import { useDeferredPrepend } from './useDeferredPrepend';

jest.useFakeTimers();

const FULL_PATH = createMessageChain(10);
const FIRST_PAGE = FULL_PATH.slice(6);

/** Renders `FIRST_PAGE` with its second row 30 points above the viewport, and then `FULL_PATH`. */
function renderDownload({ isScrolling = false } = {}) {
  const list = {
    getFirstVisibleIndex: () => 1,
    getLayout: jest.fn(() => ({ y: 200 })),
    getFirstItemOffset: () => 50,
    getAbsoluteLastScrollOffset: () => 280,
    scrollToIndex: jest.fn(() => new Promise((resolve) => setTimeout(resolve, 200))),
    scrollToOffset: jest.fn(),
  };
  const listRef = { current: list };
  const hook = renderHook((path) => useDeferredPrepend(listRef, path, () => isScrolling), {
    initialProps: FIRST_PAGE,
  });
  hook.rerender(FULL_PATH);
  return { ...hook, list };
}

const advanceToPrepend = () => act(() => jest.advanceTimersByTime(300));
const advanceOneSecond = () => act(() => jest.advanceTimersByTimeAsync(1000));

test('an idle list prepends earlier messages', async () => {
  const { result } = renderDownload();

  await advanceOneSecond();

  expect(result.current.rows).toEqual(FULL_PATH);
});

test('a prepend restores the position of the first visible row', async () => {
  const { list } = renderDownload();

  await advanceOneSecond();

  expect(list.scrollToIndex).toHaveBeenCalledWith({ index: 7, viewOffset: 30, animated: false });
});

test('a prepend follows the first visible row while the rows above it are measured', () => {
  const { result, list } = renderDownload();
  advanceToPrepend();

  list.getLayout.mockReturnValue({ y: 900 });
  result.current.handleLayoutCommit();

  expect(list.scrollToOffset).toHaveBeenLastCalledWith({ offset: 980, animated: false });
});

test('a layout after the frame of a prepend does not scroll', () => {
  const { result, list } = renderDownload();
  advanceToPrepend();
  act(() => jest.advanceTimersByTime(50));
  list.scrollToOffset.mockClear();

  result.current.handleLayoutCommit();

  expect(list.scrollToOffset).not.toHaveBeenCalled();
});

test('a scrolling list prepends nothing', async () => {
  const { result } = renderDownload({ isScrolling: true });

  await advanceOneSecond();

  expect(result.current.rows).toEqual(FIRST_PAGE);
});

test('a touched list prepends nothing', async () => {
  const { result } = renderDownload();

  result.current.touchProps.onTouchStart();
  await advanceOneSecond();

  expect(result.current.rows).toEqual(FIRST_PAGE);
});

test.each(['onTouchEnd', 'onTouchCancel'])('%s resumes the prepend', async (handlerName) => {
  const { result } = renderDownload();
  result.current.touchProps.onTouchStart();
  await advanceOneSecond();

  result.current.touchProps[handlerName]({ nativeEvent: { touches: [] } });
  await advanceOneSecond();

  expect(result.current.rows).toEqual(FULL_PATH);
});

test('a remaining touch still defers the prepend', async () => {
  const { result } = renderDownload();
  result.current.touchProps.onTouchStart();

  result.current.touchProps.onTouchEnd({ nativeEvent: { touches: [{}] } });
  await advanceOneSecond();

  expect(result.current.rows).toEqual(FIRST_PAGE);
});

test('a path without the first row is shown at once', () => {
  const { result, rerender } = renderDownload({ isScrolling: true });
  const otherPath = [createPrompt('other-root', null)];

  rerender(otherPath);

  expect(result.current.rows).toEqual(otherPath);
});
