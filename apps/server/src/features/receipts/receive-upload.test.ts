import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import http from 'node:http';
import {
  createCompanyWithPurchase,
  createTestImage,
  createTestPdf,
  uploadTestReceipt,
} from '@corporate-card/test/support/receipts';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';

const TEN_MEGABYTES = 10 * 1024 * 1024;
const WAIT_OPTIONS = { timeout: 20_000 };

const server = useTestServer();
let holder, transaction;

beforeEach(async () => {
  ({ holder, transaction } = await createCompanyWithPurchase(server));
});

async function createPaddedJpeg(sizeBytes) {
  return Buffer.concat([await createTestImage().jpeg().toBuffer()], sizeBytes);
}

async function createTruncatedImage(format) {
  const content = await createTestImage().toFormat(format).toBuffer();
  return content.subarray(0, content.length / 2);
}

test.each([
  ['an empty file', 'file_corrupt', () => Buffer.alloc(0)],
  ['a truncated JPEG', 'file_corrupt', () => createTruncatedImage('jpeg')],
  ['a truncated PNG', 'file_corrupt', () => createTruncatedImage('png')],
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
