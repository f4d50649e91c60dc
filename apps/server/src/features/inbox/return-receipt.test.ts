import {
  createAttachedReceipt,
  createInboxCompany,
  createPurchase,
  getInboxItem,
  RECEIPT_PAYMENT,
} from '@corporate-card/test/support/inbox';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, describe, expect, test } from 'vitest';

const server = useTestServer();
let company;

beforeEach(async () => {
  company = await createInboxCompany(server);
});

describe('a receipt whose hold is released', () => {
  async function attachToHold() {
    const { issuerRef } = await server.issuer.simulateAuthorization(company.card, RECEIPT_PAYMENT);
    const receipt = await createAttachedReceipt(company);
    return { issuerRef, receipt };
  }

  test('returns to the inbox', async () => {
    const { issuerRef, receipt } = await attachToHold();

    await server.issuer.simulateReversal(issuerRef);
    await server.runJobs();

    expect((await getInboxItem(company, receipt.id)).state).toBe('unmatched');
  });

  test('moves to the payment that replaces the hold', async () => {
    const { issuerRef, receipt } = await attachToHold();
    const purchase = await createPurchase(company);
    await server.runJobs();

    await server.issuer.simulateReversal(issuerRef);
    await server.runJobs();

    expect((await getInboxItem(company, receipt.id)).receipt.transactionId).toBe(purchase.id);
  });

  test('attaches again after a late capture', async () => {
    const { issuerRef, receipt } = await attachToHold();
    await server.issuer.simulateExpiry(issuerRef);
    await server.runJobs();

    await server.issuer.simulateCapture(issuerRef, { amountMinor: 46_00 });
    await server.runJobs();

    expect((await getInboxItem(company, receipt.id)).state).toBe('attached');
  });
});
