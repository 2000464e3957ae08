import { applyResultEdits } from './applyResultEdits';

const IDS = { conversationId: 'conversation-1', branchId: 'branch-1' };
const RESULT = { ...IDS, conversationTitle: 'Summit', branchName: 'Main' };
const OTHER_RESULT = { ...RESULT, conversationId: 'conversation-2', branchId: 'branch-2' };

function applyEdit(edit) {
  return applyResultEdits([RESULT, OTHER_RESULT], [{ ...IDS, ...edit }]);
}

test.each(['deleteConversation', 'deleteBranch'])('a pending %s removes its results', (type) => {
  expect(applyEdit({ type })).toEqual([OTHER_RESULT]);
});

test('a pending conversation rename changes its results', () => {
  expect(applyEdit({ type: 'renameConversation', title: 'Venue' })).toEqual([
    { ...RESULT, conversationTitle: 'Venue' },
    OTHER_RESULT,
  ]);
});

test('a pending branch rename changes its results', () => {
  expect(applyEdit({ type: 'renameBranch', name: 'Lisbon' })).toEqual([
    { ...RESULT, branchName: 'Lisbon' },
    OTHER_RESULT,
  ]);
});
