import { captureScreen } from '../support/captureScreen';
import { getButton, getLatestReply, openChat, waitForReply } from '../support/chatActions';
import {
  COMPARED_CHAT_TITLE,
  COMPARED_MODELS,
  COMPARED_PROMPT,
  createComparison,
  deleteAnswerBranch,
  fillMergeTray,
  getTrayPart,
  openComparison,
  showColumn,
} from '../support/compareActions';
import { createConversation } from '../support/conversationSetup';
import { test } from '../support/fixtures';
import { pressButton, pressDialogButton } from '../support/navigation';
import { overrideReplyContent, WIDE_TABLE } from '../support/replyContent';

const [firstModel, secondModel] = COMPARED_MODELS;

test('excerpt picker', async ({ page, account, openApp }) => {
  await createComparison(account.apiClient, `${COMPARED_PROMPT} /long ${secondModel.id}`);
  await openApp();
  await openComparison(page);
  await getButton(await showColumn(page, secondModel.label), 'Pick parts to merge').click();
  await captureScreen(page, 'picker-empty');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'picker-selection');
  await getButton(page, 'Pick sentences').first().click();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'picker-sentences');
  await pressButton(page, 'Select all');
  await captureScreen(page, 'picker-too-long');
});

test('excerpt picker of a deleted message', async ({ page, account, openApp }) => {
  await createComparison(account.apiClient);
  await openApp();
  await openComparison(page);
  await getButton(await showColumn(page, firstModel.label), 'Pick parts to merge').click();
  await page.context().setOffline(true);
  await deleteAnswerBranch(account.apiClient, firstModel.id);
  await page.context().setOffline(false);
  await page.getByText('No longer in this chat').waitFor();
  await captureScreen(page, 'picker-deleted');
});

test('excerpt picker with a table', async ({ page, account, openApp }) => {
  await createComparison(account.apiClient);
  await overrideReplyContent(page, WIDE_TABLE);
  await openApp();
  await openComparison(page);
  await getButton(await showColumn(page, firstModel.label), 'Pick parts to merge').click();
  await pressButton(page, 'Pick rows');
  await page.getByRole('checkbox').last().click();
  await captureScreen(page, 'picker-rows');
});

test('a full tray', async ({ page, account, openApp }) => {
  const steps = Array.from({ length: 10 }, (_, index) => `Move region ${index + 1} to Postgres.`);
  await createConversation(account.apiClient, ['Plan the migration']);
  await overrideReplyContent(page, steps.join('\n\n'));
  await openApp();
  await openChat(page, 'Plan the migration');
  const pickButton = getButton(getLatestReply(page), 'Add to merge tray');
  for (const name of steps) {
    await pickButton.click();
    await page.getByRole('checkbox', { name }).check();
    await pressButton(page, 'Add to merge tray');
  }
  await pickButton.click();
  await captureScreen(page, 'picker-tray-full');
  await pressButton(page, 'Open tray');
  await captureScreen(page, 'tray-full');
  await page.getByRole('textbox', { name: 'Instructions' }).fill('Keep every step. '.repeat(120));
  await page.getByRole('radiogroup', { name: 'Presets' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tray-instructions-too-long');
});

test.describe('the tray', () => {
  test.beforeEach(async ({ page, account, openApp }) => {
    await createComparison(account.apiClient);
    await openApp();
    await openComparison(page);
  });

  test('merge', async ({ page }) => {
    await fillMergeTray(page);
    await page.getByRole('radio', { name: 'Decision note' }).click();
    await captureScreen(page, 'tray');
    await getTrayPart(page, 2).getByRole('button').last().click();
    await captureScreen(page, 'tray-part');
    await page.keyboard.press('Escape');
    await pressButton(page, 'Merge');
    const reply = await waitForReply(page);
    await captureScreen(page, 'merge-result');
    await reply.getByRole('button', { name: 'Citation 2' }).first().click();
    await captureScreen(page, 'merge-source');
  });

  test('a citation of a deleted source', async ({ page, account }) => {
    await fillMergeTray(page);
    await pressButton(page, 'Merge');
    const reply = await waitForReply(page);
    await deleteAnswerBranch(account.apiClient, secondModel.id);
    await page.reload();
    await openChat(page, COMPARED_CHAT_TITLE);
    await reply.getByRole('button', { name: 'Citation 2' }).first().click();
    await page.getByText('deleted with its branch').waitFor();
    await captureScreen(page, 'merge-source-deleted');
  });

  test('deleted source and clearing', async ({ page, account }) => {
    await fillMergeTray(page, [firstModel, secondModel]);
    await deleteAnswerBranch(account.apiClient, firstModel.id);
    await page.reload();
    await openChat(page, COMPARED_CHAT_TITLE);
    await captureScreen(page, 'tray-pill');
    await pressButton(page, '1 in merge tray');
    await captureScreen(page, 'tray-deleted-source');
    await pressButton(page, 'Clear');
    await captureScreen(page, 'tray-clear-confirmation');
    await pressDialogButton(page, 'Clear tray');
    await captureScreen(page, 'tray-empty');
  });
});
