import { Badge, Card, spacing, Text, typography, useIsTablet } from '@branchlight/design';
import { memo, startTransition, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CompareGroup, Message } from '../../api/schema';
import { formatReplyCost } from '../../messages/reply/formatReplyCost';
import { ReplyLabel } from '../../messages/reply/ReplyLabel';
import type { Answer } from '../comparisonSelectors';
import { AnswerActions } from './AnswerActions';
import { AnswerBody } from './AnswerBody';

interface AnswerColumnProps extends Answer {
  group: CompareGroup;
  isOffscreen: boolean;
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
  // Compare opens with only the columns in view, and the others follow in a transition.
  // `useDeferredValue` would make them wait for every step of the text in view.
  const [isDeferred, setIsDeferred] = useState(isOffscreen);
  useEffect(() => startTransition(() => setIsDeferred(false)), []);

  if (isDeferred && isOffscreen) {
    return <Card style={styles.card} />;
  }
  return (
    <Card role="region" aria-label={name} style={styles.card}>
      <View style={styles.header}>
        <ReplyLabel reply={reply} tone={tone} />
        {reply.kept && <Badge label="Kept" tone="accent" />}
        <Text variant="caption" color="textTertiary" style={metricsStyle}>
          {formatMetrics(reply, group.isBlind)}
        </Text>
      </View>
      <AnswerBody reply={reply} isBlind={group.isBlind} isOffscreen={isOffscreen} />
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
});
