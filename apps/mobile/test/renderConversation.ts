import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { queryKeys } from '../src/api/queryKeys';
import type { Message, MessagePage } from '../src/api/schema';
import { createModelInfo } from './billingFixtures';
import {
  CONVERSATION_ID,
  createMessagePage,
  createPrompt,
  createReply,
} from './conversationFixtures';
import { createTestApp } from './createTestApp';
import { installFakeEventStreams, type FakeStreamRequest } from './fakeEventStreams';
import { renderRoute } from './renderRoute';

export const MESSAGES_PATH = `/conversations/${CONVERSATION_ID}/messages`;

interface ConversationOptions {
  page?: Partial<MessagePage>;
  focusMessageId?: string;
  services?: Parameters<typeof createTestApp>[0];
}

/** Creates an app whose mocked API serves one conversation that starts with `messages`. */
export async function createConversationApp(
  messages: Message[],
  { page, services }: ConversationOptions = {},
) {
  const app = await createTestApp(services);
  const streams = installFakeEventStreams();
  const storedMessages = new Map(messages.map((message) => [message.id, message]));
  const readPage = () => createMessagePage([...storedMessages.values()], page);
  const storeMessage = (message: Message) => storedMessages.set(message.id, message);
  const user = { memoryEnabled: true, creditBalance: 100, consentedAt: '2027-01-01T00:00:00Z' };

  app.queryClient.setQueryData(queryKeys.currentUser, user);
  app.apiMock.onGet('/me').reply(200, user);
  app.apiMock.onGet('/models').reply(200, { items: [createModelInfo({ id: 'claude-sonnet' })] });
  app.apiMock.onGet(MESSAGES_PATH).reply(() => [200, readPage()]);
  app.apiMock
    .onGet(/^\/(conversations|personas|memories)$/)
    .reply(200, { items: [], nextCursor: null });

  /** Stores the prompt and reply of a send `request`, emits its start event and returns the reply. */
  async function acceptRequest(request: FakeStreamRequest) {
    const { parentId, prompt, replies } = request.body;
    const reply = createReply(replies[0].id, prompt?.id ?? parentId, {
      status: 'pending',
      content: '',
    });
    const created = prompt
      ? [createPrompt(prompt.id, parentId, { content: prompt.content }), reply]
      : [reply];
    created.forEach(storeMessage);
    const { conversation, branches } = readPage();
    await request.emitEvent('start', {
      conversation,
      branches,
      messages: created,
      compareGroup: null,
    });
    return reply;
  }

  async function finishReply(
    request: FakeStreamRequest,
    reply: Message,
    changes: Partial<Message>,
  ) {
    const message = { ...reply, status: 'complete', revision: reply.revision + 1, ...changes };
    storeMessage(message);
    await request.emitEvent('done', { messageId: reply.id, message });
  }

  return { ...app, streams, storedMessages, acceptRequest, finishReply };
}

export async function renderConversation(messages: Message[], options: ConversationOptions = {}) {
  const app = await createConversationApp(messages, options);
  renderRoute(app, 'Conversation', {
    conversationId: CONVERSATION_ID,
    focusMessageId: options.focusMessageId,
  });
  await screen.findByLabelText('Message');
  // FlashList updates its state once more in the frame after its first layout.
  await act(() => new Promise(requestAnimationFrame));
  return app;
}

export async function submitPrompt(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');
}

/** Presses the last button called `name`, which is the one in a sheet if a sheet is open. */
export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press((await screen.findAllByRole('button', { name })).at(-1));
}
