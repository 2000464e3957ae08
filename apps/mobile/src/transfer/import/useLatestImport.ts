import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../../api/apiClient';
import { getLatestImport } from '../../api/importsApi';
import { queryKeys } from '../../api/queryKeys';
import type { ImportJob } from '../../api/schema';

export const LATEST_IMPORT_QUERY_KEY = ['latestImport'];

const POLLING_INTERVAL_MS = 1000;

export function isImportActive(job: ImportJob | null | undefined): boolean {
  return job?.state === 'queued' || job?.state === 'running';
}

/** Polls the account's latest import while it runs, and refreshes the lists when it ends. */
export function useLatestImport(): UseQueryResult<ImportJob | null> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: LATEST_IMPORT_QUERY_KEY,
    async queryFn({ client, signal }) {
      const job = await getLatestImport(apiClient, signal);
      const previousJob = client.getQueryData<ImportJob | null>(LATEST_IMPORT_QUERY_KEY);
      const isNewJob = previousJob !== undefined && previousJob?.id !== job?.id;
      if (!isImportActive(job) && (isNewJob || isImportActive(previousJob))) {
        refreshImportedLists(client);
      }
      return job;
    },
    refetchInterval: (query) => isImportActive(query.state.data) && POLLING_INTERVAL_MS,
  });
}

function refreshImportedLists(queryClient: QueryClient): void {
  for (const queryKey of [queryKeys.conversationList, queryKeys.personas, queryKeys.memories]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
