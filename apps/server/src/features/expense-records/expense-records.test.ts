import { randomUUID } from 'node:crypto';
import {
  createTestCard,
  createTestCompany,
  createTestPurchase,
  listCardTransactions,
} from '@corporate-card/test/support/fixtures';
import {
  createTestReceipt,
  exportTestTransaction,
  readReceiptText,
} from '@corporate-card/test/support/receipts';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../durations.ts';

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

function putDeclaration(user, transaction, { id = randomUUID(), ...fields } = {}) {
  return user.put(`/lost-receipt-declarations/${id}`, {
    transactionId: transaction.id,
    description: 'Lunch at the trade fair',
    payeeAddress: 'Hafenweg 3, Hamburg',
    reason: 'lost',
    ...fields,
  });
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

describe('a lost receipt declaration', () => {
  test('completes the transaction', async () => {
    const { holder, transaction } = await createPayment();

    await putDeclaration(holder, transaction);

    expect((await holder.get(`/transactions/${transaction.id}`)).body).toMatchObject({
      isReceiptMissing: false,
      receipts: [{ kind: 'lost_receipt_declaration', mimeType: 'application/pdf' }],
    });
  });

  test("is marked in the admin's list of transactions", async () => {
    const { admin, holder, transaction } = await createPayment();

    await putDeclaration(holder, transaction);

    const { items } = (await admin.get('/transactions?scope=company')).body;
    expect(items).toMatchObject([{ hasLostReceiptDeclaration: true }]);
  });

  test("states the payee, amount, purpose and reason in the user's language", async () => {
    const { holder, transaction } = await createPayment();
    await holder.patch('/me', { locale: 'de' });

    const { body } = await putDeclaration(holder, transaction);

    expect(await readReceiptText(server, body.id)).toMatch(
      /Eigenbeleg.*88,00.*Trattoria Sole.*Hafenweg 3.*Lunch at the trade fair.*verloren gegangen/,
    );
  });

  test('is returned again for a retry on the next day', async () => {
    const { holder, transaction } = await createPayment();
    const first = await putDeclaration(holder, transaction);
    server.clock.set(new Date(Date.now() + DAY_MS));

    const retry = await putDeclaration(holder, transaction, { id: first.body.id });

    expect(retry.body).toEqual(first.body);
  });

  test('conflicts with different text under the same id', async () => {
    const { holder, transaction } = await createPayment();
    const first = await putDeclaration(holder, transaction);

    const response = await putDeclaration(holder, transaction, { id: first.body.id, description: 'Dinner' });

    expect(response.body.code).toBe('conflict');
  });

  test('is refused for a transaction with a receipt', async () => {
    const { holder, transaction } = await createPayment();
    await createTestReceipt(holder, { transaction });

    expect((await putDeclaration(holder, transaction)).body.code).toBe('conflict');
  });

  test('is refused for an exported transaction', async () => {
    const { holder, transaction } = await createPayment();
    await exportTestTransaction(server, transaction);

    expect((await putDeclaration(holder, transaction)).body.code).toBe('transaction_exported');
  });

  test("cannot be made by an admin in the cardholder's name", async () => {
    const { admin, transaction } = await createPayment();

    expect((await putDeclaration(admin, transaction)).status).toBe(403);
  });
});

describe('a business meal record', () => {
  test('states the place, occasion, host and attendees', async () => {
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

  test('is refused with a tip as high as the payment', async () => {
    const { holder, transaction } = await createPayment();

    expect((await putMealRecord(holder, transaction, { tipMinor: 88_00 })).body.code).toBe(
      'validation_failed',
    );
  });

  test('is refused for a taxi ride', async () => {
    const { holder, transaction } = await createPayment({ mcc: '4121' });

    expect((await putMealRecord(holder, transaction)).body.code).toBe('conflict');
  });
});
