import { act, fireEvent, screen } from '@testing-library/react-native';

import { createMessageChain, createPrompt, createReply } from '../../../test/conversationFixtures';
import { pressButton, renderConversation } from '../../../test/renderConversation';
import { ReplyBody } from '../../messages/reply/ReplyBody';

jest.mock('../../messages/reply/ReplyBody', () => ({
  ReplyBody: jest.fn(jest.requireActual('../../messages/reply/ReplyBody').ReplyBody),
}));

const FORKED_MESSAGES = [
  ...createMessageChain(4),
  createPrompt('side-prompt', 'message-2', { branchId: 'side' }),
  createReply('side-reply', 'side-prompt', { branchId: 'side' }),
];

describe('four streams in a chat of 1,000 messages', () => {
  const replies = ['first', 'second', 'third', 'fourth'].map((id) =>
    createReply(id, 'message-999', { branchId: id, status: 'streaming', content: '' }),
  );
  const getRenderedReplyIds = () =>
    new Set(jest.mocked(ReplyBody).mock.calls.map(([{ reply }]) => reply.id));

  async function renderStreams() {
    const app = await renderConversation([...createMessageChain(1000), ...replies]);
    const request = await app.streams.takeRequest();
    // The finished sibling is prerendered after a delay, so it is the last reply to mount.
    await screen.findByText('Text of message-1000', { includeHiddenElements: true });
    jest.mocked(ReplyBody).mockClear();
    return { ...app, request };
  }

  test('tokens render only the running reply that is shown', async () => {
    const { request } = await renderStreams();

    for (const reply of [...replies, ...replies]) {
      await request.emitToken(reply.id, 'word ');
    }

    expect(getRenderedReplyIds()).toEqual(new Set(['fourth']));
  });

  test('a reply that finishes does not render the finished rows', async () => {
    const { request, finishReply } = await renderStreams();

    await finishReply(request, replies[3], { content: 'The end' });
    await screen.findByText('The end');

    expect(getRenderedReplyIds()).toEqual(new Set(['fourth']));
  });
});

describe('a switch to a long reply', () => {
  const content = `${'A paragraph of the reply.\n\n'.repeat(300)}The last paragraph.`;
  const prompt = createPrompt('prompt', null);
  const longReply = createReply('long', 'prompt', { content });
  const shortReply = createReply('short', 'prompt', { branchId: 'side' });
  const getLongReplyProps = () =>
    jest.mocked(ReplyBody).mock.calls.findLast(([{ reply }]) => reply.id === 'long')[0];

  async function pressPreviousBranch(messages) {
    await renderConversation(messages);
    await pressButton('Previous branch');
    await screen.findByText('1 / 2');
  }

  async function selectBranch(name: RegExp) {
    await pressButton(/^Switch branch/);
    fireEvent.press(await screen.findByRole('radio', { name }));
  }

  test('with its pager renders it in steps', async () => {
    await pressPreviousBranch([prompt, longReply, shortReply]);

    expect(getLongReplyProps().maxStepLength).toBeLessThan(content.length);
  });

  test('with the pager of its prompt renders it in steps', async () => {
    await pressPreviousBranch([
      prompt,
      longReply,
      createPrompt('second-prompt', null, { branchId: 'side' }),
    ]);

    expect(getLongReplyProps().maxStepLength).toBeLessThan(content.length);
  });

  test('with its pager ends with all of its text', async () => {
    await pressPreviousBranch([prompt, longReply, shortReply]);

    expect(await screen.findByText('The last paragraph.')).toBeVisible();
  });

  test('from the header renders it at once, since its end can be in view', async () => {
    await pressPreviousBranch([prompt, longReply, shortReply]);
    await pressButton('Next branch');
    await screen.findByText('2 / 2');

    await selectBranch(/Branch main/);

    await screen.findByText('1 / 2');
    expect(getLongReplyProps().maxStepLength).toBeUndefined();
  });
});

test('a long chat opens at its end, without rendering its start', async () => {
  await renderConversation(createMessageChain(1000));

  expect(await screen.findByText('Text of message-1000')).toBeVisible();
  expect(screen.queryByText('Text of message-1')).toBeNull();
});

test('a fork shows its position among its siblings', async () => {
  await renderConversation(FORKED_MESSAGES);

  expect(await screen.findByText('2 / 2')).toBeVisible();
});

test('the pager switches branch while offline', async () => {
  const { services, apiMock } = await renderConversation(FORKED_MESSAGES);
  apiMock.reset();
  apiMock.onAny().networkError();
  act(() => services.network.setConnected(false));

  await pressButton('Previous branch');

  expect(await screen.findByText('Text of message-4')).toBeVisible();
  expect(screen.queryByText('Text of side-reply')).toBeNull();
});

test('a long prompt starts collapsed although its sibling was expanded', async () => {
  const content = 'Long text. '.repeat(100);
  await renderConversation([
    createPrompt('first', null, { content }),
    createPrompt('second', null, { content, branchId: 'side' }),
  ]);
  await pressButton('Show all');

  await pressButton('Previous branch');

  expect(await screen.findByRole('button', { name: 'Show all' })).toBeVisible();
});

test('the branch switcher opens the end of the selected branch', async () => {
  await renderConversation(FORKED_MESSAGES);

  await pressButton(/^Switch branch/);
  fireEvent.press(await screen.findByRole('radio', { name: /Branch main/ }));

  expect(await screen.findByText('1 / 2')).toBeVisible();
});

test('a branch that continues the end of the path is offered there', async () => {
  const messages = [...createMessageChain(2), ...FORKED_MESSAGES.slice(4)];
  await renderConversation(messages, { page: { activeLeafId: 'message-2' } });

  await pressButton('Branch side');

  expect(await screen.findByText('Text of side-reply')).toBeVisible();
});

test('focusMessageId opens the list at that message', async () => {
  await renderConversation(createMessageChain(1000), { focusMessageId: 'message-400' });

  expect(await screen.findByText('Text of message-400')).toBeVisible();
});

test('focusMessageId switches to the branch of a message that is off the path', async () => {
  await renderConversation(FORKED_MESSAGES, { focusMessageId: 'message-3' });

  expect(await screen.findByText('Text of message-4')).toBeVisible();
});
