import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import type { Query, QueryCacheNotifyEvent, QueryPersister } from '@tanstack/react-query';

import type { AccountStorage } from './accountStorage';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps a query's data on the device. The data must be plain JSON. */
    queryMeta: { isPersisted?: boolean };
  }
}

const CACHE_FORMAT_VERSION = '1';
const WRITE_DELAY_MS = 250;

interface QueryPersistence {
  /** Restores a query from storage before its first fetch. */
  persister: QueryPersister;
  /** Saves the changes that bypass `persister`, such as `setQueryData`. */
  handleCacheEvent: (event: QueryCacheNotifyEvent) => void;
}

function isPersistedQuery(query: Pick<Query, 'meta'>): boolean {
  return query.meta?.isPersisted === true;
}

export function createQueryPersistence(storage: AccountStorage): QueryPersistence {
  const pendingWrites = new Map<string, PersistedQuery>();

  function flushWrite(key: string): void {
    const persistedQuery = pendingWrites.get(key);
    if (pendingWrites.delete(key)) {
      // The server holds this data, so a failed write only leaves the previous copy in place.
      storage.setItem(key, JSON.stringify(persistedQuery)).catch(() => undefined);
    }
  }

  // A burst of changes to one query is serialised once.
  function scheduleWrite(key: string, persistedQuery: PersistedQuery): void {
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
    prefix: 'query',
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    refetchOnRestore: 'always',
    filters: { predicate: isPersistedQuery },
  });

  return {
    persister: persisterFn,
    handleCacheEvent(event) {
      const isManualUpdate =
        event.type === 'updated' && event.action.type === 'success' && event.action.manual === true;
      if (isManualUpdate && isPersistedQuery(event.query)) {
        void persistQuery(event.query as Query);
      }
    },
  };
}
