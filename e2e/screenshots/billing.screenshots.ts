import {
  buyFirstPack,
  INVALID_KEY,
  saveTestedProviderKey,
  submitProviderKey,
  VALID_KEY,
} from '../support/billing';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openTab, pressButton } from '../support/navigation';
import { failRequests, stallRequests } from '../support/networkFaults';
import { seedAccount } from '../support/seed';

const BILLING_URL_PATTERN = /\/(credits\/(usage|packs|history)|providers)/;

test('billing with usage and keys', async ({ page, account, openApp }) => {
  await saveTestedProviderKey(account.apiClient, 'openai', VALID_KEY);
  await seedAccount(account.apiClient);
  await openApp();
  await openTab(page, 'Billing');
  await expect(page.getByText('used in the last 14 days')).toBeVisible();
  await captureScreen(page, 'billing-default');

  await pressButton(page, 'OpenAI key ending in 7f3a, Valid');
  await captureScreen(page, 'billing-key-menu');
  await pressButton(page, 'Delete key');
  await captureScreen(page, 'billing-key-deletion');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'History');
  await captureScreen(page, 'billing-history');
  await pressButton(page, 'Back');

  await page.context().setOffline(true);
  await captureScreen(page, 'billing-offline');
});

test('key entry and an invalid key', async ({ page, account, openApp }) => {
  await saveTestedProviderKey(account.apiClient, 'openai', INVALID_KEY);
  await openApp();
  await openTab(page, 'Billing');
  await captureScreen(page, 'billing-key-invalid');

  await pressButton(page, 'Add key for Anthropic');
  await captureScreen(page, 'billing-key-entry');
  await submitProviderKey(page, INVALID_KEY);
  await captureScreen(page, 'billing-key-rejected');
});

test('replacing a key', async ({ page, account, openApp }) => {
  await saveTestedProviderKey(account.apiClient, 'openai', VALID_KEY);
  await openApp();
  await openTab(page, 'Billing');
  await pressButton(page, 'OpenAI key ending in 7f3a, Valid');
  await pressButton(page, 'Replace key');
  await stallRequests(page, '**/provider-keys/**');
  await submitProviderKey(page, VALID_KEY);
  await captureScreen(page, 'billing-key-testing');
});

test('a purchase that the server has not confirmed', async ({ page, openApp }) => {
  await failRequests(page, '**/credits/verify');
  await openApp();
  await openTab(page, 'Billing');
  await buyFirstPack(page);
  await expect(page.getByText('Your credits are on their way')).toBeVisible();
  await captureScreen(page, 'billing-purchase-unconfirmed');
});

test('billing while loading', async ({ page, openApp }) => {
  await stallRequests(page, BILLING_URL_PATTERN);
  await openApp();
  await openTab(page, 'Billing');
  await captureScreen(page, 'billing-loading');
  await pressButton(page, 'History');
  await captureScreen(page, 'billing-history-loading');
});

test('billing after a server error', async ({ page, openApp }) => {
  await failRequests(page, BILLING_URL_PATTERN);
  await openApp();
  await openTab(page, 'Billing');
  await captureScreen(page, 'billing-error');
  await pressButton(page, 'History');
  await captureScreen(page, 'billing-history-error');
});

test.describe('without credits', () => {
  test.use({ hasCredits: false });

  test('empty history', async ({ page, openApp }) => {
    await openApp();
    await openTab(page, 'Billing');
    await pressButton(page, 'History');
    await captureScreen(page, 'billing-history-empty');
  });

  for (const outcome of ['pending', 'refused']) {
    test(`a ${outcome} purchase`, async ({ page, openApp }) => {
      await openApp({ purchase: outcome });
      await openTab(page, 'Billing');
      await buyFirstPack(page);
      await captureScreen(page, `billing-purchase-${outcome}`);
    });
  }
});
