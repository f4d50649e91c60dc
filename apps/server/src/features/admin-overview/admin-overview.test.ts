import { randomUUID } from 'node:crypto';
import { createTestCard, createTestCompany, createTestPurchase } from '@corporate-card/test/support/fixtures';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';

const server = useTestServer();

async function createCompanyWithCard(options = {}) {
  const company = await createTestCompany(server, options);
  return { company, card: await createTestCard(company) };
}

async function getOverview({ admin }) {
  return (await admin.get('/admin/overview')).body;
}

test('lists the spend of each day up to today, and of the whole previous month', async () => {
  const { company, card } = await createCompanyWithCard();
  server.clock.set(new Date('2027-02-28T12:00:00Z'));
  await createTestPurchase(company, card, { amountMinor: 70_00 });
  server.clock.set(new Date('2027-03-02T12:00:00Z'));
  await createTestPurchase(company, card, { amountMinor: 20_00 });
  await server.issuer.simulateAuthorization(card, { amountMinor: 5_00 });
  server.clock.set(new Date('2027-03-03T12:00:00Z'));

  const { currentMonth, previousMonth } = await getOverview(company);

  expect(currentMonth).toEqual({ month: '2027-03', spentMinor: 25_00, dailySpendMinor: [0, 25_00, 0] });
  expect(previousMonth).toEqual({
    month: '2027-02',
    spentMinor: 70_00,
    dailySpendMinor: [...Array(27).fill(0), 70_00],
  });
});

test("starts the month at midnight in the company's time zone", async () => {
  const { company, card } = await createCompanyWithCard({ timeZone: 'Europe/Berlin' });
  server.clock.set(new Date('2027-01-31T23:30:00Z'));
  await createTestPurchase(company, card, { amountMinor: 20_00 });

  const { currentMonth } = await getOverview(company);

  expect(currentMonth).toEqual({ month: '2027-02', spentMinor: 20_00, dailySpendMinor: [20_00] });
});

test('subtracts captures and holds from the available credit', async () => {
  const { company, card } = await createCompanyWithCard({ creditLimitMinor: 1000_00 });
  await createTestPurchase(company, card, { amountMinor: 200_00 });
  await server.issuer.simulateAuthorization(card, { amountMinor: 50_00 });

  expect(await getOverview(company)).toMatchObject({
    creditLimitMinor: 1000_00,
    availableCreditMinor: 750_00,
  });
});

test('counts the missing receipts of all employees', async () => {
  const { company, card } = await createCompanyWithCard();
  await createTestPurchase(company, card);
  await createTestPurchase(company, await createTestCard(company, { holderId: company.admin.id }));

  expect((await getOverview(company)).missingReceiptCount).toBe(2);
});

test('counts only open requests', async () => {
  const company = await createTestCompany(server);
  const request = { kind: 'new_card', cardType: 'virtual', requestedLimitMinor: 500_00 };
  await company.holder.post('/requests', { ...request, id: randomUUID() });
  const { body: rejectedRequest } = await company.holder.post('/requests', { ...request, id: randomUUID() });
  await company.admin.post(`/requests/${rejectedRequest.id}/reject`);

  expect((await getOverview(company)).openRequestCount).toBe(1);
});
