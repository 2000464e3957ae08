import type { ApiClient } from './apiClient';
import type { ContextPreview, ContextPreviewRequest } from './schema';

export async function previewContext(
  apiClient: ApiClient,
  request: ContextPreviewRequest,
): Promise<ContextPreview> {
  const { data } = await apiClient.post<ContextPreview>('/messages/context', request);
  return data;
}
