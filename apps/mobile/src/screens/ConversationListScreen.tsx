import { IconButton, LargeTitleHeader, Screen } from '@branchlight/design';
import type { ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';

import type { TabScreenProps } from '../navigation/routes';

export function ConversationListScreen({ navigation }: TabScreenProps<'Chats'>): ReactElement {
  function openNewConversation(): void {
    navigation.navigate('Conversation', { conversationId: createUuid() });
  }

  const newButton = (
    <IconButton icon="plus" label="New chat" variant="primary" onPress={openNewConversation} />
  );
  return <Screen header={<LargeTitleHeader title="Chats" actions={newButton} />}>{null}</Screen>;
}
