import {
  getButton,
  getLatestReply,
  openChat,
  openNewChat,
  sendPrompt,
  submitPrompt,
  waitForReply,
} from './support/chatActions';
import {
  COMPARED_CHAT_TITLE,
  COMPARED_MODELS,
  createComparison,
  deleteAnswerBranch,
  fillMergeTray,
  getColumn,
  getLatestMessagePage,
  getTrayPart,
  openComparison,
} from './support/compareActions';
import { waitUntilStored } from './support/deviceStorage';
import { expect, test } from './support/fixtures';
import { pressButton, pressDialogButton } from './support/navigation';
import { overrideReplyContent, WIDE_TABLE } from './support/replyContent';

const [firstModel, secondModel, thirdModel] = COMPARED_MODELS;

test.describe('with three excerpts in the tray', () => {
  test.beforeEach(async ({ page, account, openApp }) => {
    await createComparison(account.apiClient);
    await openApp();
    await openComparison(page);
    await fillMergeTray(page);
    // The tray syncs its chat as it opens, which must precede any change that a test makes.
    await expect(page.getByText(/^About \d+ credits?$/)).toBeVisible();
  });

  test('Merge opens a merge branch with one assistant message', async ({ page, account }) => {
    await pressButton(page, 'Merge');

    await waitForReply(page);
    await expect(page.getByText('Merged from 3 parts')).toBeVisible();
    const { items, branches, activeLeafId } = await getLatestMessagePage(account.apiClient);
    const mergeBranch = branches.find((branch) => branch.origin === 'merge');
    expect(items.filter((message) => message.branchId === mergeBranch.id)).toMatchObject([
      { id: activeLeafId, role: 'assistant', status: 'complete' },
    ]);
  });

  test('a citation leads to its source message', async ({ page }) => {
    await pressButton(page, 'Merge');
    const reply = await waitForReply(page);

    await reply.getByRole('button', { name: 'Citation 2' }).first().click();
    await pressDialogButton(page, 'Show in chat');

    await expect(getLatestReply(page)).toContainText(`Sample reply from ${secondModel.label}`, {
      useInnerText: true,
    });
  });

  test('a follow-up prompt has the merged text in its context', async ({ page, account }) => {
    await pressButton(page, 'Merge');
    await waitForReply(page);

    await sendPrompt(page, 'shorter');

    const { items, mergeJobs } = await getLatestMessagePage(account.apiClient);
    const { conversationId, parentId, content } = items.find(
      (message) => message.content === 'shorter',
    );
    const { data: context } = await account.apiClient.post('/messages/context', {
      conversationId,
      parentId,
      prompt: { content },
      modelId: null,
    });
    expect(context.messages.at(-2)).toMatchObject({
      messageId: mergeJobs[0].resultMessageId,
      role: 'assistant',
      isTrimmed: false,
    });
  });

  test('the excerpts of a merge can return to the tray', async ({ page }) => {
    await page.getByRole('textbox', { name: 'Instructions' }).fill('Be brief.');
    await pressButton(page, 'Merge');

    await pressButton(page, 'Merge these parts again');

    await expect(page.getByText('3 of 10 parts')).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Instructions' })).toHaveValue('Be brief.');
  });

  test('the tray survives a restart', async ({ page }) => {
    await page.getByRole('radio', { name: 'Decision note' }).click();
    await waitUntilStored(page, 'Write a short decision note');

    await page.reload();
    await openChat(page, COMPARED_CHAT_TITLE);
    await pressButton(page, '3 in merge tray');

    await expect(page.getByRole('radio', { name: 'Decision note' })).toBeChecked();
  });

  test('dragging a handle reorders the excerpts', async ({ page }) => {
    const handle = getTrayPart(page, 1).getByTestId('drag-handle');
    await handle.hover();
    const { x } = await handle.boundingBox();
    const getPartBox = (partNumber) => getTrayPart(page, partNumber).boundingBox();
    const { y, width, height } = await getPartBox(3);

    // The list ignores a press until it has measured its cards. A card grows when it is picked up.
    await expect(async () => {
      await page.mouse.up();
      await page.mouse.down();
      await expect
        .poll(async () => (await getPartBox(1)).width, { timeout: 2000 })
        .toBeGreaterThan(width);
    }).toPass({ timeout: 20_000 });
    await page.mouse.move(x, y + height / 2, { steps: 60 });
    await expect.poll(async () => (await getPartBox(3)).y).toBeLessThan(y);
    await page.mouse.up();

    await expect(getTrayPart(page, 3)).toContainText(firstModel.label);
  });

  test('Move up reorders the excerpts without a gesture', async ({ page }) => {
    await getTrayPart(page, 3).getByRole('button').last().click();

    await pressDialogButton(page, 'Move up');

    await expect(getTrayPart(page, 2)).toContainText(thirdModel.label);
  });

  test('a source that another device deleted is dropped with a notice', async ({
    page,
    account,
  }) => {
    await deleteAnswerBranch(account.apiClient, secondModel.id);

    await pressButton(page, 'Merge');

    await expect(page.getByText('1 part left out')).toBeVisible();
    await expect(page.getByText('Merged from 2 parts')).toBeVisible();
  });

  test('Merge is refused when only one source remains', async ({ page, account }) => {
    await deleteAnswerBranch(account.apiClient, secondModel.id);
    await deleteAnswerBranch(account.apiClient, thirdModel.id);

    await pressButton(page, 'Merge');

    await expect(page.getByText('2 parts left out')).toBeVisible();
    await expect(getButton(page, 'Merge')).toBeDisabled();
  });
});

test('a tap on a table that scrolls selects it in the picker', async ({
  page,
  account,
  openApp,
}) => {
  await createComparison(account.apiClient);
  await overrideReplyContent(page, `Some prose\n\n${WIDE_TABLE}`);
  await openApp();
  await openComparison(page);
  await getButton(getColumn(page, firstModel.label), 'Pick parts to merge').click();

  await page.getByRole('checkbox').last().click();

  await expect(page.getByRole('checkbox').last()).toBeChecked();
});

test.describe('from Chat', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await openNewChat(page);
  });

  test('a finished reply can be added to the tray', async ({ page }) => {
    const reply = await sendPrompt(page, 'Which database?');

    await getButton(reply, 'Add to merge tray').click();
    await pressButton(page, 'Select all');
    await pressButton(page, 'Add to merge tray');

    await expect(getButton(page, '1 in merge tray')).toBeVisible();
  });

  test('a streaming reply is not offered to the tray', async ({ page }) => {
    await submitPrompt(page, 'Which database? /stall-midway');
    await expect(getLatestReply(page)).toContainText('PostgreSQL');

    // A long press, which opens no menu while the reply runs.
    await getLatestReply(page).getByTestId('message-text').click({ delay: 800 });

    await expect(getButton(page, 'Add to merge tray')).toHaveCount(0);
  });
});
