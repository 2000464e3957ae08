import { QueryClient } from '@tanstack/react-query';

import { createConversation } from '../../test/conversationFixtures';
import { queryKeys } from '../api/queryKeys';
import { setSnapshot } from './conversationQuery';
import { updateConversationList } from './updateConversationList';

jest.useFakeTimers();

function getPageIdsAfterUpdate(conversationId) {
  const queryClient = new QueryClient();
  const pages = ['recent', 'old'].map((id) => ({ items: [createConversation({ id })] }));
  queryClient.setQueryData(queryKeys.allConversations, { pages });
  setSnapshot(queryClient, { conversation: createConversation({ id: conversationId }) });

  updateConversationList(queryClient, conversationId);

  const list = queryClient.getQueryData(queryKeys.allConversations);
  return list.pages.map(({ items }) => items.map(({ id }) => id));
}

test('an updated chat moves from its page to the top', () => {
  expect(getPageIdsAfterUpdate('old')).toEqual([['old', 'recent'], []]);
});

test('a new chat is added at the top', () => {
  expect(getPageIdsAfterUpdate('new')).toEqual([['new', 'recent'], ['old']]);
});
