import { expect, type Page } from '@playwright/test';
import type { AxiosInstance } from 'axios';

import { getMessagePage } from './conversationSetup';

/** The fake gateway accepts the first key and rejects the second. */
export const VALID_KEY = 'sk-user-secret-7f3a';
export const INVALID_KEY = 'sk-invalid-91bc';

export async function saveProviderKey(apiClient: AxiosInstance, provider: string, key: string) {
  await apiClient.put(`/provider-keys/${provider}`, { key, useKey: true });
}

export async function saveTestedProviderKey(
  apiClient: AxiosInstance,
  provider: string,
  key: string,
) {
  await saveProviderKey(apiClient, provider, key);
  await apiClient.post(`/provider-keys/${provider}/test`);
}

export async function getCreditBalance(apiClient: AxiosInstance) {
  const response = await apiClient.get<{ creditBalance: number }>('/me');
  return response.data.creditBalance;
}

export async function buyFirstPack(page: Page) {
  await page.getByRole('button', { name: /^Buy 25,000 credits/ }).click();
}

export async function submitProviderKey(page: Page, key: string) {
  await page.getByLabel('API key').fill(key);
  await page.getByRole('button', { name: 'Test and save' }).click();
}

export async function selectModel(page: Page, label: string) {
  await page.getByRole('button', { name: /^Model: / }).click();
  await page.getByRole('radio', { name: label }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Returns the stored reply of an account that has sent one prompt. */
export async function getOnlyReply(apiClient: AxiosInstance) {
  const { data: conversations } = await apiClient.get('/conversations');
  const { items } = await getMessagePage(apiClient, conversations.items[0].id);
  return items.find(({ role }) => role === 'assistant');
}
