import { test } from './support/adapterFixtures';
import {
  branchFromMessage,
  getLatestReply,
  openNewChat,
  sendPrompt,
  waitForReply,
} from './support/chatActions';
import {
  COMPARED_MODELS,
  fillMergeTray,
  getLatestMessagePage,
  keepAnswer,
  startComparison,
} from './support/compareActions';
import { expect } from './support/fixtures';
import { pressButton } from './support/navigation';
import { getNodes, openTree } from './support/treeActions';

test('ask, branch, compare, keep and merge work through the three provider adapters', async ({
  page,
  account,
  openApp,
}) => {
  test.slow();
  await openApp();

  await test.step('ask', async () => {
    await openNewChat(page);
    await sendPrompt(page, 'Which database suits an order system?');
  });

  await test.step('branch, and see the tree', async () => {
    await branchFromMessage(page, getLatestReply(page));
    await sendPrompt(page, 'What if we shard instead?');
    await openTree(page);
    await expect(getNodes(page)).toHaveCount(4);
    await pressButton(page, 'Back');
  });

  await test.step('compare three models, and keep one answer', async () => {
    await startComparison(page);
    await expect(page.getByRole('tab', { name: 'Ready' })).toHaveCount(3);
    await keepAnswer(page, COMPARED_MODELS[1].label);
    await expect(getLatestReply(page)).toContainText(COMPARED_MODELS[1].label, {
      useInnerText: true,
    });
  });

  await test.step('merge a part of each answer', async () => {
    await pressButton(page, 'Kept, open comparison');
    await fillMergeTray(page);
    await pressButton(page, 'Merge');
    await expect(page.getByText('Merged from 3 parts')).toBeVisible();
    await waitForReply(page);
  });

  const { items, branches } = await getLatestMessagePage(account.apiClient);
  const replies = items.filter((message) => message.role === 'assistant');
  expect(
    replies.filter((reply) => reply.status === 'complete' && reply.creditsCharged > 0),
  ).toHaveLength(6);
  expect(new Set(replies.map((reply) => reply.provider))).toEqual(
    new Set(['openai', 'anthropic', 'google']),
  );
  expect(branches.map((branch) => branch.origin).sort()).toEqual([
    'compare',
    'compare',
    'manual',
    'manual',
    'merge',
  ]);
});
