import { openChat, openNewChat, sendPrompt, waitForReply } from './support/chatActions';
import {
  COMPARED_MODELS,
  COMPARED_PROMPT,
  createComparison,
  keepAnswer,
  openComparison,
} from './support/compareActions';
import {
  deleteConversation,
  getConversationRow,
  renameConversation,
} from './support/conversationListActions';
import { createConversation } from './support/conversationSetup';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { seedAccount } from './support/seed';

async function listTitles({ apiClient }) {
  const { data } = await apiClient.get('/conversations');
  return data.items.map((conversation) => conversation.title);
}

test('a new account shows "No chats yet" with a start button', async ({ page, openApp }) => {
  await openApp();

  await expect(page.getByText('No chats yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start a chat' })).toBeVisible();
});

test('opening a new chat and leaving creates no empty chat', async ({ page, openApp, account }) => {
  await openApp();

  await openNewChat(page);
  await pressButton(page, 'Back');

  await expect(page.getByText('No chats yet')).toBeVisible();
  expect(await listTitles(account)).toEqual([]);
});

test('scrolling loads older chats', async ({ page, openApp, account }) => {
  const conversationIds = await seedAccount(account.apiClient, { chats: 70, messages: 2 });
  const { data: oldest } = await account.apiClient.get(`/conversations/${conversationIds.at(-1)}`);
  await openApp();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(getConversationRow(page, oldest.title)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('keeping an answer updates the branch count of its chat', async ({
  page,
  openApp,
  account,
}) => {
  await createComparison(account.apiClient);
  await openApp();
  await openComparison(page);

  await keepAnswer(page, COMPARED_MODELS[1].label);
  await waitForReply(page);
  await pressButton(page, 'Back');

  await expect(getConversationRow(page, COMPARED_PROMPT)).toContainText('3 branches');
});

test('a reply moves its chat to the top', async ({ page, openApp, account }) => {
  await createConversation(account.apiClient, ['Older question']);
  await createConversation(account.apiClient, ['Newer question']);
  await openApp();
  await openChat(page, 'Older question');

  await sendPrompt(page, 'Tell me more');
  await pressButton(page, 'Back');

  // The list recycles its rows, so their document order is not their order on the screen.
  await expect(async () => {
    const olderBox = await getConversationRow(page, 'Older question').boundingBox();
    const newerBox = await getConversationRow(page, 'Newer question').boundingBox();
    expect(olderBox.y).toBeLessThan(newerBox.y);
  }).toPass();
});

test.describe('with the sample chats', () => {
  test.beforeEach(async ({ openApp, account }) => {
    await seedAccount(account.apiClient);
    await openApp();
  });

  test('a row shows its branch count and persona', async ({ page }) => {
    await expect(getConversationRow(page, 'Database for orders')).toContainText(
      /\d branches · Staff engineer/,
    );
  });

  test('swiping renames a chat', async ({ page, account }) => {
    await renameConversation(page, 'Launch email', 'Release note');

    await expect.poll(() => listTitles(account)).toContain('Release note');
  });

  test('swiping deletes a chat after a confirmation', async ({ page, account }) => {
    await deleteConversation(page, 'Launch email');

    await expect.poll(() => listTitles(account)).not.toContain('Launch email');
  });
});
