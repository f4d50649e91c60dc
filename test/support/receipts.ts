import { randomUUID } from 'node:crypto';
import { markTransactionsExported } from '@corporate-card/server/features/receipts/transaction-edits';
import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { extractText } from 'unpdf';
import { expect } from 'vitest';
import { createTestCard, createTestCompany, createTestPurchase } from './fixtures.ts';

export function createTestImage({ width = 300, height = 600, background = 'white' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export async function createTestPdf({ pageCount = 1, encryption = undefined } = {}) {
  const document = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    document.addPage().drawText(`Page ${pageNumber}`, { x: 50, y: 700 });
  }
  if (encryption) document.encrypt(encryption);
  return Buffer.from(await document.save());
}

/** The name and the declared type do not indicate the content's type, which the server must identify itself. */
export function createUploadBody(content: Uint8Array): FormData {
  const body = new FormData();
  body.append('file', new Blob([content], { type: 'application/octet-stream' }), 'upload');
  return body;
}

/** Returns the response. Without `transaction`, the receipt goes to the inbox. */
export async function uploadTestReceipt(
  user,
  { transaction = undefined, content = undefined, id = randomUUID() } = {},
) {
  const query = transaction ? `?transactionId=${transaction.id}` : '';
  return user.put(
    `/receipts/${id}${query}`,
    createUploadBody(content ?? (await createTestImage().jpeg().toBuffer())),
  );
}

/** Returns the Receipt. */
export async function createTestReceipt(user, upload = {}) {
  const response = await uploadTestReceipt(user, upload);
  expect(response).toMatchObject({ status: 200 });
  return response.body;
}

export function exportTestTransaction({ context }, transaction) {
  return markTransactionsExported(context.database, [transaction.id], context.clock.now());
}

/** Returns the text of a stored PDF receipt as one line. */
export async function readReceiptText({ context }, receiptId: string): Promise<string> {
  const { storagePath } = await context.database
    .selectFrom('receipts')
    .select('storagePath')
    .where('id', '=', receiptId)
    .executeTakeFirstOrThrow();
  const { text } = await extractText(new Uint8Array(await context.fileStorage.readFile(storagePath)));
  return text.join(' ').replace(/\s+/g, ' ');
}

/** Creates a company with two cardholders. The first has a card and a purchase whose receipt is missing. */
export async function createCompanyWithPurchase(server) {
  const company = await createTestCompany(server, { cardholderCount: 2 });
  const card = await createTestCard(company);
  return { ...company, card, transaction: await createTestPurchase(company, card) };
}

export async function getTransactionDetail(user, transaction) {
  return (await user.get(`/transactions/${transaction.id}`)).body;
}
