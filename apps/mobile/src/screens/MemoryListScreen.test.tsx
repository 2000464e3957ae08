import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createTestApp } from '../../test/createTestApp';
import { editQueueStore } from '../offline/editQueue';
import { MemoryListScreen } from './MemoryListScreen';

function createItem(text) {
  return { id: `id-${text}`, text, sourceConversationId: null, sourceConversationTitle: null };
}

/** Loads the items and then disconnects, so that every edit stays in the queue. */
async function renderOffline(...texts) {
  const app = await createTestApp();
  app.apiMock.onGet('/me').reply(200, { memoryEnabled: true });
  app.apiMock.onGet('/memories').reply(200, { items: texts.map(createItem), nextCursor: null });
  app.render(<MemoryListScreen />);
  await screen.findByRole('switch');
  await act(async () => app.services.network.setConnected(false));
  return app;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

function enterText(text) {
  fireEvent.changeText(screen.getByLabelText('What to remember'), text);
}

test('an added item appears at once', async () => {
  await renderOffline();

  await pressButton('Add an item');
  enterText('Prefers metric units');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Prefers metric units' })).toBeOnTheScreen();
});

test('an edited item changes at once', async () => {
  await renderOffline('Uses Python');

  await pressButton('Uses Python');
  enterText('Uses Go');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Uses Go' })).toBeOnTheScreen();
  expect(screen.queryByText('Uses Python')).not.toBeOnTheScreen();
});

test('closing the editor asks before discarding typed text', async () => {
  await renderOffline();
  await pressButton('Add to memory');
  enterText('Team of six');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Team of six')).toBeOnTheScreen();
});

test('deleting one item keeps the others', async () => {
  await renderOffline('First', 'Second');

  await pressButton('Delete “First”');
  await pressButton('Delete');

  expect(screen.queryByText('First')).not.toBeOnTheScreen();
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('"Clear all" is queued as the ids that the user saw', async () => {
  const app = await renderOffline('First', 'Second');

  await pressButton('Clear all');
  await pressButton('Clear memory');

  expect(app.stores.getStore(editQueueStore).getState().edits).toMatchObject([
    { type: 'deleteMemories', memoryIds: ['id-First', 'id-Second'] },
  ]);
});

test('the global switch changes at once', async () => {
  await renderOffline();

  await userEvent.press(screen.getByRole('switch', { name: /Use memory/ }));

  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('items of every page are listed', async () => {
  const app = await createTestApp();
  app.apiMock.onGet('/me').reply(200, { memoryEnabled: true });
  app.apiMock
    .onGet('/memories')
    .replyOnce(200, { items: [createItem('First')], nextCursor: 'next' });
  app.apiMock
    .onGet('/memories', { params: { cursor: 'next' } })
    .reply(200, { items: [createItem('Second')], nextCursor: null });

  app.render(<MemoryListScreen />);

  expect(await screen.findByText('2 items')).toBeOnTheScreen();
});
