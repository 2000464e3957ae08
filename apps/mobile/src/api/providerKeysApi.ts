import type { ApiClient } from './apiClient';
import type {
  KeyTestOutcome,
  KeyTestResult,
  ProviderInfo,
  ProviderInfoPage,
  ProviderKey,
  ProviderKeyRequest,
  ProviderKeyUpdate,
} from './schema';

export async function listProviders(apiClient: ApiClient): Promise<ProviderInfo[]> {
  const response = await apiClient.get<ProviderInfoPage>('/providers');
  return response.data.items;
}

export async function saveProviderKey(
  apiClient: ApiClient,
  providerId: string,
  request: ProviderKeyRequest,
): Promise<ProviderKey> {
  const response = await apiClient.put<ProviderKey>(`/provider-keys/${providerId}`, request);
  return response.data;
}

export async function updateProviderKey(
  apiClient: ApiClient,
  providerId: string,
  update: ProviderKeyUpdate,
): Promise<void> {
  await apiClient.patch(`/provider-keys/${providerId}`, update);
}

export async function testProviderKey(
  apiClient: ApiClient,
  providerId: string,
): Promise<KeyTestOutcome> {
  const response = await apiClient.post<KeyTestResult>(`/provider-keys/${providerId}/test`);
  return response.data.outcome;
}

export async function deleteProviderKey(apiClient: ApiClient, providerId: string): Promise<void> {
  await apiClient.delete(`/provider-keys/${providerId}`);
}
