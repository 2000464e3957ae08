import { Mutex } from 'async-mutex';

import type { KeyValueStorage } from '../native/storage';
import {
  listValueKeys,
  readChunkedValue,
  removeChunkedValue,
  writeChunkedValue,
} from './chunkedValues';

const ACCOUNT_KEY_PREFIX = 'account/';

/** Text values of any size that belong to one account. Operations run in call order. */
export interface AccountStorage {
  listNames: () => Promise<string[]>;
  getItem: (name: string) => Promise<string | null>;
  setItem: (name: string, text: string) => Promise<void>;
  removeItem: (name: string) => Promise<void>;
  /** Waits for queued operations and ignores later writes. */
  close: () => Promise<void>;
}

function getKeyPrefix(userId: string): string {
  return `${ACCOUNT_KEY_PREFIX}${userId}/`;
}

export function createAccountStorage(storage: KeyValueStorage, userId: string): AccountStorage {
  const keyPrefix = getKeyPrefix(userId);
  const mutex = new Mutex();
  let isClosed = false;
  // The last value that needed several chunks. It is usually the open chat, which changes again.
  let lastLongValue: { name: string; chunks: string[] } | undefined;

  /** Discards the record, so that a failed write or a removal cannot leave it outdated. */
  function takeStoredChunks(name: string): string[] {
    if (lastLongValue?.name !== name) {
      return [];
    }
    const { chunks } = lastLongValue;
    lastLongValue = undefined;
    return chunks;
  }

  async function writeValue(name: string, text: string): Promise<void> {
    const chunks = await writeChunkedValue(storage, keyPrefix + name, text, takeStoredChunks(name));
    if (chunks.length > 1) {
      lastLongValue = { name, chunks };
    }
  }

  function removeValue(name: string): Promise<void> {
    takeStoredChunks(name);
    return removeChunkedValue(storage, keyPrefix + name);
  }

  return {
    async listNames() {
      const keys = await mutex.runExclusive(() => listValueKeys(storage));
      return keys
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length));
    },
    getItem: (name) => mutex.runExclusive(() => readChunkedValue(storage, keyPrefix + name)),
    async setItem(name, text) {
      if (!isClosed) {
        await mutex.runExclusive(() => writeValue(name, text));
      }
    },
    removeItem: (name) => mutex.runExclusive(() => removeValue(name)),
    close() {
      isClosed = true;
      return mutex.waitForUnlock();
    },
  };
}

/** Removes the stored values of every account. */
export async function eraseAccountStorage(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX)));
}
