import { QueryClient } from '@tanstack/react-query';

import { createConversation } from '../../test/conversationFixtures';
import { queryKeys } from '../api/queryKeys';
import { setSnapshot } from './conversationQuery';
import { updateConversationList } from './updateConversationList';

jest.useFakeTimers();

const LISTED_TIME = '2027-01-01T00:00:00Z';
const LATER_TIME = '2027-01-02T00:00:00Z';

function getPagesAfterUpdate(changes) {
  const queryClient = new QueryClient();
  const pages = ['recent', 'old'].map((id) => ({
    items: [createConversation({ id, updatedAt: LISTED_TIME })],
  }));
  queryClient.setQueryData(queryKeys.allConversations, { pages });
  setSnapshot(queryClient, {
    conversation: createConversation({ updatedAt: LISTED_TIME, ...changes }),
  });

  updateConversationList(queryClient, changes.id);

  return queryClient.getQueryData(queryKeys.allConversations).pages.map(({ items }) => items);
}

test('an updated chat moves from its page to the top', () => {
  const pages = getPagesAfterUpdate({ id: 'old', updatedAt: LATER_TIME });

  expect(pages).toMatchObject([[{ id: 'old' }, { id: 'recent' }], []]);
});

test('a new chat is added at the top', () => {
  const pages = getPagesAfterUpdate({ id: 'new' });

  expect(pages).toMatchObject([[{ id: 'new' }, { id: 'recent' }], [{ id: 'old' }]]);
});

test('a chat with the same update time changes on its own page', () => {
  const pages = getPagesAfterUpdate({ id: 'old', preview: 'Another branch' });

  expect(pages).toMatchObject([[{ id: 'recent' }], [{ id: 'old', preview: 'Another branch' }]]);
});
