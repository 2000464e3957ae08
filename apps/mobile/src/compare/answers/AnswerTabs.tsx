import { Chip, Icon, spacing, Spinner } from '@branchlight/design';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getAnswerStatus } from '../answerStatus';
import type { Answer } from '../comparisonSelectors';
import { abbreviateName } from './abbreviateName';

interface AnswerTabsProps {
  answers: Answer[];
  firstVisibleIndex: number;
  visibleCount: number;
  onSelect: (columnIndex: number) => void;
}

export function AnswerTabs({
  answers,
  firstVisibleIndex,
  visibleCount,
  onSelect,
}: AnswerTabsProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<number, number>>({});
  const selectedOffset = tabOffsets[firstVisibleIndex] ?? 0;
  const names = answers.map(({ name }) => name);
  const animated = !useReducedMotion();

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(selectedOffset - spacing.xxxl, 0), animated });
  }, [selectedOffset, animated]);

  return (
    <ScrollView
      ref={scrollRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.viewport}
      contentContainerStyle={styles.tabs}
    >
      {answers.map(({ reply, name, tone }, index) => {
        const { label, icon } = getAnswerStatus(reply);
        const isSelected = index >= firstVisibleIndex && index < firstVisibleIndex + visibleCount;
        const color = isSelected ? tone : 'neutral';
        return (
          <Chip
            key={index}
            role="tab"
            label={abbreviateName(name, names)}
            aria-label={`${name}, ${label}`}
            tone={tone}
            isSelected={isSelected}
            leading={
              icon ? (
                <Icon name={icon} size={16} color={reply.status === 'failed' ? 'danger' : color} />
              ) : (
                <Spinner size={16} color={color} label={label} />
              )
            }
            onLayout={({ nativeEvent: { layout } }) =>
              setTabOffsets((offsets) => ({ ...offsets, [index]: layout.x }))
            }
            onPress={() => onSelect(index)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, flexShrink: 0 },
  tabs: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
