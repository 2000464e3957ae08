import { applyMemoryEdit } from './memoryItems';

const ITEMS = [
  { id: 'first', sourceConversationId: 'orders', sourceConversationTitle: 'Orders' },
  { id: 'second', sourceConversationId: 'trip', sourceConversationTitle: 'Trip' },
];

test('a renamed chat shows its new title on its items', () => {
  const edit = { type: 'renameConversation', conversationId: 'orders', title: 'Shop' };

  const items = applyMemoryEdit(ITEMS, edit);

  expect(items.map((item) => item.sourceConversationTitle)).toEqual(['Shop', 'Trip']);
});

test('a deleted chat leaves its items without a link', () => {
  const items = applyMemoryEdit(ITEMS, { type: 'deleteConversation', conversationId: 'orders' });

  expect(items.map((item) => item.sourceConversationId)).toEqual([null, 'trip']);
});
