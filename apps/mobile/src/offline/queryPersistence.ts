import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import {
  hashKey,
  type Query,
  type QueryCacheNotifyEvent,
  type QueryKey,
  type QueryPersister,
} from '@tanstack/react-query';
import { z } from 'zod';

import { parseStoredJson } from '../common/parseStoredJson';
import type { AccountStorage } from './accountStorage';
import { stringifyInBatches } from './stringifyInBatches';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps a query's data on the device. The data must be plain JSON. */
    queryMeta: { isPersisted?: boolean };
  }
}

const CACHE_FORMAT_VERSION = '1';
const NAME_PREFIX = 'query';
const WRITE_DELAY_MS = 250;

interface QueryPersistence {
  /** Restores a query from storage before its first fetch. */
  persister: QueryPersister;
  /** Saves `setQueryData` changes, which bypass `persister`. */
  handleCacheEvent: (event: QueryCacheNotifyEvent) => void;
}

function isPersistedQuery(query: Pick<Query, 'meta'>): boolean {
  return query.meta?.isPersisted === true;
}

function getStorageName(queryKey: QueryKey): string {
  return `${NAME_PREFIX}-${hashKey(queryKey)}`;
}

async function readQuery(storage: AccountStorage, name: string): Promise<PersistedQuery | null> {
  // The persister validates the envelope and discards an entry that it cannot read.
  return parseStoredJson(await storage.getItem(name), z.custom<PersistedQuery>());
}

export async function listPersistedQueryKeys(storage: AccountStorage): Promise<QueryKey[]> {
  // A query's hash is its key as JSON.
  return (await storage.listNames())
    .filter((name) => name.startsWith(`${NAME_PREFIX}-`))
    .map((name) => JSON.parse(name.replace(`${NAME_PREFIX}-`, '')) as QueryKey);
}

/** Reads a query's stored data without adding the query to the cache. */
export async function readPersistedData(
  storage: AccountStorage,
  queryKey: QueryKey,
): Promise<unknown> {
  const persistedQuery = await readQuery(storage, getStorageName(queryKey));
  return persistedQuery?.buster === CACHE_FORMAT_VERSION ? persistedQuery.state.data : undefined;
}

export function removePersistedQuery(storage: AccountStorage, queryKey: QueryKey): Promise<void> {
  return storage.removeItem(getStorageName(queryKey));
}

export function createQueryPersistence(storage: AccountStorage): QueryPersistence {
  const pendingWrites = new Map<string, PersistedQuery>();
  const savedDataByHash = new Map<string, unknown>();

  async function flushWrite(key: string): Promise<void> {
    const persistedQuery = pendingWrites.get(key);
    if (!persistedQuery) {
      return;
    }
    const text = await stringifyInBatches(persistedQuery);
    if (pendingWrites.get(key) !== persistedQuery) {
      // The query was changed or removed during serialisation.
      return flushWrite(key);
    }
    pendingWrites.delete(key);
    // The server holds this data, so a failed write only leaves the previous copy in place.
    await storage.setItem(key, text).catch(() => undefined);
  }

  // A burst of changes to one query is serialised once, and a refetch without changes not at all.
  function scheduleWrite(key: string, persistedQuery: PersistedQuery): void {
    const { queryHash, state } = persistedQuery;
    if (savedDataByHash.get(queryHash) === state.data) {
      return;
    }
    savedDataByHash.set(queryHash, state.data);
    if (!pendingWrites.has(key)) {
      setTimeout(() => void flushWrite(key), WRITE_DELAY_MS);
    }
    pendingWrites.set(key, persistedQuery);
  }

  const { persisterFn, persistQuery } = experimental_createQueryPersister<PersistedQuery>({
    storage: {
      getItem: (name) => readQuery(storage, name),
      setItem: scheduleWrite,
      removeItem: storage.removeItem,
    },
    serialize: (persistedQuery) => persistedQuery,
    deserialize: (persistedQuery) => persistedQuery,
    prefix: NAME_PREFIX,
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    refetchOnRestore: 'always',
    filters: { predicate: isPersistedQuery },
  });

  return {
    persister: persisterFn,
    handleCacheEvent(event) {
      const query = event.query as Query;
      if (event.type === 'removed') {
        savedDataByHash.delete(query.queryHash);
        pendingWrites.delete(getStorageName(query.queryKey));
      }
      const isManualChange =
        event.type === 'updated' && event.action.type === 'success' && event.action.manual;
      if (isManualChange && isPersistedQuery(query)) {
        void persistQuery(query);
      }
    },
  };
}
