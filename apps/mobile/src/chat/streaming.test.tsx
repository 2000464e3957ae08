import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createMessageChain, createPrompt, createReply } from '../../test/conversationFixtures';
import { pressButton, renderConversation } from '../../test/renderConversation';

const PROMPT = createPrompt('prompt', null);
const RUNNING_REPLY = createReply('reply', 'prompt', { status: 'streaming', content: '' });

async function renderRunningReply() {
  const app = await renderConversation([PROMPT, RUNNING_REPLY]);
  return { ...app, request: await app.streams.takeRequest() };
}

test('opening a chat resumes its running reply', async () => {
  const { request } = await renderRunningReply();

  await request.emitToken('reply', 'Start with Postgres');

  expect(request.url).toBe('http://127.0.0.1/messages/stream?messageId=reply');
  expect(screen.getByText('Start with Postgres')).toBeVisible();
});

test('a reply without text shows that it is waiting', async () => {
  await renderRunningReply();

  expect(screen.getByText('Waiting for the model…')).toBeVisible();
});

test('a reasoning model is shown as thinking', async () => {
  const { request } = await renderRunningReply();

  await request.emitEvent('reasoning', { messageId: 'reply' });

  expect(screen.getByText('Thinking…')).toBeVisible();
});

test('a finished reply shows its final text and its cost', async () => {
  const { request, finishReply } = await renderRunningReply();
  await request.emitToken('reply', 'Start with');

  await finishReply(request, RUNNING_REPLY, { content: 'Start with Postgres.', creditsCharged: 7 });

  expect(await screen.findByText('7 credits')).toBeVisible();
  expect(screen.getByText('Start with Postgres.')).toBeVisible();
});

test('a lost connection keeps the text and says that it is reconnecting', async () => {
  const { request } = await renderRunningReply();
  await request.emitToken('reply', 'one two');

  await request.dropConnection();

  expect(await screen.findByText('Reconnecting…')).toBeVisible();
  expect(screen.getByText('one two')).toBeVisible();
});

test('a connection dropped at token 10 of 200 ends with every token once', async () => {
  const tokens = Array.from({ length: 200 }, (_, index) => `w${index} `);
  const { request, streams } = await renderRunningReply();
  await request.emitToken('reply', tokens.slice(0, 10).join(''));

  await request.dropConnection();
  await (await streams.takeRequest()).emitToken('reply', tokens.join(''));

  expect(screen.getByText(tokens.join('').trim())).toBeVisible();
});

test('a reply resumes when the network returns', async () => {
  const { services, streams } = await renderRunningReply();
  act(() => services.network.setConnected(false));

  act(() => services.network.setConnected(true));
  await (await streams.takeRequest()).emitToken('reply', 'Back again');

  expect(screen.getByText('Back again')).toBeVisible();
});

test('returning from the background replaces the connection', async () => {
  const { request, streams } = await renderRunningReply();
  act(() => focusManager.setFocused(false));

  act(() => focusManager.setFocused(true));

  expect(request.isAborted).toBe(true);
  expect((await streams.takeRequest()).url).toBe(request.url);
});

test('leaving the chat keeps the connection open', async () => {
  const { request } = await renderRunningReply();

  await pressButton('Back');

  expect(screen.queryByLabelText('Message')).toBeNull();
  expect(request.isAborted).toBe(false);
});

test('signing out closes the connection', async () => {
  const { request } = await renderRunningReply();

  screen.unmount();

  expect(request.isAborted).toBe(true);
});

test('a running reply whose branch is deleted elsewhere disappears', async () => {
  const sideReply = { ...RUNNING_REPLY, parentId: 'message-1', branchId: 'side' };
  const { streams, storedMessages } = await renderConversation([
    ...createMessageChain(2),
    sideReply,
  ]);
  const request = await streams.takeRequest();
  storedMessages.delete('reply');

  await request.refuseRequest(404, 'not_found');

  expect(await screen.findByText('Text of message-2')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull();
});

test('Stop keeps the partial text and turns back into Send', async () => {
  const { apiMock } = await renderRunningReply();
  const stoppedReply = {
    ...RUNNING_REPLY,
    status: 'cancelled',
    content: 'Put a queue',
    revision: 2,
  };
  apiMock.onPost('/messages/reply/cancel').reply(200, stoppedReply);

  await pressButton('Stop');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeVisible());
  expect(screen.getByText('Stopped')).toBeVisible();
  expect(screen.getByText('Put a queue')).toBeVisible();
});
