import {
  createReceiptImage,
  createReceiptPdf,
  storeInboxReceipt,
} from '@corporate-card/test/support/generated-receipts';
import {
  createInboxCompany,
  createPurchase,
  getInboxItem,
  processReceipt,
} from '@corporate-card/test/support/inbox';
import { useTestServer } from '@corporate-card/test/support/server';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';

const server = useTestServer();
let company;

beforeEach(async () => {
  company = await createInboxCompany(server);
});

test('marks only the copy among the receipts of a page', async () => {
  await processReceipt(company);
  await processReceipt(company);
  await processReceipt(company, await createReceiptPdf({ totalMinor: 10_00 }));

  const { body } = await company.holder.get('/inbox');

  expect(body.items.map(({ state }) => state)).toEqual(['unmatched', 'duplicate', 'unmatched']);
});

test('recognizes the same file as an attached receipt', async () => {
  const purchase = await createPurchase(company);
  const original = await processReceipt(company);

  const copy = await processReceipt(company);

  expect(copy).toMatchObject({
    state: 'duplicate',
    duplicateOf: { receiptId: original.receipt.id, transactionId: purchase.id },
  });
});

test('recognizes a second photo of the same receipt', async () => {
  const original = await processReceipt(company, createReceiptImage());
  const secondPhoto = await sharp(createReceiptImage()).rotate(7, { background: 'gray' }).jpeg().toBuffer();

  const copy = await processReceipt(company, secondPhoto);

  expect(copy).toMatchObject({ state: 'duplicate', duplicateOf: { receiptId: original.receipt.id } });
});

test('attaches only the original when the payment arrives', async () => {
  const original = await processReceipt(company);
  const copy = await processReceipt(company);
  await createPurchase(company);

  await server.runJobs();

  expect((await getInboxItem(company, original.receipt.id)).state).toBe('attached');
  expect((await getInboxItem(company, copy.receipt.id)).state).toBe('duplicate');
});

test('no longer marks a copy after its original is deleted', async () => {
  const original = await processReceipt(company);
  const copy = await processReceipt(company);

  await company.holder.delete(`/receipts/${original.receipt.id}`);

  expect((await getInboxItem(company, copy.receipt.id)).state).toBe('unmatched');
});

test("does not compare with another user's receipts", async () => {
  await storeInboxReceipt(server, company.admin, await createReceiptPdf());

  const item = await processReceipt(company);

  expect(item.duplicateOf).toBeNull();
});
