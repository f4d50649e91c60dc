import type { Database } from '../../database/connection.ts';
import { prefillVatLines } from '../accounting/prefill-vat-lines.ts';
import { listTransactionReceipts } from '../receipts/receipt-queries.ts';
import { findReceiptWithExtraction } from './extraction-queries.ts';

/** Passes a receipt's VAT lines to accounting once it is both read and attached, whichever comes last. */
export async function prefillReceiptVat(database: Database, receiptId: string): Promise<void> {
  const receipt = await findReceiptWithExtraction(database, receiptId);
  if (!receipt?.transactionId || !receipt.extraction) return;
  const company = await database
    .selectFrom('companies')
    .select('currency')
    .where('id', '=', receipt.companyId)
    .executeTakeFirstOrThrow();
  await prefillVatLines(database, {
    receiptId,
    transactionId: receipt.transactionId,
    currency: receipt.extraction.currency ?? company.currency,
    vatLines: receipt.extraction.vatLines,
  });
}

/** Call it after a receipt left the transaction: its VAT lines may have replaced those of another receipt. */
export async function prefillRemainingVat(database: Database, transactionId: string): Promise<void> {
  const receipts = await listTransactionReceipts(database, transactionId);
  for (const { id } of receipts) await prefillReceiptVat(database, id);
}
