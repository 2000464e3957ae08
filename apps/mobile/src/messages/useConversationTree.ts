import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApiClient } from '../api/apiClient';
import { hasErrorCode } from '../api/apiError';
import { useAccountStore } from '../offline/accountStores';
import { usePendingEdits } from '../offline/editQueue';
import { conversationQueryOptions } from './conversationQuery';
import { buildConversationTree, type ConversationTree } from './conversationTree';
import { useNewConversation } from './newConversationStore';
import { pendingMessageStore } from './sending/pendingMessages';

export type UnavailableStatus = 'notDownloaded' | 'deleted' | 'failed';

type ConversationTreeResult = { error: Error | null; refetch: () => void } & (
  | { status: 'ready'; tree: ConversationTree }
  | { status: 'loading' | UnavailableStatus; tree: undefined }
);

export function useConversationTree(conversationId: string): ConversationTreeResult {
  const apiClient = useApiClient();
  const isNew = useNewConversation(conversationId) !== undefined;
  const query = useQuery({
    ...conversationQueryOptions(apiClient, conversationId),
    enabled: !isNew,
  });
  const pendingEdits = usePendingEdits();
  const pendingMessages = useAccountStore(pendingMessageStore, (state) => state[conversationId]);

  const { data: snapshot, error } = query;
  const tree = useMemo(
    () =>
      snapshot || isNew
        ? buildConversationTree(snapshot, pendingEdits, pendingMessages)
        : undefined,
    [snapshot, isNew, pendingEdits, pendingMessages],
  );
  const isDeleted =
    hasErrorCode(error, 'not_found') ||
    pendingEdits.some(
      (edit) => edit.type === 'deleteConversation' && edit.conversationId === conversationId,
    );

  // A query that has data keeps its last error while it fetches again.
  const result = {
    error: error && !query.isFetching ? error : null,
    refetch: () => void query.refetch(),
  };
  if (tree && !isDeleted) {
    return { ...result, status: 'ready', tree };
  }
  return { ...result, status: isDeleted ? 'deleted' : getDownloadStatus(query), tree: undefined };
}

function getDownloadStatus(query: UseQueryResult): 'loading' | 'notDownloaded' | 'failed' {
  if (hasErrorCode(query.failureReason, 'network_error')) {
    return 'notDownloaded';
  }
  return query.isError ? 'failed' : 'loading';
}
