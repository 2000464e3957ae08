import { captureScreen } from '../support/captureScreen';
import {
  getConversationRow,
  renameConversation,
  swipeConversationRow,
} from '../support/conversationListActions';
import { expect, test } from '../support/fixtures';
import { openLongPressMenu } from '../support/longPress';
import { pressButton, pressDialogButton } from '../support/navigation';
import { failRequests, stallRequests } from '../support/networkFaults';
import { seedAccount } from '../support/seed';

const LIST_URL = /\/conversations\?/;

test('Chats, empty', async ({ page, openApp }) => {
  await openApp();
  await captureScreen(page, 'chats-empty');
});

test('Chats, loading', async ({ page, openApp }) => {
  await stallRequests(page, LIST_URL);
  await openApp();
  await captureScreen(page, 'chats-loading');
});

test('Chats, loading older ones', async ({ page, account, openApp }) => {
  await seedAccount(account.apiClient, { chats: 70, messages: 2 });
  await stallRequests(page, /\/conversations\?.*cursor=/);
  await openApp();
  await getConversationRow(page, 'Generated chat 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByLabel('Loading more chats')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await captureScreen(page, 'chats-loading-more');
});

test('Chats, failed', async ({ page, openApp }) => {
  await failRequests(page, LIST_URL);
  await openApp();
  await captureScreen(page, 'chats-failed');
});

test('Chats, unreachable and not downloaded', async ({ page, openApp }) => {
  await page.route(/\/(conversations\?|health)/, (route) => route.abort());
  await openApp();
  await page.getByText('Waiting for a connection').waitFor();
  await captureScreen(page, 'chats-unreachable');
});

test.describe('with the sample chats', () => {
  test.beforeEach(async ({ openApp, account }) => {
    await seedAccount(account.apiClient);
    await openApp();
  });

  test('Chats and deletion', async ({ page }) => {
    await captureScreen(page, 'chats');
    await swipeConversationRow(page, 'Launch email');
    await captureScreen(page, 'chats-swiped');
    await pressButton(page, 'Delete');
    await captureScreen(page, 'chats-delete');
  });

  test('Chats, menu and rename', async ({ page }) => {
    await openLongPressMenu(getConversationRow(page, 'Launch email'));
    await captureScreen(page, 'chats-menu');
    await pressDialogButton(page, 'Rename');
    await page.getByRole('textbox', { name: 'Title' }).waitFor();
    await captureScreen(page, 'chats-rename');
    await page.getByRole('textbox', { name: 'Title' }).clear();
    await pressDialogButton(page, 'Save');
    await captureScreen(page, 'chats-rename-invalid');
  });

  test('Chats, offline', async ({ page, context }) => {
    await getConversationRow(page, 'Launch email').waitFor();
    await context.setOffline(true);
    await renameConversation(
      page,
      'Launch email',
      'The email that announces scheduled reports to everyone',
    );
    await captureScreen(page, 'chats-offline');
  });
});
