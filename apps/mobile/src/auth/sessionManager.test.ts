import AxiosMockAdapter from 'axios-mock-adapter';

import { createFakeNativeServices } from '../../test/createFakeNativeServices';
import { createSessionManager } from './sessionManager';

const CREDENTIALS = { userId: 'user-1', sessionToken: 'token-1' };

function createManager(services = createFakeNativeServices()) {
  const options = { apiUrl: 'http://127.0.0.1', services, onServerFailure: jest.fn() };
  return { ...createSessionManager(options), services };
}

async function receiveUnauthorizedResponse({ apiClient }) {
  new AxiosMockAdapter(apiClient).onGet().reply(401, { code: 'unauthorized', message: 'Expired.' });
  await expect(apiClient.get('/me')).rejects.toMatchObject({ status: 401 });
}

async function createExpiredSession() {
  const manager = createManager();
  const account = await manager.startSession(CREDENTIALS);
  await account.storage.setItem('draft', 'Unsent text');
  await receiveUnauthorizedResponse(account);
  return { manager, account };
}

test('a session survives a restart', async () => {
  const firstRun = createManager();
  await firstRun.startSession(CREDENTIALS);
  const secondRun = createManager(firstRun.services);

  await secondRun.restoreSession();

  expect(secondRun.store.getState().account.userId).toBe('user-1');
});

test('a 401 expires the session', async () => {
  const { manager } = await createExpiredSession();

  expect(manager.store.getState()).toEqual({ status: 'expired' });
});

test('a late 401 from an earlier session leaves the current one open', async () => {
  const { manager, account } = await createExpiredSession();
  await manager.startSession({ userId: 'user-1', sessionToken: 'token-2' });

  await receiveUnauthorizedResponse(account);

  expect(manager.store.getState().status).toBe('signedIn');
});

test('an expired session keeps its data for the same user', async () => {
  const { manager } = await createExpiredSession();

  const account = await manager.startSession({ userId: 'user-1', sessionToken: 'token-2' });

  expect(await account.storage.getItem('draft')).toBe('Unsent text');
});

test('an expired session keeps its files for the same user', async () => {
  const { manager } = await createExpiredSession();
  manager.services.fileCache.clear.mockClear();

  await manager.startSession({ userId: 'user-1', sessionToken: 'token-2' });

  expect(manager.services.fileCache.clear).not.toHaveBeenCalled();
});

test('signing in erases the data of another user', async () => {
  const { manager } = await createExpiredSession();

  await manager.startSession({ userId: 'user-2', sessionToken: 'token-2' });

  expect(await manager.services.keyValueStorage.getAllKeys()).toEqual([]);
});

test('signing out leaves nothing on the device', async () => {
  const { services, startSession, endSession } = createManager();
  const account = await startSession(CREDENTIALS);
  await account.storage.setItem('draft', 'Unsent text');
  services.fileCache.clear.mockClear();

  await endSession();

  expect(await services.sessionStorage.read()).toBeNull();
  expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
  expect(services.fileCache.clear).toHaveBeenCalled();
});
