import type { ApiClient } from './apiClient';
import type { CompareGroup, DifferenceReport, DifferencesRequest } from './schema';

export async function keepAnswer(apiClient: ApiClient, messageId: string): Promise<CompareGroup> {
  const { data } = await apiClient.post<CompareGroup>(`/messages/${messageId}/keep`);
  return data;
}

export async function setBlindMode(
  apiClient: ApiClient,
  groupId: string,
  isBlind: boolean,
): Promise<CompareGroup> {
  const { data } = await apiClient.patch<CompareGroup>(`/compare-groups/${groupId}`, { isBlind });
  return data;
}

/** Returns `null` if no report was ever requested. */
export async function getDifferenceReport(
  apiClient: ApiClient,
  groupId: string,
): Promise<DifferenceReport | null> {
  const { data } = await apiClient.get<DifferenceReport | null>(
    `/compare-groups/${groupId}/differences`,
  );
  return data;
}

export async function requestDifferenceReport(
  apiClient: ApiClient,
  groupId: string,
  request: DifferencesRequest,
): Promise<DifferenceReport> {
  const { data } = await apiClient.post<DifferenceReport>(
    `/compare-groups/${groupId}/differences`,
    request,
  );
  return data;
}
