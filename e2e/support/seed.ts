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

/** Adds "Generated chat 1" with one branch of `messageCount` messages, and returns its id. */
export async function seedChat(apiClient: AxiosInstance, messageCount: number) {
  return (await seedAccount(apiClient, { chats: 1, messages: messageCount, branches: 1 }))[0];
}
