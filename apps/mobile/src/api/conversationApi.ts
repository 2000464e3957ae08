import type { ApiClient } from './apiClient';
import type { Conversation, ConversationEdit, ConversationIds, ConversationPage } from './schema';

interface ConversationListOptions {
  /** Part of the title. An empty string lists every conversation. */
  query: string;
  cursor: string | null;
  signal: AbortSignal;
}

export async function listConversations(
  apiClient: ApiClient,
  { signal, ...params }: ConversationListOptions,
): Promise<ConversationPage> {
  const { data } = await apiClient.get<ConversationPage>('/conversations', { params, signal });
  return data;
}

export async function editConversation(
  apiClient: ApiClient,
  conversationId: string,
  edit: ConversationEdit,
): Promise<Conversation> {
  const { data } = await apiClient.patch<Conversation>(`/conversations/${conversationId}`, edit);
  return data;
}

export async function deleteConversation(
  apiClient: ApiClient,
  conversationId: string,
): Promise<void> {
  await apiClient.delete(`/conversations/${conversationId}`);
}

/** Returns the `ids` whose conversations no longer exist. */
export async function listMissingConversationIds(
  apiClient: ApiClient,
  ids: string[],
): Promise<string[]> {
  const { data } = await apiClient.post<ConversationIds>('/conversations/missing', { ids });
  return data.ids;
}
