import { useContext, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  View,
  type ScrollView,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { GestureScrollView } from '../controls/GestureScrollView';
import { RecyclingKeyContext } from '../recycling/RecyclingKeyContext';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../theme/tokens';
import { useMarkdownHandlers } from './MarkdownHandlers';

interface HorizontalScrollerProps {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const THUMB_INSET = spacing.sm;
const ZERO_WIDTHS = { viewportWidth: 0, contentWidth: 0 };

/**
 * Scrolls only when its content overflows, and otherwise leaves horizontal swipes to an enclosing
 * pager. On Android, a pager would intercept the swipes of React Native's own `ScrollView`.
 */
export function HorizontalScroller({ contentStyle, children }: HorizontalScrollerProps): ReactNode {
  const styles = useStyles();
  const { onScrollerPress } = useMarkdownHandlers();
  const recyclingKey = useContext(RecyclingKeyContext);
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const measuredWidthsRef = useRef(ZERO_WIDTHS);
  // This stays `ZERO_WIDTHS` while the content fits, so that measuring it causes no render.
  const [{ viewportWidth, contentWidth }, setOverflowWidths] = useState(ZERO_WIDTHS);
  const [thumbOffset] = useState(() => new Animated.Value(0));
  const hasOverflow = contentWidth > viewportWidth;
  const thumbScale = hasOverflow ? (viewportWidth - 2 * THUMB_INSET) / contentWidth : 0;

  useLayoutEffect(() => {
    if (offsetRef.current !== 0) {
      scrollViewRef.current?.scrollTo({ x: 0, animated: false });
    }
  }, [recyclingKey]);

  function updateOffset(offset: number): void {
    offsetRef.current = offset;
    thumbOffset.setValue(offset * thumbScale);
  }

  function updateWidth(name: keyof typeof ZERO_WIDTHS, width: number): void {
    // Each streamed line changes only the height.
    if (width === measuredWidthsRef.current[name]) {
      return;
    }
    const widths = { ...measuredWidthsRef.current, [name]: width };
    measuredWidthsRef.current = widths;
    const overflows = widths.viewportWidth > 0 && widths.contentWidth > widths.viewportWidth + 1;
    setOverflowWidths(overflows ? widths : ZERO_WIDTHS);
  }

  return (
    <View>
      <GestureScrollView
        ref={scrollViewRef}
        horizontal
        scrollEnabled={hasOverflow}
        tabIndex={hasOverflow ? 0 : -1}
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={(event) => updateOffset(event.nativeEvent.contentOffset.x)}
        onLayout={(event) => updateWidth('viewportWidth', event.nativeEvent.layout.width)}
        onContentSizeChange={(width) => updateWidth('contentWidth', width)}
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
        {/* iOS does not scroll a view while a pressable around it is the touch responder. */}
        {onScrollerPress && hasOverflow && (
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onScrollerPress}
            style={StyleSheet.absoluteFill}
          />
        )}
      </GestureScrollView>
      {/* The system's indicator appears only during a scroll, so it cannot signal hidden content. */}
      {hasOverflow && (
        <Animated.View
          style={[
            styles.thumb,
            { width: viewportWidth * thumbScale, transform: [{ translateX: thumbOffset }] },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, flexDirection: 'column' },
  thumb: {
    position: 'absolute',
    bottom: 2,
    left: THUMB_INSET,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
    pointerEvents: 'none',
  },
}));
