import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createReply } from '../../../test/conversationFixtures';
import { useReplyStepOptions } from './useReplyStepOptions';

const LONG_REPLY = createReply('long', 'prompt', { content: 'word '.repeat(4000) });

function getOptions(reply, isStepped) {
  return renderHook(() => useReplyStepOptions(reply, isStepped)).result.current;
}

test('a long reply first renders only its start', () => {
  expect(getOptions(LONG_REPLY, true).maxInitialLength).toBeLessThan(LONG_REPLY.content.length / 2);
});

test('a partial reply is taller than the window', () => {
  const windowHeight = Dimensions.get('window').height;

  expect(getOptions(LONG_REPLY, true).minPartialHeight).toBeGreaterThan(windowHeight);
});

test.each([
  ['a short reply', createReply('short', 'prompt'), true],
  ['a running reply', { ...LONG_REPLY, status: 'streaming' }, true],
  [
    'a reply with a link definition',
    { ...LONG_REPLY, content: `${LONG_REPLY.content}\n[1]: https://example.com` },
    true,
  ],
  ['a long reply in a row that is not stepped', LONG_REPLY, false],
])('%s renders at once', (_description, reply, isStepped) => {
  expect(getOptions(reply, isStepped)).toEqual({});
});
