import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';

import type { ApiClient } from '../api/apiClient';
import { listMessages } from '../api/messageApi';
import { queryKeys } from '../api/queryKeys';
import type { Message } from '../api/schema';
import { mergeMessagePage, mergeMessages, type ConversationSnapshot } from './conversationSnapshot';

export function conversationQueryOptions(
  apiClient: ApiClient,
  conversationId: string,
): UseQueryOptions<ConversationSnapshot> {
  return {
    queryKey: queryKeys.conversation(conversationId),
    queryFn: ({ client, signal }) => downloadChanges(apiClient, client, conversationId, signal),
    // The merge functions preserve identities, so a shallow comparison detects an empty sync.
    structuralSharing: (previous, next) => (shallow(previous, next) ? previous : next),
    meta: { isPersisted: true },
  };
}

/** Fetches the changes since the cached revision, replacing any download in progress. */
export function syncConversation(queryClient: QueryClient, conversationId: string): Promise<void> {
  const queryKey = queryKeys.conversation(conversationId);
  return queryClient.invalidateQueries({ queryKey, refetchType: 'all' });
}

export function getSnapshot(
  queryClient: QueryClient,
  conversationId: string,
): ConversationSnapshot | undefined {
  return queryClient.getQueryData(queryKeys.conversation(conversationId));
}

export function setSnapshot(queryClient: QueryClient, snapshot: ConversationSnapshot): void {
  queryClient.setQueryData(queryKeys.conversation(snapshot.conversation.id), snapshot);
}

/** Does nothing if the conversation is not cached. */
export function updateSnapshot(
  queryClient: QueryClient,
  conversationId: string,
  getChanges: (snapshot: ConversationSnapshot) => Partial<ConversationSnapshot>,
): void {
  const snapshot = getSnapshot(queryClient, conversationId);
  if (snapshot) {
    setSnapshot(queryClient, { ...snapshot, ...getChanges(snapshot) });
  }
}

export function cacheMessage(queryClient: QueryClient, message: Message): void {
  updateSnapshot(queryClient, message.conversationId, ({ messages }) => ({
    messages: mergeMessages(messages, [message]),
  }));
}

/** Publishes each page as it arrives, so the end of the active path shows before the rest. */
async function downloadChanges(
  apiClient: ApiClient,
  queryClient: QueryClient,
  conversationId: string,
  signal: AbortSignal,
): Promise<ConversationSnapshot> {
  const sinceRevision = getSnapshot(queryClient, conversationId)?.revision ?? null;
  const options = { sinceRevision, signal };

  let page = await listMessages(apiClient, conversationId, { ...options, cursor: null });
  const { revision } = page;
  while (page.nextCursor !== null) {
    setSnapshot(queryClient, mergeMessagePage(getSnapshot(queryClient, conversationId), page));
    page = await listMessages(apiClient, conversationId, { ...options, cursor: page.nextCursor });
  }
  // Messages can change between pages. The first page's revision makes the next sync cover them.
  return { ...mergeMessagePage(getSnapshot(queryClient, conversationId), page), revision };
}
