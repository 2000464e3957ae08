import {
  Button,
  createThemedStyles,
  IconButton,
  radius,
  sizes,
  spacing,
  Text,
} from '@branchlight/design';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CompareGroup, Message } from '../../api/schema';
import { canExcerptMessage } from '../../merge/canExcerptMessage';
import { isReplyRunning } from '../../messages/replyStatus';
import { useStopReply } from '../../messages/sending/useStopReply';
import { useStackNavigation } from '../../navigation/routes';
import { useConnectionStatus } from '../../offline/useConnectionStatus';
import { useKeepAnswer } from './useKeepAnswer';

interface AnswerActionsProps {
  reply: Message;
  group: CompareGroup;
}

export function AnswerActions({ reply, group }: AnswerActionsProps): ReactNode {
  const { conversationId } = reply;
  const styles = useStyles();
  const navigation = useStackNavigation();
  const isOffline = useConnectionStatus() !== 'online';
  const stop = useStopReply();
  const keep = useKeepAnswer(reply);
  if (reply.status === 'failed') {
    return null;
  }

  function continueInChat(): void {
    navigation.popTo('Conversation', { conversationId, focusMessageId: reply.id });
  }

  return (
    <View style={styles.actions}>
      {canExcerptMessage(reply) && (
        <IconButton
          icon="tray-plus"
          label="Pick parts to merge"
          color="textPrimary"
          onPress={() =>
            navigation.navigate('ExcerptPicker', { conversationId, messageId: reply.id })
          }
          style={styles.pickButton}
        />
      )}
      {isReplyRunning(reply) && (
        <Button
          label="Stop"
          icon="stop"
          variant="secondary"
          disabled={isOffline}
          isLoading={stop.isPending}
          onPress={() => stop.mutate(reply)}
          style={styles.mainAction}
        />
      )}
      {reply.status === 'cancelled' && (
        <Text variant="caption" color="textSecondary" style={styles.mainAction}>
          Only a finished answer can be kept.
        </Text>
      )}
      {reply.status === 'complete' && !reply.kept && (
        <Button
          label={group.keptMessageId === null ? 'Keep' : 'Keep instead'}
          variant={group.keptMessageId === null ? 'primary' : 'secondary'}
          icon="check"
          disabled={isOffline}
          isLoading={keep.isPending}
          onPress={() => keep.mutate({ wasBlind: group.isBlind })}
          style={styles.mainAction}
        />
      )}
      {reply.kept && (
        <Button label="Continue in chat" onPress={continueInChat} style={styles.mainAction} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
  pickButton: {
    width: 52,
    height: 48,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceRaised,
  },
  mainAction: { flex: 1, paddingHorizontal: spacing.sm },
}));
