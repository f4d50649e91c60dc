import { startMockFcm } from '@corporate-card/test/support/push/mock-servers';
import { PUSH_MESSAGE } from '@corporate-card/test/support/push/push-message';
import { expect, test } from 'vitest';
import { createFcmSender } from './fcm-sender.ts';

async function sendToMock(response?) {
  const { baseUrl, requests } = await startMockFcm(response);
  const sender = createFcmSender({ projectId: 'card', getAccessToken: async () => 'oauth-token', baseUrl });
  const result = await sender.sendPush({ platform: 'android', token: 'a1:b2' }, PUSH_MESSAGE);
  return { result, request: requests[0] };
}

function createErrorResponse(status, errorCode) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { status, body: { error: { code: status, message: 'Request failed', details } } };
}

test('posts to the project with the access token', async () => {
  const { request } = await sendToMock();

  expect(request.path).toBe('/v1/projects/card/messages:send');
  expect(request.headers.authorization).toBe('Bearer oauth-token');
});

test('sends a data message with the keys that expo-notifications reads', async () => {
  const { request } = await sendToMock();

  expect(request.body.message).toEqual({
    token: 'a1:b2',
    android: { priority: 'HIGH' },
    data: {
      tag: PUSH_MESSAGE.id,
      channelId: 'payments',
      title: PUSH_MESSAGE.title,
      message: PUSH_MESSAGE.body,
      categoryId: 'addReceipt',
      body: JSON.stringify(PUSH_MESSAGE.data),
    },
  });
});

test('reports status 200 as sent', async () => {
  const { result } = await sendToMock();

  expect(result).toEqual({ status: 'sent' });
});

test('reports UNREGISTERED as an unregistered token', async () => {
  const { result } = await sendToMock(createErrorResponse(404, 'UNREGISTERED'));

  expect(result).toEqual({ status: 'unregistered' });
});

test.each([
  { status: 400, errorCode: 'INVALID_ARGUMENT' },
  { status: 403, errorCode: 'SENDER_ID_MISMATCH' },
])('reports $errorCode as a rejection', async ({ status, errorCode }) => {
  const { result } = await sendToMock(createErrorResponse(status, errorCode));

  expect(result).toEqual({ status: 'rejected', reason: errorCode });
});

test.each([
  createErrorResponse(429, 'QUOTA_EXCEEDED'),
  createErrorResponse(503, 'UNAVAILABLE'),
  { status: 404, body: { error: { message: 'Unknown project' } } },
  { status: 502, body: '<html>Bad Gateway</html>' },
])('throws on status $status without UNREGISTERED, so that the job retries', async (response) => {
  await expect(sendToMock(response)).rejects.toThrow(`FCM request failed with status ${response.status}`);
});
