import { captureScreen } from '../support/captureScreen';
import { openNewChat } from '../support/chatActions';
import { expect, test } from '../support/fixtures';
import { openTab, pressButton, pressDialogButton } from '../support/navigation';
import { failRequests, stallRequests } from '../support/networkFaults';
import { seedAccount } from '../support/seed';

test('first persona', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Personas');
  await expect(page.getByText('No personas yet')).toBeVisible();
  await captureScreen(page, 'personas-empty');
  await pressButton(page, 'Create a persona');
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('A principal engineer who has seen everything');
  await pressButton(page, 'Save persona');
  await captureScreen(page, 'persona-editor-errors');
  await pressButton(page, 'Back');
  await captureScreen(page, 'persona-editor-discard');
});

test('saved personas', async ({ page, account, openApp }) => {
  await seedAccount(account.apiClient);
  await openApp();
  await openTab(page, 'Personas');
  const firstPersona = page.getByRole('button', { name: /^Edit / }).first();
  await expect(firstPersona).toBeVisible();
  await captureScreen(page, 'personas-list');
  await firstPersona.click();
  await captureScreen(page, 'persona-editor');
  await page.getByRole('button', { name: 'Default model' }).click();
  await captureScreen(page, 'persona-default-model');
  await pressDialogButton(page, 'Close');
  await pressButton(page, 'Delete persona');
  await captureScreen(page, 'persona-delete');
  await pressDialogButton(page, 'Cancel');
  await page.context().setOffline(true);
  await captureScreen(page, 'persona-editor-offline');
});

test('personas that are loading', async ({ page, openApp }) => {
  await stallRequests(page, '**/personas');
  await openApp();
  await openTab(page, 'Personas');
  await captureScreen(page, 'personas-loading');
  await openTab(page, 'Chats');
  await openNewChat(page);
  await pressButton(page, 'Persona and memory');
  await captureScreen(page, 'context-settings-loading');
});

test('personas that fail to load', async ({ page, openApp }) => {
  await failRequests(page, '**/personas');
  await openApp();
  await openTab(page, 'Personas');
  await expect(page.getByText('Couldn’t load your personas')).toBeVisible();
  await captureScreen(page, 'personas-error');
  await openTab(page, 'Chats');
  await openNewChat(page);
  await pressButton(page, 'Persona and memory');
  await expect(page.getByText('Tap to try again')).toBeVisible();
  await captureScreen(page, 'context-settings-error');
});
