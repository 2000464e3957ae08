import type { ApiClient } from './apiClient';

/** Follows `nextCursor` to the end of the list at `path`. */
export async function fetchAllPages<Page extends { items: unknown[]; nextCursor: string | null }>(
  apiClient: ApiClient,
  path: string,
  cursor?: string,
): Promise<Page['items']> {
  const { data: page } = await apiClient.get<Page>(path, { params: { cursor } });
  return page.nextCursor === null
    ? page.items
    : [...page.items, ...(await fetchAllPages<Page>(apiClient, path, page.nextCursor))];
}
