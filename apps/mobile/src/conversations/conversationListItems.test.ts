import { applyConversationEdits, groupConversationsByDay } from './conversationListItems';

const NOW = new Date(2027, 2, 20, 9, 0);

function buildConversation(id, updatedAt = NOW) {
  return { id, title: id, updatedAt: updatedAt.toISOString() };
}

test('each period has one heading', () => {
  const conversations = [
    buildConversation('morning', new Date(2027, 2, 20, 8, 0)),
    buildConversation('midnight', new Date(2027, 2, 20, 0, 0)),
    buildConversation('evening', new Date(2027, 2, 19, 23, 59)),
    buildConversation('monday', new Date(2027, 2, 15)),
  ];

  const keys = groupConversationsByDay(conversations, NOW).map((item) => item.key);

  expect(keys).toEqual([
    'Today',
    'morning',
    'midnight',
    'Yesterday',
    'evening',
    'Past week',
    'monday',
  ]);
});

test('an update ahead of the device clock is listed under Today', () => {
  const [heading] = groupConversationsByDay([buildConversation('a', new Date(2027, 2, 21))], NOW);

  expect(heading.title).toBe('Today');
});

test('the latest queued rename is shown', () => {
  const edits = ['First', 'Second'].map((title) => ({
    type: 'renameConversation',
    conversationId: 'a',
    title,
  }));

  expect(applyConversationEdits([buildConversation('a')], edits)).toMatchObject([
    { title: 'Second' },
  ]);
});

test('a queued deletion hides the conversation', () => {
  const conversations = [buildConversation('a'), buildConversation('b')];
  const edits = [{ type: 'deleteConversation', conversationId: 'a' }];

  expect(applyConversationEdits(conversations, edits)).toMatchObject([{ id: 'b' }]);
});
