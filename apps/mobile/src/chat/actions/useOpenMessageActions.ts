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

  function openActions(): void {
    openDialog({ type: 'actions', messageId: message.id });
  }

  function handleLongPress(): void {
    if (!isReplyRunning(message)) {
      haptics.playEffect('longPress');
      openActions();
    }
  }

  return { openActions, handleLongPress };
}
