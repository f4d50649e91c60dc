import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';
import {
  addReceipt,
  createAccountingCompany,
  createCompletePurchase,
  downloadFiles,
  runExport,
} from '../support/accounting/accounting-company.ts';
import { readZip } from '../support/accounting/export-readers.ts';
import { useTestServer } from '../support/server.ts';

const server = useTestServer();

const RECEIPT_DIRECTORY = path.join(process.env.CONFORMANCE_DATA_DIRECTORY, 'receipts');
const FILE_PATHS = readdirSync(RECEIPT_DIRECTORY, { recursive: true }).filter(
  (filePath) =>
    /^(formats|einvoices|invoices)\b.*\.(pdf|jpg|heic|xml)$/.test(filePath) && !filePath.includes('password'),
);

/** Exports the file as a transaction's second receipt, after one of a single page. */
async function exportAsSecondReceipt(filePath) {
  const company = await createAccountingCompany(server);
  const content = await readFile(path.join(RECEIPT_DIRECTORY, filePath));
  const receipt = await addReceipt(company, await createCompletePurchase(company), { content });
  const [zip] = await downloadFiles(company, await runExport(company), '.zip');
  const [pdf] = (await readZip(zip)).values();
  return { receipt, content, mergedPdf: await PDFDocument.load(pdf) };
}

test.each(FILE_PATHS)('merges every page of %s', async (filePath) => {
  const { receipt, mergedPdf } = await exportAsSecondReceipt(filePath);

  expect(mergedPdf.getPageCount()).toBe(1 + receipt.pageCount);
});

test.each(FILE_PATHS.filter((filePath) => filePath.startsWith('einvoices')))(
  'attaches the original of %s',
  async (filePath) => {
    const { content, mergedPdf } = await exportAsSecondReceipt(filePath);

    expect(mergedPdf.getAttachments().map(({ data }) => content.equals(data))).toEqual([true]);
  },
);
