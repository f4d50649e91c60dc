import { randomUUID } from 'node:crypto';
import { createLimitRequest, requestLimit } from '@corporate-card/test/support/card-requests';
import { openEventStream } from '@corporate-card/test/support/event-stream';
import { createTestAccount } from '@corporate-card/test/support/ledger';
import { registerTestPushToken } from '@corporate-card/test/support/push/push-tokens';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';

const server = useTestServer();

function listRequestPushes(user) {
  return server.pushSender.listPushes(user.id).filter((push) => push.kind === 'requests');
}

test('the admin gets a push that opens the new request', async () => {
  const { admin, holder, card } = await createTestAccount(server, {
    label: 'Travel',
    monthlyLimitMinor: 500_00,
  });
  await registerTestPushToken(admin);

  const { body: request } = await requestLimit(holder, card, {
    requestedLimitMinor: 800_00,
    reason: 'Hotel in Oslo',
  });
  await server.runJobs();

  expect(listRequestPushes(admin)).toMatchObject([
    {
      title: 'Lena Brandt requests a higher limit',
      body: 'Travel: €800\nHotel in Oslo',
      data: { target: { type: 'request', requestId: request.id } },
    },
  ]);
});

test('the admin gets one push for concurrent and repeated calls with one id', async () => {
  const { admin, holder, card } = await createTestAccount(server);
  await registerTestPushToken(admin);
  const id = randomUUID();

  await Promise.all([requestLimit(holder, card, { id }), requestLimit(holder, card, { id })]);
  await requestLimit(holder, card, { id });
  await server.runJobs();

  expect(listRequestPushes(admin)).toHaveLength(1);
});

test.each([
  {
    action: 'approve',
    body: { duration: 'this_month' },
    title: 'Higher limit approved',
    text: 'Travel: €800 for this month',
  },
  {
    action: 'reject',
    body: { note: 'Use the hotel invoice' },
    title: 'Higher limit rejected',
    text: 'Travel: €800\nUse the hotel invoice',
  },
])('the holder gets the push "$title"', async ({ action, body, title, text }) => {
  const { admin, holder, path } = await createLimitRequest(server, {
    label: 'Travel',
    monthlyLimitMinor: 500_00,
    requestedLimitMinor: 800_00,
  });
  await registerTestPushToken(holder);

  await admin.post(`${path}/${action}`, body);
  await server.runJobs();

  expect(listRequestPushes(holder)).toMatchObject([{ title, body: text }]);
});

test("an approval invalidates the holder's requests", async () => {
  const { admin, holder, path } = await createLimitRequest(server);
  await server.context.liveEvents.flush();
  const stream = await openEventStream(server, holder);

  await admin.post(`${path}/approve`, { duration: 'this_month' });

  expect(await stream.waitForEvent(({ topic }) => topic === 'requests')).toMatchObject({
    type: 'invalidation',
  });
});

test('an approval sends the holder the card with its new limit', async () => {
  const { admin, holder, card, path } = await createLimitRequest(server, {
    monthlyLimitMinor: 500_00,
    requestedLimitMinor: 800_00,
  });
  const stream = await openEventStream(server, holder);

  await admin.post(`${path}/approve`, { duration: 'this_month' });

  const event = await stream.waitForEvent((event) => event.card?.effectiveLimitMinor === 800_00);
  expect(event).toMatchObject({ type: 'card', card: { id: card.id } });
});
