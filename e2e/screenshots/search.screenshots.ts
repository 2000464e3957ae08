import { captureScreen } from '../support/captureScreen';
import { createConversation } from '../support/conversationSetup';
import { test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/networkFaults';
import { getSearchInput } from '../support/searchActions';
import { seedAccount } from '../support/seed';

const SEARCH_URL = /\/search\?/;

test.beforeEach(async ({ page, openApp, account }) => {
  await seedAccount(account.apiClient);
  await openApp();
  await page.getByText('Launch email').waitFor();
});

test('Search, results and no results', async ({ page }) => {
  await getSearchInput(page).fill('order');
  await page.getByRole('heading', { name: 'Messages' }).waitFor();
  await captureScreen(page, 'search-results');
  await getSearchInput(page).fill('zeppelin');
  await page.getByText('No results').waitFor();
  await captureScreen(page, 'search-empty');
});

test('Search, many long titles', async ({ page, account }) => {
  const titles = [
    '東京のデータセンターと大阪のデータセンターでは、どちらが注文システムに向いていますか',
    '来年の開発者会議の会場として、交通の便と宿泊費と会場の広さを考えると、京都と東京のどちらが良いですか',
    'Should the next engineering summit be in Zürich, São Paulo, Kraków or 東京?',
    '東京 office lease',
  ];
  for (const title of titles) {
    await createConversation(account.apiClient, [title]);
  }
  await getSearchInput(page).fill('東京');
  await page.getByText('Show more titles').waitFor();
  await captureScreen(page, 'search-long-titles');
});

test('Search, loading', async ({ page }) => {
  await stallRequests(page, SEARCH_URL);
  await getSearchInput(page).fill('postgres');
  await captureScreen(page, 'search-loading');
  await getSearchInput(page).fill('order');
  await captureScreen(page, 'search-loading-messages');
});

test('Search, failed', async ({ page }) => {
  await failRequests(page, SEARCH_URL);
  await getSearchInput(page).fill('postgres');
  await page.getByText('Couldn’t search your chats').waitFor();
  await captureScreen(page, 'search-failed');
  await getSearchInput(page).fill('order');
  await page.getByText('Some results are missing').waitFor();
  await captureScreen(page, 'search-failed-messages');
});

test('Search, offline', async ({ page, context }) => {
  await context.setOffline(true);
  await getSearchInput(page).fill('or');
  await captureScreen(page, 'search-offline');
  await getSearchInput(page).fill('zeppelin');
  await captureScreen(page, 'search-offline-empty');
});
