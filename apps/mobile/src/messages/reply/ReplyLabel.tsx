import { Badge, ColorDot, Skeleton, spacing, Text, type Tone } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../api/schema';
import { AutoBadge } from '../../models/AutoBadge';
import { isReplyRunning } from '../replyStatus';

interface ReplyLabelProps {
  reply: Message;
  /** The tone of the reply's branch. */
  tone: Tone;
}

export function ReplyLabel({ reply, tone }: ReplyLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <ColorDot tone={tone} />
      {reply.modelLabel === null && isReplyRunning(reply) ? (
        <Skeleton width={96} />
      ) : (
        <Text variant="captionStrong" style={styles.name}>
          {reply.modelLabel ?? 'Assistant'}
        </Text>
      )}
      {reply.routedAuto && <AutoBadge reply={reply} />}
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
