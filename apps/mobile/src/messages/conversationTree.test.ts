import {
  CONVERSATION_ID,
  createMessageChain,
  createMessagePage,
  createPrompt,
} from '../../test/conversationFixtures';
import { mergeMessagePage } from './conversationSnapshot';
import { buildConversationTree } from './conversationTree';

function applyEdit(edit, forkMessageId = 'message-2') {
  const messages = [
    ...createMessageChain(4),
    createPrompt('side-prompt', forkMessageId, { branchId: 'side' }),
  ];
  const snapshot = mergeMessagePage(undefined, createMessagePage(messages));
  return buildConversationTree(snapshot, [{ conversationId: CONVERSATION_ID, ...edit }]);
}

test('a queued chat rename changes the title', () => {
  expect(applyEdit({ type: 'renameConversation', title: 'Orders' }).conversation.title).toBe(
    'Orders',
  );
});

test('a queued rename of another chat changes nothing', () => {
  const tree = applyEdit({ type: 'renameConversation', conversationId: 'other', title: 'Orders' });

  expect(tree.conversation.title).toBe('Database for orders');
});

test('a queued branch rename changes its name', () => {
  const tree = applyEdit({ type: 'renameBranch', branchId: 'side', name: 'Sharding' });

  expect(tree.branchesById.get('side').name).toBe('Sharding');
});

test('a queued branch deletion removes the branch and its messages', () => {
  const tree = applyEdit({ type: 'deleteBranch', branchId: 'side' });

  expect([...tree.branchesById.keys()]).toEqual(['main']);
  expect(tree.messagesById.has('side-prompt')).toBe(false);
});

test.each([
  ['the branch it forked from', 'message-2'],
  ['the root branch if it has no fork message', null],
])('deleting the active branch opens the end of %s', (_description, forkMessageId) => {
  expect(applyEdit({ type: 'deleteBranch', branchId: 'side' }, forkMessageId).activeLeafId).toBe(
    'message-4',
  );
});
