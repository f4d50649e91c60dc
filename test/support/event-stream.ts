import { EventSourceParserStream } from 'eventsource-parser/stream';
import { expect, onTestFinished, vi } from 'vitest';

const WAIT_OPTIONS = { timeout: 20_000, interval: 10 };

/** Connects to GET /events for the current test and waits for `ready`. */
export async function openEventStream(
  { apiUrl }: { apiUrl: string },
  { accessToken }: { accessToken: string },
) {
  const controller = new AbortController();
  onTestFinished(() => controller.abort());
  const response = await fetch(`${apiUrl}/events`, {
    headers: { authorization: `Bearer ${accessToken}` },
    signal: controller.signal,
  });
  expect(response.status).toBe(200);

  const events = [];
  const closed = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .pipeTo(new WritableStream({ write: (message) => void events.push(JSON.parse(message.data)) }))
    .catch((error) => error);

  /** Returns the first event that `isExpected` accepts. */
  function waitForEvent(isExpected) {
    return vi.waitUntil(() => events.find(isExpected), WAIT_OPTIONS);
  }

  await waitForEvent((event) => event.type === 'ready');
  return { events, waitForEvent, closed };
}
