import { randomUUID } from 'node:crypto';
import { createTestCard, createTestCompany, createTestPurchase } from '@corporate-card/test/support/fixtures';
import {
  createTestReceipt,
  exportTestTransaction,
  readReceiptText,
} from '@corporate-card/test/support/receipts';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../durations.ts';

const server = useTestServer();

async function createPayment() {
  const company = await createTestCompany(server);
  const card = await createTestCard(company);
  const transaction = await createTestPurchase(company, card, {
    merchantName: 'Trattoria Sole',
    amountMinor: 88_00,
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

  test('is rejected for a transaction with a receipt', async () => {
    const { holder, transaction } = await createPayment();
    await createTestReceipt(holder, { transaction });

    expect((await putDeclaration(holder, transaction)).body.code).toBe('conflict');
  });

  test('is rejected for an exported transaction', async () => {
    const { holder, transaction } = await createPayment();
    await exportTestTransaction(server, transaction);

    expect((await putDeclaration(holder, transaction)).body.code).toBe('transaction_exported');
  });

  test("cannot be created by an admin in the cardholder's name", async () => {
    const { admin, transaction } = await createPayment();

    expect((await putDeclaration(admin, transaction)).status).toBe(403);
  });
});
