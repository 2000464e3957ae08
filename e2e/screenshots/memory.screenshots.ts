import { randomUUID } from 'node:crypto';

import { captureScreen } from '../support/captureScreen';
import {
  getLatestReply,
  getPromptInput,
  openChat,
  openNewChat,
  selectMessageAction,
} from '../support/chatActions';
import { createConversation } from '../support/conversationSetup';
import { expect, test } from '../support/fixtures';
import { openTab, pressButton, pressDialogButton } from '../support/navigation';
import { failRequests, stallRequests } from '../support/networkFaults';
import { seedAccount } from '../support/seed';

async function openContextPreview(page) {
  await pressButton(page, 'Persona and memory');
  await page.getByRole('button', { name: 'What the model sees' }).click();
}

test('first memory item', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Memory');
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await captureScreen(page, 'memory-empty');
  await pressButton(page, 'Add an item');
  await captureScreen(page, 'memory-add');
  await page.getByLabel('What to remember').fill('Team of six');
  await pressDialogButton(page, 'Close');
  await captureScreen(page, 'memory-discard');
});

test('saved memory', async ({ page, account, openApp }) => {
  await seedAccount(account.apiClient);
  await account.apiClient.post('/memories', { id: randomUUID(), text: 'Uses Python 3.11 at work' });
  await openApp();
  await openTab(page, 'Memory');
  await pressButton(page, 'Clear all');
  await captureScreen(page, 'memory-clear-all');
  await pressDialogButton(page, 'Cancel');
  await captureScreen(page, 'memory-list');
  await page.getByText('Uses Python 3.11 at work').click();
  await captureScreen(page, 'memory-edit');
  await pressDialogButton(page, 'Close');
  await page
    .getByRole('button', { name: /^Delete/ })
    .first()
    .click();
  await captureScreen(page, 'memory-delete');
  await pressDialogButton(page, 'Cancel');
  await page.context().setOffline(true);
  await page.getByRole('switch', { name: 'Use memory' }).click();
  await captureScreen(page, 'memory-off-offline');
});

test('more memory than a request takes', async ({ page, account, openApp }) => {
  for (let week = 1; week <= 45; week += 1) {
    const text = `Week ${week} had ${40 + week} participants`;
    await account.apiClient.post('/memories', { id: randomUUID(), text });
  }
  await openApp();
  await openTab(page, 'Memory');
  await page.getByText('Week 45').hover();
  await page.mouse.wheel(0, 900);
  await captureScreen(page, 'memory-not-in-use');
});

test('memory that is loading', async ({ page, openApp }) => {
  await stallRequests(page, '**/memories');
  await openApp();
  await openTab(page, 'Memory');
  await captureScreen(page, 'memory-loading');
});

test('memory that fails to load', async ({ page, openApp }) => {
  await failRequests(page, '**/memories');
  await openApp();
  await openTab(page, 'Memory');
  await expect(page.getByText('Couldn’t load your memory')).toBeVisible();
  await captureScreen(page, 'memory-error');
  await page.unrouteAll();
  await page.context().setOffline(true);
  await pressButton(page, 'Try again');
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await captureScreen(page, 'memory-not-downloaded');
});

test('saving a long reply', async ({ page, account, openApp }) => {
  await createConversation(account.apiClient, ['Plan the launch']);
  await openApp();
  await openChat(page, 'Plan the launch');
  await selectMessageAction(page, getLatestReply(page), 'Save to memory');
  await captureScreen(page, 'memory-save-message');
  await page.getByLabel('What to remember').fill('Start with a small trial. '.repeat(40));
  await captureScreen(page, 'memory-too-long');
});

test('context of a chat', async ({ page, account, openApp }) => {
  await seedAccount(account.apiClient);
  await openApp();
  await openChat(page, 'Database for orders');
  await pressButton(page, 'Persona and memory');
  await captureScreen(page, 'context-settings');
  await page.getByRole('button', { name: 'What the model sees' }).click();
  await expect(page.getByText('Everything fits')).toBeVisible();
  await captureScreen(page, 'context-preview');
});

test('context settings while offline', async ({ page, context, account, openApp }) => {
  await seedAccount(account.apiClient);
  await openApp();
  await openChat(page, 'Database for orders');
  await pressButton(page, 'Persona and memory');
  await page.getByRole('radio', { name: 'Staff engineer' }).waitFor();
  await context.setOffline(true);
  await captureScreen(page, 'context-settings-offline');
});

test('context that is trimmed', async ({ page, account, openApp }) => {
  const chapters = Array.from(
    { length: 8 },
    (_, index) => `Chapter ${index + 1}. ${'Sales rose again. '.repeat(10_000)}`,
  );
  await createConversation(account.apiClient, [
    'Review the annual report',
    ...chapters,
    'Summarise it',
    'List the risks',
  ]);
  await openApp();
  await openChat(page, 'Review the annual report');
  await openContextPreview(page);
  await expect(page.getByText('Your next message goes to')).toBeVisible();
  await captureScreen(page, 'context-preview-trimmed');
});

test('context of an image request', async ({ page, openApp }) => {
  await openApp();
  await openNewChat(page);
  await getPromptInput(page).fill('Draw a picture of a lighthouse');
  await openContextPreview(page);
  await expect(page.getByText('from your description alone')).toBeVisible();
  await captureScreen(page, 'context-preview-image');
});

test('context that is loading or failed', async ({ page, openApp }) => {
  await stallRequests(page, '**/messages/context');
  await openApp();
  await openNewChat(page);
  await openContextPreview(page);
  await captureScreen(page, 'context-preview-loading');
  await failRequests(page, '**/messages/context');
  await page.reload();
  await openNewChat(page);
  await openContextPreview(page);
  await expect(page.getByText('Couldn’t prepare this request')).toBeVisible();
  await captureScreen(page, 'context-preview-error');
});
