import { createHash, randomUUID } from 'node:crypto';
import { openEventStream } from '@corporate-card/test/support/event-stream';
import {
  createCompanyWithPurchase,
  createTestImage,
  getTransactionDetail,
  createTestPdf,
  createTestReceipt,
  uploadTestReceipt,
} from '@corporate-card/test/support/receipts';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { listTransactionReceipts } from './receipt-queries.ts';
import { storeReceipt } from './store-receipt.ts';

const server = useTestServer();
let companyId, admin, holder, card, transaction;

beforeEach(async () => {
  ({ companyId, admin, holder, card, transaction } = await createCompanyWithPurchase(server));
});

test('completes a transaction whose receipt was missing', async () => {
  const receipt = await createTestReceipt(holder, { transaction });

  expect(await getTransactionDetail(holder, transaction)).toMatchObject({
    isReceiptMissing: false,
    receiptCount: 1,
    receipts: [receipt],
  });
});

test('lowers the count of missing receipts', async () => {
  await createTestReceipt(holder, { transaction });

  expect((await holder.get('/transactions/summary')).body.missingReceiptCount).toBe(0);
});

test('stores the bytes unchanged', async () => {
  const content = await createTestImage().png().toBuffer();

  const receipt = await createTestReceipt(holder, { transaction, content });

  expect((await holder.get(`/receipts/${receipt.id}/file`)).body).toEqual(content);
});

test('records the MIME type and the SHA-256 of the content', async () => {
  const content = await createTestImage().png().toBuffer();

  const receipt = await createTestReceipt(holder, { transaction, content });

  expect(receipt).toMatchObject({
    mimeType: 'image/png',
    sha256: createHash('sha256').update(content).digest('hex'),
  });
});

test('stores the file under the company and the transaction', async () => {
  await createTestReceipt(holder, { transaction });

  const [receipt] = await listTransactionReceipts(server.context.database, transaction.id);

  expect(receipt.storagePath).toMatch(new RegExp(`^${companyId}/${transaction.id}/`));
});

test('keeps a receipt of a pending transaction when it settles', async () => {
  const { issuerRef } = await server.issuer.simulateAuthorization(card, { amountMinor: 5_00 });
  const [hold] = (await holder.get('/transactions?status=pending')).body.items;
  await createTestReceipt(holder, { transaction: hold });

  await server.issuer.simulateCapture(issuerRef);

  expect(await getTransactionDetail(holder, hold)).toMatchObject({
    status: 'settled',
    isReceiptMissing: false,
  });
});

test('sends the changed transaction as a live event', async () => {
  const stream = await openEventStream(server, admin);

  await createTestReceipt(holder, { transaction });

  const event = await stream.waitForEvent((candidate) => candidate.transaction?.receiptCount === 1);
  expect(event.transaction.id).toBe(transaction.id);
});

test('stores one receipt for concurrent retries of an upload', async () => {
  const id = randomUUID();

  const responses = await Promise.all([1, 2, 3].map(() => uploadTestReceipt(holder, { transaction, id })));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect((await getTransactionDetail(holder, transaction)).receipts).toHaveLength(1);
});

test('does not restore a deleted receipt when its upload is retried', async () => {
  const { id } = await createTestReceipt(holder, { transaction });
  await holder.delete(`/receipts/${id}`);

  await createTestReceipt(holder, { transaction, id });

  expect((await getTransactionDetail(holder, transaction)).receipts).toEqual([]);
});

test('rejects different content under an existing id', async () => {
  const { id } = await createTestReceipt(holder, { transaction });

  const response = await uploadTestReceipt(holder, { transaction, id, content: await createTestPdf() });

  expect(response.body.code).toBe('conflict');
});

test('accepts five of eight concurrent uploads', async () => {
  const responses = await Promise.all(
    Array.from({ length: 8 }, () => uploadTestReceipt(holder, { transaction })),
  );

  expect(responses.filter(({ body }) => body.code === 'receipt_limit_reached')).toHaveLength(3);
  expect((await getTransactionDetail(holder, transaction)).receiptCount).toBe(5);
});

test('stores no receipt while the file storage fails', async () => {
  const writeFile = vi
    .spyOn(server.context.fileStorage, 'writeFile')
    .mockRejectedValue(new Error('Disk is full'));
  onTestFinished(() => writeFile.mockRestore());

  const response = await uploadTestReceipt(holder, { transaction });

  expect(response.body.code).toBe('service_unavailable');
  expect((await getTransactionDetail(holder, transaction)).receipts).toEqual([]);
});

test('does not count a business meal record as the receipt', async () => {
  const record = {
    id: randomUUID(),
    ownerId: holder.id,
    transactionId: transaction.id,
    content: await createTestPdf(),
  };

  await storeReceipt(server.context, { ...record, kind: 'business_meal_record' });

  expect(await getTransactionDetail(holder, transaction)).toMatchObject({
    isReceiptMissing: true,
    receipts: [{ kind: 'business_meal_record' }],
  });
});
