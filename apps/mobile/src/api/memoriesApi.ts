import type { ApiClient } from './apiClient';
import { fetchAllPages } from './fetchAllPages';
import type {
  MemoryItem,
  MemoryItemCreate,
  MemoryItemDeletion,
  MemoryItemEdit,
  MemoryItemPage,
} from './schema';

export function listMemoryItems(apiClient: ApiClient): Promise<MemoryItem[]> {
  return fetchAllPages<MemoryItemPage>(apiClient, '/memories');
}

export async function createMemoryItem(
  apiClient: ApiClient,
  item: MemoryItemCreate,
): Promise<void> {
  await apiClient.post('/memories', item);
}

export async function updateMemoryItem(
  apiClient: ApiClient,
  memoryId: string,
  edit: MemoryItemEdit,
): Promise<void> {
  await apiClient.patch(`/memories/${memoryId}`, edit);
}

export async function deleteMemoryItems(apiClient: ApiClient, ids: string[]): Promise<void> {
  await apiClient.post('/memories/delete', { ids } satisfies MemoryItemDeletion);
}
