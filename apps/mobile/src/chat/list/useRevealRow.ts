import type { FlashListRef } from '@shopify/flash-list';
import { useState, type RefObject } from 'react';

interface RowReveal {
  /** Scrolls to the start of the row at `index` if that is above the viewport. */
  revealRow: (index: number) => void;
  /**
   * True until `scrollToIndex` resolves. FlashList pauses its offset correction for that time, so
   * measuring a row above would move the content.
   */
  isRevealing: boolean;
}

/** The scroll ends this far into the row, so that a rounded offset renders no previous row. */
const ROUNDING_MARGIN = 1;

/** `canPrependRows` is whether a download may add rows before the first one. */
export function useRevealRow<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  canPrependRows: boolean,
): RowReveal {
  const [isRevealing, setIsRevealing] = useState(false);

  function revealRow(index: number): void {
    const list = listRef.current;
    const layout = list?.getLayout(index);
    if (!list || !layout || layout.y + ROUNDING_MARGIN >= list.getAbsoluteLastScrollOffset()) {
      return;
    }
    if (canPrependRows) {
      // This keeps the correction on, but can miss the start if the rows above are unmeasured.
      list.scrollToOffset({ offset: layout.y, animated: false });
      return;
    }
    setIsRevealing(true);
    void list
      .scrollToIndex({ index, viewOffset: ROUNDING_MARGIN, animated: false })
      .then(() => setIsRevealing(false));
  }

  return { revealRow, isRevealing };
}
