import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createConversation } from '../../test/conversationFixtures';
import { createTestApp } from '../../test/createTestApp';
import { pressButton } from '../../test/renderConversation';
import { ConversationListScreen } from './ConversationListScreen';

const CACHED_TITLES = ['Café in Zürich', 'Launch email'];
const INVALID_REQUEST_ERROR = { code: 'invalid_request', message: 'Invalid request.' };
const MESSAGE_RESULT = {
  conversationId: 'conversation-9',
  conversationTitle: 'Summit venue',
  branchId: 'branch-2',
  branchName: 'Europe',
  branchColorIndex: 1,
  messageId: 'message-7',
  role: 'assistant',
  modelLabel: 'Answer B',
  createdAt: '2026-03-01T10:00:00Z',
  snippet: [
    { text: 'Choose ', isMatch: false },
    { text: 'Zürich', isMatch: true },
  ],
};

function createTitlePage(titles) {
  const items = titles.map((title) => createConversation({ id: title, title }));
  return { items, nextCursor: null };
}

async function renderChats({ serverTitles = [], messageResults = [] } = {}) {
  const app = await createTestApp();
  app.apiMock
    .onGet('/conversations')
    .reply(({ params }) => [200, createTitlePage(params.query ? serverTitles : CACHED_TITLES)]);
  app.apiMock.onGet('/search').reply(200, { items: messageResults, nextCursor: null });
  app.render(<ConversationListScreen />);
  await screen.findByText('Launch email');
  return app;
}

function enterQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Search chats'), query);
}

test('titles are listed before messages', async () => {
  await renderChats({ messageResults: [MESSAGE_RESULT] });

  enterQuery('zurich');
  await screen.findByText('Choose Zürich');

  const [titleRow, messageRow] = screen.getAllByRole('button', { name: /Zürich/ });
  expect(titleRow).toHaveTextContent(/Café in Zürich/);
  expect(messageRow).toHaveTextContent(/Choose Zürich/);
});

test('a message result names its branch and author', async () => {
  await renderChats({ messageResults: [MESSAGE_RESULT] });

  enterQuery('zurich');

  expect(await screen.findByText('Europe · Answer B')).toBeOnTheScreen();
});

test('further title matches from the server are shown on request', async () => {
  await renderChats({ serverTitles: ['Plan 1', 'Plan 2', 'Plan 3', 'Plan 4'] });
  enterQuery('plan');

  await pressButton('Show more titles');

  expect(await screen.findByText('Plan 4')).toBeOnTheScreen();
});

test('a search without results leads back to all chats', async () => {
  await renderChats();
  enterQuery('zeppelin');

  await pressButton('Show all chats');

  expect(await screen.findByText('Launch email')).toBeOnTheScreen();
});

test('an offline search lists cached titles and says so', async () => {
  const app = await renderChats();
  await act(async () => app.services.network.setConnected(false));

  enterQuery('cafe');

  expect(await screen.findByText(/saved chat titles only/)).toBeOnTheScreen();
  expect(screen.getByText('Café in Zürich')).toBeOnTheScreen();
  expect(screen.queryByText('Launch email')).not.toBeOnTheScreen();
});

test('a failed message search keeps the title matches', async () => {
  const app = await renderChats();
  app.apiMock.onGet('/search').reply(422, INVALID_REQUEST_ERROR);

  enterQuery('zurich');

  expect(await screen.findByText('Some results are missing')).toBeOnTheScreen();
  expect(screen.getByText('Café in Zürich')).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  const app = await renderChats();
  app.apiMock.onGet('/search').reply(422, INVALID_REQUEST_ERROR);
  enterQuery('choose');
  await screen.findByText('Couldn’t search your chats');
  app.apiMock.onGet('/search').reply(200, { items: [MESSAGE_RESULT], nextCursor: null });

  await pressButton('Try again');

  expect(await screen.findByText('Choose Zürich')).toBeOnTheScreen();
});

test('pulling the list down loads new chats', async () => {
  const app = await renderChats();
  app.apiMock.onGet('/conversations').reply(200, createTitlePage(['From another device']));

  // A refresh control has no role or text to query.
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('From another device')).toBeOnTheScreen();
});
