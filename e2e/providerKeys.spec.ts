import {
  getCreditBalance,
  getOnlyReply,
  INVALID_KEY,
  saveProviderKey,
  saveTestedProviderKey,
  selectModel,
  submitProviderKey,
  VALID_KEY,
} from './support/billing';
import { openNewChat, sendPrompt, submitPrompt, waitForReply } from './support/chatActions';
import { expect, test } from './support/fixtures';
import { openTab, pressButton, pressDialogButton } from './support/navigation';

test('a reply on a valid key charges 0 credits and leaves the balance unchanged', async ({
  page,
  account,
  openApp,
}) => {
  await openApp();
  await openTab(page, 'Billing');
  await pressButton(page, 'Add key for OpenAI');
  await submitProviderKey(page, VALID_KEY);
  await openTab(page, 'Chats');
  await openNewChat(page);
  await selectModel(page, 'GPT-6.2 Sol');

  const reply = await sendPrompt(page, 'Rent or buy?');

  await expect(reply).toContainText('Your key');
  expect(await getOnlyReply(account.apiClient)).toMatchObject({
    status: 'complete',
    creditsCharged: 0,
  });
  expect(await getCreditBalance(account.apiClient)).toBe(25_000);
});

test('device storage holds only the last four characters of a saved key', async ({
  page,
  openApp,
}) => {
  const readStorage = async () =>
    JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await openApp();
  await openTab(page, 'Billing');
  await pressButton(page, 'Add key for OpenAI');

  await submitProviderKey(page, VALID_KEY);

  await expect.poll(readStorage).toMatch(/last4\W+7f3a/);
  expect(await readStorage()).not.toContain(VALID_KEY);
});

test('a rejected key offers to switch to credits, which retries the reply', async ({
  page,
  account,
  openApp,
}) => {
  await saveProviderKey(account.apiClient, 'openai', INVALID_KEY);
  await openApp();
  await openNewChat(page);
  await selectModel(page, 'GPT-6.2 Sol');
  const reply = await sendPrompt(page, 'Rent or buy?');
  await expect(reply).toContainText('OpenAI did not accept your key');

  await pressButton(page, 'Switch to credits');

  await expect(reply).toContainText(/\d+ credits/);
  const { data: providers } = await account.apiClient.get('/providers');
  expect(providers.items[0].key).toMatchObject({ status: 'invalid', useKey: false });
});

test('choosing credits for a provider puts prices back in the model picker', async ({
  page,
  account,
  openApp,
}) => {
  await saveTestedProviderKey(account.apiClient, 'openai', VALID_KEY);
  await openApp();
  await openTab(page, 'Billing');

  await page.getByRole('radio', { name: 'Credits' }).click();

  await openTab(page, 'Chats');
  await openNewChat(page);
  await pressButton(page, 'Model: Auto');
  await expect(page.getByRole('radio', { name: 'GPT-6.2 Sol' })).toContainText(/~\d+ credits/);
});

test('a deleted key is gone from its provider', async ({ page, account, openApp }) => {
  await saveTestedProviderKey(account.apiClient, 'openai', VALID_KEY);
  await openApp();
  await openTab(page, 'Billing');

  await pressButton(page, 'OpenAI key ending in 7f3a, Valid');
  await pressButton(page, 'Delete key');
  await pressDialogButton(page, 'Delete');

  await expect(page.getByRole('button', { name: 'Add key for OpenAI' })).toBeVisible();
});

test.describe('with a balance of 0', () => {
  test.use({ hasCredits: false });

  test('a key added from the purchase prompt pays for the kept draft', async ({
    page,
    openApp,
  }) => {
    await openApp();
    await openNewChat(page);
    await submitPrompt(page, 'Rent or buy?');

    await page.getByRole('button', { name: 'Add a key' }).click();
    await pressButton(page, 'Add key for Google');
    await submitProviderKey(page, VALID_KEY);
    await pressButton(page, 'Send');

    await expect(await waitForReply(page)).toContainText(/Gemini.*Your key/s);
  });
});
