import type { Locator, Page } from '@playwright/test';

import {
  getButton,
  getLatestReply,
  getPromptInput,
  openChat,
  openNewChat,
  selectMessageAction,
} from './support/chatActions';
import {
  COMPARED_CHAT_TITLE,
  COMPARED_MODELS,
  COMPARED_PROMPT,
  createComparison,
  findDifferences,
  getColumn,
  getLatestMessagePage,
  keepAnswer,
  openComparison,
  startComparison,
} from './support/compareActions';
import { createConversation } from './support/conversationSetup';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { overrideReplyContent, WIDE_TABLE } from './support/replyContent';
import { getNodes, openTree } from './support/treeActions';

const [firstModel, secondModel, thirdModel] = COMPARED_MODELS;

async function swipeLeft(page: Page, target: Locator) {
  const { y, height } = await target.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let distance = 0; distance <= 240; distance += 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: 290 - distance, y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.describe('a new prompt', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await openNewChat(page);
  });

  test('a kept answer ends the active path, and the others are sibling branches', async ({
    page,
    account,
  }) => {
    await startComparison(page);
    await expect(page.getByRole('tab', { name: 'Ready' })).toHaveCount(3);

    await keepAnswer(page, secondModel.label);

    await expect(getLatestReply(page)).toContainText(`Sample reply from ${secondModel.label}`, {
      useInnerText: true,
    });
    await openTree(page);
    await expect(getNodes(page, /Compared/)).toHaveCount(2);
    const { branches, compareGroups } = await getLatestMessagePage(account.apiClient);
    const siblingBranch = { origin: 'compare', forkMessageId: compareGroups[0].promptMessageId };
    expect(branches.filter((branch) => !branch.isRoot)).toMatchObject([
      siblingBranch,
      siblingBranch,
    ]);
  });

  test('a prompt past the length limit is explained and cannot be compared', async ({ page }) => {
    await pressButton(page, 'Compare');

    await page.getByRole('textbox', { name: 'Prompt' }).fill('word '.repeat(40_001));

    await expect(page.getByText('Over 200,000 characters').filter({ visible: true })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Compare \d models/ })).toBeDisabled();
  });

  test('a failed column offers Retry while the others finish', async ({ page }) => {
    await startComparison(page, `${COMPARED_PROMPT} /fail ${secondModel.id}`);

    await expect(getButton(getColumn(page, firstModel.label), 'Keep')).toBeEnabled();
    await expect(getButton(getColumn(page, thirdModel.label), 'Keep')).toBeEnabled();
    await expect(getButton(getColumn(page, secondModel.label), 'Retry')).toBeEnabled();
  });

  test('Retry completes a failed column in place', async ({ page }) => {
    await startComparison(page, `${COMPARED_PROMPT} /fail-once ${firstModel.id}`);

    await getButton(getColumn(page, firstModel.label), 'Retry').click();

    await expect(page.getByRole('tab', { name: 'Ready' })).toHaveCount(3);
  });

  test('Stop ends only its own column', async ({ page }) => {
    await startComparison(page, `${COMPARED_PROMPT} /stall-midway`);

    await getButton(getColumn(page, firstModel.label), 'Stop').click();

    await expect(page.getByRole('tab', { name: `${firstModel.label}, Stopped` })).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Writing' })).toHaveCount(2);
  });

  test('every column and Keep are back after a restart', async ({ page }) => {
    await startComparison(page);

    await page.reload();
    await openComparison(page);

    for (const { label } of COMPARED_MODELS) {
      await expect(getColumn(page, label)).toContainText(`Sample reply from ${label}`);
      await expect(getButton(getColumn(page, label), 'Keep')).toBeEnabled();
    }
  });

  test('blind mode hides models and costs until Keep', async ({ page }) => {
    await startComparison(page, COMPARED_PROMPT, true);
    await expect(page.getByRole('tab', { name: /^Answer [ABC], Ready$/ })).toHaveCount(3);
    await expect(page.getByRole('region').getByText(/\d credits?$/)).toHaveCount(0);

    await keepAnswer(page, 'Answer B');

    await expect(getColumn(page, firstModel.label)).toBeVisible();
    await expect(page.getByRole('region').getByText(/\d credits?$/)).toHaveCount(3);
  });

  test('the choice of models survives a restart', async ({ page }) => {
    await pressButton(page, 'Compare');
    await pressButton(page, `Remove ${secondModel.label}`);
    await page.getByRole('textbox', { name: 'Prompt' }).fill(COMPARED_PROMPT);
    await pressButton(page, 'Compare 2 models');
    await expect(page.getByRole('tab', { name: 'Ready' })).toHaveCount(2);

    await page.reload();
    await openNewChat(page);
    await pressButton(page, 'Compare');

    await expect(getButton(page, 'Compare 2 models')).toBeVisible();
  });

  test('the draft from Chat gets a cost estimate', async ({ page }) => {
    await getPromptInput(page).fill(COMPARED_PROMPT);

    await pressButton(page, 'Compare');

    await expect(page.getByText(/^About [\d,]+ credits$/)).toBeVisible();
  });

  test.describe('without credits', () => {
    test.use({ hasCredits: false });

    test('a refused comparison keeps its prompt', async ({ page }) => {
      await getPromptInput(page).fill(COMPARED_PROMPT);
      await pressButton(page, 'Compare');

      await pressButton(page, 'Compare 3 models');

      await expect(
        page.getByRole('dialog').getByRole('button', { name: 'Add a key' }),
      ).toBeVisible();
      await expect(page.getByLabel('Prompt', { exact: true })).toHaveValue(COMPARED_PROMPT);
    });
  });
});

test.describe('a finished comparison', () => {
  test.beforeEach(async ({ page, account, openApp }) => {
    await createComparison(account.apiClient);
    await openApp();
    await openComparison(page);
  });

  test('Keep can be changed from Chat', async ({ page }) => {
    await keepAnswer(page, secondModel.label);
    await pressButton(page, 'Kept, open comparison');
    await expect(getColumn(page, secondModel.label)).toBeInViewport({ ratio: 1 });

    await keepAnswer(page, thirdModel.label);

    await expect(getLatestReply(page)).toContainText(`Sample reply from ${thirdModel.label}`, {
      useInnerText: true,
    });
  });

  test('blind mode can be turned on afterwards', async ({ page }) => {
    await page.getByRole('switch', { name: 'Blind mode' }).click();

    await expect(page.getByRole('tab', { name: /^Answer [ABC]/ })).toHaveCount(3);
  });

  test('differences are stored', async ({ page }) => {
    await findDifferences(page);

    await page.reload();
    await openComparison(page);
    await page.getByRole('radio', { name: 'Differences' }).click();

    await expect(page.getByRole('switch', { name: 'Add the quote' }).first()).toBeVisible();
  });
});

test('an existing prompt can be compared', async ({ page, account, openApp }) => {
  await createConversation(account.apiClient, [COMPARED_PROMPT]);
  await openApp();
  await openChat(page, COMPARED_CHAT_TITLE);

  await selectMessageAction(page, getLatestReply(page), 'Compare models');
  await pressButton(page, 'Compare 3 models');
  await keepAnswer(page, thirdModel.label);

  await expect(getLatestReply(page)).toContainText(`Sample reply from ${thirdModel.label}`, {
    useInnerText: true,
  });
});

test('a long answer can be scrolled to its end', async ({ page, account, openApp }) => {
  await createComparison(account.apiClient);
  await overrideReplyContent(page, `${'A paragraph.\n\n'.repeat(300)}The last paragraph.`);
  await openApp();
  await openComparison(page);
  const column = getColumn(page, firstModel.label);

  await column.hover();

  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 2000);
        return column.getByText('The last paragraph.').isVisible();
      },
      { intervals: [100], timeout: 60_000 },
    )
    .toBe(true);
});

test.describe('a horizontal swipe', () => {
  test.use({ hasTouch: true });

  test.beforeEach(async ({ page, account, openApp }) => {
    await createComparison(account.apiClient);
    await overrideReplyContent(page, `Some prose\n\n\`\`\`\nShort code\n\`\`\`\n\n${WIDE_TABLE}`);
    await openApp();
    await openComparison(page);
  });

  for (const text of ['Some prose', 'Short code']) {
    test(`on "${text}" leaves the first column`, async ({ page }) => {
      await swipeLeft(page, getColumn(page, firstModel.label).getByText(text));

      await expect(getColumn(page, firstModel.label)).not.toBeInViewport({ ratio: 0.1 });
    });
  }

  test('on a wide table scrolls only the table', async ({ page }) => {
    const column = getColumn(page, firstModel.label);
    // A scroller takes swipes and focus once it has measured its overflow.
    await expect(column.locator('[tabindex="0"]').getByRole('table')).toBeVisible();

    await swipeLeft(page, column.getByRole('table'));

    await expect(column.getByRole('columnheader', { name: 'Option' })).not.toBeInViewport();
    await expect(column).toBeInViewport({ ratio: 1 });
  });
});
