import { notifyManager, QueryClient } from '@tanstack/react-query';

import { isTransientError } from '../api/apiError';
import { showErrorToast } from '../api/showErrorToast';
import type { AccountStorage } from './accountStorage';
import { createQueryPersistence } from './queryPersistence';

const MAX_QUERY_RETRY_COUNT = 2;

// The default scheduler is a timer, which can delay the render of a change by a frame.
notifyManager.setScheduler(queueMicrotask);

export function createAccountQueryClient(storage: AccountStorage): QueryClient {
  const { persister, handleCacheEvent } = createQueryPersistence(storage);
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        persister,
        networkMode: 'offlineFirst',
        retry: (failureCount, error) =>
          isTransientError(error) && failureCount < MAX_QUERY_RETRY_COUNT,
      },
      // Without a connection a mutation fails at once. Edits that can wait use the edit queue.
      mutations: { networkMode: 'always', onError: showErrorToast },
    },
  });
  queryClient.getQueryCache().subscribe(handleCacheEvent);
  return queryClient;
}
