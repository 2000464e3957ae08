import { screen, userEvent } from '@testing-library/react-native';

import { CONVERSATION_ID, createReply } from '../../test/conversationFixtures';
import { createTestApp } from '../../test/createTestApp';
import { editQueueStore } from '../offline/editQueue';
import { SaveToMemorySheet } from './SaveToMemorySheet';

async function saveReply(content) {
  const app = await createTestApp();
  app.apiMock.onGet('/me').reply(200, { memoryEnabled: true });
  const message = createReply('reply', null, { content });
  app.render(
    <SaveToMemorySheet message={message} conversationTitle="Orders" onClose={jest.fn()} />,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  return app.stores.getStore(editQueueStore);
}

test('a reply is saved as plain text with its source chat', async () => {
  const queue = await saveReply('**Use Postgres.**[^1]');

  await screen.findByText('Saved to memory');
  expect(queue.getState().edits[0]).toMatchObject({
    text: 'Use Postgres.',
    sourceConversationId: CONVERSATION_ID,
  });
});

test('a long reply stays whole until the user shortens it', async () => {
  const queue = await saveReply('a'.repeat(600));

  expect(await screen.findByText('Shorten this to 500 characters')).toBeOnTheScreen();
  expect(screen.getByText('600 / 500')).toBeOnTheScreen();
  expect(queue.getState().edits).toHaveLength(0);
});

test('one press shortens a long reply to the limit', async () => {
  await saveReply('🍵'.repeat(600));

  await userEvent.press(screen.getByRole('button', { name: 'Keep the first 500 characters' }));

  expect(screen.getByLabelText('What to remember')).toHaveDisplayValue('🍵'.repeat(500));
});
