import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { Message } from '../../api/schema';

/** The interval of the idle check. It restarts with each page, so rapid pages share one prepend. */
const PREPEND_INTERVAL_MS = 300;
/** A scroll view rounds its offset to a pixel. */
const OFFSET_TOLERANCE = 1;

interface ScrollAnchor {
  index: number;
  /** The distance from the start of the row at `index` to the start of the viewport. */
  viewOffset: number;
}

interface DeferredPrepend {
  /** `path` without the earlier messages that have not been prepended yet. */
  rows: Message[];
  /** While this is true, measuring a row above the viewport would move the content. */
  isRestoringPosition: boolean;
  /** The list's `onCommitLayoutEffect`. */
  handleLayoutCommit: () => void;
  /** For a view that contains the list. */
  touchProps: Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;
}

/**
 * Prepends downloaded messages only while the list is not scrolling, dragged or touched, and then
 * restores its position. On a prepend, FlashList recycles the visible rows, ignores scroll events
 * for 100 ms, and corrects its offset from estimated heights, which moves the content.
 */
export function useDeferredPrepend(
  listRef: RefObject<FlashListRef<Message> | null>,
  path: Message[],
  isScrollingOrDragging: () => boolean,
): DeferredPrepend {
  // The first row is identified by its parent, so that a sibling can replace it.
  const pathParentId = path[0]?.parentId;
  const [firstParentId, setFirstParentId] = useState(pathParentId);
  const [anchor, setAnchor] = useState<ScrollAnchor | null>(null);
  const isTouchedRef = useRef(false);
  const isMeasuringRef = useRef(false);

  const firstIndex = path.findIndex(({ parentId }) => parentId === firstParentId);
  if (firstIndex === -1 && firstParentId !== pathParentId) {
    setFirstParentId(pathParentId);
  }
  const deferredCount = Math.max(firstIndex, 0);
  const rows = useMemo(() => path.slice(deferredCount), [path, deferredCount]);

  const prependIfIdle = useLatestCallback(() => {
    if (listRef.current && !isScrollingOrDragging() && !isTouchedRef.current) {
      setAnchor(getScrollAnchor(listRef.current, deferredCount));
      setFirstParentId(pathParentId);
    }
  });

  useEffect(() => {
    if (deferredCount === 0) {
      return undefined;
    }
    const interval = setInterval(prependIfIdle, PREPEND_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [deferredCount, prependIfIdle]);

  // Until the next frame, each row that the list measures changes the offset of the anchor.
  const handleLayoutCommit = useLatestCallback(() => {
    if (listRef.current && anchor && isMeasuringRef.current) {
      alignWithAnchor(listRef.current, anchor);
    }
  });

  useLayoutEffect(() => {
    const list = listRef.current;
    if (!list || !anchor) {
      return undefined;
    }
    isMeasuringRef.current = true;
    void list.scrollToIndex({ ...anchor, animated: false }).then(() => setAnchor(null));
    const frame = requestAnimationFrame(() => {
      isMeasuringRef.current = false;
      // Android runs a scroll command before it applies the layout of the same frame.
      alignWithAnchor(list, anchor);
    });
    return () => cancelAnimationFrame(frame);
  }, [anchor, listRef]);

  function endTouch({ nativeEvent }: GestureResponderEvent): void {
    isTouchedRef.current = nativeEvent.touches.length > 0;
  }

  return {
    rows,
    isRestoringPosition: anchor !== null,
    handleLayoutCommit,
    touchProps: {
      onTouchStart() {
        isTouchedRef.current = true;
      },
      onTouchEnd: endTouch,
      onTouchCancel: endTouch,
    },
  };
}

/** Returns the first visible row, with the index that it has after `prependedCount` more rows. */
function getScrollAnchor(list: FlashListRef<Message>, prependedCount: number): ScrollAnchor | null {
  const index = list.getFirstVisibleIndex();
  const layout = list.getLayout(index);
  if (!layout) {
    return null;
  }
  const viewOffset = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset() - layout.y;
  return { index: index + prependedCount, viewOffset };
}

function alignWithAnchor(list: FlashListRef<Message>, anchor: ScrollAnchor): void {
  const layout = list.getLayout(anchor.index);
  if (!layout) {
    return;
  }
  const offset = list.getFirstItemOffset() + layout.y + anchor.viewOffset;
  if (Math.abs(offset - list.getAbsoluteLastScrollOffset()) > OFFSET_TOLERANCE) {
    void list.scrollToIndex({ ...anchor, animated: false });
  }
  // `scrollToIndex` renders the rows at `offset`, but stops short of the footer and the padding.
  list.scrollToOffset({ offset, animated: false });
}
