import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import http from 'node:http';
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
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { attachReceipt, detachReceipt } from './attach-receipt.ts';
import { listTransactionReceipts } from './receipt-queries.ts';
import { storeReceipt } from './store-receipt.ts';

const WAIT_OPTIONS = { timeout: 20_000 };

const server = useTestServer();
let companyId, admin, cardholders, holder, card, transaction;

beforeEach(async () => {
  ({ companyId, admin, cardholders, holder, card, transaction } = await createCompanyWithPurchase(server));
});

describe('uploading', () => {
  test('completes a transaction whose receipt was missing', async () => {
    const receipt = await createTestReceipt(holder, { transaction });

    expect(await getTransactionDetail(holder, transaction)).toMatchObject({
      isReceiptMissing: false,
      receiptCount: 1,
      receipts: [receipt],
    });
    expect((await holder.get('/transactions/summary')).body.missingReceiptCount).toBe(0);
  });

  test('stores the bytes unchanged with their SHA-256', async () => {
    const content = await createTestImage().png().toBuffer();

    const receipt = await createTestReceipt(holder, { transaction, content });

    expect(receipt).toMatchObject({
      mimeType: 'image/png',
      sha256: createHash('sha256').update(content).digest('hex'),
    });
    expect((await holder.get(`/receipts/${receipt.id}/file`)).body).toEqual(content);
  });

  test('stores the file under the company and the transaction', async () => {
    await createTestReceipt(holder, { transaction });

    const [receipt] = await listTransactionReceipts(server.context.database, transaction.id);

    expect(receipt.storagePath).toMatch(new RegExp(`^${companyId}/${transaction.id}/`));
  });

  test('keeps a receipt of a pending transaction when it settles', async () => {
    const { issuerRef } = await server.issuer.simulateAuthorization(card, { amountMinor: 5_00 });
    [transaction] = (await holder.get('/transactions?status=pending')).body.items;
    await createTestReceipt(holder, { transaction });

    await server.issuer.simulateCapture(issuerRef);

    expect(await getTransactionDetail(holder, transaction)).toMatchObject({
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

  test('deletes the temporary file of an upload whose connection breaks', async () => {
    const mkdtempDisposable = vi.spyOn(fs, 'mkdtempDisposable');
    onTestFinished(() => mkdtempDisposable.mockRestore());
    const headers = {
      authorization: `Bearer ${holder.accessToken}`,
      'content-type': 'multipart/form-data; boundary=b',
    };
    const request = http.request(`${server.apiUrl}/receipts/${randomUUID()}`, { method: 'PUT', headers });
    request.on('error', () => undefined);
    request.write(
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-1.7 first half',
    );
    const directory = await vi.waitUntil(() => mkdtempDisposable.mock.settledResults[0]?.value, WAIT_OPTIONS);
    await vi.waitUntil(() => existsSync(`${directory.path}/file`), WAIT_OPTIONS);

    request.destroy();

    await expect.poll(() => existsSync(directory.path), WAIT_OPTIONS).toBe(false);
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
});

describe('deleting', () => {
  test('makes the receipt missing again', async () => {
    const { id } = await createTestReceipt(holder, { transaction });

    await holder.delete(`/receipts/${id}`);

    expect(await getTransactionDetail(holder, transaction)).toMatchObject({
      isReceiptMissing: true,
      receipts: [],
    });
  });

  test('stops serving the file but keeps it in the storage', async () => {
    const { id, sizeBytes } = await createTestReceipt(holder, { transaction });
    const [{ storagePath }] = await listTransactionReceipts(server.context.database, transaction.id);

    await holder.delete(`/receipts/${id}`);

    expect((await holder.get(`/receipts/${id}/file`)).status).toBe(404);
    expect(await server.context.fileStorage.readFile(storagePath)).toHaveLength(sizeBytes);
  });

  test('succeeds when it is repeated', async () => {
    const { id } = await createTestReceipt(holder, { transaction });
    await holder.delete(`/receipts/${id}`);

    expect((await holder.delete(`/receipts/${id}`)).status).toBe(204);
  });
});

describe('a receipt without a transaction', () => {
  test('is hidden from the admin and from colleagues', async () => {
    const { id } = await createTestReceipt(holder);

    const users = [holder, admin, cardholders[1]];
    const responses = await Promise.all(users.map((user) => user.get(`/receipts/${id}/file`)));

    expect(responses.map(({ status }) => status)).toEqual([200, 404, 404]);
  });

  test('completes the transaction to which it is attached', async () => {
    const { id } = await createTestReceipt(holder);

    await attachReceipt(server.context, { receiptId: id, transactionId: transaction.id });

    expect(await getTransactionDetail(holder, transaction)).toMatchObject({
      isReceiptMissing: false,
      receipts: [{ id }],
    });
  });

  test('results from detaching a receipt', async () => {
    const { id } = await createTestReceipt(holder, { transaction });

    await detachReceipt(server.context, { receiptId: id, transactionId: transaction.id });

    expect((await holder.get(`/receipts/${id}`)).body.transactionId).toBeNull();
    expect((await getTransactionDetail(holder, transaction)).isReceiptMissing).toBe(true);
  });
});
