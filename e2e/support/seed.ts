import type { AxiosInstance } from 'axios';

interface SeedOptions {
  chats?: number;
  messages?: number;
  branches?: number;
}

/** Adds the sample chats, or generated ones if `options` has counts. Returns ids, newest first. */
export async function seedAccount(
  apiClient: AxiosInstance,
  options: SeedOptions = {},
): Promise<string[]> {
  const { data } = await apiClient.post('/dev/seed', options);
  return data;
}
