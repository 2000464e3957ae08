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

import { hasErrorCode } from '../api/apiError';
import type { AccountStorage } from './accountStorage';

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
  /** Saves `setQueryData` changes, which bypass `persister`, and erases deleted records. */
  handleCacheEvent: (event: QueryCacheNotifyEvent) => void;
}

function isPersistedQuery(query: Pick<Query, 'meta'>): boolean {
  return query.meta?.isPersisted === true;
}

export function removePersistedQuery(storage: AccountStorage, queryKey: QueryKey): Promise<void> {
  return storage.removeItem(`${NAME_PREFIX}-${hashKey(queryKey)}`);
}

export function createQueryPersistence(storage: AccountStorage): QueryPersistence {
  const pendingWrites = new Map<string, PersistedQuery>();
  const savedDataByHash = new Map<string, unknown>();

  function flushWrite(key: string): void {
    const persistedQuery = pendingWrites.get(key);
    if (pendingWrites.delete(key)) {
      // The server holds this data, so a failed write only leaves the previous copy in place.
      storage.setItem(key, JSON.stringify(persistedQuery)).catch(() => undefined);
    }
  }

  // A burst of changes to one query is serialised once, and a refetch without changes not at all.
  function scheduleWrite(key: string, persistedQuery: PersistedQuery): void {
    const { queryHash, state } = persistedQuery;
    if (savedDataByHash.get(queryHash) === state.data) {
      return;
    }
    savedDataByHash.set(queryHash, state.data);
    if (!pendingWrites.has(key)) {
      setTimeout(() => flushWrite(key), WRITE_DELAY_MS);
    }
    pendingWrites.set(key, persistedQuery);
  }

  async function readQuery(key: string): Promise<PersistedQuery | null> {
    const text = await storage.getItem(key);
    // The persister validates the envelope and discards an entry that it cannot read.
    return text === null ? null : (JSON.parse(text) as PersistedQuery);
  }

  const { persisterFn, persistQuery } = experimental_createQueryPersister<PersistedQuery>({
    storage: { getItem: readQuery, setItem: scheduleWrite, removeItem: storage.removeItem },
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
      if (event.type === 'removed') {
        savedDataByHash.delete(event.query.queryHash);
      }
      if (event.type !== 'updated' || !isPersistedQuery(event.query)) {
        return;
      }
      const { action } = event;
      const query = event.query as Query;
      if (action.type === 'success' && action.manual) {
        void persistQuery(query);
      } else if (action.type === 'error' && hasErrorCode(action.error, 'not_found')) {
        void removePersistedQuery(storage, query.queryKey);
      }
    },
  };
}
