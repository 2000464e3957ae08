import { GestureScrollView, spacing } from '@branchlight/design';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Comparison } from '../comparisonSelectors';
import { AnswerColumn } from './AnswerColumn';
import { AnswerTabs } from './AnswerTabs';
import { calculateColumnLayout, COLUMN_GAP } from './columnLayout';

interface AnswerPagerProps {
  comparison: Comparison;
  /** The column to show first, as far as the pager can scroll. */
  columnIndex: number;
  onColumnChange: (columnIndex: number) => void;
}

/** Shows as many answers side by side as fit, and pages through the rest. */
export function AnswerPager({
  comparison: { group, answers },
  columnIndex,
  onColumnChange,
}: AnswerPagerProps): ReactElement {
  const pagerRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  const viewportWidth = useWindowDimensions().width - insets.left - insets.right;
  const { visibleCount, pageWidth } = calculateColumnLayout(viewportWidth, answers.length);
  const hasHiddenColumns = visibleCount < answers.length;
  const firstVisibleIndex = Math.min(columnIndex, answers.length - visibleCount);

  function scrollToColumn(index: number, animated: boolean): void {
    pagerRef.current?.scrollTo({ x: index * pageWidth, animated });
  }

  return (
    <View
      style={[
        styles.container,
        !hasHiddenColumns && styles.withoutTabs,
        { paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      {hasHiddenColumns && (
        <AnswerTabs
          answers={answers}
          firstVisibleIndex={firstVisibleIndex}
          visibleCount={visibleCount}
          onSelect={(index) => scrollToColumn(index, !isMotionReduced)}
        />
      )}
      <GestureScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        snapToInterval={pageWidth}
        disableIntervalMomentum
        decelerationRate="fast"
        scrollEnabled={hasHiddenColumns}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={(event) =>
          hasHiddenColumns &&
          onColumnChange(Math.round(event.nativeEvent.contentOffset.x / pageWidth))
        }
        onContentSizeChange={() => scrollToColumn(firstVisibleIndex, false)}
        style={styles.pager}
        contentContainerStyle={styles.pages}
      >
        {answers.map((answer, index) => (
          <View key={answer.reply.id} style={[styles.page, { width: pageWidth }]}>
            <AnswerColumn
              {...answer}
              group={group}
              isOffscreen={index < firstVisibleIndex || index >= firstVisibleIndex + visibleCount}
            />
          </View>
        ))}
      </GestureScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  withoutTabs: { paddingTop: spacing.md },
  pager: { flex: 1 },
  pages: { paddingRight: COLUMN_GAP },
  page: { height: '100%', paddingLeft: COLUMN_GAP },
});
