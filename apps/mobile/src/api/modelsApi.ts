import type { ApiClient } from './apiClient';
import type { ModelInfo, ModelInfoPage } from './schema';

export async function listModels(apiClient: ApiClient): Promise<ModelInfo[]> {
  const response = await apiClient.get<ModelInfoPage>('/models');
  return response.data.items;
}
