import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { openChat } from './chatActions';
import { openTab, pressButton, pressDialogButton } from './navigation';

const START_TIME_SECONDS = 1_750_000_000;

function createNode(parent: string | null, role: string, parts: unknown[], modelSlug?: string) {
  const message = { author: { role }, content: { parts }, metadata: { model_slug: modelSlug } };
  return { parent, message };
}

/** A ChatGPT conversation with an uploaded image and a regenerated reply. */
export function createChatGptConversation(title: string) {
  const image = { content_type: 'image_asset_pointer', asset_pointer: 'sediment://file-1' };
  return {
    id: title,
    title,
    create_time: START_TIME_SECONDS,
    current_node: 'retry',
    mapping: {
      prompt: createNode(null, 'user', [image, 'Which tea is this?']),
      reply: createNode('prompt', 'assistant', ['It looks like sencha.'], 'gpt-4o'),
      retry: createNode('prompt', 'assistant', ['That is **gyokuro**.'], 'gpt-5-thinking'),
    },
  };
}

export async function openSettingsRow(page: Page, name: string): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name }).click();
}

export async function pickImportFile(
  page: Page,
  text: string,
  name = 'conversations.json',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await fileChooser).setFiles({ name, mimeType: '', buffer: Buffer.from(text) });
}

export async function openShareSheet(page: Page, chatTitle: string): Promise<void> {
  await openChat(page, chatTitle);
  await pressButton(page, 'Chat options');
  await pressDialogButton(page, 'Share');
}

/** Presses a button that shares a file, which the preview saves as a download. */
export async function readSharedFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
