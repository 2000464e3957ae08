import { createFakeNativeServices } from '../../test/createFakeNativeServices';
import { createAccountStorage } from './accountStorage';
import { createAccountQueryClient } from './queryClient';

jest.useFakeTimers();

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
let storage;

beforeEach(() => {
  storage = createAccountStorage(createFakeNativeServices().keyValueStorage, 'user-1');
});

async function launchAndFetch(name, serverData, meta = { isPersisted: true }) {
  const queryClient = createAccountQueryClient(storage);
  const data = await queryClient.fetchQuery({ queryKey: [name], queryFn: () => serverData, meta });
  await jest.advanceTimersByTimeAsync(1000);
  return { queryClient, data };
}

test('a 3 MB chat in a 50 MB cache opens a week later', async () => {
  const chat = 'x'.repeat(3_000_000);
  for (let index = 0; index < 17; index += 1) {
    await launchAndFetch(`chat-${index}`, chat);
  }
  jest.setSystemTime(Date.now() + WEEK_MS);

  const { data } = await launchAndFetch('chat-3', 'from the server');

  expect(data).toHaveLength(3_000_000);
});

test('a restored query is refreshed from the server', async () => {
  await launchAndFetch('chat', 'old');

  const { queryClient } = await launchAndFetch('chat', 'new');

  expect(queryClient.getQueryData(['chat'])).toBe('new');
});

test('a direct change to the cache is persisted', async () => {
  const { queryClient } = await launchAndFetch('chat', 'fetched');

  queryClient.setQueryData(['chat'], 'streamed');
  await jest.advanceTimersByTimeAsync(1000);

  expect((await launchAndFetch('chat', 'from the server')).data).toBe('streamed');
});

test('a query is not persisted by default', async () => {
  await launchAndFetch('search', 'old', {});

  expect((await launchAndFetch('search', 'new')).data).toBe('new');
});

test('removing a query drops its pending write', async () => {
  const { queryClient } = await launchAndFetch('chat', 'fetched');
  queryClient.setQueryData(['chat'], 'streamed');
  await jest.advanceTimersByTimeAsync(1);

  queryClient.removeQueries({ queryKey: ['chat'] });
  await jest.advanceTimersByTimeAsync(1000);

  expect((await launchAndFetch('chat', 'from the server')).data).toBe('fetched');
});
