import { createReceiptPdf } from '@corporate-card/test/support/generated-receipts';
import {
  createAttachedReceipt,
  createInboxCompany,
  createPurchase,
  processReceipt,
} from '@corporate-card/test/support/inbox';
import { createTestReceipt } from '@corporate-card/test/support/receipts';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, describe, expect, test } from 'vitest';

const server = useTestServer();
let company;

beforeEach(async () => {
  company = await createInboxCompany(server);
});

describe('VAT lines', () => {
  const EXPECTED_CODING = { vatSource: 'receipt', vatLines: [{ rateBasisPoints: 19_00, grossMinor: 46_00 }] };

  async function getCoding() {
    return (await company.admin.get('/accounting/transactions?month=2026-03')).body.items[0];
  }

  test('prefill the booking of an automatic match', async () => {
    await createPurchase(company);

    await processReceipt(company);

    expect(await getCoding()).toMatchObject(EXPECTED_CODING);
  });

  test('prefill the booking of a manual match', async () => {
    const { id: transactionId } = await createPurchase(company, { merchantName: 'ROSSI' });
    const { receipt } = await processReceipt(company, await createReceiptPdf({ date: '2026-03-01' }));

    await company.holder.put(`/inbox/${receipt.id}/transaction`, { transactionId });

    expect(await getCoding()).toMatchObject(EXPECTED_CODING);
  });

  test('prefill the booking of a receipt that was uploaded to its transaction', async () => {
    const transaction = await createPurchase(company);
    await createTestReceipt(company.holder, { transaction, content: await createReceiptPdf() });

    await server.runJobs();

    expect(await getCoding()).toMatchObject(EXPECTED_CODING);
  });

  test('are removed from the booking by an undo', async () => {
    await createPurchase(company);
    const receipt = await createAttachedReceipt(company);

    await company.holder.delete(`/inbox/${receipt.id}/transaction`);

    expect((await getCoding()).vatLines).toEqual([]);
  });

  test.each([
    { removal: 'deletion', getPath: (receipt) => `/receipts/${receipt.id}` },
    { removal: 'undo', getPath: (receipt) => `/inbox/${receipt.id}/transaction` },
  ])('come from the first copy of a receipt after the $removal of the second', async ({ getPath }) => {
    const upload = { transaction: await createPurchase(company), content: await createReceiptPdf() };
    await createTestReceipt(company.holder, upload);
    await server.runJobs();
    const secondCopy = await createTestReceipt(company.holder, upload);
    await server.runJobs();

    await company.holder.delete(getPath(secondCopy));

    expect(await getCoding()).toMatchObject({ ...EXPECTED_CODING, transaction: { receiptCount: 1 } });
  });
});
