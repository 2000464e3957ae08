import { screen } from '@testing-library/react-native';

import { CONVERSATION_ID, createPrompt, createReply } from '../../test/conversationFixtures';
import { pressButton, renderConversation } from '../../test/renderConversation';
import type { MergeJob } from '../api/schema';

const MERGE_JOB: MergeJob = {
  id: 'merge-1',
  conversationId: CONVERSATION_ID,
  sourceMessageIds: ['source', 'deleted-source'],
  excerpts: ['First excerpt', 'Second excerpt'],
  instructions: '',
  modelId: 'claude-sonnet',
  state: 'done',
  resultMessageId: 'merged',
};

async function renderMergedReply(content: string) {
  const messages = [
    createPrompt('prompt', null),
    createReply('source', 'prompt', { content: 'The whole source message' }),
    createReply('merged', 'prompt', { branchId: 'merge', content }),
  ];
  await renderConversation(messages, { page: { mergeJobs: [MERGE_JOB] } });
}

test('opens the source message of a citation', async () => {
  await renderMergedReply('Claim.[^1]');

  await pressButton(/^Citation 1/);

  expect(await screen.findByText('The whole source message')).toBeOnTheScreen();
});

test('shows the excerpt of a citation whose source was deleted', async () => {
  await renderMergedReply('Claim.[^2]');

  await pressButton(/^Citation 2/);

  expect(await screen.findByText('Second excerpt')).toBeOnTheScreen();
});

test('drops citations that name no excerpt', async () => {
  await renderMergedReply('Claim.[^0][^3]');

  expect(await screen.findByText('Claim.')).toBeOnTheScreen();
});
