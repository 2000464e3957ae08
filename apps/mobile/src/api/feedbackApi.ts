import type { ApiClient } from './apiClient';
import type { FeedbackCreate } from './schema';

export async function sendFeedback(apiClient: ApiClient, feedback: FeedbackCreate): Promise<void> {
  await apiClient.post('/feedback', feedback);
}
