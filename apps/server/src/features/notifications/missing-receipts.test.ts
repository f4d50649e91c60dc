import { createTestPurchase } from '@corporate-card/test/support/fixtures';
import { createAccountWithPushToken } from '@corporate-card/test/support/push/push-tokens';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, expect, test } from 'vitest';
import { sendMissingReceiptReminders } from './missing-receipts.ts';

const server = useTestServer();
let account;

beforeEach(async () => {
  // Outside the hours in which missing receipt reminders are sent.
  server.clock.set('2027-01-12T22:00:00+01:00');
  account = await createAccountWithPushToken(server);
});

async function deliverRemindersAt(time) {
  server.clock.set(time);
  return (await account.deliverPushes()).filter((push) => push.kind === 'receipts');
}

test('reminds with the number of missing receipts', async () => {
  await createTestPurchase(account, account.card);
  await createTestPurchase(account, account.card);

  expect(await deliverRemindersAt('2027-01-13T09:00:00+01:00')).toMatchObject([
    { title: '2 receipts missing', data: { target: { type: 'missing_receipts' } } },
  ]);
});

test('does not remind of a pending payment', async () => {
  await account.authorizePayment(5_00);

  expect(await deliverRemindersAt('2027-01-13T09:00:00+01:00')).toEqual([]);
});

test.each(['08:59', '18:00'])("does not remind at %s in the company's time zone", async (time) => {
  account = await createAccountWithPushToken(server, { companyOptions: { timeZone: 'America/New_York' } });
  await createTestPurchase(account, account.card);

  expect(await deliverRemindersAt(`2027-01-13T${time}:00-05:00`)).toEqual([]);
});

test('does not remind twice on one day', async () => {
  await createTestPurchase(account, account.card);
  await deliverRemindersAt('2027-01-13T09:00:00+01:00');

  expect(await deliverRemindersAt('2027-01-13T17:00:00+01:00')).toHaveLength(1);
});

test('reminds again on the next day', async () => {
  await createTestPurchase(account, account.card);
  await deliverRemindersAt('2027-01-13T09:00:00+01:00');

  expect(await deliverRemindersAt('2027-01-14T09:00:00+01:00')).toHaveLength(2);
});

test('reminds once with concurrent workers', async () => {
  await createTestPurchase(account, account.card);
  server.clock.set('2027-01-13T09:00:00+01:00');

  await Promise.all([1, 2, 3].map(() => sendMissingReceiptReminders(server.context)));

  expect(await deliverRemindersAt('2027-01-13T09:01:00+01:00')).toHaveLength(1);
});

test("sends only the admin's reminder on the day of that reminder", async () => {
  await createTestPurchase(account, account.card);
  server.clock.set('2027-01-13T08:00:00+01:00');

  await account.admin.post(`/employees/${account.holder.id}/reminders`);

  expect(await deliverRemindersAt('2027-01-13T09:00:00+01:00')).toMatchObject([
    { body: 'Mara Albers has asked you to add your receipts.' },
  ]);
});

test('does not remind a holder who turned reminders off', async () => {
  await account.holder.patch('/me', { notificationSettings: { receipts: false } });
  await createTestPurchase(account, account.card);

  expect(await deliverRemindersAt('2027-01-13T09:00:00+01:00')).toEqual([]);
});
