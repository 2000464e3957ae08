import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import {
  CONVERSATION_ID,
  createMessagePage,
  createPrompt,
  createReply,
} from '../../../test/conversationFixtures';
import { queryKeys } from '../../api/queryKeys';
import { setSnapshot } from '../conversationQuery';
import { mergeMessagePage } from '../conversationSnapshot';
import { storeReplyEvent } from './replyCache';

jest.useFakeTimers();

const ANSWERS = ['first', 'second'].map((id) =>
  createReply(id, 'prompt', { branchId: id, compareGroupId: 'group', status: 'streaming' }),
);

/** Returns the state of the conversation's query after a `done` event for each of `answers`. */
function finishAnswers(answers) {
  const queryClient = new QueryClient();
  const cache = { queryClient, liveReplies: createStore(() => ({})) };
  const page = createMessagePage([createPrompt('prompt', null), ...ANSWERS]);
  setSnapshot(queryClient, mergeMessagePage(undefined, page));
  for (const answer of answers) {
    const message = { ...answer, status: 'complete', revision: answer.revision + 1 };
    storeReplyEvent(cache, CONVERSATION_ID, { type: 'done', messageId: answer.id, message });
  }
  jest.advanceTimersByTime(0);
  return queryClient.getQueryState(queryKeys.conversation(CONVERSATION_ID));
}

test('a conversation is not refetched while its comparison still runs', () => {
  expect(finishAnswers(ANSWERS.slice(0, 1)).isInvalidated).toBe(false);
});

test('a conversation is refetched after the last answer of its comparison', () => {
  expect(finishAnswers(ANSWERS).isInvalidated).toBe(true);
});
