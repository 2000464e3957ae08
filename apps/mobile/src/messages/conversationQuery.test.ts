import {
  CONVERSATION_ID,
  createMessageChain,
  createMessagePage,
} from '../../test/conversationFixtures';
import { createTestApp } from '../../test/createTestApp';
import { conversationQueryOptions, getSnapshot } from './conversationQuery';

const MESSAGES = createMessageChain(4);
const FIRST_PAGE = createMessagePage(MESSAGES, {
  items: MESSAGES.slice(2),
  nextCursor: 'older',
  revision: 5,
});
const LAST_PAGE = createMessagePage(MESSAGES, { items: MESSAGES.slice(0, 2), revision: 6 });
const SERVER_ERROR = { code: 'internal_error', message: 'Failed' };

async function createDownloader() {
  const { apiClient, apiMock, queryClient } = await createTestApp();
  async function downloadConversation() {
    await queryClient.prefetchQuery(conversationQueryOptions(apiClient, CONVERSATION_ID));
    return getSnapshot(queryClient, CONVERSATION_ID);
  }
  return { apiMock, downloadConversation };
}

test('every page is downloaded', async () => {
  const { apiMock, downloadConversation } = await createDownloader();
  apiMock.onGet().reply(({ params }) => [200, params.cursor === 'older' ? LAST_PAGE : FIRST_PAGE]);

  expect((await downloadConversation()).messages).toHaveLength(4);
});

test('the first page is readable without the later ones', async () => {
  const { apiMock, downloadConversation } = await createDownloader();
  apiMock.onGet().replyOnce(200, FIRST_PAGE).onGet().replyOnce(500, SERVER_ERROR);

  expect((await downloadConversation()).messages).toEqual(FIRST_PAGE.items);
});

test('an interrupted download stores no revision', async () => {
  const { apiMock, downloadConversation } = await createDownloader();
  apiMock.onGet().replyOnce(200, FIRST_PAGE).onGet().replyOnce(500, SERVER_ERROR);

  expect((await downloadConversation()).revision).toBeNull();
});

test('the next sync asks for changes since the first page’s revision', async () => {
  const { apiMock, downloadConversation } = await createDownloader();
  apiMock.onGet().replyOnce(200, FIRST_PAGE).onGet().reply(200, LAST_PAGE);
  await downloadConversation();

  await downloadConversation();

  expect(apiMock.history.get.at(-1).params).toEqual({ sinceRevision: 5, cursor: null });
});
