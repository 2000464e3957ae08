import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { defineAccountStore, useAccountStore, useAccountStoreApi } from '../offline/accountStores';
import { subscribeToSnapshots } from './cachedSnapshots';

const settingsSchema = z.object({ personaId: z.string().nullable(), memoryEnabled: z.boolean() });
const stateSchema = z.object({ conversationId: z.string().nullable(), settings: settingsSchema });

export type ConversationSettings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: ConversationSettings = { personaId: null, memoryEnabled: true };

/** The one conversation that exists only on this device. Its first prompt creates it on the server. */
export const newConversationStore = defineAccountStore<z.infer<typeof stateSchema>>({
  initialState: { conversationId: null, settings: DEFAULT_SETTINGS },
  persistence: { name: 'newConversation', schema: stateSchema },
});

/**
 * Returns a function that gives the id of an empty conversation. The id is reused until its first
 * prompt is sent, so that an unsent draft is still there the next time.
 */
export function useStartConversation(): () => string {
  const store = useAccountStoreApi(newConversationStore);

  return useCallback(() => {
    const unusedId = store.getState().conversationId;
    if (unusedId !== null) {
      return unusedId;
    }
    const conversationId = createUuid();
    store.setState({ conversationId, settings: DEFAULT_SETTINGS });
    return conversationId;
  }, [store]);
}

/**
 * Releases the new conversation's id once the server has that conversation. If the response to its
 * first prompt was lost, the background download of recent chats reveals it.
 */
export function useReleaseNewConversation(): void {
  const store = useAccountStoreApi(newConversationStore);
  const queryClient = useQueryClient();

  useEffect(
    () =>
      subscribeToSnapshots(queryClient, ({ conversation }) => {
        if (conversation.id === store.getState().conversationId) {
          store.setState({ conversationId: null });
        }
      }),
    [store, queryClient],
  );
}

/** Returns a request's `newConversation` field: undefined once the conversation is on the server. */
export function useNewConversation(conversationId: string): ConversationSettings | undefined {
  return useAccountStore(newConversationStore, (state) =>
    state.conversationId === conversationId ? state.settings : undefined,
  );
}
