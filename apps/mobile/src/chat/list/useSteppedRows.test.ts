import { act, renderHook } from '@testing-library/react-native';

import { useSteppedRows } from './useSteppedRows';

const ROW = { index: 7, offset: 5000, leafId: 'leaf' };

function renderSwitchedList() {
  const hook = renderHook(useSteppedRows, { initialProps: ROW.leafId });
  act(() => hook.result.current.startSteps(ROW));
  return hook;
}

test.each([
  ['to the start of the row', ROW.offset],
  ['above the row', ROW.offset - 2000],
])('a scroll %s keeps the steps', (_description, offset) => {
  const { result } = renderSwitchedList();

  act(() => result.current.handleScrollOffset(offset));

  expect(result.current.firstSteppedIndex).toBe(ROW.index);
});

test('a scroll into the row ends the steps', () => {
  const { result } = renderSwitchedList();

  act(() => result.current.handleScrollOffset(ROW.offset + 300));

  expect(result.current.firstSteppedIndex).toBe(Infinity);
});

test('another path has no stepped rows', () => {
  const { result, rerender } = renderSwitchedList();

  rerender('other-leaf');

  expect(result.current.firstSteppedIndex).toBe(Infinity);
});
