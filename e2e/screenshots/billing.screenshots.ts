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

for (const code of ['purchase_refused', 'purchase_revoked', 'purchase_account_mismatch']) {
  test(`a purchase that fails with ${code}`, async ({ page, openApp }) => {
    await page.route('**/credits/verify', async (route) =>
      route.fulfill({ response: await route.fetch(), status: 422, json: { code, message: code } }),
    );
    await openApp();
    await openTab(page, 'Billing');
    await buyFirstPack(page);
    await expect(page.getByRole('button', { name: 'Dismiss' })).toBeVisible();
    await captureScreen(page, `billing-verification-${code.replaceAll('_', '-')}`);
  });
}

test('billing while loading', async ({ page, openApp }) => {
  await stallRequests(page, BILLING_URL_PATTERN);
  await openApp();
  await openTab(page, 'Billing');
  await captureScreen(page, 'billing-loading');
  await pressButton(page, 'History');
  await captureScreen(page, 'billing-history-loading');
});

test('older history while loading', async ({ page, openApp }) => {
  await page.route('**/credits/history*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), nextCursor: 'older' } });
  });
  await stallRequests(page, /credits\/history.*cursor=/);
  await openApp();
  await openTab(page, 'Billing');
  await pressButton(page, 'History');
  await captureScreen(page, 'billing-history-loading-older');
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
