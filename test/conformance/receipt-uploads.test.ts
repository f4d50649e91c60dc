import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { createTestCompany } from '../support/fixtures.ts';
import { createTestReceipt, uploadTestReceipt } from '../support/receipts.ts';
import { useTestServer } from '../support/server.ts';

const RECEIPTS_DIRECTORY = path.join(process.env.CONFORMANCE_DATA_DIRECTORY, 'receipts');
const MIME_TYPES = {
  '.jpg': 'image/jpeg',
  '.heic': 'image/heic',
  '.pdf': 'application/pdf',
  '.xml': 'application/xml',
};
const ERROR_CODES = {
  'formats/attachment_message_rfc822.eml': 'file_type_unsupported',
  'formats/attachment_nonascii_filename.eml': 'file_type_unsupported',
  'formats/attachment_pdf.eml': 'file_type_unsupported',
  'formats/libreoffice-writer-password.pdf': 'file_password_protected',
};
const ACCEPTED_FILES = ['formats', 'invoices', 'einvoices']
  .flatMap((directory) =>
    readdirSync(path.join(RECEIPTS_DIRECTORY, directory)).map((name) => `${directory}/${name}`),
  )
  .filter((file) => !(file in ERROR_CODES));

const server = useTestServer();
let holder;

beforeAll(async () => {
  ({ holder } = await createTestCompany(server));
});

function readContent(file) {
  return readFileSync(path.join(RECEIPTS_DIRECTORY, file));
}

async function getThumbnail({ id }) {
  return sharp((await holder.get(`/receipts/${id}/thumbnail`)).body);
}

describe.each(ACCEPTED_FILES)('%s', (file) => {
  let receipt;

  beforeAll(async () => {
    receipt = await createTestReceipt(holder, { content: readContent(file) });
  });

  test('has the MIME type of its extension', () => {
    expect(receipt.mimeType).toBe(MIME_TYPES[path.extname(file)]);
  });

  test('is stored unchanged', async () => {
    const { body } = await holder.get(`/receipts/${receipt.id}/file`);

    expect(body.equals(readContent(file))).toBe(true);
  });

  test('has a thumbnail that is not blank', async () => {
    const { channels } = await (await getThumbnail(receipt)).stats();

    expect(channels[0].stdev).toBeGreaterThan(2);
  });
});

test.each(Object.entries(ERROR_CODES))('rejects %s with %s', async (file, code) => {
  const response = await uploadTestReceipt(holder, { content: readContent(file) });

  expect(response.body.code).toBe(code);
});

test('turns a landscape photo that is stored on its side upright', async () => {
  const receipt = await createTestReceipt(holder, { content: readContent('formats/Landscape_6.jpg') });

  const { width, height } = await (await getThumbnail(receipt)).metadata();

  expect(width).toBeGreaterThan(height);
});

test('counts the pages of a PDF', async () => {
  const receipt = await createTestReceipt(holder, { content: readContent('formats/pdflatex-4-pages.pdf') });

  expect(receipt.pageCount).toBe(4);
});
