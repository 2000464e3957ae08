import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { compareDesc } from 'date-fns';

import { queryKeys } from '../api/queryKeys';
import type { Conversation, ConversationPage } from '../api/schema';
import { getSnapshot } from './conversationQuery';

type ConversationPages = InfiniteData<ConversationPage>;

/** Copies a cached conversation into the list, whose refetch costs one request a loaded page. */
export function updateConversationList(queryClient: QueryClient, conversationId: string): void {
  const conversation = getSnapshot(queryClient, conversationId)?.conversation;
  const listState = queryClient.getQueryState<ConversationPages>(queryKeys.allConversations);

  // A fetch in progress would overwrite the change with its older response, so it is restarted.
  if (!conversation || !listState?.data || listState.fetchStatus !== 'idle') {
    void queryClient.invalidateQueries({ queryKey: queryKeys.conversationList });
    return;
  }
  // A branch switch changes the preview but not `updatedAt`, so the row keeps its position.
  const keepsPosition = listState.data.pages
    .flatMap((page) => page.items)
    .some(({ id, updatedAt }) => id === conversationId && updatedAt === conversation.updatedAt);
  const updatePages = keepsPosition ? replaceConversation : moveToFirstPage;
  queryClient.setQueryData(queryKeys.allConversations, updatePages(listState.data, conversation));
  void queryClient.invalidateQueries({ queryKey: queryKeys.conversationSearch });
}

function replaceConversation(
  list: ConversationPages,
  conversation: Conversation,
): ConversationPages {
  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (item.id === conversation.id ? conversation : item)),
  }));
  return { ...list, pages };
}

function moveToFirstPage(list: ConversationPages, conversation: Conversation): ConversationPages {
  const pages = list.pages.map((page, pageIndex) => {
    const items = page.items.filter(({ id }) => id !== conversation.id);
    if (pageIndex === 0) {
      items.unshift(conversation);
      items.sort((left, right) => compareDesc(left.updatedAt, right.updatedAt));
    }
    return { ...page, items };
  });
  return { ...list, pages };
}
