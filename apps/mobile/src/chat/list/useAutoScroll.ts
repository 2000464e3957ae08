import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type RefObject } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Within this distance of the end, the reader is at the end. It exceeds the list's padding. */
const END_TOLERANCE = 16;
const JUMP_BUTTON_DISTANCE = 160;

interface AutoScrollControls {
  /** Scrolls to the end, and stays there as the content grows. */
  startFollowing: () => void;
  stopFollowing: () => void;
  isDragging: () => boolean;
  scrollProps: Pick<
    ScrollViewProps,
    'onScroll' | 'onScrollBeginDrag' | 'onScrollEndDrag' | 'onContentSizeChange' | 'onLayout'
  >;
}

/**
 * Keeps a list at its end while the reader is there, and holds its position once they scroll up.
 * FlashList's own auto-scroll skips rows that grow continuously, as a streaming reply does.
 */
export function useAutoScroll<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  startsAtEnd: boolean,
  onScrollOffset?: (offset: number) => void,
): AutoScrollControls & { isAwayFromEnd: boolean } {
  const [isAwayFromEnd, setIsAwayFromEnd] = useState(false);
  const isFollowingRef = useRef(startsAtEnd);
  const isDraggingRef = useRef(false);
  const metricsRef = useRef({ offset: 0, contentHeight: 0, viewportHeight: 0 });

  const controls = useMemo((): AutoScrollControls => {
    function getDistanceFromEnd(): number {
      const { offset, contentHeight, viewportHeight } = metricsRef.current;
      return contentHeight - viewportHeight - offset;
    }

    function updateJumpButton(): void {
      setIsAwayFromEnd(!isFollowingRef.current && getDistanceFromEnd() > JUMP_BUTTON_DISTANCE);
    }

    function scrollIfFollowing(): void {
      if (isFollowingRef.current && !isDraggingRef.current) {
        listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
      }
    }

    function followEnd(): void {
      scrollIfFollowing();
      // Android runs a scroll command before it applies the layout of the same frame.
      requestAnimationFrame(scrollIfFollowing);
      updateJumpButton();
    }

    return {
      startFollowing() {
        isFollowingRef.current = true;
        followEnd();
      },
      stopFollowing() {
        isFollowingRef.current = false;
      },
      isDragging: () => isDraggingRef.current,
      scrollProps: {
        onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
          const previous = metricsRef.current;
          const previousDistance = getDistanceFromEnd();
          metricsRef.current = {
            offset: contentOffset.y,
            contentHeight: contentSize.height,
            viewportHeight: layoutMeasurement.height,
          };
          const distance = getDistanceFromEnd();
          // Growing content raises only the distance, and a layout correction only moves the offset.
          const hasScrolledUp = contentOffset.y < previous.offset && distance > previousDistance;
          // Rows that become shorter, as after a rotation, can do both.
          const hasShrunk = contentSize.height < previous.contentHeight;
          if (distance <= END_TOLERANCE) {
            isFollowingRef.current = true;
          } else if (hasScrolledUp && !hasShrunk) {
            isFollowingRef.current = false;
          }
          updateJumpButton();
          onScrollOffset?.(contentOffset.y);
        },
        onScrollBeginDrag() {
          isDraggingRef.current = true;
        },
        onScrollEndDrag() {
          isDraggingRef.current = false;
        },
        onContentSizeChange(_width, contentHeight) {
          if (contentHeight > 0) {
            // The patched FlashList ignores the scroll event of a large offset correction.
            const offset = listRef.current?.getAbsoluteLastScrollOffset() ?? 0;
            metricsRef.current = { ...metricsRef.current, offset, contentHeight };
            followEnd();
          }
        },
        onLayout({ nativeEvent: { layout } }) {
          // A list that is hidden behind another screen can report a height of 0.
          if (layout.height === 0) {
            return;
          }
          // The keyboard or a growing composer must not cover an end that is in view.
          const isShrinking = layout.height < metricsRef.current.viewportHeight;
          isFollowingRef.current ||= isShrinking && getDistanceFromEnd() <= END_TOLERANCE;
          metricsRef.current = { ...metricsRef.current, viewportHeight: layout.height };
          followEnd();
        },
      },
    };
  }, [listRef, onScrollOffset]);

  return { ...controls, isAwayFromEnd };
}
