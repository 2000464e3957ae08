import { useRef, useState } from 'react';
import { useWindowDimensions, type ScrollViewProps } from 'react-native';

interface RemainingContent {
  remainingScreenCount: number;
  scrollProps: Pick<ScrollViewProps, 'scrollEventThrottle' | 'onScroll' | 'onContentSizeChange'>;
}

/** Tracks how many whole window heights of a scroll view's content lie below its offset. */
export function useRemainingScreenCount(): RemainingContent {
  const windowHeight = useWindowDimensions().height;
  const offsetRef = useRef(0);
  const [remainingScreenCount, setRemainingScreenCount] = useState(0);

  function updateCount(contentHeight: number): void {
    setRemainingScreenCount(Math.floor((contentHeight - offsetRef.current) / windowHeight));
  }

  return {
    remainingScreenCount,
    scrollProps: {
      scrollEventThrottle: 16,
      onScroll({ nativeEvent: { contentOffset, contentSize } }) {
        offsetRef.current = contentOffset.y;
        updateCount(contentSize.height);
      },
      onContentSizeChange: (_width, height) => updateCount(height),
    },
  };
}
