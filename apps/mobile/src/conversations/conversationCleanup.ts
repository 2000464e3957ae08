import { QueryObserver, type QueryCacheNotifyEvent, type QueryKey } from '@tanstack/react-query';

import { hasErrorCode } from '../api/apiError';
import { getAttachmentFile } from '../api/attachmentApi';
import { listMissingConversationIds } from '../api/conversationApi';
import { queryKeys } from '../api/queryKeys';
import type { Account } from '../auth/account';
import { billingQueryKeys } from '../billing/billingQueries';
import type { ConversationSnapshot } from '../messages/conversationSnapshot';
import type { FileCache } from '../native/files';
import {
  listPersistedQueryKeys,
  readPersistedData,
  removePersistedQuery,
} from '../offline/queryPersistence';

const [CONVERSATION_SCOPE] = queryKeys.conversation('');

/**
 * Erases the stored conversations that any device has deleted, until the returned function is
 * called. As a query, it runs at launch, in the foreground, on reconnecting and when invalidated.
 */
export function startConversationCleanup(account: Account, fileCache: FileCache): () => void {
  const { queryClient } = account;
  const observer = new QueryObserver(queryClient, {
    queryKey: queryKeys.conversationCleanup,
    queryFn: () => eraseDeletedConversations(account, fileCache),
    // An invalidation restarts a run in progress only if the query has data.
    initialData: [],
  });
  const unsubscribeFromQuery = observer.subscribe(() => undefined);
  const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
    if (isConversationNotFoundEvent(event)) {
      void observer.refetch();
    }
  });
  return () => {
    unsubscribeFromQuery();
    unsubscribeFromCache();
  };
}

function isConversationKey([scope]: QueryKey): boolean {
  return scope === CONVERSATION_SCOPE;
}

function isConversationNotFoundEvent(event: QueryCacheNotifyEvent): boolean {
  return (
    event.type === 'updated' &&
    event.action.type === 'error' &&
    hasErrorCode(event.action.error, 'not_found') &&
    isConversationKey(event.query.queryKey as QueryKey)
  );
}

/** Returns the ids of the erased conversations. */
async function eraseDeletedConversations(
  account: Account,
  fileCache: FileCache,
): Promise<string[]> {
  const storedKeys = await listPersistedQueryKeys(account.storage);
  const storedIds = storedKeys.filter(isConversationKey).map(([, id]) => String(id));
  if (storedIds.length === 0) {
    return [];
  }
  const deletedIds = await listMissingConversationIds(account.apiClient, storedIds);
  for (const conversationId of deletedIds) {
    await eraseConversation(account, fileCache, conversationId);
  }
  return deletedIds;
}

async function eraseConversation(
  { apiClient, queryClient, storage, stores }: Account,
  fileCache: FileCache,
  conversationId: string,
): Promise<void> {
  const queryKey = queryKeys.conversation(conversationId);
  const snapshot = (await readPersistedData(storage, queryKey)) as ConversationSnapshot | undefined;
  const { messages = [], compareGroups = [] } = snapshot ?? {};

  // Drafts and the merge tray are keyed by the conversation, and an edited prompt by its message.
  stores.removeEntries(new Set([conversationId, ...messages.map(({ id }) => id)]));
  for (const attachment of messages.flatMap(({ attachments }) => attachments)) {
    await fileCache.deleteFile(getAttachmentFile(apiClient, attachment).url);
  }
  for (const group of compareGroups) {
    await removePersistedQuery(storage, queryKeys.differenceReport(group.id));
  }
  // The last shared file can be an export of the conversation, and the history has its title.
  await fileCache.deleteSharedFile();
  await removePersistedQuery(storage, billingQueryKeys.history);

  // The snapshot is removed last, so that an interrupted run is repeated.
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  await removePersistedQuery(storage, queryKey);
}
