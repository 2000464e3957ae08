import { act, screen } from '@testing-library/react-native';

import { createReply } from '../../../test/conversationFixtures';
import { createTestApp } from '../../../test/createTestApp';
import { applyReplyEvent, liveReplyStore } from '../streaming/liveReplies';
import { useReplyText } from './useReplyText';

const RUNNING_REPLY = createReply('reply', 'prompt', { status: 'streaming', content: '' });

async function renderReplyText(initialProps = {}) {
  const app = await createTestApp();
  const store = app.stores.getStore(liveReplyStore);
  const renderedTexts: string[] = [];

  function TextRecorder({ reply = RUNNING_REPLY, ...stepLimits }) {
    renderedTexts.push(useReplyText(reply, stepLimits));
    return null;
  }

  function emitToken(text: string) {
    const event = { type: 'token', messageId: RUNNING_REPLY.id, text };
    act(() => store.setState((replies) => applyReplyEvent(replies, event)));
  }

  app.render(<TextRecorder {...initialProps} />);
  const setProps = (props) => screen.rerender(<TextRecorder {...props} />);
  return { store, renderedTexts, emitToken, setProps };
}

test('each render adds at most maxStepLength characters', async () => {
  const { renderedTexts, emitToken } = await renderReplyText({ maxStepLength: 3 });

  emitToken('abcdefg');

  expect(renderedTexts).toEqual(['', 'abc', 'abcdef', 'abcdefg']);
});

test('a token causes no render while maxStepLength is 0', async () => {
  const { renderedTexts, emitToken } = await renderReplyText({ maxStepLength: 0 });

  emitToken('abc');

  expect(renderedTexts).toEqual(['']);
});

test('the first render has at most maxInitialLength characters', async () => {
  const reply = createReply('reply', 'prompt', { content: 'abcdefg' });

  const { renderedTexts } = await renderReplyText({ reply, maxInitialLength: 3 });

  expect(renderedTexts).toEqual(['abc', 'abcdefg']);
});

test('the steps end at maxTotalLength', async () => {
  const reply = createReply('reply', 'prompt', { content: 'abcdefg' });

  const { renderedTexts } = await renderReplyText({
    reply,
    maxInitialLength: 3,
    maxTotalLength: 5,
  });

  expect(renderedTexts).toEqual(['abc', 'abcde']);
});

test('a new maxTotalLength removes the text beyond it in a later render', async () => {
  const reply = createReply('reply', 'prompt', { content: 'abcdefg' });
  const { renderedTexts, setProps } = await renderReplyText({ reply });

  setProps({ reply, maxTotalLength: 3 });

  expect(renderedTexts).toEqual(['abcdefg', 'abcdefg', 'abc']);
});

test('a finished reply is whole in the render that removes its limits', async () => {
  const reply = createReply('reply', 'prompt', { content: 'abcdefg' });
  const { renderedTexts, setProps } = await renderReplyText({
    reply,
    maxInitialLength: 3,
    maxStepLength: 0,
  });

  setProps({ reply });

  expect(renderedTexts.slice(0, 2)).toEqual(['abc', 'abcdefg']);
});

test('tokens render together once they add minStepLength characters', async () => {
  const { renderedTexts, emitToken } = await renderReplyText({ minStepLength: 3 });

  emitToken('ab');
  emitToken('cd');

  expect(renderedTexts).toEqual(['', 'abcd']);
});

test('the end of a finished reply renders although it is shorter than minStepLength', async () => {
  const { renderedTexts, emitToken, setProps } = await renderReplyText({ minStepLength: 3 });
  emitToken('ab');

  setProps({ reply: { ...RUNNING_REPLY, status: 'complete', content: 'ab' }, minStepLength: 3 });

  expect(renderedTexts.at(-1)).toBe('ab');
});

test('keeps released live text until the finished reply arrives', async () => {
  const { store, renderedTexts, emitToken } = await renderReplyText();
  emitToken('abc');

  act(() => store.setState({}, true));

  expect(renderedTexts.at(-1)).toBe('abc');
});

test('a retry replaces the text of the failed attempt', async () => {
  const { renderedTexts, emitToken, setProps } = await renderReplyText({
    reply: { ...RUNNING_REPLY, status: 'failed', content: 'First attempt' },
  });

  setProps({ reply: RUNNING_REPLY });
  emitToken('Second');

  expect(renderedTexts.at(-1)).toBe('Second');
});

test('a recycled row ignores the tokens of its previous reply', async () => {
  const { renderedTexts, emitToken, setProps } = await renderReplyText();
  setProps({ reply: createReply('sibling', 'prompt', { content: 'Sibling' }) });

  emitToken('abc');

  expect(renderedTexts.at(-1)).toBe('Sibling');
});

test('a recycled row ignores a pending transition of its previous reply', async () => {
  const { renderedTexts, emitToken, setProps } = await renderReplyText();

  act(() => {
    emitToken('abc');
    setProps({ reply: createReply('sibling', 'prompt', { content: 'Sibling' }) });
  });

  expect(new Set(renderedTexts)).toEqual(new Set(['', 'Sibling']));
});

test.each([
  ['a surrogate pair', '😀'],
  ['a flag', '🇧🇷'],
  ['a joined emoji', '🤷🏽‍♀️'],
])('no render ends inside %s', async (_, emoji) => {
  const reply = createReply('reply', 'prompt', { content: `a${emoji}b${emoji}c` });

  const { renderedTexts } = await renderReplyText({ reply, maxInitialLength: 2, maxStepLength: 2 });

  expect(renderedTexts).toEqual([`a${emoji}`, `a${emoji}b${emoji}`, reply.content]);
});

test('a reply that takes 100 steps renders in full without an error', async () => {
  const reply = createReply('reply', 'prompt', { content: 'a'.repeat(100) });

  const { renderedTexts } = await renderReplyText({ reply, maxInitialLength: 1, maxStepLength: 1 });

  expect(renderedTexts.at(-1)).toBe(reply.content);
});
