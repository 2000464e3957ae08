import { Icon, Pulse, spacing, Text, type ColorName, type IconName } from '@branchlight/design';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccountStore } from '../../offline/accountStores';
import { useConnectionStatus } from '../../offline/useConnectionStatus';
import { getLiveReply, liveReplyStore, type LiveReply } from '../streaming/liveReplies';

type StreamingPhase = 'waiting' | 'reasoning' | 'writing' | 'reconnecting';

interface StreamingIndicatorProps {
  replyId: string;
  /** Whether any text is shown. The live text is released before this component unmounts. */
  hasText: boolean;
}

const PHASES: Record<StreamingPhase, { label: string; icon: IconName; color: ColorName }> = {
  waiting: { label: 'Waiting for the model…', icon: 'dots-horizontal', color: 'accent' },
  reasoning: { label: 'Thinking…', icon: 'lightbulb-on-outline', color: 'accent' },
  writing: { label: 'Writing…', icon: 'dots-horizontal', color: 'accent' },
  reconnecting: { label: 'Reconnecting…', icon: 'wifi-sync', color: 'warning' },
};

function getPhase({ isReasoning, isDisconnected }: LiveReply, hasText: boolean): StreamingPhase {
  if (isDisconnected) {
    return 'reconnecting';
  }
  if (isReasoning) {
    return 'reasoning';
  }
  return hasText ? 'writing' : 'waiting';
}

export const StreamingIndicator = memo(function StreamingIndicator({
  replyId,
  hasText,
}: StreamingIndicatorProps): ReactElement {
  const isOnline = useConnectionStatus() === 'online';
  const phase = useAccountStore(liveReplyStore, (replies) =>
    getPhase(getLiveReply(replies, replyId), hasText),
  );
  const { label, icon, color } = PHASES[isOnline ? phase : 'reconnecting'];

  return (
    <View role="status" aria-live="polite" style={styles.row}>
      <Pulse>
        <Icon name={icon} size={20} color={color} />
      </Pulse>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
