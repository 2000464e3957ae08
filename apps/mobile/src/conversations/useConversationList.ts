import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { useApiClient } from '../api/apiClient';
import { listConversations } from '../api/conversationApi';
import { queryKeys } from '../api/queryKeys';
import type { Conversation, ConversationPage } from '../api/schema';
import { usePendingEdits } from '../offline/editQueue';
import { applyConversationEdits } from './conversationListItems';

export type ConversationListQuery = UseInfiniteQueryResult<Conversation[]>;

/** Lists the conversations whose title matches `titleQuery`. The full list is kept offline. */
export function useConversationList(titleQuery = '', isEnabled = true): ConversationListQuery {
  const apiClient = useApiClient();
  const pendingEdits = usePendingEdits();
  const selectConversations = useCallback(
    ({ pages }: InfiniteData<ConversationPage>) => {
      const conversations = pages.flatMap((page) => page.items);
      return applyConversationEdits(conversations, pendingEdits);
    },
    [pendingEdits],
  );

  const isSearch = titleQuery !== '';
  return useInfiniteQuery({
    queryKey: isSearch
      ? [...queryKeys.conversationSearch, 'titles', titleQuery]
      : queryKeys.allConversations,
    queryFn: ({ pageParam, signal }) =>
      listConversations(apiClient, { query: titleQuery, cursor: pageParam, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectConversations,
    placeholderData: keepPreviousData,
    enabled: isEnabled,
    gcTime: isSearch ? 0 : undefined,
    meta: { isPersisted: !isSearch },
  });
}
