import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';

import type { Conversation, SearchResult } from '../api/schema';
import { useConnectionStatus } from '../offline/useConnectionStatus';
import { containsAllTerms, parseTerms } from '../search/titleMatching';
import { useMessageSearch } from '../search/useMessageSearch';
import { useConversationList } from './useConversationList';

const DEBOUNCE_MS = 150;
// Few enough that the first messages are visible without scrolling.
const INITIAL_TITLE_COUNT = 3;
const TITLE_COUNT_INCREMENT = 20;

export interface ConversationSearch {
  terms: string[];
  /** The conversations whose title matches. */
  conversations: Conversation[];
  hasMoreConversations: boolean;
  messages: SearchResult[];
  isOnline: boolean;
  isLoading: boolean;
  isLoadingMoreMessages: boolean;
  error: Error | null;
  showMoreConversations: () => void;
  loadMoreMessages: () => void;
  retrySearch: () => void;
}

/** Cached titles match at once and offline. The server adds older titles, and the messages. */
export function useConversationSearch(query: string): ConversationSearch {
  const isOnline = useConnectionStatus() === 'online';
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  const { data: cachedConversations } = useConversationList();
  const titleQuery = useConversationList(debouncedQuery, isOnline);
  const messageQuery = useMessageSearch(debouncedQuery, isOnline);
  const [expansion, setExpansion] = useState({ query, titleCount: INITIAL_TITLE_COUNT });
  const titleCount = expansion.query === query ? expansion.titleCount : INITIAL_TITLE_COUNT;

  const terms = useMemo(() => parseTerms(query), [query]);
  const conversations = useMemo(
    () => filterByTitle([...(cachedConversations ?? []), ...(titleQuery.data ?? [])], terms),
    [cachedConversations, titleQuery.data, terms],
  );
  const hasNextTitlePage = isOnline && titleQuery.hasNextPage;
  const isAwaitingResults =
    query !== debouncedQuery ||
    [titleQuery, messageQuery].some((result) => result.isPending || result.isPlaceholderData);

  function showMoreConversations(): void {
    setExpansion({ query, titleCount: titleCount + TITLE_COUNT_INCREMENT });
    if (hasNextTitlePage) {
      void titleQuery.fetchNextPage({ cancelRefetch: false });
    }
  }

  function loadMoreMessages(): void {
    if (isOnline && messageQuery.hasNextPage && !messageQuery.isError) {
      void messageQuery.fetchNextPage({ cancelRefetch: false });
    }
  }

  function retrySearch(): void {
    for (const result of [titleQuery, messageQuery].filter(({ isError }) => isError)) {
      void (result.isFetchNextPageError ? result.fetchNextPage() : result.refetch());
    }
  }

  return {
    terms,
    conversations: conversations.slice(0, titleCount),
    hasMoreConversations: conversations.length > titleCount || hasNextTitlePage,
    messages: isOnline ? (messageQuery.data ?? []) : [],
    isOnline,
    isLoading: isOnline && isAwaitingResults,
    isLoadingMoreMessages: isOnline && messageQuery.isFetchingNextPage,
    error: isOnline ? (messageQuery.error ?? titleQuery.error) : null,
    showMoreConversations,
    loadMoreMessages,
    retrySearch,
  };
}

function filterByTitle(conversations: Conversation[], terms: string[]): Conversation[] {
  const conversationsById = new Map(conversations.map((item) => [item.id, item]));
  return [...conversationsById.values()].filter(({ title }) => containsAllTerms(title, terms));
}
