import { act, renderHook } from '@testing-library/react-native';

import { useAutoScroll } from './useAutoScroll';

const VIEWPORT_HEIGHT = 600;

/** Renders the hook for 2,000 points of content that is scrolled to its end. */
function renderAutoScroll() {
  const scrollToEnd = jest.fn();
  let listOffset = 0;
  const listRef = {
    current: {
      getNativeScrollRef: () => ({ scrollToEnd }),
      getAbsoluteLastScrollOffset: () => listOffset,
    },
  };
  const { result } = renderHook(() => useAutoScroll(listRef, true));
  const { scrollProps } = result.current;

  function scrollTo(offset, contentHeight = 2000) {
    listOffset = offset;
    const nativeEvent = {
      contentOffset: { y: offset },
      contentSize: { height: contentHeight },
      layoutMeasurement: { height: VIEWPORT_HEIGHT },
    };
    act(() => scrollProps.onScroll({ nativeEvent }));
  }
  /** FlashList changes its offset by a large correction without a scroll event. */
  function correctOffset(offset, contentHeight) {
    listOffset = offset;
    act(() => scrollProps.onContentSizeChange(390, contentHeight));
  }
  const growContent = () => act(() => scrollProps.onContentSizeChange(390, 2500));
  const resizeViewport = (height) =>
    act(() => scrollProps.onLayout({ nativeEvent: { layout: { height } } }));

  scrollTo(1400);
  return { result, scrollProps, scrollToEnd, scrollTo, correctOffset, growContent, resizeViewport };
}

test('follows growing content while the reader is at the end', () => {
  const { scrollToEnd, growContent } = renderAutoScroll();

  growContent();

  expect(scrollToEnd).toHaveBeenCalled();
});

test('keeps following when content grows before a scroll event arrives', () => {
  const { scrollToEnd, scrollTo, growContent } = renderAutoScroll();
  scrollTo(1400, 2300);

  growContent();

  expect(scrollToEnd).toHaveBeenCalled();
});

test('keeps following when shrinking content moves the offset up', () => {
  const { scrollToEnd, scrollTo, growContent } = renderAutoScroll();
  scrollTo(1100, 1800);

  growContent();

  expect(scrollToEnd).toHaveBeenCalled();
});

test('holds the position after the reader scrolls up', () => {
  const { scrollToEnd, scrollTo, growContent } = renderAutoScroll();
  scrollTo(1370);

  growContent();

  expect(scrollToEnd).not.toHaveBeenCalled();
});

test('stays away from the end when the rows above the viewport shrink', () => {
  const { result, scrollTo, correctOffset } = renderAutoScroll();
  scrollTo(1000);

  correctOffset(100, 1100);

  expect(result.current.isAwayFromEnd).toBe(true);
});

test('holds the position under a dragging finger', () => {
  const { scrollProps, scrollToEnd, growContent } = renderAutoScroll();
  scrollProps.onScrollBeginDrag();

  growContent();

  expect(scrollToEnd).not.toHaveBeenCalled();
});

test('isDragging is true until onScrollEndDrag', () => {
  const { result, scrollProps } = renderAutoScroll();

  scrollProps.onScrollBeginDrag();
  expect(result.current.isDragging()).toBe(true);

  scrollProps.onScrollEndDrag();
  expect(result.current.isDragging()).toBe(false);
});

test('follows again once the reader returns to the end', () => {
  const { scrollToEnd, scrollTo, growContent } = renderAutoScroll();
  scrollTo(500);
  scrollTo(1400);

  growContent();

  expect(scrollToEnd).toHaveBeenCalled();
});

test('stays at the end when the keyboard shrinks the viewport', () => {
  const { scrollProps, scrollToEnd } = renderAutoScroll();

  act(() => scrollProps.onLayout({ nativeEvent: { layout: { height: 300 } } }));

  expect(scrollToEnd).toHaveBeenCalled();
});

test('reports when the reader is far from the end', () => {
  const { result, scrollTo } = renderAutoScroll();

  scrollTo(500);

  expect(result.current.isAwayFromEnd).toBe(true);
});

test('keeps a visible end in view when the viewport shrinks', () => {
  const { result, scrollToEnd, resizeViewport } = renderAutoScroll();
  result.current.stopFollowing();

  resizeViewport(300);

  expect(scrollToEnd).toHaveBeenCalled();
});

test('holds an earlier position when the viewport shrinks', () => {
  const { scrollToEnd, scrollTo, resizeViewport } = renderAutoScroll();
  scrollTo(500);

  resizeViewport(300);

  expect(scrollToEnd).not.toHaveBeenCalled();
});

test('scrolls again in the next frame, when the new layout has been applied', async () => {
  const { scrollToEnd, growContent } = renderAutoScroll();
  growContent();

  await new Promise(requestAnimationFrame);

  expect(scrollToEnd).toHaveBeenCalledTimes(2);
});
