import { IconButton, LargeTitleHeader, Screen } from '@branchlight/design';
import type { ReactElement } from 'react';

import { RecentConversations } from '../conversations/RecentConversations';
import { useStartConversation } from '../messages/newConversationStore';
import type { TabScreenProps } from '../navigation/routes';

export function ConversationListScreen({ navigation }: TabScreenProps<'Chats'>): ReactElement {
  const startConversation = useStartConversation();

  function openNewConversation(): void {
    navigation.navigate('Conversation', { conversationId: startConversation() });
  }

  const newButton = (
    <IconButton icon="plus" label="New chat" variant="primary" onPress={openNewConversation} />
  );
  return (
    <Screen header={<LargeTitleHeader title="Chats" actions={newButton} />}>
      <RecentConversations onStartConversation={openNewConversation} />
    </Screen>
  );
}
