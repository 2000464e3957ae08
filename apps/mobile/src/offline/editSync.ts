import { showToast } from '@branchlight/design';
import { MutationObserver, type QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '../api/apiClient';
import { hasErrorCode, isTransientError } from '../api/apiError';
import { getErrorText } from '../api/errorText';
import { queryKeys } from '../api/queryKeys';
import type { AccountStorage } from './accountStorage';
import type { AccountStores } from './accountStores';
import { editQueueStore, type PendingEdit } from './editQueue';
import { getAffectedQueryKeys, sendEdit } from './editRequests';
import { removePersistedQuery } from './queryPersistence';

const MAX_SERVER_ERROR_RETRY_COUNT = 3;

const REFUSAL_TITLES: Record<PendingEdit['type'], string> = {
  renameConversation: 'Couldn’t rename the chat',
  deleteConversation: 'Couldn’t delete the chat',
  renameBranch: 'Couldn’t rename the branch',
  deleteBranch: 'Couldn’t delete the branch',
  createMemory: 'Couldn’t save to memory',
  updateMemory: 'Couldn’t change the memory item',
  deleteMemories: 'Couldn’t delete from memory',
  setMemoryEnabled: 'Couldn’t switch memory',
};

interface EditSyncOptions {
  apiClient: ApiClient;
  queryClient: QueryClient;
  storage: AccountStorage;
  stores: AccountStores;
}

function shouldRetryEdit(failureCount: number, error: unknown): boolean {
  const isServerError = hasErrorCode(error, 'internal_error');
  return isTransientError(error) || (isServerError && failureCount < MAX_SERVER_ERROR_RETRY_COUNT);
}

/** Sends queued edits one at a time, in order, until the returned function is called. */
export function startEditSync({
  apiClient,
  queryClient,
  storage,
  stores,
}: EditSyncOptions): () => void {
  const queue = stores.getStore(editQueueStore);
  let isSyncing = false;
  let isStopped = false;

  // TanStack Query pauses this mutation while there is no connection.
  const editMutation = new MutationObserver(queryClient, {
    mutationFn: (edit: PendingEdit) => sendEdit(apiClient, edit),
    networkMode: 'online',
    retry: (failureCount, error) => !isStopped && shouldRetryEdit(failureCount, error),
    onSuccess: eraseDeletedConversation,
    onError: handleFailure,
  });

  async function eraseDeletedConversation(_response: unknown, edit: PendingEdit): Promise<void> {
    if (edit.type === 'deleteConversation') {
      const queryKey = queryKeys.conversation(edit.conversationId);
      queryClient.removeQueries({ queryKey });
      await removePersistedQuery(storage, queryKey);
    }
  }

  function handleFailure(error: unknown, edit: PendingEdit): void {
    // After a 401 the edit stays queued for the user's next session.
    isStopped ||= hasErrorCode(error, 'unauthorized');
    if (!isStopped) {
      showToast({ type: 'error', title: REFUSAL_TITLES[edit.type], message: getErrorText(error) });
    }
  }

  async function syncFirstEdit(): Promise<void> {
    const [edit] = queue.getState().edits;
    if (!edit || isSyncing || isStopped) {
      return;
    }
    isSyncing = true;
    await Promise.allSettled([editMutation.mutate(edit)]);
    if (isStopped) {
      return;
    }
    // The edit keeps masking the cached data until that data includes it.
    await Promise.all(
      getAffectedQueryKeys(edit).map((queryKey) =>
        queryClient.invalidateQueries({ queryKey, refetchType: 'all' }),
      ),
    );
    isSyncing = false;
    queue.setState(({ edits }) => ({ edits: edits.filter((queuedEdit) => queuedEdit !== edit) }));
  }

  const unsubscribe = queue.subscribe(() => void syncFirstEdit());
  void syncFirstEdit();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
