import { QueryObserver } from '@tanstack/react-query';
import { act, renderHook, screen, waitFor } from '@testing-library/react-native';

import { createTestApp } from '../../test/createTestApp';
import { ApiError } from '../api/apiError';
import { queryKeys } from '../api/queryKeys';
import { editQueueStore, useQueueEdit } from './editQueue';
import { startEditSync } from './editSync';

const RENAME = { type: 'renameConversation', conversationId: 'chat-1', title: 'Renamed' };
const DELETION = { type: 'deleteBranch', conversationId: 'chat-2', branchId: 'branch-1' };
const NOT_FOUND = { code: 'not_found', message: 'Not found.' };

function queueEdits(app, ...edits) {
  const { result } = renderHook(useQueueEdit, { wrapper: app.wrapper });
  act(() => edits.forEach(result.current));
}

function getQueuedEdits(app) {
  return app.stores.getStore(editQueueStore).getState().edits;
}

async function syncAllEdits(app) {
  const stopEditSync = startEditSync(app);
  await waitFor(() => expect(getQueuedEdits(app)).toEqual([]));
  stopEditSync();
}

function getRequestLines(app) {
  return app.apiMock.history.map(({ method, url }) => `${method} ${url}`);
}

test('edits queued before a restart are sent in order', async () => {
  const firstRun = await createTestApp();
  queueEdits(firstRun, RENAME, DELETION);
  await firstRun.storage.close();
  const secondRun = await createTestApp(firstRun.services);
  secondRun.apiMock.onAny().reply(200);

  await syncAllEdits(secondRun);

  expect(getRequestLines(secondRun)).toEqual([
    'patch /conversations/chat-1',
    'delete /branches/branch-1',
  ]);
});

test('an edit carries the time at which the user made it', async () => {
  const app = await createTestApp();
  app.apiMock.onAny().reply(200);
  queueEdits(app, RENAME);
  const [{ updatedAt }] = getQueuedEdits(app);

  await syncAllEdits(app);

  expect(JSON.parse(app.apiMock.history.patch[0].data)).toEqual({ title: 'Renamed', updatedAt });
});

test('a refused edit is reported', async () => {
  const app = await createTestApp();
  app.apiMock.onPatch().reply(404, NOT_FOUND);
  queueEdits(app, RENAME);

  await syncAllEdits(app);

  expect(screen.getByText('Couldn’t rename the chat')).toBeOnTheScreen();
});

test('a refused edit does not block the next one', async () => {
  const app = await createTestApp();
  app.apiMock.onPatch().reply(404, NOT_FOUND).onDelete().reply(204);
  queueEdits(app, RENAME, DELETION);

  await syncAllEdits(app);

  expect(getRequestLines(app)).toContain('delete /branches/branch-1');
});

test('deleting a record that is already gone is not reported', async () => {
  const app = await createTestApp();
  app.apiMock.onDelete().reply(404, NOT_FOUND);
  queueEdits(app, DELETION);

  await syncAllEdits(app);

  expect(screen.queryByText('Couldn’t delete the branch')).not.toBeOnTheScreen();
});

test('an edit is sent again after a network failure', async () => {
  const app = await createTestApp();
  app.apiMock.onPatch().networkErrorOnce().onPatch().reply(200);
  queueEdits(app, RENAME);

  await syncAllEdits(app);

  expect(app.apiMock.history.patch).toHaveLength(2);
});

test('an accepted edit stays queued until a refetch succeeds', async () => {
  const app = await createTestApp();
  app.apiMock.onPatch().reply(200);
  const listObserver = new QueryObserver(app.queryClient, {
    queryKey: queryKeys.conversationList,
    queryFn: jest
      .fn()
      .mockRejectedValueOnce(new ApiError('network_error', 'Timeout'))
      .mockResolvedValue('Renamed'),
    initialData: 'Original',
    refetchOnMount: false,
    retry: false,
  });
  listObserver.subscribe(jest.fn());
  queueEdits(app, RENAME);

  await syncAllEdits(app);

  expect(listObserver.getCurrentResult().data).toBe('Renamed');
});

test('an edit stays queued when the session has expired', async () => {
  const app = await createTestApp();
  app.apiMock.onPatch().reply(401, { code: 'unauthorized', message: 'Session expired.' });
  queueEdits(app, RENAME);

  startEditSync(app);
  await waitFor(() =>
    expect(app.queryClient.getMutationCache().findAll({ status: 'error' })).toHaveLength(1),
  );

  expect(getQueuedEdits(app)).toMatchObject([RENAME]);
});
