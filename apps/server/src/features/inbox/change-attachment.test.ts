import { createReceiptPdf, storeInboxReceipt } from '@corporate-card/test/support/generated-receipts';
import {
  createAttachedReceipt,
  createInboxCompany,
  createPurchase,
  getInboxItem,
  processReceipt,
  RECEIPT_PAYMENT,
} from '@corporate-card/test/support/inbox';
import { exportTestTransaction } from '@corporate-card/test/support/receipts';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, describe, expect, test } from 'vitest';

const server = useTestServer();
let company;

beforeEach(async () => {
  company = await createInboxCompany(server);
});

describe('manual attachment', () => {
  async function createUnmatchedReceiptAndPurchase() {
    const { id: transactionId } = await createPurchase(company, { amountMinor: 50_00 });
    const { receipt } = await processReceipt(company, await createReceiptPdf({ totalMinor: 46_00 }));
    return { receipt, transactionId };
  }

  test('moves the receipt to the chosen transaction', async () => {
    const { receipt, transactionId } = await createUnmatchedReceiptAndPurchase();

    const { body } = await company.holder.put(`/inbox/${receipt.id}/transaction`, { transactionId });

    expect(body).toMatchObject({ state: 'attached', receipt: { transactionId } });
  });

  test('succeeds when it is repeated', async () => {
    const { receipt, transactionId } = await createUnmatchedReceiptAndPurchase();
    await company.holder.put(`/inbox/${receipt.id}/transaction`, { transactionId });

    const { body } = await company.holder.put(`/inbox/${receipt.id}/transaction`, { transactionId });

    expect(body).toMatchObject({ state: 'attached', receipt: { transactionId } });
  });

  test("responds with 404 for another user's transaction, even to an admin", async () => {
    const { id: transactionId } = await createPurchase(company);
    const receiptId = await storeInboxReceipt(server, company.admin, await createReceiptPdf());

    const response = await company.admin.put(`/inbox/${receiptId}/transaction`, { transactionId });

    expect(response.status).toBe(404);
  });
});

describe('undo', () => {
  test('returns the receipt to the inbox and suggests the payment that now lacks it', async () => {
    const purchase = await createPurchase(company);
    const receipt = await createAttachedReceipt(company);

    const { body } = await company.holder.delete(`/inbox/${receipt.id}/transaction`);

    expect(body).toMatchObject({
      state: 'unmatched',
      suggestions: [{ transaction: { id: purchase.id, isReceiptMissing: true } }],
    });
  });

  test('prevents the same match when the payment settles', async () => {
    const { issuerRef } = await server.issuer.simulateAuthorization(company.card, RECEIPT_PAYMENT);
    const receipt = await createAttachedReceipt(company);
    await company.holder.delete(`/inbox/${receipt.id}/transaction`);

    await server.issuer.simulateCapture(issuerRef);
    await server.runJobs();

    expect((await getInboxItem(company, receipt.id)).state).toBe('unmatched');
  });

  test('is rejected after the export', async () => {
    const purchase = await createPurchase(company);
    const receipt = await createAttachedReceipt(company);
    await exportTestTransaction(server, purchase);

    const { body } = await company.holder.delete(`/inbox/${receipt.id}/transaction`);

    expect(body.code).toBe('transaction_exported');
  });
});
