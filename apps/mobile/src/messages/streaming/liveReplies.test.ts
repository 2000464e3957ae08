import { applyReplyEvent } from './liveReplies';

const createToken = (text, messageId = 'reply') => ({ type: 'token', messageId, text });
const applyEvents = (...events) => events.reduce(applyReplyEvent, {});

const CONNECTED = { type: 'connected', messageId: 'reply' };

test('interleaved tokens stay in their own replies', () => {
  const { first, second } = applyEvents(
    createToken('AA', 'first'),
    createToken('BB', 'second'),
    createToken('AA', 'first'),
    createToken('BB', 'second'),
  );

  expect([first.text, second.text]).toEqual(['AAAA', 'BBBB']);
});

test('text does not shrink while a new connection replays it', () => {
  expect(applyEvents(createToken('one two'), CONNECTED, createToken('one')).reply.text).toBe(
    'one two',
  );
});

test('a replay with other chunk boundaries adds each character once', () => {
  const { reply } = applyEvents(
    createToken('one two'),
    CONNECTED,
    createToken('one'),
    createToken(' two three'),
    createToken(' four'),
  );

  expect(reply.text).toBe('one two three four');
});

test('the first token ends reasoning', () => {
  const { reply } = applyEvents({ type: 'reasoning', messageId: 'reply' }, createToken('Yes'));

  expect(reply.isReasoning).toBe(false);
});
