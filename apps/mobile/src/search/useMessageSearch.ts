import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { useApiClient } from '../api/apiClient';
import { queryKeys } from '../api/queryKeys';
import type { SearchResult, SearchResultPage } from '../api/schema';
import { searchMessages } from '../api/searchApi';
import { usePendingEdits } from '../offline/editQueue';
import { applyResultEdits } from './applyResultEdits';

export type MessageSearchQuery = UseInfiniteQueryResult<SearchResult[]>;

export function useMessageSearch(query: string, isEnabled: boolean): MessageSearchQuery {
  const apiClient = useApiClient();
  const pendingEdits = usePendingEdits();
  const selectResults = useCallback(
    ({ pages }: InfiniteData<SearchResultPage>) => {
      const results = pages.flatMap((page) => page.items);
      return applyResultEdits(results, pendingEdits);
    },
    [pendingEdits],
  );

  return useInfiniteQuery({
    queryKey: [...queryKeys.conversationSearch, 'messages', query],
    queryFn: ({ pageParam, signal }) =>
      searchMessages(apiClient, { query, cursor: pageParam, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectResults,
    placeholderData: keepPreviousData,
    enabled: isEnabled,
    // Cached results could show the text of a chat that has been deleted since.
    gcTime: 0,
  });
}
