import { MutationObserver, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useApiClient, type ApiClient } from '../api/apiClient';
import { editConversation } from '../api/conversationApi';
import { runWhenIdle } from '../common/runWhenIdle';
import { getSnapshot, setSnapshot, syncConversation } from './conversationQuery';
import { indexMessages } from './messageIndex';
import { getBranchLeaf } from './treeTraversal';
import { updateConversationList } from './updateConversationList';

/**
 * Returns a function that activates the leaf of `messageId`'s branch. The cache changes at once,
 * and the server is told in the background.
 */
export function useSwitchBranch(conversationId: string): (messageId: string) => void {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  return useCallback(
    (messageId) => {
      const snapshot = getSnapshot(queryClient, conversationId);
      const index = indexMessages(snapshot?.messages ?? []);
      const message = index.messagesById.get(messageId);
      const activeLeafId = message && getBranchLeaf(index, message).id;
      if (snapshot && activeLeafId && activeLeafId !== snapshot.activeLeafId) {
        setSnapshot(queryClient, { ...snapshot, activeLeafId });
        runWhenIdle(() => saveActiveLeaf(apiClient, queryClient, conversationId, activeLeafId));
      }
    },
    [apiClient, queryClient, conversationId],
  );
}

/**
 * Not `useMutation`, whose state changes would render the caller. A failure is ignored, so without
 * a connection the switch applies to this device only.
 */
function saveActiveLeaf(
  apiClient: ApiClient,
  queryClient: QueryClient,
  conversationId: string,
  activeLeafId: string,
): void {
  const mutationKey = ['switchBranch', conversationId];
  const mutation = new MutationObserver(queryClient, {
    mutationKey,
    // Mutations in one scope run in order, so the server ends on the last selection.
    scope: { id: mutationKey.join('/') },
    mutationFn: () =>
      editConversation(apiClient, conversationId, { activeLeafId }).catch(() => null),
    onSettled(savedConversation) {
      if (queryClient.isMutating({ mutationKey }) === 1) {
        void syncConversation(queryClient, conversationId).then(() => {
          if (savedConversation) {
            updateConversationList(queryClient, conversationId);
          }
        });
      }
    },
  });
  // A mutation is garbage-collected only once it has no observer.
  void mutation.mutate().finally(() => mutation.reset());
}
