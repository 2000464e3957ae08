import { useCallback } from 'react';
import { z } from 'zod';

import { defineAccountStore, useAccountStore, useAccountStoreApi } from './accountStores';

const editSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('renameConversation'),
    conversationId: z.string(),
    title: z.string(),
  }),
  z.object({ type: z.literal('deleteConversation'), conversationId: z.string() }),
  z.object({
    type: z.literal('renameBranch'),
    conversationId: z.string(),
    branchId: z.string(),
    name: z.string(),
  }),
  z.object({ type: z.literal('deleteBranch'), conversationId: z.string(), branchId: z.string() }),
  z.object({
    type: z.literal('createMemory'),
    memoryId: z.string(),
    text: z.string(),
    sourceConversationId: z.string().nullable(),
    sourceConversationTitle: z.string().nullable(),
  }),
  z.object({ type: z.literal('updateMemory'), memoryId: z.string(), text: z.string() }),
  z.object({ type: z.literal('deleteMemories'), memoryIds: z.array(z.string()) }),
  z.object({ type: z.literal('setMemoryEnabled'), memoryEnabled: z.boolean() }),
]);

const pendingEditSchema = editSchema.and(z.object({ updatedAt: z.string() }));

export type Edit = z.infer<typeof editSchema>;

/** An edit that the server has not confirmed. `updatedAt` is when the user made it. */
export type PendingEdit = z.infer<typeof pendingEditSchema>;

export const editQueueStore = defineAccountStore<{ edits: PendingEdit[] }>({
  initialState: { edits: [] },
  persistence: { name: 'editQueue', schema: z.object({ edits: z.array(pendingEditSchema) }) },
});

/**
 * Returns the unconfirmed edits, oldest first. Features apply them over their query data, so a
 * refetch never hides an edit, and removing a refused edit from the queue undoes it.
 */
export function usePendingEdits(): PendingEdit[] {
  return useAccountStore(editQueueStore, (state) => state.edits);
}

export function useQueueEdit(): (edit: Edit) => void {
  const store = useAccountStoreApi(editQueueStore);
  return useCallback(
    (edit) => {
      const pendingEdit = { ...edit, updatedAt: new Date().toISOString() };
      store.setState(({ edits }) => ({ edits: [...edits, pendingEdit] }));
    },
    [store],
  );
}
