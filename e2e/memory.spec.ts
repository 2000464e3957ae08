import { randomUUID } from 'node:crypto';

import {
  getPrompt,
  openChat,
  openNewChat,
  selectMessageAction,
  sendPrompt,
} from './support/chatActions';
import { createConversation } from './support/conversationSetup';
import { expect, test } from './support/fixtures';
import { openTab, pressButton, pressDialogButton } from './support/navigation';

function waitForResponse(page, method, path) {
  return page.waitForResponse(
    (response) => response.request().method() === method && response.url().includes(path),
  );
}

async function openContextPreview(page) {
  await page.getByRole('button', { name: 'What the model sees' }).click();
}

test('a memory item is in a new chat’s context until the chat’s memory is turned off', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openTab(page, 'Memory');
  await pressButton(page, 'Add to memory');
  await page.getByLabel('What to remember').fill('prefers metric units');
  await Promise.all([waitForResponse(page, 'POST', '/memories'), pressDialogButton(page, 'Save')]);
  await openTab(page, 'Chats');
  await openNewChat(page);

  // A sample reply quotes the memory items of the request that the gateway received.
  await expect(await sendPrompt(page, 'How far is the Moon?')).toContainText(
    'prefers metric units',
  );

  await pressButton(page, 'Persona and memory');
  await Promise.all([
    waitForResponse(page, 'PATCH', '/conversations/'),
    page.getByRole('switch', { name: 'Use memory in this chat' }).click(),
  ]);
  await pressDialogButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
  const reply = await sendPrompt(page, 'And the Sun?');
  await expect(reply).toContainText('“And the Sun?”');
  await expect(reply).not.toContainText('prefers metric units');
});

test('the context preview follows the chat’s memory switch', async ({ page, account, openApp }) => {
  await account.apiClient.post('/memories', { id: randomUUID(), text: 'Team of six' });
  await createConversation(account.apiClient, ['Plan the launch']);
  await openApp();
  await openChat(page, 'Plan the launch');
  await pressButton(page, 'Persona and memory');
  await openContextPreview(page);
  await expect(page.getByText('Team of six', { exact: true })).toBeVisible();

  await pressButton(page, 'Back');
  await page.getByRole('switch', { name: 'Use memory in this chat' }).click();
  await openContextPreview(page);

  await expect(page.getByText('No memory is sent.')).toBeVisible();
});

test('the global switch turns memory off in every chat', async ({ page, account, openApp }) => {
  await account.apiClient.post('/memories', { id: randomUUID(), text: 'Team of six' });
  await openApp();
  await openTab(page, 'Memory');

  await page.getByRole('switch', { name: 'Use memory' }).click();

  await openTab(page, 'Chats');
  await openNewChat(page);
  await pressButton(page, 'Memory off');
  await openContextPreview(page);
  await expect(page.getByText('No memory is sent.')).toBeVisible();
});

test('an item saved from a message links back to its chat', async ({ page, account, openApp }) => {
  await createConversation(account.apiClient, ['We are a team of six']);
  await openApp();
  await openChat(page, 'We are a team of six');

  await selectMessageAction(page, getPrompt(page), 'Save to memory');
  await page.getByLabel('What to remember').fill('Team size: 6');
  await pressDialogButton(page, 'Save');
  await pressButton(page, 'Back');
  await openTab(page, 'Memory');

  await expect(page.getByText('Team size: 6')).toBeVisible();
  await page.getByRole('link', { name: 'We are a team of six' }).click();
  await expect(getPrompt(page, 'We are a team of six')).toBeVisible();
});

test('items past the newest 20 are marked as not in use', async ({ page, account, openApp }) => {
  for (let number = 1; number <= 21; number += 1) {
    await account.apiClient.post('/memories', { id: randomUUID(), text: `Fact ${number}` });
  }
  await page.setViewportSize({ width: 390, height: 1600 });
  await openApp();

  await openTab(page, 'Memory');

  await expect(page.getByRole('button', { name: 'Not in use' })).toHaveAccessibleName(
    'Fact 1 Not in use',
  );
});

test('discarding a typed item closes the editor without saving', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Memory');
  await pressButton(page, 'Add to memory');
  await page.getByLabel('What to remember').fill('Team of six');

  await pressDialogButton(page, 'Close');
  await pressDialogButton(page, 'Discard');

  await expect(page.getByLabel('What to remember')).toBeHidden();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});
