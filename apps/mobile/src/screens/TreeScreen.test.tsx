import { screen } from '@testing-library/react-native';

import {
  CONVERSATION_ID,
  createMessageChain,
  createMessagePage,
} from '../../test/conversationFixtures';
import { createConversationApp, MESSAGES_PATH, pressButton } from '../../test/renderConversation';
import { renderRoute } from '../../test/renderRoute';

test('the error of a partial download is hidden while the download runs again', async () => {
  const app = await createConversationApp([]);
  const firstPage = createMessagePage(createMessageChain(2), { nextCursor: 'page-2' });
  app.apiMock
    .onGet(MESSAGES_PATH)
    .reply(({ params }) => (params.cursor ? [400, { code: 'invalid_request' }] : [200, firstPage]));
  renderRoute(app, 'Tree', { conversationId: CONVERSATION_ID });
  await screen.findByText('Couldn’t open this chat');
  app.apiMock.onGet(MESSAGES_PATH).reply(() => new Promise(() => undefined));

  await pressButton('Try again');

  expect(screen.queryByText('Couldn’t open this chat')).not.toBeOnTheScreen();
});
