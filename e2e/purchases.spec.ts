import { buyFirstPack, getCreditBalance } from './support/billing';
import {
  getButton,
  getLatestReply,
  getPromptInput,
  openNewChat,
  submitPrompt,
  waitForReply,
} from './support/chatActions';
import { createConversation } from './support/conversationSetup';
import { expect, test } from './support/fixtures';
import { openTab, pressButton } from './support/navigation';

test.describe('with a balance of 0', () => {
  test.use({ hasCredits: false });

  test('sending without credits or keys opens a purchase prompt and stores no message', async ({
    page,
    account,
    openApp,
  }) => {
    await openApp();
    await openNewChat(page);

    await submitPrompt(page, 'Rent or buy?');

    const prompt = page.getByRole('dialog', { name: 'Not enough credits' });
    await expect(getButton(prompt, 'Buy 25,000 credits for $4.99')).toBeVisible();
    expect((await account.apiClient.get('/conversations')).data.items).toEqual([]);
  });

  test('a refused draft can be sent after buying a pack in the prompt', async ({
    page,
    openApp,
  }) => {
    await openApp();
    await openNewChat(page);
    await submitPrompt(page, 'Rent or buy?');

    await buyFirstPack(page);
    await expect(getPromptInput(page)).toHaveValue('Rent or buy?');
    await pressButton(page, 'Send');

    await expect(await waitForReply(page)).toContainText(/\d+ credits?/);
  });

  test('buying a pack raises the balance', async ({ page, account, openApp }) => {
    await openApp();
    await openTab(page, 'Billing');

    await buyFirstPack(page);

    await expect(page.getByText('25,000 credits', { exact: true })).toBeVisible();
    expect(await getCreditBalance(account.apiClient)).toBe(25_000);
  });

  for (const [outcome, notice] of Object.entries({
    cancelled: 'Purchase cancelled',
    pending: 'Payment pending',
    refused: 'The payment didn’t go through',
  })) {
    test(`a ${outcome} purchase changes no balance`, async ({ page, account, openApp }) => {
      await openApp({ purchase: outcome });
      await openTab(page, 'Billing');

      await buyFirstPack(page);

      await expect(page.getByText(notice)).toBeVisible();
      expect(await getCreditBalance(account.apiClient)).toBe(0);
    });
  }

  test('a purchase whose confirmation was lost is credited once', async ({
    page,
    account,
    openApp,
  }) => {
    await page.route(
      '**/credits/verify',
      async (route) => {
        await route.fetch();
        await route.fulfill({ status: 503, json: { code: 'service_unavailable' } });
      },
      { times: 1 },
    );
    await openApp();
    await openTab(page, 'Billing');
    await buyFirstPack(page);
    await expect(page.getByText('Your credits are on their way')).toBeVisible();

    await Promise.all([
      page.waitForResponse('**/credits/verify'),
      pressButton(page, 'Restore purchases'),
    ]);

    await expect(page.getByText('Your credits are on their way')).toBeHidden();
    expect(await getCreditBalance(account.apiClient)).toBe(25_000);
  });
});

test('a line of the credit history opens its chat', async ({ page, account, openApp }) => {
  await createConversation(account.apiClient, ['Rent or buy?']);
  await openApp();
  await openTab(page, 'Billing');
  await pressButton(page, 'History');

  await page.getByRole('button', { name: /Rent or buy.*Reply ·/ }).click();

  await expect(getLatestReply(page)).toContainText('Rent or buy?');
});
