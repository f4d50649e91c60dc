import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import http from 'node:http';
import { openEventStream } from '@corporate-card/test/support/event-stream';
import { createTestCard, createTestCompany, createTestPurchase } from '@corporate-card/test/support/fixtures';
import {
  createTestImage,
  createTestPdf,
  createTestReceipt,
  exportTestTransaction,
  uploadTestReceipt,
} from '@corporate-card/test/support/receipts';
import { useTestServer } from '@corporate-card/test/support/server';
import sharp from 'sharp';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { attachReceipt, detachReceipt } from './attach-receipt.ts';
import { listTransactionReceipts } from './receipt-queries.ts';
import { storeReceipt } from './store-receipt.ts';
import { markTransactionsExported } from './transaction-edits.ts';

const TEN_MEGABYTES = 10 * 1024 * 1024;
const WAIT_OPTIONS = { timeout: 20_000 };

const server = useTestServer();
let company, holder, card, transaction;

beforeEach(async () => {
  company = await createTestCompany(server, { cardholderCount: 2 });
  holder = company.holder;
  card = await createTestCard(company);
  transaction = await createTestPurchase(company, card);
});

async function getDetail() {
  return (await holder.get(`/transactions/${transaction.id}`)).body;
}

async function getImageMetadata(path) {
  return sharp((await holder.get(path)).body).metadata();
}

function putComment(comment) {
  return holder.put(`/transactions/${transaction.id}/comment`, { comment });
}

async function createPaddedJpeg(sizeBytes) {
  return Buffer.concat([await createTestImage().jpeg().toBuffer()], sizeBytes);
}

describe('uploading', () => {
  test('completes a transaction whose receipt was missing', async () => {
    const receipt = await createTestReceipt(holder, { transaction });

    expect(await getDetail()).toMatchObject({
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

    expect(receipt.storagePath).toMatch(new RegExp(`^${company.companyId}/${transaction.id}/`));
  });

  test('keeps a receipt of a pending transaction when it settles', async () => {
    const { issuerRef } = await server.issuer.simulateAuthorization(card, { amountMinor: 5_00 });
    [transaction] = (await holder.get('/transactions?status=pending')).body.items;
    await createTestReceipt(holder, { transaction });

    await server.issuer.simulateCapture(issuerRef);

    expect(await getDetail()).toMatchObject({ status: 'settled', isReceiptMissing: false });
  });

  test('sends the changed transaction as a live event', async () => {
    const stream = await openEventStream(server, company.admin);

    await createTestReceipt(holder, { transaction });

    const event = await stream.waitForEvent((candidate) => candidate.transaction?.receiptCount === 1);
    expect(event.transaction.id).toBe(transaction.id);
  });

  test('stores one receipt for concurrent retries of an upload', async () => {
    const id = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => uploadTestReceipt(holder, { transaction, id })));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect((await getDetail()).receipts).toHaveLength(1);
  });

  test('does not restore a deleted receipt when its upload is retried', async () => {
    const { id } = await createTestReceipt(holder, { transaction });
    await holder.delete(`/receipts/${id}`);

    await createTestReceipt(holder, { transaction, id });

    expect((await getDetail()).receipts).toEqual([]);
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
    expect((await getDetail()).receiptCount).toBe(5);
  });

  test('stores no receipt while the file storage fails', async () => {
    const writeFile = vi
      .spyOn(server.context.fileStorage, 'writeFile')
      .mockRejectedValue(new Error('Disk is full'));
    onTestFinished(() => writeFile.mockRestore());

    const response = await uploadTestReceipt(holder, { transaction });

    expect(response.body.code).toBe('service_unavailable');
    expect((await getDetail()).receipts).toEqual([]);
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

    expect(await getDetail()).toMatchObject({
      isReceiptMissing: true,
      receipts: [{ kind: 'business_meal_record' }],
    });
  });
});

describe('file validation', () => {
  const truncateContent = (content) => content.subarray(0, content.length / 2);

  test.each([
    ['an empty file', 'file_corrupt', () => Buffer.alloc(0)],
    [
      'a truncated JPEG',
      'file_corrupt',
      async () => truncateContent(await createTestImage().jpeg().toBuffer()),
    ],
    [
      'a truncated PNG',
      'file_corrupt',
      async () => truncateContent(await createTestImage().png().toBuffer()),
    ],
    ['a PDF header without a document', 'file_corrupt', () => Buffer.from('%PDF-1.7\nnothing')],
    ['plain text', 'file_type_unsupported', () => Buffer.from('Total 12.50')],
    ['a GIF', 'file_type_unsupported', () => createTestImage().gif().toBuffer()],
    ['an SVG image', 'file_type_unsupported', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    [
      'a PDF with a password',
      'file_password_protected',
      () => createTestPdf({ encryption: { userPassword: 'x' } }),
    ],
    ['a PDF of 101 pages', 'too_many_pages', () => createTestPdf({ pageCount: 101 })],
    [
      '8001 × 8000 pixels',
      'image_too_large',
      () => createTestImage({ width: 8001, height: 8000 }).jpeg().toBuffer(),
    ],
    ['10 MB and one byte', 'file_too_large', () => createPaddedJpeg(TEN_MEGABYTES + 1)],
    ['30 MB', 'file_too_large', () => createPaddedJpeg(3 * TEN_MEGABYTES)],
  ])('rejects %s with %s', async (_description, code, createContent) => {
    const response = await uploadTestReceipt(holder, { transaction, content: await createContent() });

    expect(response.body.code).toBe(code);
  });

  test.each([
    ['exactly 10 MB', () => createPaddedJpeg(TEN_MEGABYTES)],
    ['a PDF that only restricts editing', () => createTestPdf({ encryption: { ownerPassword: 'x' } })],
    ['a PDF after a blank line', async () => Buffer.concat([Buffer.from('\r\n'), await createTestPdf()])],
  ])('accepts %s', async (_description, createContent) => {
    const response = await uploadTestReceipt(holder, { transaction, content: await createContent() });

    expect(response.status).toBe(200);
  });

  test.each([
    ['JSON', { file: 'text' }],
    ['a form without a file', new FormData()],
  ])('rejects %s as the body', async (_description, body) => {
    const response = await holder.put(`/receipts/${randomUUID()}`, body);

    expect(response.body.code).toBe('validation_failed');
  });
});

describe.each(['thumbnail', 'pages/1'])('GET /receipts/:id/%s', (suffix) => {
  test('turns a rotated photo upright', async () => {
    const content = await createTestImage({ width: 200, height: 100 })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { id } = await createTestReceipt(holder, { transaction, content });

    expect(await getImageMetadata(`/receipts/${id}/${suffix}`)).toMatchObject({ width: 100, height: 200 });
  });

  test('omits the location of a photo', async () => {
    const location = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 33/1 0/1' } };
    const content = await createTestImage().withExif(location).jpeg().toBuffer();
    const { id } = await createTestReceipt(holder, { transaction, content });

    expect((await getImageMetadata(`/receipts/${id}/${suffix}`)).exif).toBeUndefined();
  });

  test('draws the text of a PDF that does not embed its font', async () => {
    const { id } = await createTestReceipt(holder, { transaction, content: await createTestPdf() });

    const { channels } = await sharp((await holder.get(`/receipts/${id}/${suffix}`)).body).stats();

    expect(channels[0].min).toBeLessThan(100);
  });
});

test('serves as many pages as a PDF has', async () => {
  const receipt = await createTestReceipt(holder, {
    transaction,
    content: await createTestPdf({ pageCount: 3 }),
  });

  expect(receipt.pageCount).toBe(3);
  expect((await holder.get(`/receipts/${receipt.id}/pages/3`)).status).toBe(200);
  expect((await holder.get(`/receipts/${receipt.id}/pages/4`)).status).toBe(404);
});

test('serves a page that was rendered before without reading the receipt again', async () => {
  const { id } = await createTestReceipt(holder, { transaction });
  const [{ storagePath }] = await listTransactionReceipts(server.context.database, transaction.id);
  const { body: firstPage } = await holder.get(`/receipts/${id}/pages/1`);
  await server.context.fileStorage.deleteFile(storagePath);

  expect(await holder.get(`/receipts/${id}/pages/1`)).toMatchObject({ status: 200, body: firstPage });
});

describe('deleting', () => {
  test('makes the receipt missing again', async () => {
    const { id } = await createTestReceipt(holder, { transaction });

    await holder.delete(`/receipts/${id}`);

    expect(await getDetail()).toMatchObject({ isReceiptMissing: true, receipts: [] });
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

    const users = [holder, company.admin, company.cardholders[1]];
    const responses = await Promise.all(users.map((user) => user.get(`/receipts/${id}/file`)));

    expect(responses.map(({ status }) => status)).toEqual([200, 404, 404]);
  });

  test('completes the transaction to which it is attached', async () => {
    const { id } = await createTestReceipt(holder);

    await attachReceipt(server.context, { receiptId: id, transactionId: transaction.id });

    expect(await getDetail()).toMatchObject({ isReceiptMissing: false, receipts: [{ id }] });
  });

  test('results from detaching a receipt', async () => {
    const { id } = await createTestReceipt(holder, { transaction });

    await detachReceipt(server.context, { receiptId: id, transactionId: transaction.id });

    expect((await holder.get(`/receipts/${id}`)).body.transactionId).toBeNull();
    expect((await getDetail()).isReceiptMissing).toBe(true);
  });
});

describe('comments', () => {
  test.each([
    ['500 emoji', '🍝'.repeat(500), '🍝'.repeat(500)],
    ['markup and quotes as text', `<b>"Müller"</b>'; --`, `<b>"Müller"</b>'; --`],
    ['Windows line breaks as line feeds', ' Lunch\r\nwith Mara ', 'Lunch\nwith Mara'],
    ['blank text as no comment', '  ', null],
  ])('stores %s', async (_description, text, storedComment) => {
    await putComment('Earlier comment');

    await putComment(text);

    expect((await getDetail()).comment).toBe(storedComment);
  });

  test.each([
    ['501 characters', 'a'.repeat(501)],
    ['a NUL character', 'a\0b'],
  ])('rejects %s', async (_description, text) => {
    expect((await putComment(text)).body.code).toBe('validation_failed');
  });
});

describe('an exported transaction', () => {
  test.each([
    ['a comment', () => putComment('Too late')],
    ['an upload', () => uploadTestReceipt(holder, { transaction })],
    ['a deletion', (receipt) => holder.delete(`/receipts/${receipt.id}`)],
  ])('rejects %s', async (_description, sendRequest) => {
    const receipt = await createTestReceipt(holder, { transaction });
    await exportTestTransaction(server, transaction);

    expect(await sendRequest(receipt)).toMatchObject({ status: 409, body: { code: 'transaction_exported' } });
  });

  test('confirms the retry of an upload that preceded the export', async () => {
    const { id } = await createTestReceipt(holder, { transaction });
    await exportTestTransaction(server, transaction);

    expect((await uploadTestReceipt(holder, { transaction, id })).status).toBe(200);
  });

  test('confirms the retry of a comment that preceded the export', async () => {
    await putComment('Team lunch');
    await exportTestTransaction(server, transaction);

    expect((await putComment('Team lunch')).status).toBe(200);
  });

  test('cannot be marked as exported twice', async () => {
    await exportTestTransaction(server, transaction);

    expect(await exportTestTransaction(server, transaction)).toEqual([]);
  });

  test('contains exactly the uploads that succeeded while the export raced them', async () => {
    const uploads = Array.from({ length: 5 }, () => uploadTestReceipt(holder, { transaction }));
    await Promise.race(uploads);

    const exportedReceipts = await server.context.database.transaction().execute(async (database) => {
      await markTransactionsExported(database, [transaction.id], server.clock.now());
      return listTransactionReceipts(database, transaction.id);
    });

    const acceptedIds = (await Promise.all(uploads))
      .filter(({ status }) => status === 200)
      .map(({ body }) => body.id);
    expect(exportedReceipts.map(({ id }) => id).toSorted()).toEqual(acceptedIds.toSorted());
  });
});
