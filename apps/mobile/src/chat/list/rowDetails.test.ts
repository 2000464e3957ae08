import { createMessagePage, createPrompt, createReply } from '../../../test/conversationFixtures';
import { buildConversationTree } from '../../messages/conversationTree';
import { getRowDetails } from './rowDetails';

function getPrerenderedReply(overrides, pageOverrides = {}) {
  const shownReply = createReply('first', 'prompt');
  const sibling = createReply('second', 'prompt', { branchId: 'side', ...overrides });
  const messages = [createPrompt('prompt', null), shownReply, sibling];
  const tree = buildConversationTree({ ...createMessagePage(messages, pageOverrides), messages });
  return getRowDetails(tree, shownReply).prerenderedNextReply;
}

test('a finished sibling is prerendered', () => {
  expect(getPrerenderedReply({})?.id).toBe('second');
});

test.each([
  ['is running', { status: 'streaming' }],
  ['has failed', { status: 'failed' }],
  ['is a prompt', { role: 'user' }],
  ['has a formula', { content: 'So $x^2$.' }],
  ['has a link definition', { content: 'See [1].\n\n[1]: https://example.com' }],
])('a sibling that %s is not prerendered', (_description, overrides) => {
  expect(getPrerenderedReply(overrides)).toBeUndefined();
});

test('a merged sibling is not prerendered', () => {
  expect(getPrerenderedReply({}, { mergeJobs: [{ resultMessageId: 'second' }] })).toBeUndefined();
});
