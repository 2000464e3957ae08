import { isCancel } from 'axios';

import { installFakeEventStreams } from '../../test/fakeEventStreams';
import { createApiClient } from './apiClient';
import { readEventStream } from './eventStream';

async function openStream(config = {}) {
  const streams = installFakeEventStreams();
  const apiClient = createApiClient({ apiUrl: 'http://127.0.0.1', sessionToken: 'token' });
  const handlers = { onOpen: jest.fn(), onEvent: jest.fn() };
  const outcome = readEventStream(apiClient, { url: '/events', ...config }, handlers).catch(
    (error) => error,
  );
  return { ...handlers, outcome, request: await streams.takeRequest() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends the session token and the JSON body', async () => {
  const { request } = await openStream({ method: 'post', data: { content: 'Hello' } });

  expect(request).toMatchObject({
    method: 'POST',
    url: 'http://127.0.0.1/events',
    headers: { Authorization: 'Bearer token', 'Content-Type': 'application/json' },
    body: { content: 'Hello' },
  });
});

test('delivers an event that is split across chunks once', async () => {
  const { request, onEvent } = await openStream();

  await request.emitText('event: token\r\nda');
  await request.emitText('ta: 你好\r\n\r\n');
  await request.endResponse();

  expect(onEvent.mock.calls).toEqual([[{ event: 'token', data: '你好' }]]);
});

test('reports the connection as open on its first ping', async () => {
  const { request, onOpen } = await openStream();

  await request.emitText(': ping\n\n');
  await request.emitText(': ping\n\n');

  expect(onOpen).toHaveBeenCalledTimes(1);
});

test('rejects with the error code of a refused request', async () => {
  const { request, outcome } = await openStream();

  await request.refuseRequest(402, 'insufficient_credits');

  expect(await outcome).toMatchObject({ code: 'insufficient_credits', status: 402 });
});

test('treats a silent connection as lost', async () => {
  const { request, outcome } = await openStream();

  jest.advanceTimersByTime(30_000);

  expect(await outcome).toMatchObject({ code: 'network_error' });
  expect(request.isAborted).toBe(true);
});

test('stays open for minutes while pings arrive', async () => {
  const { request } = await openStream();

  for (let pingCount = 0; pingCount < 12; pingCount += 1) {
    jest.advanceTimersByTime(15_000);
    await request.emitText(': ping\n\n');
  }

  expect(request.isAborted).toBe(false);
});

test('closes the connection when its signal aborts', async () => {
  const controller = new AbortController();
  const { request, outcome } = await openStream({ signal: controller.signal });

  controller.abort();

  expect(isCancel(await outcome)).toBe(true);
  expect(request.isAborted).toBe(true);
});
