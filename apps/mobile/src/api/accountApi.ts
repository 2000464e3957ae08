import type { ApiClient } from './apiClient';
import type { User } from './schema';

export async function getCurrentUser(apiClient: ApiClient): Promise<User> {
  const { data } = await apiClient.get<User>('/me');
  return data;
}
