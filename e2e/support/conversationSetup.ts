import { randomUUID } from 'node:crypto';

import type { AxiosInstance } from 'axios';

interface TurnOptions {
  conversationId: string;
  parentId: string | null;
  content: string;
  /** Two or more start a comparison. The default is Auto. */
  modelIds?: (string | null)[];
  startsBranch?: boolean;
}

export interface Turn {
  promptId: string;
  replyIds: string[];
}

/** Sends a prompt through the API, creating its conversation if necessary, and awaits the replies. */
export async function createTurn(
  apiClient: AxiosInstance,
  { content, modelIds = [null], ...position }: TurnOptions,
): Promise<Turn> {
  const prompt = { id: randomUUID(), content };
  const replies = modelIds.map((modelId) => ({ id: randomUUID(), modelId }));
  await apiClient.post('/messages/stream', { ...position, prompt, replies, newConversation: {} });
  return { promptId: prompt.id, replyIds: replies.map((reply) => reply.id) };
}

/** Adds a prompt with two sibling replies from different models, and keeps the first. */
export async function createKeptComparison(
  apiClient: AxiosInstance,
  options: Omit<TurnOptions, 'modelIds'>,
): Promise<void> {
  const modelIds = ['claude-sonnet-5-6', 'gpt-6-luna'];
  const { replyIds } = await createTurn(apiClient, { ...options, modelIds });
  await apiClient.post(`/messages/${replyIds[0]}/keep`);
}

/** Creates a conversation with one turn for each of `prompts`. The first gives its title. */
export async function createConversation(
  apiClient: AxiosInstance,
  prompts: string[],
): Promise<{ conversationId: string; turns: Turn[] }> {
  const conversationId = randomUUID();
  const turns: Turn[] = [];
  for (const content of prompts) {
    const parentId = turns.at(-1)?.replyIds[0] ?? null;
    turns.push(await createTurn(apiClient, { conversationId, parentId, content }));
  }
  return { conversationId, turns };
}

/** Returns the first page of a conversation's messages, as the server has them. */
export async function getMessagePage(apiClient: AxiosInstance, conversationId: string) {
  return (await apiClient.get(`/conversations/${conversationId}/messages`)).data;
}
