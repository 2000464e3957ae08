import type { ApiClient } from './apiClient';
import type { MessagePage } from './schema';

interface MessagePageOptions {
  sinceRevision: number | null;
  cursor: string | null;
  signal: AbortSignal;
}

export async function listMessages(
  apiClient: ApiClient,
  conversationId: string,
  { signal, ...params }: MessagePageOptions,
): Promise<MessagePage> {
  const url = `/conversations/${conversationId}/messages`;
  return (await apiClient.get<MessagePage>(url, { params, signal })).data;
}
