import { renderHook, waitFor } from '@testing-library/react-native';

import { CONVERSATION_ID, createMessageChain } from '../../test/conversationFixtures';
import { createConversationApp } from '../../test/renderConversation';
import { conversationQueryOptions } from './conversationQuery';
import { newConversationStore, useStartConversation } from './newConversationStore';

async function renderWithUnsentConversation() {
  const app = await createConversationApp(createMessageChain(2));
  app.stores.getStore(newConversationStore).setState({ conversationId: CONVERSATION_ID });
  const { result } = renderHook(useStartConversation, { wrapper: app.wrapper });
  return { ...app, startConversation: result.current };
}

test('the id of an unsent conversation is reused', async () => {
  const { startConversation } = await renderWithUnsentConversation();

  expect(startConversation()).toBe(CONVERSATION_ID);
});

test('the id is released when a download shows that the server has the conversation', async () => {
  const { startConversation, apiClient, queryClient } = await renderWithUnsentConversation();

  await queryClient.prefetchQuery(conversationQueryOptions(apiClient, CONVERSATION_ID));

  await waitFor(() => expect(startConversation()).not.toBe(CONVERSATION_ID));
});
