import {
  branchFromMessage,
  getPrompt,
  getReply,
  openChat,
  sendPrompt,
  submitPrompt,
} from './support/chatActions';
import { createConversation, createTurn, getMessagePage } from './support/conversationSetup';
import { expect, test } from './support/fixtures';
import { pressButton, pressDialogButton } from './support/navigation';
import { failRequests } from './support/networkFaults';
import { seedChat } from './support/seed';
import { getNodeCenter, getNodes, openTree, selectBranchAction } from './support/treeActions';

const FIRST_PROMPT = 'Pick a database';

/** Creates a chat of four messages, with an active side branch that forks at the second. */
async function createBranchedConversation(apiClient) {
  const { conversationId, turns } = await createConversation(apiClient, [
    FIRST_PROMPT,
    'Plan the migration',
  ]);
  await createTurn(apiClient, {
    conversationId,
    parentId: turns[0].replyIds[0],
    content: 'Try sharding',
  });
  return conversationId;
}

async function deleteBranch(page, nodeName) {
  await selectBranchAction(page, getNodes(page, nodeName), 'Delete branch');
  await pressDialogButton(page, 'Delete');
}

test('branching from the second message adds a path and leaves the original unchanged', async ({
  page,
  account,
  openApp,
}) => {
  const { conversationId, turns } = await createConversation(account.apiClient, [
    FIRST_PROMPT,
    'Plan the migration',
  ]);
  const original = await getMessagePage(account.apiClient, conversationId);
  await openApp();
  await openChat(page, FIRST_PROMPT);

  await branchFromMessage(page, getReply(page, FIRST_PROMPT));
  await sendPrompt(page, 'Try sharding');
  await openTree(page);

  await expect(getNodes(page, 'Branch Main')).toHaveCount(4);
  await expect(getNodes(page, 'Branch Try sharding')).toHaveCount(2);
  const originalStart = await getNodeCenter(getNodes(page, 'You: Plan the migration'));
  const branchStart = await getNodeCenter(getNodes(page, 'You: Try sharding'));
  expect(branchStart.y).toBe(originalStart.y);
  expect(branchStart.x).not.toBe(originalStart.x);
  const { items, branches } = await getMessagePage(account.apiClient, conversationId);
  expect(branches.find((branch) => !branch.isRoot).forkMessageId).toBe(turns[0].replyIds[0]);
  expect(items).toEqual(expect.arrayContaining(original.items));
});

test.describe('a chat with a side branch', () => {
  let conversationId;

  test.beforeEach(async ({ page, account, openApp }) => {
    conversationId = await createBranchedConversation(account.apiClient);
    await openApp();
    await openChat(page, FIRST_PROMPT);
  });

  test('deleting a branch removes its nodes and keeps the fork parent', async ({
    page,
    account,
  }) => {
    await openTree(page);

    await deleteBranch(page, 'You: Try sharding');

    await expect(getNodes(page, 'Branch Try sharding')).toHaveCount(0);
    await expect(getNodes(page, 'Branch Main')).toHaveCount(4);
    await expect
      .poll(async () => (await getMessagePage(account.apiClient, conversationId)).items)
      .toHaveLength(4);
  });

  test('tapping a node opens its branch at that message', async ({ page }) => {
    await openTree(page);

    await getNodes(page, `You: ${FIRST_PROMPT}`).click();

    await expect(getPrompt(page, FIRST_PROMPT)).toBeInViewport();
    await openTree(page);
    await expect(getNodes(page, 'Branch Main, Current message')).toBeVisible();
  });

  test('a long press renames a branch', async ({ page, account }) => {
    await openTree(page);

    await selectBranchAction(page, getNodes(page, 'You: Try sharding'), 'Rename branch');
    await page.getByRole('textbox', { name: 'Name' }).fill('Shards');
    await pressDialogButton(page, 'Save');

    await expect(getNodes(page, 'Branch Shards')).toHaveCount(2);
    await expect
      .poll(async () => (await getMessagePage(account.apiClient, conversationId)).branches[1].name)
      .toBe('Shards');
  });

  test('the outline opens a branch as the graph does', async ({ page }) => {
    await openTree(page);
    await pressButton(page, 'Show as outline');

    await page.getByRole('button', { name: 'You: Plan the migration' }).click();

    await expect(getPrompt(page, 'Plan the migration')).toBeInViewport();
  });

  test('a branch deleted while its reply streams does not come back', async ({ page }) => {
    await submitPrompt(page, 'Go on /slow /long');
    await expect(page.getByText('Writing…')).toBeVisible();
    await openTree(page);
    const deletion = page.waitForResponse('**/branches/*');

    await deleteBranch(page, ', Writing,');
    await deletion;
    await pressButton(page, 'Back');
    await sendPrompt(page, 'Estimate the cost');
    await openTree(page);

    await expect(page.getByText('1 branch · 6 messages')).toBeVisible();
  });

  test('a branch deleted on another device gives way to a surviving leaf', async ({
    page,
    account,
  }) => {
    const { branches } = await getMessagePage(account.apiClient, conversationId);
    await account.apiClient.delete(`/branches/${branches[1].id}`);

    await page.reload();
    await openChat(page, FIRST_PROMPT);
    await openTree(page);

    await expect(getNodes(page, 'Branch Main, Current message')).toBeVisible();
  });
});

test('twelve branches from the same prompt have distinct names', async ({
  page,
  account,
  openApp,
}) => {
  const { conversationId, turns } = await createConversation(account.apiClient, [FIRST_PROMPT]);
  for (let index = 0; index < 12; index += 1) {
    await createTurn(account.apiClient, {
      conversationId,
      parentId: turns[0].replyIds[0],
      content: 'Try again',
      startsBranch: true,
    });
  }
  await page.setViewportSize({ width: 1800, height: 844 });
  await openApp();
  await expect(page.getByText('13 branches')).toHaveCount(1);
  await openChat(page, FIRST_PROMPT);

  await openTree(page);

  await expect(getNodes(page, 'You: Try again')).toHaveCount(12);
  const names = await getNodes(page, 'You: Try again').evaluateAll((nodes) =>
    nodes.map((node) => node.ariaLabel),
  );
  expect(new Set(names).size).toBe(12);
});

test('a tree whose download failed opens after Try again', async ({ page, account, openApp }) => {
  await seedChat(account.apiClient, 200);
  await failRequests(page, /messages\?.*cursor=/);
  await openApp();
  await openChat(page, 'Generated chat');
  await pressButton(page, 'Tree');
  await expect(page.getByText('Couldn’t open this chat')).toBeVisible();

  // Restored any earlier, the route would let a background download open the tree instead.
  await pressButton(page, 'Try again');
  await page.unrouteAll();

  await expect(getNodes(page, 'Current message')).toBeVisible();
});
