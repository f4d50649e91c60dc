import {
  createTestCard,
  createTestCompany,
  createTestPurchase,
  listCardTransactions,
} from '@corporate-card/test/support/fixtures';
import { useTestServer } from '@corporate-card/test/support/server';
import { advanceClock, signInUser } from '@corporate-card/test/support/sign-in';
import { beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS } from '../../durations.ts';
import { sendMissingReceiptReminders } from './missing-receipts.ts';
import { notifyUser } from './notify-user.ts';

const server = useTestServer();
let company;
let holder;
let card;

async function setUpHolder(companyOptions = {}) {
  company = await createTestCompany(server, companyOptions);
  holder = company.holder;
  card = await createTestCard(company, { monthlyLimitMinor: 500_00 });
  await server.runJobs();
  await holder.put('/devices/push-token', { platform: 'ios', token: holder.id });
}

beforeEach(async () => {
  server.clock.set('2027-01-12T22:00:00+01:00');
  await setUpHolder();
});

function authorizePayment(amountMinor = 42_50) {
  return server.issuer.simulateAuthorization(card, { amountMinor, merchantName: 'Trattoria Sole' });
}

async function deliverPushes() {
  await server.runJobs();
  return server.pushSender.listPushes(holder.id);
}

describe('transactions', () => {
  test('announces an authorization with its transaction and the "Add receipt" action', async () => {
    await authorizePayment();

    const [transaction] = await listCardTransactions(company, card);
    expect(await deliverPushes()).toMatchObject([
      {
        title: '€42.50 at Trattoria Sole',
        body: `Paid with your card •••• ${card.last4}.`,
        categoryId: 'addReceipt',
        data: { userId: holder.id, target: { type: 'transaction', transactionId: transaction.id } },
      },
    ]);
  });

  test("writes in the holder's language", async () => {
    await holder.patch('/me', { locale: 'de' });

    await authorizePayment();

    expect(await deliverPushes()).toMatchObject([{ title: '42,50\u00a0€ bei Trattoria Sole' }]);
  });

  test('announces a decline with its reason and without an action', async () => {
    await authorizePayment(600_00);

    const [push] = await deliverPushes();
    expect(push.title).toBe('Declined: €600.00 at Trattoria Sole');
    expect(push.body).toContain('monthly limit');
    expect(push.categoryId).toBeUndefined();
  });

  test('announces a declined increment with the additional amount', async () => {
    const { issuerRef } = await authorizePayment(400_00);
    await server.runJobs();

    await server.issuer.simulateIncrement(issuerRef, { amountMinor: 200_00 });

    expect((await deliverPushes())[0]).toMatchObject({
      kind: 'declines',
      title: 'Declined: €200.00 at Trattoria Sole',
    });
  });

  test('does not announce the capture of an announced authorization', async () => {
    await createTestPurchase(company, card);

    expect(await deliverPushes()).toHaveLength(1);
  });

  test('announces a capture without an authorization', async () => {
    await server.issuer.simulateForcedCapture(card, { amountMinor: 9_00, merchantName: 'Toll Road' });

    expect(await deliverPushes()).toMatchObject([{ title: '€9.00 at Toll Road' }]);
  });

  test('announces a refund', async () => {
    await server.issuer.simulateRefund(card, { amountMinor: 30_00, merchantName: 'Büro Meister' });

    expect(await deliverPushes()).toMatchObject([{ title: '€30.00 back from Büro Meister' }]);
  });

  test('sends only the kinds that are turned on', async () => {
    await holder.patch('/me', { notificationSettings: { payments: false } });

    await authorizePayment(10_00);
    await authorizePayment(600_00);

    expect(await deliverPushes()).toMatchObject([{ kind: 'declines' }]);
  });
});

describe('cards', () => {
  test('announces a card that an admin issued', async () => {
    const { id } = await createTestCard(company);

    expect(await deliverPushes()).toMatchObject([
      { kind: 'cards', title: 'You have a new card', data: { target: { type: 'card', cardId: id } } },
    ]);
  });

  test('announces a lock by an admin', async () => {
    await company.admin.post(`/cards/${card.id}/lock`);

    expect(await deliverPushes()).toMatchObject([{ title: 'Your card was locked' }]);
  });

  test("does not announce the holder's own lock", async () => {
    await holder.post(`/cards/${card.id}/lock`);

    expect(await deliverPushes()).toEqual([]);
  });

  test('announces a shipment once', async () => {
    const physicalCard = await createTestCard(company, { type: 'physical' });
    await server.runJobs();

    await server.issuer.simulateShipment(physicalCard, 'shipped');
    await server.issuer.simulateShipment(physicalCard, 'shipped');

    expect(await deliverPushes()).toMatchObject([
      { title: 'Your card is on its way' },
      { title: 'You have a new card' },
    ]);
  });
});

describe('delivery', () => {
  async function signInAndroidPhone() {
    const phone = await signInUser(server, holder);
    await phone.put('/devices/push-token', { platform: 'android', token: `android-${holder.id}` });
    return phone;
  }

  async function deliverAndListPlatforms() {
    return (await deliverPushes()).map((push) => push.platform).toSorted();
  }

  test('sends to each device of the holder', async () => {
    await signInAndroidPhone();

    await authorizePayment();

    expect(await deliverAndListPlatforms()).toEqual(['android', 'ios']);
  });

  test('does not deliver a queued push to a device that has signed out', async () => {
    const { refreshToken } = await signInAndroidPhone();
    await authorizePayment();
    server.pushSender.isAvailable = false;
    await server.runJobs();

    await server.anonymous.post('/auth/logout', { refreshToken });
    server.pushSender.isAvailable = true;

    expect(await deliverAndListPlatforms()).toEqual(['ios']);
  });

  test('does not send to an expired session', async () => {
    await signInAndroidPhone();
    advanceClock(server, 30 * DAY_MS);

    await authorizePayment();

    expect(await deliverAndListPlatforms()).toEqual(['ios']);
  });

  test('does not send to a deleted token', async () => {
    await holder.delete('/devices/push-token');

    await authorizePayment();

    expect(await deliverPushes()).toEqual([]);
  });

  test('does not send to a phone after another user has registered its token', async () => {
    await company.admin.put('/devices/push-token', { platform: 'ios', token: holder.id });

    await authorizePayment();

    expect(await deliverPushes()).toEqual([]);
  });

  test('sends only to the latest token of a session', async () => {
    await holder.put('/devices/push-token', { platform: 'ios', token: `new-${holder.id}` });

    await authorizePayment();

    expect(await deliverPushes()).toMatchObject([{ token: `new-${holder.id}` }]);
  });

  test('retries after an outage of the push service', async () => {
    server.pushSender.isAvailable = false;
    await authorizePayment();
    expect(await deliverPushes()).toEqual([]);

    server.pushSender.isAvailable = true;

    expect(await deliverPushes()).toHaveLength(1);
  });

  test('deletes a token that the push service reports as unregistered', async () => {
    server.pushSender.unregisteredTokens.add(holder.id);

    await authorizePayment();
    await server.runJobs();

    const tokens = server.context.database
      .selectFrom('pushTokens')
      .selectAll()
      .where('token', '=', holder.id);
    expect(await tokens.execute()).toEqual([]);
  });

  test('shortens long texts to fit the payload limit', async () => {
    const text = '🧾'.repeat(5_000);

    await notifyUser(server.context.database, {
      userId: holder.id,
      kind: 'receipts',
      target: { type: 'inbox' },
      getText: () => ({ title: text, body: text }),
    });

    const [push] = await deliverPushes();
    expect(push.body).toMatch(/^🧾+…$/u);
    expect(Buffer.byteLength(JSON.stringify(push))).toBeLessThan(4096);
  });
});

describe('missing receipts', () => {
  async function deliverRemindersAt(time) {
    server.clock.set(time);
    return (await deliverPushes()).filter((push) => push.kind === 'receipts');
  }

  test('reminds with the number of missing receipts', async () => {
    await createTestPurchase(company, card);
    await createTestPurchase(company, card);

    expect(await deliverRemindersAt('2027-01-13T09:00:00+01:00')).toMatchObject([
      { title: '2 receipts missing', data: { target: { type: 'missing_receipts' } } },
    ]);
  });

  test('does not remind of a pending payment', async () => {
    await authorizePayment();

    expect(await deliverRemindersAt('2027-01-13T09:00:00+01:00')).toEqual([]);
  });

  test.each(['08:59', '18:00'])("does not remind at %s in the company's time zone", async (time) => {
    await setUpHolder({ timeZone: 'America/New_York' });
    await createTestPurchase(company, card);

    expect(await deliverRemindersAt(`2027-01-13T${time}:00-05:00`)).toEqual([]);
  });

  test('reminds once a day', async () => {
    await createTestPurchase(company, card);

    expect(await deliverRemindersAt('2027-01-13T09:00:00+01:00')).toHaveLength(1);
    expect(await deliverRemindersAt('2027-01-13T17:00:00+01:00')).toHaveLength(1);
    expect(await deliverRemindersAt('2027-01-14T09:00:00+01:00')).toHaveLength(2);
  });

  test('reminds once with concurrent workers', async () => {
    await createTestPurchase(company, card);
    server.clock.set('2027-01-13T09:00:00+01:00');

    await Promise.all([1, 2, 3].map(() => sendMissingReceiptReminders(server.context)));

    expect(await deliverRemindersAt('2027-01-13T09:01:00+01:00')).toHaveLength(1);
  });

  test('does not remind on a day on which an admin has reminded', async () => {
    await createTestPurchase(company, card);
    server.clock.set('2027-01-13T08:00:00+01:00');

    await company.admin.post(`/employees/${holder.id}/reminders`);

    expect(await deliverRemindersAt('2027-01-13T09:00:00+01:00')).toHaveLength(1);
  });

  test('does not remind a holder who turned reminders off', async () => {
    await holder.patch('/me', { notificationSettings: { receipts: false } });
    await createTestPurchase(company, card);

    expect(await deliverRemindersAt('2027-01-13T09:00:00+01:00')).toEqual([]);
  });
});
