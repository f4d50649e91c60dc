import { generateKeyPairSync, verify } from 'node:crypto';
import { startMockApns } from '@corporate-card/test/support/push/mock-servers';
import { PUSH_MESSAGE } from '@corporate-card/test/support/push/push-message';
import { expect, onTestFinished, test } from 'vitest';
import { createApnsSender } from './apns-sender.ts';

const signingKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

async function sendToMock(response?) {
  const { endpoint, requests } = await startMockApns(response);
  const sender = createApnsSender({
    bundleId: 'com.example.card',
    teamId: 'TEAM123456',
    keyId: 'KEY1234567',
    privateKey: signingKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    endpoint,
  });
  onTestFinished(() => sender.close());
  const result = await sender.sendPush(
    { platform: 'ios', token: 'a1b2', environment: 'production' },
    PUSH_MESSAGE,
  );
  return { result, request: requests[0] };
}

test('posts an alert for the bundle id to the device token', async () => {
  const { request } = await sendToMock();

  expect(request.path).toBe('/3/device/a1b2');
  expect(request.headers).toMatchObject({
    'apns-topic': 'com.example.card',
    'apns-push-type': 'alert',
    'apns-collapse-id': PUSH_MESSAGE.id,
  });
});

test('puts the data in the body key that expo-notifications reads', async () => {
  const { request } = await sendToMock();

  expect(request.body).toEqual({
    aps: {
      alert: { title: PUSH_MESSAGE.title, body: PUSH_MESSAGE.body },
      sound: 'default',
      category: 'addReceipt',
      'thread-id': 'payments',
    },
    body: PUSH_MESSAGE.data,
  });
});

test('authenticates with an ES256 provider token', async () => {
  const { request } = await sendToMock();

  const [header, claims, signature] = request.headers.authorization.replace('bearer ', '').split('.');
  const key = { key: signingKeys.publicKey, dsaEncoding: 'ieee-p1363' };
  expect(JSON.parse(Buffer.from(header, 'base64url'))).toMatchObject({ alg: 'ES256', kid: 'KEY1234567' });
  expect(JSON.parse(Buffer.from(claims, 'base64url'))).toMatchObject({ iss: 'TEAM123456' });
  expect(verify('sha256', Buffer.from(`${header}.${claims}`), key, Buffer.from(signature, 'base64url'))).toBe(
    true,
  );
});

test('reports status 200 as sent', async () => {
  const { result } = await sendToMock();

  expect(result).toEqual({ status: 'sent' });
});

test('reports status 410 as an unregistered token', async () => {
  const { result } = await sendToMock({ status: 410, body: { reason: 'Unregistered' } });

  expect(result).toEqual({ status: 'unregistered' });
});

test('reports BadDeviceToken as a rejection', async () => {
  const { result } = await sendToMock({ status: 400, body: { reason: 'BadDeviceToken' } });

  expect(result).toEqual({ status: 'rejected', reason: 'BadDeviceToken' });
});

test.each([
  { status: 403, reason: 'ExpiredProviderToken' },
  { status: 429, reason: 'TooManyRequests' },
  { status: 500, reason: 'InternalServerError' },
  { status: 503, reason: 'ServiceUnavailable' },
])('throws on $status $reason, so that the job retries', async ({ status, reason }) => {
  await expect(sendToMock({ status, body: { reason } })).rejects.toThrow('APNs request failed');
});
