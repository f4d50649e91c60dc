import { openEventStream } from '@corporate-card/test/support/event-stream';
import { createTestCard, createTestPurchase } from '@corporate-card/test/support/fixtures';
import { createAccountWithPurchase } from '@corporate-card/test/support/purchases';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, describe, expect, test } from 'vitest';
import { getCompanyCredit } from '../ledger/company-balance.ts';
import { setCashbackRate } from '../operator/company-terms.ts';
import { creditDueCashback } from './credit-cashback.ts';

const server = useTestServer();
let account;

beforeEach(async () => {
  server.clock.set('2027-01-20T12:00:00Z');
  account = await createAccountWithPurchase(server, 200_00, { companyOptions: { cardholderCount: 2 } });
});

async function getCashback(user = account.admin) {
  return (await user.get('/cashback')).body;
}

async function getOwedMinor() {
  return (await getCompanyCredit(server.context.database, account.companyId)).owedMinor;
}

async function runJobsAt(time) {
  server.clock.set(time);
  await server.runJobs();
}

describe('GET /cashback, after a purchase of 200.00 at 1% in January', () => {
  test('returns the accruing month with its credit date', async () => {
    expect(await getCashback()).toEqual({
      scope: 'company',
      currency: 'EUR',
      cashbackBasisPoints: 100,
      currentMonth: '2027-01',
      monthTotalMinor: 2_00,
      lifetimeTotalMinor: 2_00,
      months: [{ month: '2027-01', amountMinor: 2_00, status: 'accruing', creditDate: '2027-02-05' }],
    });
  });

  test.each([
    { role: 'admin', scope: 'company', monthTotalMinor: 7_00 },
    { role: 'holder', scope: 'own', monthTotalMinor: 2_00 },
  ])('returns the $scope total to the $role', async ({ role, scope, monthTotalMinor }) => {
    const colleagueCard = await createTestCard(account, { holderId: account.cardholders[1].id });
    await createTestPurchase(account, colleagueCard, { amountMinor: 500_00 });

    expect(await getCashback(account[role])).toMatchObject({ scope, monthTotalMinor });
  });

  test("starts a month at zero, at midnight in the company's time zone", async () => {
    server.clock.set('2027-02-01T00:00:00+01:00');

    expect(await getCashback()).toMatchObject({
      monthTotalMinor: 0,
      lifetimeTotalMinor: 2_00,
      months: [{ month: '2027-02', amountMinor: 0 }, { month: '2027-01' }],
    });
  });

  test('removes the cashback of a fully refunded purchase', async () => {
    await account.refundPurchase(200_00);

    expect(await getCashback()).toMatchObject({ monthTotalMinor: 0, lifetimeTotalMinor: 0 });
  });

  test('applies a new rate only to later purchases', async () => {
    await setCashbackRate(server.context, account.companyId, 200);

    await createTestPurchase(account, account.card, { amountMinor: 200_00 });

    expect((await getCashback()).monthTotalMinor).toBe(6_00);
  });
});

describe('crediting, after a purchase of 200.00 at 1% in January', () => {
  test.each([
    { timeZone: 'Europe/Berlin', offset: '+01:00' },
    { timeZone: 'America/Los_Angeles', offset: '-08:00' },
  ])('credits a month at the start of the 5th in $timeZone', async ({ timeZone, offset }) => {
    account = await createAccountWithPurchase(server, 200_00, { companyOptions: { timeZone } });

    await runJobsAt(`2027-02-04T23:58:00${offset}`);
    expect(await getOwedMinor()).toBe(200_00);

    await runJobsAt(`2027-02-05T00:00:00${offset}`);
    expect(await getOwedMinor()).toBe(198_00);
  });

  test('shows the cardholder the credited month', async () => {
    await runJobsAt('2027-02-05T12:00:00Z');

    expect((await getCashback(account.holder)).months[1]).toEqual({
      month: '2027-01',
      amountMinor: 2_00,
      status: 'credited',
      creditDate: '2027-02-05',
    });
  });

  test('credits once with concurrent and repeated runs', async () => {
    server.clock.set('2027-02-05T12:00:00Z');

    await Promise.all([1, 2, 3, 4].map(() => creditDueCashback(server.context)));
    await creditDueCashback(server.context);

    expect(await getOwedMinor()).toBe(198_00);
  });

  test('catches up on every due month after downtime', async () => {
    server.clock.set('2027-02-20T12:00:00Z');
    await createTestPurchase(account, account.card, { amountMinor: 100_00 });

    await runJobsAt('2027-05-01T12:00:00Z');

    expect(await getOwedMinor()).toBe(297_00);
  });

  test('debits a negative month', async () => {
    await runJobsAt('2027-02-05T12:00:00Z');
    await account.refundPurchase(200_00);

    await runJobsAt('2027-03-05T12:00:00Z');

    expect(await getOwedMinor()).toBe(0);
  });

  test('leaves a credited month unchanged after a later refund', async () => {
    await runJobsAt('2027-02-05T12:00:00Z');
    await account.refundPurchase(200_00);

    await runJobsAt('2027-03-05T12:00:00Z');

    expect((await getCashback()).months.slice(1)).toMatchObject([
      { month: '2027-02', amountMinor: -2_00, status: 'credited' },
      { month: '2027-01', amountMinor: 2_00, status: 'credited' },
    ]);
  });

  test('closes a month whose total is zero', async () => {
    await account.refundPurchase(200_00);

    await runJobsAt('2027-02-05T12:00:00Z');

    expect((await getCashback()).months[1]).toMatchObject({ amountMinor: 0, status: 'credited' });
  });

  test('makes open apps refetch the cashback', async () => {
    const stream = await openEventStream(server, account.holder);

    await runJobsAt('2027-02-05T12:00:00Z');

    expect(await stream.waitForEvent((event) => event.topic === 'cashback')).toMatchObject({
      type: 'invalidation',
    });
  });
});
