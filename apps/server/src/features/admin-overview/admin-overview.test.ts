import { requestCard } from '@corporate-card/test/support/card-requests';
import { createTestCard, createTestCompany, createTestPurchase } from '@corporate-card/test/support/fixtures';
import { createTestAccount } from '@corporate-card/test/support/ledger';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';

const server = useTestServer();

async function getOverview({ admin }) {
  return (await admin.get('/admin/overview')).body;
}

test("lists this month's captures and holds for each day up to today", async () => {
  const account = await createTestAccount(server);
  server.clock.set('2027-03-02T12:00:00Z');
  await createTestPurchase(account, account.card, { amountMinor: 20_00 });
  await account.authorizePayment(5_00);
  server.clock.set('2027-03-03T12:00:00Z');

  const { currentMonth } = await getOverview(account);

  expect(currentMonth).toEqual({ month: '2027-03', spentMinor: 25_00, dailySpendMinor: [0, 25_00, 0] });
});

test('lists the previous month separately, with all of its days', async () => {
  const account = await createTestAccount(server);
  server.clock.set('2027-02-28T12:00:00Z');
  await createTestPurchase(account, account.card, { amountMinor: 70_00 });
  server.clock.set('2027-03-01T12:00:00Z');
  await createTestPurchase(account, account.card, { amountMinor: 20_00 });

  const { currentMonth, previousMonth } = await getOverview(account);

  expect(previousMonth).toEqual({
    month: '2027-02',
    spentMinor: 70_00,
    dailySpendMinor: [...Array(27).fill(0), 70_00],
  });
  expect(currentMonth.spentMinor).toBe(20_00);
});

test("starts the month at midnight in the company's time zone", async () => {
  const account = await createTestAccount(server, { companyOptions: { timeZone: 'Europe/Berlin' } });
  server.clock.set('2027-01-31T23:30:00Z');
  await createTestPurchase(account, account.card, { amountMinor: 20_00 });

  const { currentMonth } = await getOverview(account);

  expect(currentMonth).toEqual({ month: '2027-02', spentMinor: 20_00, dailySpendMinor: [20_00] });
});

test('subtracts captures and holds from the available credit', async () => {
  const account = await createTestAccount(server, { companyOptions: { creditLimitMinor: 1000_00 } });
  await createTestPurchase(account, account.card, { amountMinor: 200_00 });
  await account.authorizePayment(50_00);

  expect(await getOverview(account)).toMatchObject({
    creditLimitMinor: 1000_00,
    availableCreditMinor: 750_00,
  });
});

test('counts the missing receipts of all employees', async () => {
  const account = await createTestAccount(server);
  await createTestPurchase(account, account.card);
  await createTestPurchase(account, await createTestCard(account, { holderId: account.admin.id }));

  expect((await getOverview(account)).missingReceiptCount).toBe(2);
});

test('counts only open requests', async () => {
  const company = await createTestCompany(server);
  await requestCard(company.holder);
  const { body: rejectedRequest } = await requestCard(company.holder);
  await company.admin.post(`/requests/${rejectedRequest.id}/reject`);

  expect((await getOverview(company)).openRequestCount).toBe(1);
});
