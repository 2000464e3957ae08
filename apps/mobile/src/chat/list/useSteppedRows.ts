import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useState, type RefObject } from 'react';
import useLatestCallback from 'use-latest-callback';

interface SwitchedRow {
  index: number;
  /** The end of the path after the switch. */
  leafId: string;
}

interface SteppedRows {
  /** Long replies from this row on render in steps. It is `Infinity` if none may. */
  firstSteppedIndex: number;
  startSteps: (row: SwitchedRow) => void;
  endSteps: () => void;
  handleScrollOffset: (offset: number) => void;
}

/** Larger than the list's header, which a row's layout does not include. */
const SCROLL_TOLERANCE = 100;

/**
 * After a switch with a pager, the new rows start in or below the viewport, so only the start of a
 * long reply is needed at once. That holds until the reader scrolls further, or the path changes.
 */
export function useSteppedRows<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  leafId: string,
): SteppedRows {
  const [switchedRow, setSwitchedRow] = useState<SwitchedRow | null>(null);
  const endSteps = useCallback(() => setSwitchedRow(null), []);
  const handleScrollOffset = useLatestCallback((offset: number) => {
    const layout = switchedRow && listRef.current?.getLayout(switchedRow.index);
    if (layout && offset > layout.y + SCROLL_TOLERANCE) {
      endSteps();
    }
  });

  // Leaving the path ends its steps, so that they do not resume when it returns.
  useEffect(() => () => setSwitchedRow((row) => (row?.leafId === leafId ? null : row)), [leafId]);

  return {
    firstSteppedIndex: switchedRow?.leafId === leafId ? switchedRow.index : Infinity,
    startSteps: setSwitchedRow,
    endSteps,
    handleScrollOffset,
  };
}
