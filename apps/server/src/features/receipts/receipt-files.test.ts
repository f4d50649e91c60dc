import { randomUUID } from 'node:crypto';
import {
  createCompanyWithPurchase,
  createTestImage,
  createTestPdf,
  createTestReceipt,
  uploadTestReceipt,
} from '@corporate-card/test/support/receipts';
import { useTestServer } from '@corporate-card/test/support/server';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { listTransactionReceipts } from './receipt-queries.ts';

const TEN_MEGABYTES = 10 * 1024 * 1024;

const server = useTestServer();
let holder, transaction;

beforeEach(async () => {
  ({ holder, transaction } = await createCompanyWithPurchase(server));
});

async function getImageMetadata(path) {
  return sharp((await holder.get(path)).body).metadata();
}

async function createPaddedJpeg(sizeBytes) {
  return Buffer.concat([await createTestImage().jpeg().toBuffer()], sizeBytes);
}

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
