import {
  branchFromMessage,
  getButton,
  getLatestReply,
  getPrompt,
  getPromptInput,
  getReply,
  openChat,
  selectMessageAction,
  sendPrompt,
} from './support/chatActions';
import {
  createConversation,
  createKeptComparison,
  createTurn,
  getMessagePage,
} from './support/conversationSetup';
import { expect, test } from './support/fixtures';
import { overrideReplyContent } from './support/replyContent';

const FIRST_PROMPT = 'Which offer is better?';
const SECOND_PROMPT = 'And the commute?';

/** FlashList pauses for 200 ms after a scroll, then measures the rows above and corrects its offset. */
const OFFSET_CORRECTION_DELAY_MS = 1000;

const FORK_MESSAGES = [
  {
    name: 'the first prompt',
    locate: (page) => getPrompt(page, FIRST_PROMPT),
    getId: (turn) => turn.promptId,
  },
  { name: 'the last reply', locate: getLatestReply, getId: (turn) => turn.replyIds[0] },
];

function createLongText(pointCount: number): string {
  return `The start.\n\n${'One more point.\n\n'.repeat(pointCount)}The end.`;
}

/** Creates a chat that ends in a comparison, whose first answer is kept. */
async function createComparedConversation(apiClient) {
  const { conversationId, turns } = await createConversation(apiClient, [FIRST_PROMPT]);
  const parentId = turns[0].replyIds[0];
  await createKeptComparison(apiClient, { conversationId, parentId, content: SECOND_PROMPT });
}

async function createForkedConversation(apiClient) {
  const { conversationId, turns } = await createConversation(apiClient, [
    FIRST_PROMPT,
    SECOND_PROMPT,
  ]);
  await createTurn(apiClient, {
    conversationId,
    parentId: turns[0].replyIds[0],
    content: 'What about equity?',
  });
}

for (const { name, locate, getId } of FORK_MESSAGES) {
  test(`a branch can start from ${name}`, async ({ page, account, openApp }) => {
    const { conversationId, turns } = await createConversation(account.apiClient, [FIRST_PROMPT]);
    await openApp();
    await openChat(page, FIRST_PROMPT);

    await branchFromMessage(page, locate(page));
    await sendPrompt(page, 'What about equity?');

    await expect(getButton(page, 'Switch branch, now on What about equity?')).toBeVisible();
    const { branches } = await getMessagePage(account.apiClient, conversationId);
    expect(branches.map((branch) => branch.forkMessageId)).toEqual([null, getId(turns[0])]);
  });
}

test('editing a prompt adds a sibling and keeps the original', async ({
  page,
  account,
  openApp,
}) => {
  await createConversation(account.apiClient, [FIRST_PROMPT]);
  await openApp();
  await openChat(page, FIRST_PROMPT);
  await selectMessageAction(page, getPrompt(page, FIRST_PROMPT), 'Edit');
  await expect(getPromptInput(page)).toHaveValue(FIRST_PROMPT);

  await sendPrompt(page, 'Which offer pays more?');
  await expect(page.getByText('2 / 2')).toBeVisible();
  await getButton(page, 'Previous branch').click();

  await expect(getPrompt(page, FIRST_PROMPT)).toBeVisible();
});

test('regenerating with another model adds a sibling and keeps the original', async ({
  page,
  account,
  openApp,
}) => {
  await createConversation(account.apiClient, [FIRST_PROMPT]);
  await openApp();
  await openChat(page, FIRST_PROMPT);

  await getButton(page, 'Regenerate').click();
  await page.getByRole('radio', { name: /Claude Sonnet/ }).click();
  await expect(getReply(page, 'Sample reply from Claude Sonnet')).toContainText('2 / 2');
  await getButton(page, 'Previous branch').click();

  await expect(getReply(page, 'Sample reply from GPT-6 Luna')).toContainText('1 / 2');
});

for (const [name, pointCount] of [
  ['shorter', 100],
  ['longer', 300],
]) {
  test(`the pager of a long reply opens a ${name} one at its start`, async ({
    page,
    account: { apiClient },
    openApp,
  }) => {
    await createComparedConversation(apiClient);
    await overrideReplyContent(page, (reply) =>
      reply.compareGroupId ? createLongText(reply.kept ? 200 : pointCount) : reply.content,
    );
    await openApp();
    await openChat(page, FIRST_PROMPT);
    await expect(page.getByText('1 / 2')).toBeInViewport();

    await getButton(page, 'Next branch').click();

    await expect(getLatestReply(page)).toContainText(/The end\..*2 \/ 2/s, {
      useInnerText: true,
    });
    await page.waitForTimeout(OFFSET_CORRECTION_DELAY_MS);
    await expect(page.getByText('The start.').filter({ visible: true })).toBeInViewport();
  });
}

test('the branch sheet opens a long reply at its start', async ({
  page,
  account: { apiClient },
  openApp,
}) => {
  await createComparedConversation(apiClient);
  await overrideReplyContent(page, (reply) =>
    reply.compareGroupId && !reply.kept ? createLongText(200) : reply.content,
  );
  await openApp();
  await openChat(page, FIRST_PROMPT);

  await page.getByRole('button', { name: /^Switch branch/ }).click();
  await page.getByRole('radio', { name: /The start/ }).click();

  const startText = getLatestReply(page).getByText('The start.');
  await expect(startText).toBeVisible();
  await page.waitForTimeout(OFFSET_CORRECTION_DELAY_MS);
  await expect(startText).toBeInViewport();
});

test('a prerendered sibling is hidden until the pager opens it', async ({
  page,
  account: { apiClient },
  openApp,
}) => {
  await createComparedConversation(apiClient);
  await overrideReplyContent(page, (reply) =>
    reply.compareGroupId && !reply.kept ? 'The sibling.' : reply.content,
  );
  await openApp();
  await openChat(page, FIRST_PROMPT);
  const siblingText = page.getByText('The sibling.');
  await expect(siblingText).toBeAttached();
  await expect(siblingText).toBeHidden();

  await getButton(page, 'Next branch').click();

  await expect(siblingText).toBeInViewport();
});

test('the branch chosen in the header is still open after a restart', async ({
  page,
  account,
  openApp,
}) => {
  await createForkedConversation(account.apiClient);
  await openApp();
  await openChat(page, FIRST_PROMPT);
  const switchResponse = page.waitForResponse(
    (response) => response.request().method() === 'PATCH',
  );

  await page.getByRole('button', { name: /^Switch branch/ }).click();
  await page.getByRole('radio', { name: /^Main/ }).click();
  await switchResponse;
  await page.reload();
  await openChat(page, FIRST_PROMPT);

  await expect(getLatestReply(page)).toContainText(SECOND_PROMPT, { useInnerText: true });
});
