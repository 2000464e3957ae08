import { IconButton } from '@branchlight/design';
import type { ReactElement } from 'react';

import type { Message } from '../../api/schema';
import { useStopReply } from '../../messages/sending/useStopReply';

interface SendButtonProps {
  /** Turns the button into Stop. */
  runningReply: Message | undefined;
  isDraftReady: boolean;
  disabled: boolean;
  onSend: () => void;
}

export function SendButton({
  runningReply,
  isDraftReady,
  disabled,
  onSend,
}: SendButtonProps): ReactElement {
  const stopReply = useStopReply();

  if (runningReply) {
    return (
      <IconButton
        icon="stop"
        label="Stop"
        variant="primary"
        disabled={disabled || stopReply.isPending}
        onPress={() => stopReply.mutate(runningReply)}
      />
    );
  }
  const canSend = isDraftReady && !disabled;
  return (
    <IconButton
      icon="arrow-up"
      label="Send"
      variant={canSend ? 'primary' : 'raised'}
      color="textPrimary"
      disabled={!canSend}
      onPress={onSend}
    />
  );
}
