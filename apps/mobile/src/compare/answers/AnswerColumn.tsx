import {
  Badge,
  Card,
  GestureScrollView,
  spacing,
  Text,
  typography,
  useIsTablet,
} from '@branchlight/design';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CompareGroup, Message } from '../../api/schema';
import { formatReplyCost } from '../../messages/reply/formatReplyCost';
import { ReplyBody } from '../../messages/reply/ReplyBody';
import { ReplyFailureCard } from '../../messages/reply/ReplyFailureCard';
import { ReplyFinishNotice } from '../../messages/reply/ReplyFinishNotice';
import { ReplyLabel } from '../../messages/reply/ReplyLabel';
import { TrimmedContextNote } from '../../messages/reply/TrimmedContextNote';
import type { Answer } from '../comparisonSelectors';
import { AnswerActions } from './AnswerActions';
import { useRemainingScreenCount } from './useRemainingScreenCount';

interface AnswerColumnProps extends Answer {
  group: CompareGroup;
  isOffscreen: boolean;
}

/** In characters. A commit cannot be interrupted, so a column catches up in small steps. */
const STEP_LENGTH = 120;
/** About how many characters fill a column on a phone. */
const FIRST_SCREEN_LENGTH = 800;
/** How many screens a column renders ahead. A fling passes several, and a swipe reveals one. */
const MAX_SCREEN_COUNTS = { visible: 4, offscreen: 1 };
/** A line such as `[1]: https://…`. A footnote, `[^1]: …`, does not match. */
const LINK_DEFINITION = /^ {0,3}\[[^\]^\n]+\]:/m;

function getMaxScreenCount(reply: Message, isOffscreen: boolean): number {
  if (isOffscreen) {
    return MAX_SCREEN_COUNTS.offscreen;
  }
  // Markdown resolves the links that refer to a definition only once it has the whole text.
  return LINK_DEFINITION.test(reply.content) ? Infinity : MAX_SCREEN_COUNTS.visible;
}

function formatMetrics(reply: Message, isBlind: boolean): string {
  const { durationMs, status } = reply;
  const duration =
    durationMs !== null && status !== 'failed' && `${(durationMs / 1000).toFixed(1)} s`;
  return [duration, !isBlind && formatReplyCost(reply)].filter(Boolean).join(' · ');
}

export const AnswerColumn = memo(function AnswerColumn({
  reply,
  name,
  tone,
  group,
  isOffscreen,
}: AnswerColumnProps): ReactElement {
  const metricsStyle = useIsTablet() ? styles.metricsRow : styles.metrics;
  const { remainingScreenCount, scrollProps } = useRemainingScreenCount();
  const maxScreenCount = getMaxScreenCount(reply, isOffscreen);

  return (
    <Card role="region" aria-label={name} style={styles.card}>
      <View style={styles.header}>
        <ReplyLabel reply={reply} tone={tone} />
        {reply.kept && <Badge label="Kept" tone="accent" />}
        <Text variant="caption" color="textTertiary" style={metricsStyle}>
          {formatMetrics(reply, group.isBlind)}
        </Text>
      </View>
      <GestureScrollView
        {...scrollProps}
        style={styles.viewport}
        contentContainerStyle={styles.body}
      >
        {reply.status === 'failed' && <ReplyFailureCard reply={reply} isBlind={group.isBlind} />}
        <TrimmedContextNote reply={reply} />
        <ReplyBody
          reply={reply}
          maxInitialLength={isOffscreen ? STEP_LENGTH : FIRST_SCREEN_LENGTH}
          minStepLength={remainingScreenCount > 0 ? STEP_LENGTH : 1}
          maxStepLength={remainingScreenCount < maxScreenCount ? STEP_LENGTH : 0}
          footer={<ReplyFinishNotice reply={reply} />}
        />
      </GestureScrollView>
      <AnswerActions reply={reply} group={group} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: 44,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  metrics: { marginLeft: 'auto' },
  // Answers that are side by side start at the same height, whatever their names and states.
  metricsRow: { width: '100%', minHeight: typography.caption.lineHeight },
  viewport: { flex: 1 },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
