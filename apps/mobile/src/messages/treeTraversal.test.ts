import { createMessageChain, createPrompt, createReply } from '../../test/conversationFixtures';
import { indexMessages } from './messageIndex';
import {
  getBranchLeaf,
  getBranchLeaves,
  getBranchRemoval,
  getPath,
  getSiblings,
} from './treeTraversal';

const MESSAGES = [
  ...createMessageChain(4),
  createPrompt('side-prompt', 'message-2', { branchId: 'side' }),
  createReply('side-reply', 'side-prompt', { branchId: 'side' }),
  createReply('nested-reply', 'side-prompt', { branchId: 'nested' }),
];
const index = indexMessages(MESSAGES);

const getIds = (messages) => messages.map((message) => message.id);

test('a path runs from the root through the fork to the leaf', () => {
  expect(getIds(getPath(index, 'nested-reply'))).toEqual([
    'message-1',
    'message-2',
    'side-prompt',
    'nested-reply',
  ]);
});

test('a path starts at the oldest downloaded ancestor', () => {
  const partialIndex = indexMessages(createMessageChain(4).slice(2));

  expect(getIds(getPath(partialIndex, 'message-4'))).toEqual(['message-3', 'message-4']);
});

test('siblings are in creation order, whatever the order of download', () => {
  const reversedIndex = indexMessages([...MESSAGES].reverse());

  const siblings = getSiblings(reversedIndex, index.messagesById.get('side-prompt'));

  expect(getIds(siblings)).toEqual(['message-3', 'side-prompt']);
});

test('the leaf of a fork message is the end of its own branch', () => {
  expect(getBranchLeaf(index, index.messagesById.get('message-2')).id).toBe('message-4');
});

test('each branch has one leaf', () => {
  expect(getIds([...getBranchLeaves(index).values()])).toEqual([
    'message-4',
    'side-reply',
    'nested-reply',
  ]);
});

test('deleting a branch removes the branches below it and keeps its fork message', () => {
  expect(getBranchRemoval(index, 'side')).toEqual({
    messageIds: new Set(['side-prompt', 'side-reply', 'nested-reply']),
    branchIds: new Set(['side', 'nested']),
  });
});

test('a chain of 50,000 messages does not overflow the stack', () => {
  const messages = createMessageChain(50_000);
  const deepIndex = indexMessages(messages);

  expect(getPath(deepIndex, getBranchLeaf(deepIndex, messages[0]).id)).toHaveLength(50_000);
  expect(getBranchRemoval(deepIndex, 'main').messageIds.size).toBe(50_000);
});
