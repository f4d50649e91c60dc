import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { isSameReceipt } from '../extraction/matching/same-receipt.ts';
import { type ReceiptWithExtraction, selectReceiptsWithExtraction } from './extraction-queries.ts';

const MAX_COMPARED_RECEIPT_COUNT = 50;

const IDS_WITH_SAME_CONTENT_OR_FIELDS = sql<string>`(
  select id from receipts
  where owner_id = copies.owner_id and sha256 = copies.sha256 and deleted_at is null
  union
  select receipt_id from receipt_extractions
  where owner_id = copies.owner_id and total_minor = copy_extractions.total_minor
    and result ->> 'date' = copy_extractions.result ->> 'date'
)`;

/** For each receipt, the ones that may be its original: attached ones first, then the earliest. */
async function listPossibleOriginals(database: Database, receiptIds: string[]) {
  const others = selectReceiptsWithExtraction(database)
    .where('receipts.id', 'in', IDS_WITH_SAME_CONTENT_OR_FIELDS)
    .where('receipts.id', '!=', sql.ref<string>('copies.id'))
    .where((row) =>
      row('transactionId', 'is not', null).or(
        'sequenceNumber',
        '<',
        sql.ref<number>('copies.sequenceNumber'),
      ),
    )
    .orderBy((row) => row('transactionId', 'is', null))
    .orderBy('sequenceNumber')
    .limit(MAX_COMPARED_RECEIPT_COUNT);
  return database
    .selectFrom('receipts as copies')
    .leftJoin('receiptExtractions as copyExtractions', 'copyExtractions.receiptId', 'copies.id')
    .crossJoinLateral(others.as('others'))
    .select('copies.id as copyId')
    .selectAll('others')
    .where('copies.id', 'in', receiptIds)
    .orderBy((row) => row('others.transactionId', 'is', null))
    .orderBy('others.sequenceNumber')
    .execute();
}

function isCopy({ sha256, extraction }: ReceiptWithExtraction, other: ReceiptWithExtraction): boolean {
  if (other.sha256 === sha256) return true;
  return extraction !== null && other.extraction !== null && isSameReceipt(extraction, other.extraction);
}

/**
 * Maps the id of each duplicate among the inbox receipts to its original: a copy that is attached or was stored
 * earlier. The result is not stored, so that deleting the original makes the duplicate an ordinary receipt.
 */
export async function findOriginals(
  database: Database,
  receipts: ReceiptWithExtraction[],
): Promise<Map<string, ReceiptWithExtraction>> {
  const originals = new Map<string, ReceiptWithExtraction>();
  if (receipts.length === 0) return originals;
  const others = await listPossibleOriginals(
    database,
    receipts.map(({ id }) => id),
  );
  for (const receipt of receipts) {
    const original = others.find((other) => other.copyId === receipt.id && isCopy(receipt, other));
    if (original) originals.set(receipt.id, original);
  }
  return originals;
}
