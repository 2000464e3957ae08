import type { FlashListRef } from '@shopify/flash-list';
import { useState, type RefObject } from 'react';

interface RowReveal {
  /** Scrolls to the start of the row at `index` if that is above the viewport. */
  revealRow: (index: number) => void;
  /** Meanwhile the list does not correct its offset, so rendering a row above would move the view. */
  isRevealing: boolean;
}

export function useRevealRow<Item>(listRef: RefObject<FlashListRef<Item> | null>): RowReveal {
  const [isRevealing, setIsRevealing] = useState(false);

  function revealRow(index: number): void {
    const list = listRef.current;
    const layout = list?.getLayout(index);
    if (list && layout && layout.y < list.getAbsoluteLastScrollOffset()) {
      setIsRevealing(true);
      // After `scrollToOffset`, the list would render for its old offset, and then correct that.
      void list.scrollToIndex({ index, animated: false }).then(() => setIsRevealing(false));
    }
  }

  return { revealRow, isRevealing };
}
