import { useCallback } from 'react';

import type { Message } from '../../api/schema';
import { isReplyRunning } from '../../messages/replyStatus';
import { useNativeServices } from '../../native/NativeServicesProvider';
import { useMessageCommands } from './messageCommands';

interface MessageActionOpeners {
  openActions: () => void;
  handleLongPress: () => void;
}

export function useOpenMessageActions(message: Message): MessageActionOpeners {
  const { haptics } = useNativeServices();
  const { openDialog } = useMessageCommands();
  const messageId = message.id;
  const isRunning = isReplyRunning(message);

  const openActions = useCallback(
    () => openDialog({ type: 'actions', messageId }),
    [openDialog, messageId],
  );

  const handleLongPress = useCallback(() => {
    if (!isRunning) {
      haptics.playEffect('longPress');
      openActions();
    }
  }, [isRunning, haptics, openActions]);

  return { openActions, handleLongPress };
}
