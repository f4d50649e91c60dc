import type { Database } from '../../database/connection.ts';
import { isSameReceipt } from '../extraction/matching/same-receipt.ts';
import { type ReceiptWithExtraction, selectReceiptsWithExtraction } from './extraction-queries.ts';

const MAX_COMPARED_RECEIPT_COUNT = 50;

/**
 * Returns the receipt of which an inbox receipt is a duplicate: a copy that is attached or was stored earlier.
 * The result is not stored, so that deleting the original makes the duplicate an ordinary receipt.
 */
export async function findOriginal(
  database: Database,
  receipt: ReceiptWithExtraction,
): Promise<ReceiptWithExtraction | undefined> {
  const { ownerId, sha256, extraction } = receipt;
  const idsWithSameContent = database
    .selectFrom('receipts')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('sha256', '=', sha256)
    .where('deletedAt', 'is', null);
  const idsWithSameFields = database
    .selectFrom('receiptExtractions')
    .select('receiptId as id')
    .where('ownerId', '=', ownerId)
    .where('totalMinor', '=', extraction?.totalMinor ?? null)
    .where('result', '@>', JSON.stringify({ date: extraction?.date }));

  const others = await selectReceiptsWithExtraction(database)
    .where('receipts.id', 'in', idsWithSameContent.union(idsWithSameFields))
    .where('receipts.id', '!=', receipt.id)
    .where((row) => row('transactionId', 'is not', null).or('sequenceNumber', '<', receipt.sequenceNumber))
    .orderBy((row) => row('transactionId', 'is', null))
    .orderBy('sequenceNumber')
    .limit(MAX_COMPARED_RECEIPT_COUNT)
    .execute();
  return others.find(
    (other) =>
      other.sha256 === sha256 ||
      (extraction && other.extraction && isSameReceipt(extraction, other.extraction)),
  );
}
