import { act, renderHook } from '@testing-library/react-native';

import { useRevealRow } from './useRevealRow';

const ROW_OFFSET = 5000;

function revealRow({ scrollOffset = ROW_OFFSET + 2000, canPrependRows = false } = {}) {
  let finishScroll;
  const list = {
    getLayout: () => ({ y: ROW_OFFSET }),
    getAbsoluteLastScrollOffset: () => scrollOffset,
    scrollToOffset: jest.fn(),
    scrollToIndex: jest.fn(() => new Promise((resolve) => (finishScroll = resolve))),
  };
  const { result } = renderHook(() => useRevealRow({ current: list }, canPrependRows));
  act(() => result.current.revealRow(7));
  return { list, result, finishScroll };
}

test('a row that starts in view causes no scroll', () => {
  const { list } = revealRow({ scrollOffset: ROW_OFFSET - 100 });

  expect(list.scrollToIndex).not.toHaveBeenCalled();
});

test('a row that starts above the viewport is scrolled to 1 point past its start', () => {
  const { list } = revealRow();

  expect(list.scrollToIndex).toHaveBeenCalledWith({ index: 7, viewOffset: 1, animated: false });
});

test('isRevealing is true until the scroll has finished', async () => {
  const { result, finishScroll } = revealRow();
  expect(result.current.isRevealing).toBe(true);

  await act(async () => finishScroll());

  expect(result.current.isRevealing).toBe(false);
});

test('a list that can prepend rows scrolls by offset, which keeps its correction on', () => {
  const { list } = revealRow({ canPrependRows: true });

  expect(list.scrollToOffset).toHaveBeenCalledWith({ offset: ROW_OFFSET, animated: false });
  expect(list.scrollToIndex).not.toHaveBeenCalled();
});
