import { act, renderHook } from '@testing-library/react-native';

import { useSteppedRows } from './useSteppedRows';

const ROW = { index: 7, leafId: 'leaf' };
const ROW_OFFSET = 5000;

function renderSwitchedList() {
  const listRef = { current: { getLayout: () => ({ y: ROW_OFFSET }) } };
  const hook = renderHook((leafId) => useSteppedRows(listRef, leafId), {
    initialProps: ROW.leafId,
  });
  act(() => hook.result.current.startSteps(ROW));
  return hook;
}

test.each([
  ['to the start of the row', ROW_OFFSET],
  ['above the row', ROW_OFFSET - 2000],
])('a scroll %s keeps the steps', (_description, offset) => {
  const { result } = renderSwitchedList();

  act(() => result.current.handleScrollOffset(offset));

  expect(result.current.firstSteppedIndex).toBe(ROW.index);
});

test('a scroll into the row ends the steps', () => {
  const { result } = renderSwitchedList();

  act(() => result.current.handleScrollOffset(ROW_OFFSET + 300));

  expect(result.current.firstSteppedIndex).toBe(Infinity);
});

test('another path has no stepped rows', () => {
  const { result, rerender } = renderSwitchedList();

  rerender('other-leaf');

  expect(result.current.firstSteppedIndex).toBe(Infinity);
});

test('a path that returns has no stepped rows', () => {
  const { result, rerender } = renderSwitchedList();

  rerender('other-leaf');
  rerender(ROW.leafId);

  expect(result.current.firstSteppedIndex).toBe(Infinity);
});
