import { delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage, SessionStorage } from '../../src/native/storage';

const SESSION_KEY = 'branchlight.session';

export const browserSessionStorage: SessionStorage = {
  read: () => Promise.resolve(localStorage.getItem(SESSION_KEY)),
  write(value) {
    localStorage.setItem(SESSION_KEY, value);
    return Promise.resolve();
  },
  clear() {
    localStorage.removeItem(SESSION_KEY);
    return Promise.resolve();
  },
};

/** Uses IndexedDB, because the offline cache outgrows the quota of `localStorage`. */
export const browserKeyValueStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  async getMany(requestedKeys) {
    const values = await getMany<string | undefined>(requestedKeys);
    return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
  },
  setMany: (entries) => setMany(Object.entries(entries)),
  removeMany: (removedKeys) => delMany(removedKeys),
};
