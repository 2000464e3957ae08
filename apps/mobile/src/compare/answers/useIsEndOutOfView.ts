import { useRef, useState } from 'react';
import { useWindowDimensions, type ScrollViewProps } from 'react-native';

interface EndVisibility {
  isEndOutOfView: boolean;
  scrollProps: Pick<ScrollViewProps, 'scrollEventThrottle' | 'onScroll' | 'onContentSizeChange'>;
}

/** Tracks whether a scroll view's content ends more than a window's height below its offset. */
export function useIsEndOutOfView(): EndVisibility {
  const windowHeight = useWindowDimensions().height;
  const offsetRef = useRef(0);
  const [isEndOutOfView, setIsEndOutOfView] = useState(false);

  function updateVisibility(contentHeight: number): void {
    setIsEndOutOfView(contentHeight - offsetRef.current > windowHeight);
  }

  return {
    isEndOutOfView,
    scrollProps: {
      scrollEventThrottle: 16,
      onScroll({ nativeEvent: { contentOffset, contentSize } }) {
        offsetRef.current = contentOffset.y;
        updateVisibility(contentSize.height);
      },
      onContentSizeChange: (_width, height) => updateVisibility(height),
    },
  };
}
