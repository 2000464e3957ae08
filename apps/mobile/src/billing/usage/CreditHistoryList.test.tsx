import { screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test/createTestApp';
import type { CreditHistoryEntry, CreditUsage } from '../../api/schema';
import { CreditHistoryList } from './CreditHistoryList';

const USAGE: CreditUsage = {
  kind: 'merge',
  modelLabel: 'GPT',
  conversationId: 'chat',
  conversationTitle: 'Database for orders',
  messageId: 'reply',
};

function createEntry(id: string, overrides: Partial<CreditHistoryEntry> = {}): CreditHistoryEntry {
  return { id, delta: -1200, createdAt: '2020-03-05T12:00:00', usage: USAGE, ...overrides };
}

async function renderHistory(items: CreditHistoryEntry[]) {
  const app = await createTestApp();
  app.apiMock.onGet('/credits/history').reply(200, { items, nextCursor: null });
  app.render(<CreditHistoryList />);
}

test('a charge links to its chat and shows the task, model and amount', async () => {
  await renderHistory([createEntry('1')]);

  const row = await screen.findByRole('button', { name: /Database for orders/ });

  expect(row).toHaveTextContent(/Merge · GPT−1,200/);
});

test('a charge in a deleted chat is not a link', async () => {
  const usage = { ...USAGE, conversationId: null, conversationTitle: null, messageId: null };
  await renderHistory([createEntry('1', { usage })]);

  await screen.findByText('Deleted chat');

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

test('a refunded pack says why its credits were removed', async () => {
  await renderHistory([createEntry('1', { delta: -2500, usage: null })]);

  expect(await screen.findByText('Refunded by the store')).toBeOnTheScreen();
});

test('each day has one heading', async () => {
  await renderHistory([
    createEntry('1'),
    createEntry('2'),
    createEntry('3', { createdAt: '2020-03-04T23:59:00' }),
  ]);

  expect(await screen.findAllByRole('heading', { name: /2020/ })).toHaveLength(2);
});

test('the end of the list loads the next page', async () => {
  const app = await createTestApp();
  app.apiMock
    .onGet('/credits/history', { params: { cursor: null } })
    .reply(200, { items: [createEntry('1')], nextCursor: 'older' })
    .onGet('/credits/history', { params: { cursor: 'older' } })
    .reply(200, { items: [createEntry('2', { delta: 2500, usage: null })], nextCursor: null });

  app.render(<CreditHistoryList />);

  expect(await screen.findByText('+2,500')).toBeOnTheScreen();
});

test('an empty history says what will appear', async () => {
  await renderHistory([]);

  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});
