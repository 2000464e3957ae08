import type { ApiClient } from './apiClient';

const HEALTH_TIMEOUT_MS = 5000;

export async function checkHealth(apiClient: ApiClient): Promise<boolean> {
  try {
    await apiClient.get('/health', { timeout: HEALTH_TIMEOUT_MS });
    return true;
  } catch {
    return false;
  }
}
