import { renderHook } from '@testing-library/react-native';

import { createReply } from '../../../test/conversationFixtures';
import { useReplySteps } from './useReplySteps';

const LONG_REPLY = createReply('long', 'prompt', { content: 'word '.repeat(4000) });
const REPLACED_HEIGHT = 5000;

function renderSteps(initialProps) {
  return renderHook(({ reply, replacedHeight }) => useReplySteps(reply, replacedHeight), {
    initialProps,
  });
}

test('a switch first renders only the start of a long reply', () => {
  const { result } = renderSteps({ reply: LONG_REPLY, replacedHeight: REPLACED_HEIGHT });

  expect(result.current.maxInitialLength).toBeLessThan(LONG_REPLY.content.length / 2);
});

test('a partial reply is taller than the row that it replaces', () => {
  const { result } = renderSteps({ reply: LONG_REPLY, replacedHeight: REPLACED_HEIGHT });

  expect(result.current.minPartialHeight).toBeGreaterThan(REPLACED_HEIGHT);
});

test.each([
  ['a short reply', createReply('short', 'prompt'), REPLACED_HEIGHT],
  ['a running reply', { ...LONG_REPLY, status: 'streaming' }, REPLACED_HEIGHT],
  ['a long reply outside a switch', LONG_REPLY, undefined],
])('%s renders at once', (_description, reply, replacedHeight) => {
  const { result } = renderSteps({ reply, replacedHeight });

  expect(result.current).toEqual({});
});

test('the steps continue after the switch has ended', () => {
  const { result, rerender } = renderSteps({ reply: LONG_REPLY, replacedHeight: REPLACED_HEIGHT });
  const steps = result.current;

  rerender({ reply: LONG_REPLY, replacedHeight: undefined });

  expect(result.current).toBe(steps);
});

test('a row that is recycled after the switch renders its reply at once', () => {
  const { result, rerender } = renderSteps({ reply: LONG_REPLY, replacedHeight: REPLACED_HEIGHT });

  rerender({ reply: { ...LONG_REPLY, id: 'other' }, replacedHeight: undefined });

  expect(result.current).toEqual({});
});
