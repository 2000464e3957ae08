import { useCallback, useState } from 'react';

import type { Conversation } from '../api/schema';
import { useNativeServices } from '../native/NativeServicesProvider';
import { useStackNavigation } from '../navigation/routes';

export type ConversationAction = 'open' | 'showMenu' | 'share' | 'rename' | 'delete';

export type ConversationActionHandler = (
  action: ConversationAction,
  conversation: Conversation,
) => void;

export interface ConversationActions {
  /** The action whose menu or dialog is showing. */
  activeAction: ConversationAction | null;
  /** The subject of the latest action. It outlives the action while the dialog closes. */
  conversation: Conversation | null;
  startAction: ConversationActionHandler;
  endAction: () => void;
}

export function useConversationActions(): ConversationActions {
  const navigation = useStackNavigation();
  const { haptics } = useNativeServices();
  const [activeAction, setActiveAction] = useState<ConversationAction | null>(null);
  const [conversation, setConversation] = useState<Conversation | null>(null);

  const startAction = useCallback<ConversationActionHandler>(
    (action, selectedConversation) => {
      if (action === 'open') {
        navigation.navigate('Conversation', { conversationId: selectedConversation.id });
        return;
      }
      if (action === 'showMenu') {
        haptics.playEffect('longPress');
      }
      setConversation(selectedConversation);
      setActiveAction(action);
    },
    [navigation, haptics],
  );

  return { activeAction, conversation, startAction, endAction: () => setActiveAction(null) };
}
