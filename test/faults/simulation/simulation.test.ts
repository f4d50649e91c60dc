import { createSeededRandom } from '@corporate-card/dev/seeded-random';
import { HOUR_MS } from '@corporate-card/server/durations';
import { creditDueCashback } from '@corporate-card/server/features/cashback/credit-cashback';
import {
  calculateAvailableCredit,
  getCompanyCredit,
} from '@corporate-card/server/features/ledger/company-balance';
import { findLedgerMismatches } from '@corporate-card/server/features/ledger/verify-ledger';
import { recordRepayment } from '@corporate-card/server/features/operator/repayments';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createTestCard, createTestCompany } from '../../support/fixtures.ts';
import { useTestServer } from '../../support/server.ts';
import { SEED, SIMULATED_EVENT_COUNT } from '../settings.ts';
import { generatePayment } from './generate-payments.ts';
import { calculateExpectedTotals } from './model.ts';
import { getSlotTime, scheduleDeliveries } from './schedule-deliveries.ts';

const MONTHS = [
  '2026-10',
  '2026-11',
  '2026-12',
  '2027-01',
  '2027-02',
  '2027-03',
  '2027-04',
  '2027-05',
  '2027-06',
];
const END_TIME = '2027-06-10T12:00:00Z';
const CARDS_PER_COMPANY = 4;
// Both scale with the volume, so that some payments are declined for each reason.
const MONTHLY_LIMIT_MINOR = SIMULATED_EVENT_COUNT * 15;
const CREDIT_LIMIT_MINOR = SIMULATED_EVENT_COUNT * 2_00;

const companies = [
  { timeZone: 'Europe/Berlin', currency: 'EUR', cashbackBasisPoints: 100 },
  { timeZone: 'Europe/London', currency: 'GBP', cashbackBasisPoints: 90 },
  { timeZone: 'America/New_York', currency: 'USD', cashbackBasisPoints: 175 },
];
const payments = [];
const server = useTestServer();

async function createCards() {
  const cards = [];
  for (const company of companies) {
    company.creditLimitMinor = CREDIT_LIMIT_MINOR;
    Object.assign(company, await createTestCompany(server, company));
    for (let index = 0; index < CARDS_PER_COMPANY; index++) {
      cards.push(await createTestCard(company, { monthlyLimitMinor: MONTHLY_LIMIT_MINOR }));
    }
  }
  return cards;
}

function scheduleRepayments(random, company) {
  company.repayments = Array.from({ length: 6 }, (_, index) => ({
    reference: `transfer-${index}`,
    amountMinor: random.nextInteger(1, CREDIT_LIMIT_MINOR / 10),
    postedSlot: random.nextInteger(0, 8000),
  }));
  return company.repayments.map((repayment) => ({
    slot: repayment.postedSlot,
    deliver: () => recordRepayment(server.context, company.companyId, repayment),
  }));
}

beforeAll(async () => {
  const random = createSeededRandom(SEED);
  server.clock.set(getSlotTime(0));
  const cards = await createCards();
  const deliveries = [];
  while (deliveries.length < SIMULATED_EVENT_COUNT) {
    payments.push(generatePayment(random, cards, payments.length));
    deliveries.push(...scheduleDeliveries(random, server.issuerEventHandlers, payments.at(-1)));
  }
  deliveries.push(...companies.flatMap((company) => scheduleRepayments(random, company)));

  // The deliveries of one slot run concurrently, together with the cashback job.
  for (const [slot, group] of Map.groupBy(
    deliveries.toSorted((left, right) => left.slot - right.slot),
    ({ slot }) => slot,
  )) {
    server.clock.set(getSlotTime(slot));
    await Promise.all([creditDueCashback(server.context), ...group.map(({ deliver }) => deliver())]);
  }
  for (const time of ['2027-05-10T12:00:00Z', END_TIME]) {
    server.clock.set(time);
    await creditDueCashback(server.context);
  }
  for (const company of companies) company.expected = calculateExpectedTotals(company, payments, MONTHS);
}, HOUR_MS);

beforeEach(() => server.clock.set(END_TIME));

test('the run contains approvals and declines for the limit and for credit', () => {
  const decisions = new Set(
    payments.flatMap(({ requests }) => requests.map(({ declineReason }) => declineReason)),
  );

  expect(decisions).toEqual(new Set([null, 'limit', 'credit']));
});

test('the stored totals equal the ledger entries', async () => {
  expect(await findLedgerMismatches(server.context.database)).toEqual([]);
});

describe.each(companies)('in $timeZone', (company) => {
  test("each card's monthly spend equals the model's", async () => {
    const rows = await server.context.database
      .selectFrom('cardSpend')
      .selectAll()
      .where('companyId', '=', company.companyId)
      .where('spentMinor', '<>', 0)
      .execute();

    expect(Object.fromEntries(rows.map((row) => [`${row.rootCardId} ${row.month}`, row.spentMinor]))).toEqual(
      company.expected.spend,
    );
  });

  test("the available credit equals the model's", async () => {
    const credit = await getCompanyCredit(server.context.database, company.companyId);

    expect(calculateAvailableCredit(credit)).toBe(company.expected.availableCreditMinor);
  });

  test("each month's cashback equals the model's", async () => {
    const { months } = (await company.admin.get('/cashback')).body;

    const amounts = MONTHS.map((month) => [
      month,
      months.find((entry) => entry.month === month)?.amountMinor ?? 0,
    ]);
    expect(Object.fromEntries(amounts)).toEqual(company.expected.cashbackByMonth);
  });

  test("the statements equal the model's", async () => {
    const { items } = (await company.admin.get('/statements')).body;

    expect(items.toReversed()).toMatchObject(company.expected.statements);
  });
});
