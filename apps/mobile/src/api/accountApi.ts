import type { ApiClient } from './apiClient';
import type { User, UserEdit } from './schema';

export async function getCurrentUser(apiClient: ApiClient): Promise<User> {
  const { data } = await apiClient.get<User>('/me');
  return data;
}

export async function editCurrentUser(apiClient: ApiClient, edit: UserEdit): Promise<void> {
  await apiClient.patch('/me', edit);
}

export async function recordConsent(apiClient: ApiClient): Promise<User> {
  const { data } = await apiClient.post<User>('/me/consent');
  return data;
}

export async function deleteAccount(apiClient: ApiClient): Promise<void> {
  await apiClient.delete('/me');
}
