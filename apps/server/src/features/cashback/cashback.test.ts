import { openEventStream } from '@corporate-card/test/support/event-stream';
import { createTestCard, createTestCompany, createTestPurchase } from '@corporate-card/test/support/fixtures';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, describe, expect, test } from 'vitest';
import { getCompanyCredit } from '../ledger/company-balance.ts';
import { setCashbackRate } from '../operator/company-terms.ts';
import { creditDueCashback } from './credit-cashback.ts';

const server = useTestServer();
let company;
let card;
let purchase;

/** A purchase of 200.00 at 1% in January. */
async function setUpCompany(options = {}) {
  server.clock.set('2027-01-20T12:00:00Z');
  company = await createTestCompany(server, { cardholderCount: 2, ...options });
  card = await createTestCard(company);
  purchase = await createTestPurchase(company, card, { amountMinor: 200_00, merchantName: 'Büro Meister' });
}

beforeEach(() => setUpCompany());

function refundPurchase() {
  const refund = { amountMinor: 200_00, merchantName: 'Büro Meister', authorizationRef: purchase.issuerRef };
  return server.issuer.simulateRefund(card, refund);
}

async function getCashback(user = company.admin) {
  return (await user.get('/cashback')).body;
}

async function getOwedMinor() {
  return (await getCompanyCredit(server.context.database, company.companyId)).owedMinor;
}

async function runJobsAt(time) {
  server.clock.set(time);
  await server.runJobs();
}

describe('GET /cashback', () => {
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

  test("shows an admin the company's total and a cardholder their own", async () => {
    const colleagueCard = await createTestCard(company, { holderId: company.cardholders[1].id });
    await createTestPurchase(company, colleagueCard, { amountMinor: 500_00 });

    expect(await getCashback(company.admin)).toMatchObject({ scope: 'company', monthTotalMinor: 7_00 });
    expect(await getCashback(company.holder)).toMatchObject({ scope: 'own', monthTotalMinor: 2_00 });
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
    await refundPurchase();

    expect(await getCashback()).toMatchObject({ monthTotalMinor: 0, lifetimeTotalMinor: 0 });
  });

  test('applies a new rate only to later purchases', async () => {
    await setCashbackRate(server.context, company.companyId, 200);

    await createTestPurchase(company, card, { amountMinor: 200_00 });

    expect((await getCashback()).monthTotalMinor).toBe(6_00);
  });
});

describe('crediting', () => {
  test.each([
    { timeZone: 'Europe/Berlin', offset: '+01:00' },
    { timeZone: 'America/Los_Angeles', offset: '-08:00' },
  ])('credits a month at the start of the 5th in $timeZone', async ({ timeZone, offset }) => {
    await setUpCompany({ timeZone });

    await runJobsAt(`2027-02-04T23:58:00${offset}`);
    expect(await getOwedMinor()).toBe(200_00);

    await runJobsAt(`2027-02-05T00:00:00${offset}`);
    expect(await getOwedMinor()).toBe(198_00);
  });

  test('shows the cardholder the credited month', async () => {
    await runJobsAt('2027-02-05T12:00:00Z');

    expect((await getCashback(company.holder)).months[1]).toEqual({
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
    await createTestPurchase(company, card, { amountMinor: 100_00 });

    await runJobsAt('2027-05-01T12:00:00Z');

    expect(await getOwedMinor()).toBe(297_00);
  });

  test('debits a negative month and leaves the credited month unchanged', async () => {
    await runJobsAt('2027-02-05T12:00:00Z');
    await refundPurchase();

    await runJobsAt('2027-03-05T12:00:00Z');

    expect(await getOwedMinor()).toBe(0);
    expect((await getCashback()).months.slice(1)).toMatchObject([
      { month: '2027-02', amountMinor: -2_00, status: 'credited' },
      { month: '2027-01', amountMinor: 2_00, status: 'credited' },
    ]);
  });

  test('closes a month whose total is zero', async () => {
    await refundPurchase();

    await runJobsAt('2027-02-05T12:00:00Z');

    expect((await getCashback()).months[1]).toMatchObject({ amountMinor: 0, status: 'credited' });
  });

  test('makes open apps refetch the cashback', async () => {
    const stream = await openEventStream(server, company.holder);

    await runJobsAt('2027-02-05T12:00:00Z');

    expect(await stream.waitForEvent((event) => event.topic === 'cashback')).toMatchObject({
      type: 'invalidation',
    });
  });
});
