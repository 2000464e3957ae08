import { act, renderHook } from '@testing-library/react-native';

import { useRevealRow } from './useRevealRow';

const ROW_OFFSET = 5000;

function renderRevealRow({
  scrollOffset = ROW_OFFSET + 2000,
  canPrependRows = false,
  initialIndex = undefined,
} = {}) {
  let resolveScroll;
  const list = {
    getLayout: () => ({ y: ROW_OFFSET }),
    getAbsoluteLastScrollOffset: () => scrollOffset,
    scrollToOffset: jest.fn(),
    scrollToIndex: jest.fn(() => new Promise((resolve) => (resolveScroll = resolve))),
  };
  const { result } = renderHook(() =>
    useRevealRow({ current: list }, canPrependRows, initialIndex),
  );
  return { list, result, finishScroll: () => resolveScroll() };
}

function revealRow(options) {
  const rendered = renderRevealRow(options);
  act(() => rendered.result.current.revealRow(7));
  return rendered;
}

test('a row that starts in view causes no scroll', () => {
  const { list } = revealRow({ scrollOffset: ROW_OFFSET - 100 });

  expect(list.scrollToIndex).not.toHaveBeenCalled();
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

test('a list that opens at a row is revealing it from the first render', () => {
  expect(renderRevealRow({ initialIndex: 7 }).result.current.isRevealing).toBe(true);
});

test('a list that opens at a row scrolls to it once it has loaded', () => {
  const { list, result } = renderRevealRow({ initialIndex: 7 });

  act(() => result.current.handleLoad());

  expect(list.scrollToIndex).toHaveBeenCalledWith({ index: 7, animated: false });
});

test.each([
  ['opens at its end', {}],
  ['can prepend rows', { initialIndex: 7, canPrependRows: true }],
])('a list that %s does not scroll when it loads', (_description, options) => {
  const { list, result } = renderRevealRow(options);

  act(() => result.current.handleLoad());

  expect(list.scrollToIndex).not.toHaveBeenCalled();
});
