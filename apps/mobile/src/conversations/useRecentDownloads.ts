import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import { useApiClient } from '../api/apiClient';
import type { Conversation } from '../api/schema';
import { conversationQueryOptions, getSnapshot } from '../messages/conversationQuery';
import { defineAccountStore, useAccountStoreApi } from '../offline/accountStores';
import { useConnectionStatus } from '../offline/useConnectionStatus';
import { useConversationList } from './useConversationList';

const RECENT_CONVERSATION_COUNT = 20;

/** Revisions by conversation id. They show what is current without parsing the stored messages. */
const downloadedRevisionStore = defineAccountStore<Record<string, number>>({
  initialState: {},
  persistence: { name: 'downloadedRevisions', schema: z.record(z.string(), z.number()) },
});

/** Keeps the most recently updated conversations on the device, downloading one at a time. */
export function useRecentDownloads(): void {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const revisionStore = useAccountStoreApi(downloadedRevisionStore);
  const { data: conversations } = useConversationList();
  const isOnline = useConnectionStatus() === 'online';

  useEffect(() => {
    let isCancelled = false;

    function isCached({ id, revision }: Conversation): boolean {
      return (getSnapshot(queryClient, id)?.revision ?? -1) >= revision;
    }

    async function loadConversation(conversation: Conversation): Promise<void> {
      if (!isCancelled && !isCached(conversation)) {
        await queryClient.prefetchQuery(conversationQueryOptions(apiClient, conversation.id));
      }
    }

    async function downloadConversations(outdatedConversations: Conversation[]): Promise<void> {
      for (const conversation of outdatedConversations) {
        // If the first load only restores an older stored copy, the second fetches the changes.
        await loadConversation(conversation);
        await loadConversation(conversation);
        if (isCached(conversation)) {
          revisionStore.setState({ [conversation.id]: conversation.revision });
        }
      }
    }

    if (isOnline && conversations) {
      const revisions = revisionStore.getState();
      const recent = conversations.slice(0, RECENT_CONVERSATION_COUNT);
      void downloadConversations(recent.filter(({ id, revision }) => revisions[id] !== revision));
    }
    return () => {
      isCancelled = true;
    };
  }, [apiClient, queryClient, revisionStore, conversations, isOnline]);
}
