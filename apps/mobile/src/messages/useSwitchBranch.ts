import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useApiClient } from '../api/apiClient';
import { editConversation } from '../api/conversationApi';
import { getSnapshot, setSnapshot, syncConversation } from './conversationQuery';
import { indexMessages } from './messageIndex';
import { getBranchLeaf } from './treeTraversal';

/**
 * Returns a function that activates the leaf of `messageId`'s branch. The cache changes at once,
 * and the server is told in the background.
 */
export function useSwitchBranch(conversationId: string): (messageId: string) => void {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const mutationKey = ['switchBranch', conversationId];

  const { mutate: saveActiveLeaf } = useMutation({
    mutationKey,
    // Mutations in one scope run in order, so the server ends on the last selection.
    scope: { id: mutationKey.join('/') },
    mutationFn: (activeLeafId: string) =>
      editConversation(apiClient, conversationId, { activeLeafId }),
    // Without a connection, the switch applies to this device only.
    onError: () => undefined,
    onSettled() {
      if (queryClient.isMutating({ mutationKey }) === 1) {
        void syncConversation(queryClient, conversationId);
      }
    },
  });

  return useCallback(
    (messageId) => {
      const snapshot = getSnapshot(queryClient, conversationId);
      const index = indexMessages(snapshot?.messages ?? []);
      const message = index.messagesById.get(messageId);
      const activeLeafId = message && getBranchLeaf(index, message).id;
      if (snapshot && activeLeafId && activeLeafId !== snapshot.activeLeafId) {
        setSnapshot(queryClient, { ...snapshot, activeLeafId });
        saveActiveLeaf(activeLeafId);
      }
    },
    [queryClient, conversationId, saveActiveLeaf],
  );
}
