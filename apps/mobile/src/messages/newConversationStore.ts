import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { defineAccountStore, useAccountStore, useAccountStoreApi } from '../offline/accountStores';
import { getSnapshot } from './conversationQuery';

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
  const queryClient = useQueryClient();

  return useCallback(() => {
    const unusedId = store.getState().conversationId;
    if (unusedId !== null && !getSnapshot(queryClient, unusedId)) {
      return unusedId;
    }
    const conversationId = createUuid();
    store.setState({ conversationId, settings: DEFAULT_SETTINGS });
    return conversationId;
  }, [store, queryClient]);
}

/** Returns a request's `newConversation` field: undefined once the conversation is on the server. */
export function useNewConversation(conversationId: string): ConversationSettings | undefined {
  return useAccountStore(newConversationStore, (state) =>
    state.conversationId === conversationId ? state.settings : undefined,
  );
}
