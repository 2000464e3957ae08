import { screen, waitFor } from '@testing-library/react-native';

import { CONVERSATION_ID, createMessageChain } from '../../test/conversationFixtures';
import {
  createConversationApp,
  MESSAGES_PATH,
  pressButton,
  renderConversation,
} from '../../test/renderConversation';
import { renderRoute } from '../../test/renderRoute';

async function renderFailedDownload(configureResponse) {
  const app = await createConversationApp([]);
  configureResponse(app.apiMock.onGet(MESSAGES_PATH));
  renderRoute(app, 'Conversation', { conversationId: CONVERSATION_ID });
}

test('a chat that was never opened is marked as not downloaded without a connection', async () => {
  await renderFailedDownload((request) => request.networkError());

  expect(await screen.findByText('Not downloaded yet')).toBeVisible();
});

test('a chat that another device deleted says so', async () => {
  await renderFailedDownload((request) => request.reply(404, { code: 'not_found' }));

  expect(await screen.findByText('This chat was deleted')).toBeVisible();
});

test('a server error offers another try', async () => {
  await renderFailedDownload((request) => request.reply(500, { code: 'internal_error' }));

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
});

test('deleting the chat from its menu returns to Chats', async () => {
  const { navigation } = await renderConversation(createMessageChain(2));
  await pressButton('Chat options');
  await pressButton('Delete');

  await pressButton('Delete chat');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Chats'));
});

test('a chat without a persona opens without a request for the personas', async () => {
  const { apiMock } = await renderConversation(createMessageChain(2));

  expect(apiMock.history.get.map(({ url }) => url)).not.toContain('/personas');
});
