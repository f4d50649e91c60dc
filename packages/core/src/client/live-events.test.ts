import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { subscribeToLiveEvents } from './live-events.ts';

const READY_EVENT = 'event: ready\ndata: {"type":"ready"}\n\n';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** `respond` may return a response instead of the open stream. */
async function startSubscription({ respond = () => undefined } = {}) {
  const connections = [];
  const fetch = vi.fn(async (_url, { headers, signal }) => {
    const body = new ReadableStream({
      start(controller) {
        connections.push(controller);
        signal.addEventListener('abort', () => controller.error(signal.reason));
      },
    });
    return respond(headers) ?? { ok: true, status: 200, body };
  });
  const callbacks = { onEvent: vi.fn(), onConnectFailure: vi.fn() };
  const accessTokens = { getAccessToken: async () => 'expired', renewAccessToken: async () => 'renewed' };
  const stop = subscribeToLiveEvents({ baseUrl: 'http://api.invalid', fetch, accessTokens, ...callbacks });
  onTestFinished(stop);
  await vi.advanceTimersByTimeAsync(0);

  async function sendChunk(chunk) {
    connections.at(-1).enqueue(Buffer.from(chunk));
    await vi.advanceTimersByTimeAsync(0);
  }
  return { ...callbacks, fetch, stop, sendChunk, closeConnection: () => connections.at(-1).close() };
}

function failWithoutResponse() {
  throw new TypeError('fetch failed');
}

test('delivers an event that is split inside a character', async () => {
  const { sendChunk, onEvent } = await startSubscription();
  const event = { type: 'transaction', transaction: { merchantName: 'Büro' } };
  const bytes = Buffer.from(`event: transaction\ndata: ${JSON.stringify(event)}\n\n`);
  const splitIndex = bytes.indexOf('ü') + 1;

  await sendChunk(bytes.subarray(0, splitIndex));
  await sendChunk(bytes.subarray(splitIndex));

  expect(onEvent.mock.calls).toEqual([[event]]);
});

test('reconnects without reporting a failure when the server closes a working stream', async () => {
  const { sendChunk, closeConnection, fetch, onConnectFailure } = await startSubscription();
  await sendChunk(READY_EVENT);

  closeConnection();
  await vi.advanceTimersByTimeAsync(500);

  expect(fetch).toHaveBeenCalledTimes(2);
  expect(onConnectFailure).not.toHaveBeenCalled();
});

test('replaces a connection that was silent for 75 seconds', async () => {
  const { sendChunk, fetch } = await startSubscription();
  await sendChunk(READY_EVENT);

  await vi.advanceTimersByTimeAsync(75_500);

  expect(fetch).toHaveBeenCalledTimes(2);
});

test('keeps a connection that sends heartbeats', async () => {
  const { sendChunk, fetch } = await startSubscription();
  await sendChunk(READY_EVENT);

  await vi.advanceTimersByTimeAsync(60_000);
  await sendChunk(': heartbeat\n\n');
  await vi.advanceTimersByTimeAsync(60_000);

  expect(fetch).toHaveBeenCalledTimes(1);
});

test('reports a failure when no event arrives within 10 seconds', async () => {
  const { onConnectFailure } = await startSubscription();

  await vi.advanceTimersByTimeAsync(10_000);

  expect(onConnectFailure).toHaveBeenCalledTimes(1);
});

test('backs off to between 4 and 8 attempts a minute', async () => {
  const { fetch } = await startSubscription({ respond: failWithoutResponse });
  await vi.advanceTimersByTimeAsync(60_000);
  fetch.mockClear();

  await vi.advanceTimersByTimeAsync(60_000);

  expect(fetch.mock.calls.length).toBeGreaterThanOrEqual(4);
  expect(fetch.mock.calls.length).toBeLessThanOrEqual(8);
});

test('renews a rejected access token', async () => {
  const rejection = { ok: false, status: 401, json: async () => ({ code: 'unauthenticated', message: '' }) };
  const { sendChunk, onEvent } = await startSubscription({
    respond: (headers) => (headers.Authorization === 'Bearer expired' ? rejection : undefined),
  });

  await sendChunk(READY_EVENT);

  expect(onEvent).toHaveBeenCalledWith({ type: 'ready' });
});

test('does not reconnect after it was stopped', async () => {
  const { stop, fetch } = await startSubscription();

  stop();
  await vi.advanceTimersByTimeAsync(60_000);

  expect(fetch).toHaveBeenCalledTimes(1);
});
