import { captureScreen } from '../support/captureScreen';
import { openNewChat } from '../support/chatActions';
import { expect, test } from '../support/fixtures';
import { openTab, pressButton, pressDialogButton } from '../support/navigation';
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
  await pressButton(page, 'Delete persona');
  await captureScreen(page, 'persona-delete');
  await pressDialogButton(page, 'Cancel');
  await page.context().setOffline(true);
  await captureScreen(page, 'persona-editor-offline');
});

test('personas that are loading', async ({ page, openApp }) => {
  await page.route('**/personas', () => undefined);
  await openApp();
  await openTab(page, 'Personas');
  await captureScreen(page, 'personas-loading');
});

test('persona options that fail to load', async ({ page, openApp }) => {
  await page.route('**/personas', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } }),
  );
  await openApp();
  await openNewChat(page);
  await pressButton(page, 'Persona and memory');
  await expect(page.getByText('Couldn’t load your personas')).toBeVisible();
  await captureScreen(page, 'context-settings-error');
});
