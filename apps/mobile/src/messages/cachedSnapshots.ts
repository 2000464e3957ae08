import { notifyManager, type Query, type QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '../api/apiError';
import { queryKeys } from '../api/queryKeys';
import type { ConversationSnapshot } from './conversationSnapshot';

export function listSnapshots(queryClient: QueryClient): ConversationSnapshot[] {
  const queries = queryClient.getQueryCache().getAll();
  return queries.flatMap((query) => readSnapshot(query) ?? []);
}

/** `listener` runs in the batch that notifies components, so both changes render in one frame. */
export function subscribeToSnapshots(
  queryClient: QueryClient,
  listener: (snapshot: ConversationSnapshot) => void,
): () => void {
  const notifyListener = notifyManager.batchCalls((query: Query) => {
    const snapshot = readSnapshot(query);
    if (snapshot) {
      listener(snapshot);
    }
  });
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') {
      notifyListener(event.query as Query);
    }
  });
}

/** Returns undefined for other kinds of query, and for a conversation that has been deleted. */
function readSnapshot({ queryKey, state }: Query): ConversationSnapshot | undefined {
  const [scope] = queryKeys.conversation('');
  const isReadable = queryKey[0] === scope && !hasErrorCode(state.error, 'not_found');
  return isReadable ? (state.data as ConversationSnapshot | undefined) : undefined;
}
