import { afterAll, expect, test } from 'vitest';
import { FakePushSender } from './fake-push-sender.ts';
import { startPushRelay } from './push-relay.ts';

const PREVIEW_ORIGIN = 'http://localhost:4002';

const pushSender = new FakePushSender();
const relay = await startPushRelay(pushSender, [PREVIEW_ORIGIN]);

afterAll(() => relay.close());

test('streams only the pushes of the requested token', async () => {
  const response = await fetch(`${relay.url}/own-token`, { headers: { origin: PREVIEW_ORIGIN } });

  await pushSender.sendPush({ platform: 'ios', token: 'other-token' }, { title: 'Other device' });
  await pushSender.sendPush({ platform: 'ios', token: 'own-token' }, { title: 'Own device' });

  const { value } = await response.body.pipeThrough(new TextDecoderStream()).getReader().read();
  expect(value).toBe('data: {"title":"Own device","platform":"ios","token":"own-token"}\n\n');
});

test('rejects a request from another origin', async () => {
  const response = await fetch(`${relay.url}/own-token`, { headers: { origin: 'https://other.example' } });

  expect(response.status).toBe(403);
});
