import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';
import type { AxiosInstance } from 'axios';

import { getButton, openChat } from './chatActions';
import { createTurn } from './conversationSetup';
import { pressButton } from './navigation';

export const COMPARED_PROMPT = 'Postgres or DynamoDB for an order system at 2,000 writes a second?';
export const COMPARED_CHAT_TITLE = 'Postgres or DynamoDB';

/** The first model of each provider, which is a new account's default choice. */
export const COMPARED_MODELS = [
  { id: 'gpt-6-luna', label: 'GPT-6 Luna' },
  { id: 'claude-haiku-5-5', label: 'Claude Haiku 5.5' },
  { id: 'gemini-3.5-flash-lite', label: 'Gemini 3.5 Flash-Lite' },
];

/** Creates a conversation whose first prompt has one finished answer from each compared model. */
export async function createComparison(apiClient: AxiosInstance, content = COMPARED_PROMPT) {
  const conversationId = randomUUID();
  const modelIds = COMPARED_MODELS.map((model) => model.id);
  const turn = await createTurn(apiClient, { conversationId, parentId: null, content, modelIds });
  return { conversationId, ...turn };
}

/** Returns the first page of the account's most recently updated conversation. */
export async function getLatestMessagePage(apiClient: AxiosInstance) {
  const { data: conversations } = await apiClient.get('/conversations');
  const { data } = await apiClient.get(`/conversations/${conversations.items[0].id}/messages`);
  return data;
}

export async function deleteAnswerBranch(apiClient: AxiosInstance, modelId: string) {
  const { items } = await getLatestMessagePage(apiClient);
  const answer = items.find((message) => message.modelId === modelId && message.compareGroupId);
  await apiClient.delete(`/branches/${answer.branchId}`);
}

export function getColumn(page: Page, name: string): Locator {
  return page.getByRole('region', { name, exact: true });
}

export async function showColumn(page: Page, name: string): Promise<Locator> {
  await page.getByRole('tab', { name }).click();
  await expect(getColumn(page, name)).toBeInViewport({ ratio: 1 });
  return getColumn(page, name);
}

/** From Chat, compares a new prompt on the remembered models. */
export async function startComparison(page: Page, prompt = COMPARED_PROMPT, isBlind = false) {
  await pressButton(page, 'Compare');
  await page.getByRole('textbox', { name: 'Prompt' }).fill(prompt);
  await page.getByRole('switch', { name: 'Blind mode' }).setChecked(isBlind);
  await page.getByRole('button', { name: /^Compare \d models$/ }).click();
  await expect(page.getByRole('radio', { name: 'Answers' })).toBeVisible();
}

/** From Chats, opens the comparison that `createComparison` made. */
export async function openComparison(page: Page) {
  await openChat(page, COMPARED_CHAT_TITLE);
  await page.getByRole('button', { name: 'Choose an answer to keep' }).click();
}

export async function keepAnswer(page: Page, name: string) {
  const column = await showColumn(page, name);
  await column.getByRole('button', { name: /^Keep/ }).click();
}

export async function findDifferences(page: Page) {
  await page.getByRole('radio', { name: 'Differences' }).click();
  await pressButton(page, 'Find differences');
  await expect(page.getByRole('heading', { name: 'Where they disagree' })).toBeVisible();
}

/** From Compare, adds the first block of each model's answer to the merge tray, and opens it. */
export async function fillMergeTray(page: Page, models = COMPARED_MODELS) {
  for (const { label } of models) {
    await getButton(await showColumn(page, label), 'Pick parts to merge').click();
    await page.getByRole('checkbox').first().check();
    await pressButton(page, 'Add to merge tray');
  }
  await pressButton(page, `${models.length} in merge tray`);
}

export function getTrayPart(page: Page, partNumber: number): Locator {
  return page.getByRole('group', { name: `Part ${partNumber}`, exact: true });
}
