import {
  createMessageChain,
  createMessagePage,
  createPrompt,
  createReply,
} from '../../test/conversationFixtures';
import { mergeMessagePage, mergeMessages } from './conversationSnapshot';

const MAIN_MESSAGES = createMessageChain(2);
const SIDE_REPLY = createReply('side-reply', 'message-1', { branchId: 'side' });
const FORKED_PAGE = createMessagePage([...MAIN_MESSAGES, SIDE_REPLY], {
  activeLeafId: 'message-2',
});

function createSnapshotOnSideBranch() {
  return { ...mergeMessagePage(undefined, FORKED_PAGE), activeLeafId: 'side-reply' };
}

test('a stale page does not turn a finished reply back into a running one', () => {
  const finished = createReply('reply', null, { revision: 3 });
  const running = { ...finished, revision: 2, status: 'streaming' };

  expect(mergeMessages([finished], [running])).toEqual([finished]);
});

test('a newer revision replaces a message at its index, and a new message is appended', () => {
  const [prompt, reply] = MAIN_MESSAGES;
  const revisedPrompt = { ...prompt, revision: prompt.revision + 1 };

  const merged = mergeMessages(MAIN_MESSAGES, [SIDE_REPLY, revisedPrompt]);

  expect(merged).toEqual([revisedPrompt, reply, SIDE_REPLY]);
});

test('a page without changes keeps the identity of every record', () => {
  const snapshot = mergeMessagePage(undefined, FORKED_PAGE);

  const merged = mergeMessagePage(snapshot, JSON.parse(JSON.stringify(FORKED_PAGE)));

  expect(merged.messages).toBe(snapshot.messages);
  expect(merged.branches).toBe(snapshot.branches);
});

test('a snapshot’s JSON starts with its messages', () => {
  expect(JSON.stringify(createSnapshotOnSideBranch())).toMatch(/^\{"messages":/);
});

test('messages of a branch that is no longer listed are dropped', () => {
  const merged = mergeMessagePage(
    createSnapshotOnSideBranch(),
    createMessagePage(MAIN_MESSAGES, { items: [] }),
  );

  expect(merged.messages).toEqual(MAIN_MESSAGES);
});

test('a device opens at a surviving leaf after another deletes the branch it shows', () => {
  const merged = mergeMessagePage(createSnapshotOnSideBranch(), createMessagePage(MAIN_MESSAGES));

  expect(merged.activeLeafId).toBe('message-2');
});

test('a branch selected offline stays selected after a sync', () => {
  expect(mergeMessagePage(createSnapshotOnSideBranch(), FORKED_PAGE).activeLeafId).toBe(
    'side-reply',
  );
});

test('the active leaf follows the server when the server’s leaf moves', () => {
  const page = createMessagePage([...FORKED_PAGE.items, createPrompt('new-prompt', 'message-2')]);

  expect(mergeMessagePage(createSnapshotOnSideBranch(), page).activeLeafId).toBe('new-prompt');
});
