import type { Database } from '../../database/connection.ts';
import { prefillVatLines } from '../accounting/prefill-vat-lines.ts';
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
