import { waitFor } from '@testing-library/react-native';

import { buildAttachment } from '../../test/attachmentFixtures';
import { COMPARE_GROUP } from '../../test/comparisonFixtures';
import { createPrompt } from '../../test/conversationFixtures';
import { createTestApp } from '../../test/createTestApp';
import { ApiError } from '../api/apiError';
import { queryKeys } from '../api/queryKeys';
import { listPersistedQueryKeys } from '../offline/queryPersistence';
import { startConversationCleanup } from './conversationCleanup';

const DELETED_KEY = queryKeys.conversation('deleted');
const KEPT_KEY = queryKeys.conversation('kept');

async function createAppWithStoredChats() {
  const app = await createTestApp();
  const prompt = createPrompt('prompt', null, { attachments: [buildAttachment()] });
  const queries = [
    [DELETED_KEY, { messages: [prompt], compareGroups: [COMPARE_GROUP] }],
    [queryKeys.differenceReport(COMPARE_GROUP.id), { state: 'done' }],
    [KEPT_KEY, { messages: [], compareGroups: [] }],
  ];
  for (const [queryKey, data] of queries) {
    await app.queryClient.fetchQuery({
      queryKey,
      queryFn: () => data,
      meta: { isPersisted: true },
    });
  }
  await waitFor(async () => expect(await app.storage.listNames()).toHaveLength(queries.length));
  return app;
}

async function runCleanup(app, missingIds) {
  app.apiMock.onPost('/conversations/missing').reply(200, { ids: missingIds });
  startConversationCleanup(app, app.services.fileCache);
  await waitUntilIdle(app);
}

function waitUntilIdle(app) {
  return waitFor(() => expect(app.queryClient.isFetching()).toBe(0));
}

test('erases a deleted chat and its differences, and keeps the other chat', async () => {
  const app = await createAppWithStoredChats();

  await runCleanup(app, ['deleted']);

  expect(await listPersistedQueryKeys(app.storage)).toEqual([KEPT_KEY]);
});

test('deletes the downloaded files of a deleted chat', async () => {
  const app = await createAppWithStoredChats();

  await runCleanup(app, ['deleted']);

  expect(app.services.fileCache.deleteFile).toHaveBeenCalledWith(
    'http://127.0.0.1/attachments/attachment-1',
  );
});

test('erases a chat as soon as opening it shows that it is deleted', async () => {
  const app = await createAppWithStoredChats();
  await runCleanup(app, []);
  app.apiMock.onPost('/conversations/missing').reply(200, { ids: ['deleted'] });

  await app.queryClient.prefetchQuery({
    queryKey: DELETED_KEY,
    queryFn: () => Promise.reject(new ApiError('not_found', 'Conversation not found.', 404)),
  });
  await waitUntilIdle(app);

  expect(await listPersistedQueryKeys(app.storage)).toEqual([KEPT_KEY]);
});
