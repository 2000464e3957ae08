import { act, screen } from '@testing-library/react-native';

import { createReply } from '../../../test/conversationFixtures';
import { createTestApp } from '../../../test/createTestApp';
import { applyReplyEvent, liveReplyStore } from '../streaming/liveReplies';
import { ReplyBody } from './ReplyBody';

jest.useFakeTimers();

const REPLY = createReply('reply', 'prompt', { status: 'streaming', content: '' });

async function streamOffscreenReply(tokens) {
  const app = await createTestApp();
  app.render(<ReplyBody reply={REPLY} isOffscreen />);
  const store = app.stores.getStore(liveReplyStore);
  for (const text of tokens) {
    const event = { type: 'token', messageId: REPLY.id, text };
    act(() => store.setState((replies) => applyReplyEvent(replies, event)));
  }
}

describe('an offscreen reply', () => {
  test('does not render each token', async () => {
    await streamOffscreenReply(['One', ' two', ' three']);

    expect(screen.getByText('One')).toBeOnTheScreen();
  });

  test('renders the remaining tokens after an interval', async () => {
    await streamOffscreenReply(['One', ' two', ' three']);

    await act(() => jest.runOnlyPendingTimersAsync());

    expect(screen.getByText('One two three')).toBeOnTheScreen();
  });

  test('shows all of its text as soon as it is on screen', async () => {
    await streamOffscreenReply(['One', ' two', ' three']);

    screen.rerender(<ReplyBody reply={REPLY} />);

    expect(screen.getByText('One two three')).toBeOnTheScreen();
  });
});
