import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { createApiClient } from '../api/apiClient';
import type { ApiError } from '../api/apiError';
import { parseStoredJson } from '../common/parseStoredJson';
import type { NativeServices } from '../native/nativeServices';
import { createAccountStorage, eraseAccountStorage } from '../offline/accountStorage';
import { closeAccount, openAccount, type Account } from './account';

const credentialsSchema = z.object({ userId: z.string(), sessionToken: z.string() });

type Credentials = z.infer<typeof credentialsSchema>;

export type SessionState =
  { status: 'restoring' | 'signedOut' | 'expired' } | { status: 'signedIn'; account: Account };

export interface SessionManager {
  store: StoreApi<SessionState>;
  restoreSession: () => Promise<void>;
  startSession: (credentials: Credentials) => Promise<Account>;
  /** Returns to Sign-in and erases everything that the account stored on the device. */
  endSession: () => Promise<void>;
}

interface SessionManagerOptions {
  apiUrl: string;
  services: Pick<NativeServices, 'fileCache' | 'keyValueStorage' | 'sessionStorage'>;
  /** Called when a request gets no answer, or a report that the service is down. */
  onServerFailure: () => void;
}

export function createSessionManager({
  apiUrl,
  services: { fileCache, keyValueStorage, sessionStorage },
  onServerFailure,
}: SessionManagerOptions): SessionManager {
  const store = createStore<SessionState>(() => ({ status: 'restoring' }));
  let activeToken: string | null = null;

  async function closeSession(status: 'signedOut' | 'expired'): Promise<void> {
    const previousState = store.getState();
    activeToken = null;
    store.setState({ status }, true);
    await sessionStorage.clear();
    if (previousState.status === 'signedIn') {
      await closeAccount(previousState.account);
    }
  }

  async function eraseDeviceData(): Promise<void> {
    await Promise.all([eraseAccountStorage(keyValueStorage), fileCache.clear()]);
  }

  function handleApiError(error: ApiError, sessionToken: string): void {
    if (error.code === 'network_error' || error.code === 'service_unavailable') {
      onServerFailure();
    }
    // A late response to an earlier session's request must not end the current session.
    if (error.status === 401 && sessionToken === activeToken) {
      void closeSession('expired');
    }
  }

  async function openSession({ userId, sessionToken }: Credentials): Promise<Account> {
    const apiClient = createApiClient({
      apiUrl,
      sessionToken,
      onError: (error) => handleApiError(error, sessionToken),
    });
    const account = await openAccount(userId, apiClient, keyValueStorage);
    activeToken = sessionToken;
    store.setState({ status: 'signedIn', account }, true);
    return account;
  }

  return {
    store,
    async restoreSession() {
      const credentials = parseStoredJson(await sessionStorage.read(), credentialsSchema);
      if (credentials === null) {
        store.setState({ status: 'signedOut' }, true);
      } else {
        await openSession(credentials);
      }
    },
    async startSession(credentials) {
      // The device holds one user's data. An expired session leaves it behind for that user only.
      const storedNames = await createAccountStorage(
        keyValueStorage,
        credentials.userId,
      ).listNames();
      if (storedNames.length === 0) {
        await eraseDeviceData();
      }
      await sessionStorage.write(JSON.stringify(credentials));
      return openSession(credentials);
    },
    async endSession() {
      await closeSession('signedOut');
      await eraseDeviceData();
    },
  };
}
