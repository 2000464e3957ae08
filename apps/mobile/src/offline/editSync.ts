import { showToast } from '@branchlight/design';
import { MutationObserver, type QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '../api/apiClient';
import { hasErrorCode, isTransientError } from '../api/apiError';
import { getErrorText } from '../api/errorText';
import type { AccountStores } from './accountStores';
import { editQueueStore, type PendingEdit } from './editQueue';
import { getAffectedQueries, sendEdit } from './editRequests';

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
  stores: AccountStores;
}

function shouldRetryRequest(failureCount: number, error: unknown): boolean {
  const isServerError = hasErrorCode(error, 'internal_error');
  return isTransientError(error) || (isServerError && failureCount < MAX_SERVER_ERROR_RETRY_COUNT);
}

/** Sends queued edits one at a time, in order, until the returned function is called. */
export function startEditSync({ apiClient, queryClient, stores }: EditSyncOptions): () => void {
  const queue = stores.getStore(editQueueStore);
  let isSyncing = false;
  let isStopped = false;

  /** Runs `sendRequest` as a mutation, which TanStack Query pauses while there is no connection. */
  function runWithRetries(sendRequest: () => Promise<unknown>): Promise<unknown> {
    return new MutationObserver(queryClient, {
      mutationFn: sendRequest,
      networkMode: 'online',
      retry: (failureCount, error) => !isStopped && shouldRetryRequest(failureCount, error),
      // Replaces the default toast.
      onError: () => undefined,
    }).mutate();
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
    try {
      await runWithRetries(() => sendEdit(apiClient, edit));
    } catch (error) {
      handleFailure(error, edit);
    }
    if (isStopped) {
      return;
    }
    // The edit keeps masking the cached data until that data includes it.
    await Promise.allSettled(
      getAffectedQueries(edit).map((filters) =>
        runWithRetries(() => queryClient.invalidateQueries(filters, { throwOnError: true })),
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
