import type { Receipt } from '@corporate-card/core/schemas/receipts';
import type { Selectable } from 'kysely';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import type { Receipts } from '../../database/types.ts';
import { createNotFoundError } from '../../errors.ts';
import { canAccess, type Actor } from '../access/actor.ts';

export type ReceiptRow = Selectable<Receipts>;

export function toReceipt(row: ReceiptRow): Receipt {
  return {
    id: row.id,
    transactionId: row.transactionId,
    kind: row.kind,
    mimeType: row.mimeType,
    sizeBytes: row.sizeBytes,
    sha256: row.sha256,
    pageCount: row.pageCount,
    uploadState: 'done',
    uploadedBy: row.ownerId,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Selects the receipts that are not deleted. */
export function selectReceipts(database: Database) {
  return database.selectFrom('receipts').selectAll('receipts').where('receipts.deletedAt', 'is', null);
}

/** Oldest first. */
export async function listTransactionReceipts(
  database: Database,
  transactionId: string,
): Promise<ReceiptRow[]> {
  return selectReceipts(database)
    .where('transactionId', '=', transactionId)
    .orderBy('sequenceNumber')
    .execute();
}

/** An attached receipt is visible to everyone who may see its transaction, an inbox receipt to its owner. */
export async function getAccessibleReceipt(
  { database }: ServerContext,
  actor: Actor,
  id: string,
  { includeDeleted = false } = {},
): Promise<ReceiptRow> {
  const row = await database
    .selectFrom('receipts')
    .leftJoin('transactions', 'transactions.id', 'receipts.transactionId')
    .selectAll('receipts')
    .select('transactions.holderId')
    .where('receipts.id', '=', id)
    .executeTakeFirst();
  if (!row || (row.deletedAt && !includeDeleted)) throw createNotFoundError('Receipt', id);

  const { holderId, ...receipt } = row;
  const isAccessible = holderId
    ? canAccess(actor, { companyId: receipt.companyId, holderId })
    : receipt.ownerId === actor.userId;
  if (!isAccessible) throw createNotFoundError('Receipt', id);
  return receipt;
}
