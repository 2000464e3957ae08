import { useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

interface HorizontalScrollerProps {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Scrolls only when its content overflows, and otherwise leaves horizontal swipes to an enclosing
 * pager. On Android, a pager would intercept the swipes of React Native's own `ScrollView`.
 */
export function HorizontalScroller({ contentStyle, children }: HorizontalScrollerProps): ReactNode {
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const hasOverflow = contentWidth > viewportWidth + 1;

  return (
    <ScrollView
      horizontal
      scrollEnabled={hasOverflow}
      tabIndex={hasOverflow ? 0 : -1}
      bounces={false}
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={(width) => setContentWidth(width)}
      style={styles.viewport}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0 },
  content: { flexGrow: 1, flexDirection: 'column' },
});
