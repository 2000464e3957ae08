import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '../api/apiClient';
import type { KeyValueStorage } from '../native/storage';
import { createAccountStorage, type AccountStorage } from '../offline/accountStorage';
import { loadAccountStores, type AccountStores } from '../offline/accountStores';
import { createAccountQueryClient } from '../offline/queryClient';

/** Everything that holds one user's data. No part of it is shared with another account. */
export interface Account {
  userId: string;
  apiClient: ApiClient;
  queryClient: QueryClient;
  storage: AccountStorage;
  stores: AccountStores;
}

export async function openAccount(
  userId: string,
  apiClient: ApiClient,
  keyValueStorage: KeyValueStorage,
): Promise<Account> {
  const storage = createAccountStorage(keyValueStorage, userId);
  const stores = await loadAccountStores(storage);
  return { userId, apiClient, queryClient: createAccountQueryClient(storage), storage, stores };
}

export async function closeAccount(account: Account): Promise<void> {
  await account.storage.close();
  account.queryClient.clear();
}
