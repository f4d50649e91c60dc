import type { InferResult } from 'kysely';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { ExtractedReceipt } from '../extraction/extracted-receipt.ts';
import { selectReceipts } from '../receipts/receipt-queries.ts';

/** Selects uploaded receipts with what was read from them. Both columns are null before the extraction. */
export function selectReceiptsWithExtraction(database: Database) {
  return selectReceipts(database)
    .leftJoin('receiptExtractions', 'receiptExtractions.receiptId', 'receipts.id')
    .select([sql<ExtractedReceipt | null>`receipt_extractions.result`.as('extraction'), 'unreadableReason'])
    .where('receipts.kind', '=', 'upload');
}

export type ReceiptWithExtraction = InferResult<ReturnType<typeof selectReceiptsWithExtraction>>[number];

export function selectInboxReceipts(database: Database, ownerId: string) {
  return selectReceiptsWithExtraction(database)
    .where('receipts.ownerId', '=', ownerId)
    .where('receipts.transactionId', 'is', null);
}

export async function findReceiptWithExtraction(
  database: Database,
  receiptId: string,
): Promise<ReceiptWithExtraction | undefined> {
  return selectReceiptsWithExtraction(database).where('receipts.id', '=', receiptId).executeTakeFirst();
}

export async function countInboxReceipts(database: Database, ownerId: string): Promise<number> {
  const { itemCount } = await selectInboxReceipts(database, ownerId)
    .clearSelect()
    .select(({ fn }) => fn.countAll<number>().as('itemCount'))
    .executeTakeFirstOrThrow();
  return itemCount;
}
