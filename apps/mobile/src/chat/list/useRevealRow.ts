import type { FlashListRef } from '@shopify/flash-list';
import { useState, type RefObject } from 'react';
import useLatestCallback from 'use-latest-callback';

interface RowReveal {
  /** Scrolls to the start of the row at `index` if that is above the viewport. */
  revealRow: (index: number) => void;
  /**
   * True until `scrollToIndex` resolves. FlashList pauses its offset correction for that time, so
   * measuring a row above would move the content.
   */
  isRevealing: boolean;
  handleLoad: () => void;
}

/**
 * `canPrependRows` is whether a download may add rows before the first one. `initialIndex` is the
 * row at whose start the list opens, and is undefined if it opens at its end.
 */
export function useRevealRow<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  canPrependRows: boolean,
  initialIndex: number | undefined,
): RowReveal {
  const [targetIndex, setTargetIndex] = useState(canPrependRows ? undefined : initialIndex);

  function scrollToRow(index: number): void {
    setTargetIndex(index);
    void listRef.current
      ?.scrollToIndex({ index, animated: false })
      .then(() => setTargetIndex(undefined));
  }

  function revealRow(index: number): void {
    const list = listRef.current;
    const layout = list?.getLayout(index);
    if (!list || !layout || layout.y >= list.getAbsoluteLastScrollOffset()) {
      return;
    }
    if (canPrependRows) {
      // This keeps the correction on, but can miss the start if the rows above are unmeasured.
      list.scrollToOffset({ offset: layout.y, animated: false });
    } else {
      scrollToRow(index);
    }
  }

  // `initialScrollIndex` also pauses the correction, but does not report when that ends.
  const handleLoad = useLatestCallback(() => {
    if (targetIndex !== undefined) {
      scrollToRow(targetIndex);
    }
  });

  return { revealRow, isRevealing: targetIndex !== undefined, handleLoad };
}
