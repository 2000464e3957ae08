import type { ApiClient } from './apiClient';
import type { SearchResultPage } from './schema';

export const MAX_SEARCH_QUERY_LENGTH = 200;

interface MessageSearchOptions {
  query: string;
  cursor: string | null;
  signal: AbortSignal;
}

export async function searchMessages(
  apiClient: ApiClient,
  { signal, ...params }: MessageSearchOptions,
): Promise<SearchResultPage> {
  const { data } = await apiClient.get<SearchResultPage>('/search', { params, signal });
  return data;
}
