import type { ApiClient } from './apiClient';
import type { MergeJob, MergeRequest } from './schema';

export async function createMerge(apiClient: ApiClient, request: MergeRequest): Promise<MergeJob> {
  const { data } = await apiClient.post<MergeJob>('/merges', request);
  return data;
}
