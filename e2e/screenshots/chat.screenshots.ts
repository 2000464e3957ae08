import { captureScreen } from '../support/captureScreen';
import {
  getButton,
  getLatestReply,
  getPrompt,
  getPromptInput,
  openChat,
  openMessageActions,
  openNewChat,
  selectMessageAction,
  sendPrompt,
  submitPrompt,
  waitForReply,
} from '../support/chatActions';
import { createConversation } from '../support/conversationSetup';
import { expect, test } from '../support/fixtures';
import { seedAccount, seedChat } from '../support/seed';

const QUESTION = 'Postgres or DynamoDB for an order system at 2,000 writes a second?';
const MESSAGES_URL = '**/conversations/*/messages*';

test('new chat and first reply', async ({ page, openApp }) => {
  await openApp();
  await openNewChat(page);
  await captureScreen(page, 'chat-new');

  const reply = await sendPrompt(page, QUESTION);
  await captureScreen(page, 'chat-reply');

  await getButton(reply, 'More actions').click();
  await captureScreen(page, 'chat-reply-actions');
  await getButton(page, 'Select text').click();
  await captureScreen(page, 'chat-select-text');
});

test('menus of a chat', async ({ page, account, openApp }) => {
  await createConversation(account.apiClient, ['Which offer?']);
  await openApp();
  await openChat(page, 'Which offer?');

  await getButton(page, 'Chat options').click();
  await captureScreen(page, 'chat-options', async () => {
    await getButton(page, 'Close').click();
    await getButton(page, 'Chat options').click();
  });
  await getButton(page, 'Close').click();
  await selectMessageAction(page, getLatestReply(page), 'Regenerate');
  await captureScreen(page, 'chat-regenerate');
  await getButton(page, 'Close').click();
  await openMessageActions(getPrompt(page));
  await captureScreen(page, 'chat-prompt-actions');
});

test('branching and editing', async ({ page, openApp }) => {
  await openApp();
  await openNewChat(page);
  await sendPrompt(page, 'Should I take the offer?');

  await getButton(page, 'Branch from here').click();
  await getPromptInput(page).fill('What if I negotiate first?');
  await captureScreen(page, 'chat-branching');
  await sendPrompt(page, 'What if I negotiate first?');

  await selectMessageAction(page, getPrompt(page, 'negotiate'), 'Edit');
  await captureScreen(page, 'chat-editing');
  await sendPrompt(page, 'What if I ask for a week to decide?');
  await captureScreen(page, 'chat-fork');
});

test('running replies', async ({ page, openApp }) => {
  await openApp();
  await openNewChat(page);

  for (const [trigger, status, name] of [
    ['/stall', 'Waiting for the model…', 'chat-waiting'],
    ['/reason /stall', 'Thinking…', 'chat-reasoning'],
    ['/stall-midway', 'Writing…', 'chat-streaming'],
  ]) {
    await submitPrompt(page, `How do we handle sale-day peaks? ${trigger}`);
    await expect(page.getByText(status)).toBeVisible();
    await captureScreen(page, name);
    await getButton(page, 'Stop').click();
    await waitForReply(page);
  }
  await captureScreen(page, 'chat-stopped');

  await submitPrompt(page, 'And the cost? /stall-midway');
  await expect(page.getByText('Writing…')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'chat-reconnecting');
});

test('incomplete replies', async ({ page, openApp }) => {
  await openApp();
  await openNewChat(page);

  await sendPrompt(page, 'Write the press release for me /refuse');
  await sendPrompt(page, 'Draft the migration plan /cut-off');
  await captureScreen(page, 'chat-refused-and-cut-off');

  await sendPrompt(page, 'And the cost? /fail-midway');
  await sendPrompt(page, 'What about backups? /rate-limit');
  await captureScreen(page, 'chat-failures');
});

test('rare reply states', async ({ page, account, openApp }) => {
  const failure = { status: 'failed', content: '', finishReason: null };
  const replyChanges = [
    {
      ...failure,
      errorCode: 'model_timeout',
      trimmedMessageCount: 12,
      trimmedAttachmentNames: ['plan.pdf'],
    },
    { ...failure, errorCode: 'invalid_key', isKeyPaid: true },
    { content: 'Put a queue in front of checkout, then size the', finishReason: 'credit_limit' },
  ];
  await createConversation(account.apiClient, ['And the cost?', 'And backups?', 'And the peaks?']);
  await page.route(MESSAGES_URL, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    const replies = json.items.filter((message) => message.role === 'assistant');
    replies.forEach((reply, index) => Object.assign(reply, replyChanges[index]));
    await route.fulfill({ response, json });
  });
  await openApp();
  await openChat(page, 'And the cost?');
  await captureScreen(page, 'chat-key-and-balance');

  await getPrompt(page, 'And the cost?').scrollIntoViewIfNeeded();
  await captureScreen(page, 'chat-trimmed-and-timed-out');
});

test('a chat with branches', async ({ page, account, openApp }) => {
  await seedAccount(account.apiClient);
  await openApp();
  await openChat(page, 'Database for orders');
  await expect(getLatestReply(page)).toBeVisible();
  await captureScreen(page, 'chat-sample');

  await page.getByRole('button', { name: /^Switch branch/ }).click();
  await captureScreen(page, 'chat-branch-switcher');
});

test('long text', async ({ page, openApp }) => {
  await openApp();
  await openNewChat(page);
  await sendPrompt(page, `${`${QUESTION} `.repeat(20)}/refuse`);
  await getPromptInput(page).fill(`${QUESTION} `.repeat(8));
  await captureScreen(page, 'chat-long-text');
});

test('a prompt over the length limit', async ({ page, openApp }) => {
  await openApp();
  await openNewChat(page);
  await getPromptInput(page).fill(`${QUESTION} `.repeat(3000));
  await expect(page.getByText('Shorten it')).toBeVisible();
  await captureScreen(page, 'chat-prompt-too-long');
});

test('a chat that is scrolled up', async ({ page, account, openApp }) => {
  await seedChat(account.apiClient, 40);
  await openApp();
  await openChat(page, 'Generated chat');
  await captureScreen(page, 'chat-scrolled-up', async () => {
    await page.getByLabel('Messages', { exact: true }).hover();
    await page.mouse.wheel(0, -1500);
    await expect(getButton(page, 'Jump to latest')).toBeVisible();
  });
});

test('a chat that cannot be shown', async ({ page, account, openApp }) => {
  await createConversation(account.apiClient, ['Which offer?']);
  const heldRoutes = [];
  await page.route(MESSAGES_URL, (route) => heldRoutes.push(route));
  await openApp();
  await page.getByRole('button', { name: 'Which offer?' }).first().click();
  await captureScreen(page, 'chat-loading');

  const failRequest = (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } });
  await page.route(MESSAGES_URL, failRequest);
  await failRequest(heldRoutes.pop());
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'chat-error');

  await page.unrouteAll();
  await page.context().setOffline(true);
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Not downloaded yet')).toBeVisible();
  await captureScreen(page, 'chat-not-downloaded');

  const { data } = await account.apiClient.get('/conversations');
  await account.apiClient.delete(`/conversations/${data.items[0].id}`);
  await page.context().setOffline(false);
  await expect(page.getByText('This chat was deleted')).toBeVisible();
  await captureScreen(page, 'chat-deleted');
});
