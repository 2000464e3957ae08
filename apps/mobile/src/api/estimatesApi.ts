import type { ApiClient } from './apiClient';
import type {
  CostEstimate,
  DifferencesEstimateRequest,
  MergeEstimateRequest,
  EstimateRequest,
} from './schema';

export type DifferencesEstimateParams = DifferencesEstimateRequest & { compareGroupId: string };

export async function estimateReplyCost(
  apiClient: ApiClient,
  request: EstimateRequest,
): Promise<CostEstimate> {
  const response = await apiClient.post<CostEstimate>('/messages/estimate', request);
  return response.data;
}

export async function estimateMergeCost(
  apiClient: ApiClient,
  request: MergeEstimateRequest,
): Promise<CostEstimate> {
  const response = await apiClient.post<CostEstimate>('/merges/estimate', request);
  return response.data;
}

export async function estimateDifferencesCost(
  apiClient: ApiClient,
  { compareGroupId, ...request }: DifferencesEstimateParams,
): Promise<CostEstimate> {
  const path = `/compare-groups/${compareGroupId}/differences/estimate`;
  const response = await apiClient.post<CostEstimate>(path, request);
  return response.data;
}
