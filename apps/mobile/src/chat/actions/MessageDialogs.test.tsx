import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMessageChain, createPrompt, createReply } from '../../../test/conversationFixtures';
import { pressButton, renderConversation, submitPrompt } from '../../../test/renderConversation';

const MESSAGES = createMessageChain(4);
const MARKDOWN_MESSAGES = [
  createPrompt('prompt', null),
  createReply('reply', 'prompt', { content: 'Use **Postgres**.' }),
];

async function selectPromptAction(promptId, actionName) {
  fireEvent(await screen.findByText(`Text of ${promptId}`), 'longPress');
  await pressButton(actionName);
}

async function selectReplyAction(actionName) {
  await pressButton('More actions');
  await pressButton(actionName);
}

async function startEdit(promptId) {
  await selectPromptAction(promptId, 'Edit');
  await screen.findByRole('button', { name: 'Cancel edit' });
}

test('a long press plays haptic feedback', async () => {
  const { services } = await renderConversation(MESSAGES);

  fireEvent(await screen.findByText('Text of message-3'), 'longPress');

  expect(services.haptics.playEffect).toHaveBeenCalledWith('longPress');
});

test('branching from a prompt sends under that prompt', async () => {
  const { streams } = await renderConversation(MESSAGES);
  await selectPromptAction('message-1', 'Branch from here');
  await screen.findByText('New branch after');

  await submitPrompt('What about sharding?');

  expect((await streams.takeRequest()).body).toMatchObject({
    parentId: 'message-1',
    startsBranch: true,
  });
});

test('branching from the last reply still starts a branch', async () => {
  const { streams } = await renderConversation(MARKDOWN_MESSAGES);
  await pressButton('Branch from here');

  await submitPrompt('What about sharding?');

  expect((await streams.takeRequest()).body).toMatchObject({
    parentId: 'reply',
    startsBranch: true,
  });
});

test('the messages after the fork are hidden until the branch is cancelled', async () => {
  await renderConversation(MESSAGES);
  await selectPromptAction('message-1', 'Branch from here');
  await waitFor(() => expect(screen.queryByText('Text of message-2')).toBeNull());

  await pressButton('Cancel branch');

  expect(await screen.findByText('Text of message-2')).toBeVisible();
});

test('a refused prompt keeps its branch point', async () => {
  const { streams } = await renderConversation(MARKDOWN_MESSAGES);
  await pressButton('Branch from here');
  await submitPrompt('What about sharding?');

  await (await streams.takeRequest()).refuseRequest(402, 'insufficient_credits');

  expect(await screen.findByText('New branch after')).toBeVisible();
});

test('editing the first prompt sends a sibling without a parent', async () => {
  const { streams } = await renderConversation(MESSAGES);
  await startEdit('message-1');

  await pressButton('Send');

  expect((await streams.takeRequest()).body).toMatchObject({
    parentId: null,
    prompt: { content: 'Text of message-1' },
  });
});

test('cancelling an edit brings the earlier draft back', async () => {
  await renderConversation(MESSAGES);
  fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought');
  await startEdit('message-3');

  await pressButton('Cancel edit');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('regenerating answers the same prompt again', async () => {
  const { streams } = await renderConversation(MARKDOWN_MESSAGES);
  await pressButton('Regenerate');

  fireEvent.press(await screen.findByRole('radio', { name: /Auto/ }));

  const { body } = await streams.takeRequest();
  expect([body.parentId, body.prompt]).toEqual(['prompt', undefined]);
});

test.each([
  ['Copy as Markdown', 'Use **Postgres**.'],
  ['Copy as plain text', 'Use Postgres.'],
])('"%s" copies %s', async (actionName, expectedText) => {
  const { services } = await renderConversation(MARKDOWN_MESSAGES);

  await selectReplyAction(actionName);

  await waitFor(() => expect(services.clipboard.copyText).toHaveBeenCalledWith(expectedText));
});

test('Share opens the share sheet with the reply as plain text', async () => {
  const { services } = await renderConversation(MARKDOWN_MESSAGES);

  await selectReplyAction('Share');

  await waitFor(() => expect(services.sharing.shareText).toHaveBeenCalledWith('Use Postgres.'));
});

test('a merged reply is copied without its citations', async () => {
  const merged = createReply('merged', 'prompt', {
    branchId: 'merge',
    content: 'Use a queue.[^1]',
  });
  const job = {
    id: 'job',
    resultMessageId: 'merged',
    sourceMessageIds: ['reply'],
    excerpts: ['Use'],
  };
  const { services } = await renderConversation([...MARKDOWN_MESSAGES, merged], {
    page: { mergeJobs: [job] },
  });

  await pressButton('Copy reply');

  expect(services.clipboard.copyText).toHaveBeenCalledWith('Use a queue.');
});
