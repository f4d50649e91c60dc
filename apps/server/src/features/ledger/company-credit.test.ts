import { createTestCard, createTestCompany, createTestPurchase } from '@corporate-card/test/support/fixtures';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, describe, expect, test } from 'vitest';
import { setCreditLimit } from '../operator/company-terms.ts';
import { recordRepayment } from '../operator/repayments.ts';

const server = useTestServer();
let company;
let card;

beforeEach(async () => {
  server.clock.set('2027-01-20T12:00:00Z');
  company = await createTestCompany(server, { creditLimitMinor: 1_000_00 });
  card = await createTestCard(company);
});

async function getAvailableCreditMinor() {
  return (await company.admin.get('/admin/overview')).body.availableCreditMinor;
}

function authorizePayment(amountMinor) {
  return server.issuer.simulateAuthorization(card, { amountMinor });
}

function repayAmount(amountMinor) {
  return recordRepayment(server.context, company.companyId, { amountMinor, reference: 'TRANSFER-1' });
}

describe('available credit, from a limit of 1,000.00', () => {
  test('subtracts a hold', async () => {
    await authorizePayment(300_00);

    expect(await getAvailableCreditMinor()).toBe(700_00);
  });

  test('subtracts a capture instead of its hold', async () => {
    const { issuerRef } = await authorizePayment(300_00);

    await server.issuer.simulateCapture(issuerRef, { amountMinor: 250_00 });

    expect(await getAvailableCreditMinor()).toBe(750_00);
  });

  test('adds a refund', async () => {
    await server.issuer.simulateRefund(card, { amountMinor: 30_00, merchantName: 'Büro Meister' });

    expect(await getAvailableCreditMinor()).toBe(1_030_00);
  });

  test('counts the capture and the refund of a reversed purchase', async () => {
    const payment = { amountMinor: 300_00, merchantName: 'Büro Meister' };
    const { id, issuerRef } = await createTestPurchase(company, card, payment);

    await server.issuer.simulateRefund(card, { ...payment, authorizationRef: issuerRef });

    expect((await company.admin.get(`/transactions/${id}`)).body.status).toBe('reversed');
    expect(await getAvailableCreditMinor()).toBe(1_000_00);
  });

  test('adds a repayment', async () => {
    await createTestPurchase(company, card, { amountMinor: 300_00 });

    await repayAmount(100_00);

    expect(await getAvailableCreditMinor()).toBe(800_00);
  });

  test('does not add accruing cashback', async () => {
    await createTestPurchase(company, card, { amountMinor: 300_00 });

    expect(await getAvailableCreditMinor()).toBe(700_00);
  });

  test('adds credited cashback', async () => {
    await createTestPurchase(company, card, { amountMinor: 300_00 });

    server.clock.set('2027-02-05T12:00:00Z');
    await server.runJobs();

    expect(await getAvailableCreditMinor()).toBe(703_00);
  });
});

describe('authorization, with a credit limit of 1,000.00', () => {
  test('approves the whole available credit', async () => {
    expect(await authorizePayment(1_000_00)).toMatchObject({ approved: true });
  });

  test('declines one cent more than the available credit', async () => {
    expect(await authorizePayment(1_000_01)).toMatchObject({ approved: false, declineReason: 'credit' });
  });

  test('approves again after a repayment', async () => {
    await createTestPurchase(company, card, { amountMinor: 1_000_00 });

    await repayAmount(100_00);

    expect(await authorizePayment(100_00)).toMatchObject({ approved: true });
  });

  test('declines after the credit limit is set below the balance', async () => {
    await createTestPurchase(company, card, { amountMinor: 300_00 });

    await setCreditLimit(server.context, company.companyId, 200_00);

    expect(await authorizePayment(1_00)).toMatchObject({ approved: false, declineReason: 'credit' });
  });
});

test('a statement covers a calendar month and is due on the 15th of the next', async () => {
  await createTestPurchase(company, card, { amountMinor: 300_00 });
  server.clock.set('2027-02-01T00:00:00+01:00');
  await createTestPurchase(company, card, { amountMinor: 50_00 });

  const { items } = (await company.admin.get('/statements')).body;

  expect(items.find(({ month }) => month === '2027-01')).toMatchObject({
    amountDueMinor: 300_00,
    dueOn: '2027-02-15',
  });
});
