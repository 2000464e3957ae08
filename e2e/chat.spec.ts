import {
  getButton,
  getLatestReply,
  getPrompt,
  getPromptInput,
  getReply,
  openChat,
  openNewChat,
  selectMessageAction,
  sendPrompt,
  submitPrompt,
  waitForReply,
} from './support/chatActions';
import { createConversation, getMessagePage } from './support/conversationSetup';
import { waitUntilStored } from './support/deviceStorage';
import { expect, test } from './support/fixtures';

const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

test.describe('in a new chat', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await openNewChat(page);
  });

  test('a reply shows its model, "Auto" and its cost', async ({ page }) => {
    const reply = await sendPrompt(page, 'Should I take the offer?');

    await expect(reply.getByText('GPT-6 Luna', { exact: true })).toBeVisible();
    await expect(reply.getByText('Auto', { exact: true })).toBeVisible();
    await expect(reply.getByText(/^\d+ credits?$/)).toBeVisible();
  });

  test('a prompt appears before the server answers', async ({ page }) => {
    await page.route('**/messages/stream', () => undefined);

    await submitPrompt(page, 'Should I take the offer?');

    await expect(getPrompt(page, 'Should I take the offer?')).toBeVisible();
    await expect(getPromptInput(page)).toHaveValue('');
  });

  test('a failed send gives the text back', async ({ page }) => {
    await page.route('**/messages/stream', (route) => route.abort());

    await submitPrompt(page, 'Should I take the offer?');

    await expect(page.getByText(/Can’t reach Branchlight/)).toBeVisible();
    await expect(getPromptInput(page)).toHaveValue('Should I take the offer?');
  });

  test('an unsent first prompt is there the next time', async ({ page }) => {
    await getPromptInput(page).fill('Half a thought');
    await getButton(page, 'Back').click();

    await openNewChat(page);

    await expect(getPromptInput(page)).toHaveValue('Half a thought');
  });

  test('the composer grows with its text, up to a limit', async ({ page }) => {
    const input = getPromptInput(page);
    const emptyHeight = (await input.boundingBox()).height;

    await input.fill('A line\n'.repeat(100));

    const { height } = await input.boundingBox();
    expect(height).toBeGreaterThan(emptyHeight * 3);
    expect(height).toBeLessThan(page.viewportSize().height / 3);
  });

  test('Stop keeps the partial text', async ({ page }) => {
    await submitPrompt(page, 'Postgres or DynamoDB? /stall-midway');
    await expect(getLatestReply(page)).toContainText('PostgreSQL');

    await getButton(page, 'Stop').click();

    const reply = await waitForReply(page);
    await expect(reply.getByText('Stopped')).toBeVisible();
    await expect(reply).toContainText('PostgreSQL');
  });

  test('a busy model answers after Retry', async ({ page }) => {
    const reply = await sendPrompt(page, 'Should I take the offer? /rate-limit-once');
    await expect(reply).toContainText('Model busy, retry');

    await getButton(reply, 'Retry').click();

    await expect(reply).toContainText('Sample reply from');
  });

  test('a failed reply can be retried with another model', async ({ page }) => {
    const reply = await sendPrompt(page, 'Should I take the offer? /fail gpt-6-luna');

    await getButton(reply, 'Try another model').click();
    await page.getByRole('radio', { name: /Claude Sonnet/ }).click();

    await expect(reply).toContainText('Sample reply from Claude Sonnet');
  });

  test('a reply that was cut off can be continued', async ({ page }) => {
    const reply = await sendPrompt(page, 'Should I take the offer? /cut-off');

    await getButton(reply, 'Continue').click();

    await expect(getReply(page, 'to “Continue from where you stopped.”')).toBeVisible();
  });

  test('a long press copies a reply as Markdown', async ({ page }) => {
    const reply = await sendPrompt(page, 'Should I take the offer?');

    await selectMessageAction(page, reply, 'Copy as Markdown');

    await expect.poll(() => readClipboard(page)).toContain('*Sample reply from');
  });

  test('"Select text" shows a reply as plain text', async ({ page }) => {
    const reply = await sendPrompt(page, 'Should I take the offer?');

    await selectMessageAction(page, reply, 'Select text');

    await expect(page.getByRole('dialog', { name: 'Select text' })).toContainText(
      /[^*]Sample reply from/,
    );
  });
});

test('each chat keeps its own draft across a restart', async ({ page, account, openApp }) => {
  await createConversation(account.apiClient, ['First question']);
  await createConversation(account.apiClient, ['Second question']);
  await openApp();
  await openChat(page, 'First question');
  await getPromptInput(page).fill('Half a thought');
  await waitUntilStored(page, 'Half a thought');
  await getButton(page, 'Back').click();
  await openChat(page, 'Second question');
  await expect(getPromptInput(page)).toHaveValue('');

  await page.reload();
  await openChat(page, 'First question');

  await expect(getPromptInput(page)).toHaveValue('Half a thought');
});

test('a reply that fails five times and then succeeds adds no message or branch', async ({
  page,
  account,
  openApp,
}) => {
  const { conversationId } = await createConversation(account.apiClient, [
    'Which offer? /fail gpt-6-luna',
  ]);
  await openApp();
  await openChat(page, 'Which offer?');
  for (let retryCount = 0; retryCount < 4; retryCount += 1) {
    const response = page.waitForResponse('**/retry');
    await getButton(page, 'Retry').click();
    await (await response).finished();
  }

  await getButton(page, 'Try another model').click();
  await page.getByRole('radio', { name: /Claude Sonnet/ }).click();
  await expect(getLatestReply(page)).toContainText('Sample reply from');

  const { items, branches } = await getMessagePage(account.apiClient, conversationId);
  expect([items.length, branches.length]).toEqual([2, 1]);
});
