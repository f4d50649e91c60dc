import { randomUUID } from 'node:crypto';
import {
  createTestCard,
  createTestCompany,
  createTestPurchase,
  listCardTransactions,
} from '@corporate-card/test/support/fixtures';
import { readReceiptText } from '@corporate-card/test/support/receipts';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test } from 'vitest';

const server = useTestServer();

async function createPayment({ mcc = '5812' } = {}) {
  const company = await createTestCompany(server);
  const card = await createTestCard(company);
  const transaction = await createTestPurchase(company, card, {
    merchantName: 'Trattoria Sole',
    amountMinor: 88_00,
    mcc,
  });
  return { ...company, transaction };
}

function putMealRecord(user, transaction, { id = randomUUID(), ...fields } = {}) {
  return user.put(`/business-meal-records/${id}`, {
    transactionId: transaction.id,
    occasion: 'Contract renewal',
    restaurantAddress: 'Hafenweg 3, Hamburg',
    attendees: ['Jonas Weber, Elbwerk GmbH'],
    tipMinor: 8_00,
    tipMethod: 'card',
    ...fields,
  });
}

describe('a business meal record', () => {
  test('states the location, occasion, host and attendees', async () => {
    const { holder, transaction } = await createPayment();

    const { body } = await putMealRecord(holder, transaction);

    expect(await readReceiptText(server, body.id)).toMatch(
      /Trattoria Sole, Hafenweg 3.*Contract renewal.*Lena Brandt.*Jonas Weber, Elbwerk GmbH/,
    );
  });

  test.each([
    { tipMethod: 'card', expected: 'Bill without tip €80.00 Tip €8.00, paid by card Total cost €88.00' },
    { tipMethod: 'cash', expected: 'Bill without tip €88.00 Tip €8.00, paid in cash Total cost €96.00' },
  ])('adds up a tip paid by $tipMethod', async ({ tipMethod, expected }) => {
    const { holder, transaction } = await createPayment();

    const { body } = await putMealRecord(holder, transaction, { tipMethod });

    expect(await readReceiptText(server, body.id)).toContain(expected);
  });

  test('is returned again for a retry after the payment settled', async () => {
    const company = await createTestCompany(server);
    const card = await createTestCard(company);
    const { issuerRef } = await server.issuer.simulateAuthorization(card, {
      amountMinor: 80_00,
      mcc: '5812',
    });
    const [transaction] = await listCardTransactions(company, card);
    const first = await putMealRecord(company.holder, transaction);
    await server.issuer.simulateCapture(issuerRef, { amountMinor: 88_00 });

    const retry = await putMealRecord(company.holder, transaction, { id: first.body.id });

    expect(retry).toMatchObject({ status: 200, body: first.body });
  });

  test('is rejected with a tip as high as the payment', async () => {
    const { holder, transaction } = await createPayment();

    const response = await putMealRecord(holder, transaction, { tipMinor: 88_00 });

    expect(response.body.code).toBe('validation_failed');
  });

  test('is rejected for a taxi ride', async () => {
    const { holder, transaction } = await createPayment({ mcc: '4121' });

    expect((await putMealRecord(holder, transaction)).body.code).toBe('conflict');
  });
});
