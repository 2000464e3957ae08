import { Badge, ColorDot, Skeleton, spacing, Text, type Tone } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../api/schema';
import { AutoBadge } from '../models/AutoBadge';
import { isReplyRunning } from './replyStatus';

interface ReplyLabelProps {
  reply: Message;
  /** The tone of the reply's branch. */
  tone: Tone;
  /** Replaces the model's name, for a blind comparison. */
  alias?: string;
}

export function ReplyLabel({ reply, tone, alias }: ReplyLabelProps): ReactElement {
  const name = alias ?? reply.modelLabel;
  return (
    <View style={styles.row}>
      <ColorDot tone={tone} />
      {name === null && isReplyRunning(reply) ? (
        <Skeleton width={96} />
      ) : (
        <Text variant="captionStrong" style={styles.name}>
          {name ?? 'Assistant'}
        </Text>
      )}
      {reply.routedAuto && alias === undefined && <AutoBadge reply={reply} />}
      {reply.status === 'cancelled' && <Badge label="Stopped" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
