import { readFileSync } from 'node:fs';
import path from 'node:path';
import { renderEInvoicePdf } from '@corporate-card/server/features/extraction/e-invoice/render-e-invoice';
import { extractReceipt } from '@corporate-card/server/features/extraction/extract-receipt';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';

const RECEIPT_DIRECTORY = path.join(process.env.CONFORMANCE_DATA_DIRECTORY, 'receipts');
const LABELS = JSON.parse(readFileSync(path.join(RECEIPT_DIRECTORY, 'labels.json'), 'utf8')).filter(
  ({ file }) => file.startsWith('einvoices/'),
);

function readFixture(file) {
  return readFileSync(path.join(RECEIPT_DIRECTORY, file));
}

test.each(LABELS)('extracts $file', async ({ file, totalMinor, currency, date, merchant }) => {
  const mimeType = file.endsWith('.xml') ? 'application/xml' : 'application/pdf';

  const { receipt } = await extractReceipt({ content: readFixture(file), mimeType, latestDate: date });

  expect(receipt).toMatchObject({ source: 'e_invoice', totalMinor, currency, date, merchantName: merchant });
});

test.each(LABELS.filter(({ file }) => file.endsWith('.xml')))('renders $file', async ({ file, merchant }) => {
  const pdf = await renderEInvoicePdf(readFixture(file), 'en');

  const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
  expect(text).toContain(merchant);
});
