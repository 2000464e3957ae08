import { captureScreen } from '../support/captureScreen';
import { openChat, submitPrompt } from '../support/chatActions';
import { createConversation } from '../support/conversationSetup';
import { expect, test } from '../support/fixtures';
import { pressButton, pressDialogButton } from '../support/navigation';
import { failRequests, stallRequests } from '../support/networkFaults';
import { seedAccount } from '../support/seed';
import { getNodes, openTree } from '../support/treeActions';

const LATER_PAGE_URL = /messages\?.*cursor=/;

test('tree of a decision', async ({ page, account, openApp }) => {
  await seedAccount(account.apiClient);
  await openApp();
  await openChat(page, 'Database for orders');
  await openTree(page);
  await captureScreen(page, 'tree-graph');
  await captureScreen(page, 'tree-fitted', () => pressButton(page, 'Fit the whole tree'));

  await page.getByRole('button', { name: 'Options for' }).click();
  await captureScreen(page, 'tree-branch-menu');
  await pressDialogButton(page, 'Rename branch');
  await captureScreen(page, 'tree-rename');
  await pressDialogButton(page, 'Cancel');
  await page.getByRole('button', { name: 'Options for' }).click();
  await pressDialogButton(page, 'Delete branch');
  await captureScreen(page, 'tree-delete');
  await pressDialogButton(page, 'Cancel');

  await pressButton(page, 'Show as outline');
  await captureScreen(page, 'tree-outline');
});

test('tree with failed and running replies', async ({ page, account, openApp }) => {
  await createConversation(account.apiClient, ['Plan the launch', 'And the budget? /fail']);
  await openApp();
  await openChat(page, 'Plan the launch');
  await submitPrompt(page, 'Draft a timeline /stall');
  await openTree(page);
  await expect(getNodes(page, ', Writing,')).toBeVisible();
  await captureScreen(page, 'tree-reply-states');
});

test('large tree', async ({ page, account, openApp }) => {
  await seedAccount(account.apiClient, { chats: 1, messages: 2000, branches: 40 });
  await openApp();
  await openChat(page, 'Generated chat');
  await openTree(page);
  for (let index = 0; index < 4; index += 1) {
    await pressButton(page, 'Zoom out');
  }
  await captureScreen(page, 'tree-large-zoomed-out');
  await captureScreen(page, 'tree-large-fitted', () => pressButton(page, 'Fit the whole tree'));
});

test('tree that is still downloading', async ({ page, account, openApp }) => {
  await seedAccount(account.apiClient, { chats: 1, messages: 200, branches: 4 });
  await stallRequests(page, LATER_PAGE_URL);
  await openApp();
  await openChat(page, 'Generated chat');
  await pressButton(page, 'Tree');
  await captureScreen(page, 'tree-loading');
  await page.context().setOffline(true);
  await captureScreen(page, 'tree-not-downloaded');
});

test('tree that fails to download', async ({ page, account, openApp }) => {
  await seedAccount(account.apiClient, { chats: 1, messages: 200, branches: 4 });
  await failRequests(page, LATER_PAGE_URL);
  await openApp();
  await openChat(page, 'Generated chat');
  await pressButton(page, 'Tree');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'tree-error');
});

test('small and empty trees', async ({ page, account, openApp }) => {
  await createConversation(account.apiClient, ['Plan the launch']);
  await openApp();
  await openChat(page, 'Plan the launch');
  await openTree(page);
  await captureScreen(page, 'tree-small');

  await pressButton(page, 'Back');
  // The app drops the messages of a branch that the server no longer lists.
  await page.route('**/conversations/*/messages*', async (route) => {
    const response = await route.fetch();
    const messagePage = await response.json();
    const branches = [{ ...messagePage.branches[0], id: 'empty-branch' }];
    await route.fulfill({ response, json: { ...messagePage, branches, activeLeafId: null } });
  });
  await pressButton(page, 'Tree');
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'tree-empty');
});
