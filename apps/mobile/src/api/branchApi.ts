import type { ApiClient } from './apiClient';
import type { BranchEdit } from './schema';

export async function editBranch(
  apiClient: ApiClient,
  branchId: string,
  edit: BranchEdit,
): Promise<void> {
  await apiClient.patch(`/branches/${branchId}`, edit);
}

export async function deleteBranch(apiClient: ApiClient, branchId: string): Promise<void> {
  await apiClient.delete(`/branches/${branchId}`);
}
