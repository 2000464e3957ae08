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

  return useInfiniteQuery({
    queryKey: [...queryKeys.conversationList, titleQuery],
    queryFn: ({ pageParam, signal }) =>
      listConversations(apiClient, { query: titleQuery, cursor: pageParam, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectConversations,
    placeholderData: keepPreviousData,
    enabled: isEnabled,
    meta: { isPersisted: titleQuery === '' },
  });
}
