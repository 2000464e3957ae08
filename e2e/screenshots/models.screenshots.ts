import { INVALID_KEY, saveTestedProviderKey, selectModel, VALID_KEY } from '../support/billing';
import { captureScreen } from '../support/captureScreen';
import { getPromptInput, openNewChat, sendPrompt, submitPrompt } from '../support/chatActions';
import { test } from '../support/fixtures';
import { pressButton } from '../support/navigation';
import { failRequests, stallRequests } from '../support/networkFaults';
import { seedAccount } from '../support/seed';

test('model picker', async ({ page, account, openApp }) => {
  await seedAccount(account.apiClient);
  await saveTestedProviderKey(account.apiClient, 'openai', VALID_KEY);
  await saveTestedProviderKey(account.apiClient, 'google', INVALID_KEY);
  await openApp();
  await openNewChat(page);
  await pressButton(page, 'Model: Auto');
  await captureScreen(page, 'models-auto');

  await pressButton(page, 'Close');
  await selectModel(page, 'Claude Sonnet 5.6');
  await pressButton(page, 'Model: Claude Sonnet 5.6');
  await page.getByRole('radio').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'models-selected');

  await pressButton(page, 'Close');
  await getPromptInput(page).fill('Rent or buy?');
  await pressButton(page, 'Compare');
  await page.getByRole('button', { name: 'Add or change models' }).click();
  await captureScreen(page, 'models-compare');
});

test('model picker while loading', async ({ page, openApp }) => {
  await stallRequests(page, '**/models');
  await openApp();
  await openNewChat(page);
  await pressButton(page, 'Model: Auto');
  await captureScreen(page, 'models-loading');
});

test('model picker after a server error', async ({ page, openApp }) => {
  await failRequests(page, '**/models');
  await openApp();
  await openNewChat(page);
  await pressButton(page, 'Model: Auto');
  await page.getByText('Couldn’t load the models').waitFor();
  await captureScreen(page, 'models-error');
});

test('why Auto chose a model', async ({ page, openApp }) => {
  await openApp();
  await openNewChat(page);
  await sendPrompt(page, 'Write a Python function to reverse a list');
  await page.getByRole('button', { name: 'Why Auto chose' }).click();
  await captureScreen(page, 'models-auto-reason');
});

test.describe('without credits', () => {
  test.use({ hasCredits: false });

  test('purchase prompt', async ({ page, openApp }) => {
    await openApp();
    await openNewChat(page);
    await submitPrompt(page, 'Should we rent or buy, if we may move in four years?');
    await captureScreen(page, 'billing-purchase-prompt');
    await page.getByRole('button', { name: 'Add a key' }).click();
    await captureScreen(page, 'billing-provider-keys');
  });
});
