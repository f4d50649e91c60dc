import type { InboxItem, ReceiptFields } from '@corporate-card/core/schemas/inbox';
import type { Page, PageQuery } from '@corporate-card/core/schemas/primitives';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { createNotFoundError } from '../../errors.ts';
import { createPage, decodeTimeCursor } from '../../http/pagination.ts';
import type { Actor } from '../access/actor.ts';
import type { ExtractedReceipt } from '../extraction/extracted-receipt.ts';
import { getAccessibleReceipt, toReceipt } from '../receipts/receipt-queries.ts';
import {
  findReceiptWithExtraction,
  type ReceiptWithExtraction,
  selectInboxReceipts,
} from './extraction-queries.ts';
import { findOriginals } from './find-originals.ts';
import { matchTransactions } from './match-transactions.ts';
import { getTransactionsById } from './transactions-by-id.ts';

const MAX_SUGGESTION_COUNT = 3;

function getState(receipt: ReceiptWithExtraction, isDuplicate: boolean): InboxItem['state'] {
  if (receipt.transactionId) return 'attached';
  if (isDuplicate) return 'duplicate';
  if (receipt.unreadableReason) return 'unreadable';
  return receipt.extraction ? 'unmatched' : 'processing';
}

function toFields(extraction: ExtractedReceipt, companyCurrency: string): ReceiptFields {
  const { totalMinor, currency, date, merchantName, vatLines } = extraction;
  return { totalMinor, currency: currency ?? companyCurrency, date, merchantName, vatLines };
}

async function analyzeReceipts(database: Database, receipts: ReceiptWithExtraction[]) {
  const unattachedReceipts = receipts.filter((receipt) => !receipt.transactionId);
  const [originals, matches] = await Promise.all([
    findOriginals(database, unattachedReceipts),
    matchTransactions(database, unattachedReceipts),
  ]);
  return receipts.map((receipt) => ({
    receipt,
    original: originals.get(receipt.id),
    suggestions: matches.get(receipt.id)?.suggestions.slice(0, MAX_SUGGESTION_COUNT) ?? [],
  }));
}

/** Suggestions and duplicates are calculated on each read, because every payment and receipt can change them. */
async function toInboxItems(
  database: Database,
  actor: Actor,
  receipts: ReceiptWithExtraction[],
): Promise<InboxItem[]> {
  const analyses = await analyzeReceipts(database, receipts);
  const transactionIds = analyses.flatMap(({ suggestions }) =>
    suggestions.map(({ candidate }) => candidate.id),
  );
  const transactions = await getTransactionsById(database, transactionIds);
  return analyses.map(({ receipt, original, suggestions }) => ({
    receipt: toReceipt(receipt),
    state: getState(receipt, original !== undefined),
    unreadableReason: receipt.unreadableReason,
    fields: receipt.extraction && toFields(receipt.extraction, actor.currency),
    duplicateOf: original ? { receiptId: original.id, transactionId: original.transactionId } : null,
    suggestions: suggestions.flatMap(({ candidate, signals }) => {
      const transaction = transactions.get(candidate.id);
      return transaction ? { transaction, signals } : [];
    }),
  }));
}

/** A receipt that the actor uploaded and may still see, in the inbox or attached. */
export async function getOwnReceipt(
  context: ServerContext,
  actor: Actor,
  id: string,
): Promise<ReceiptWithExtraction> {
  await getAccessibleReceipt(context, actor, id);
  const receipt = await findReceiptWithExtraction(context.database, id);
  if (receipt?.ownerId !== actor.userId) throw createNotFoundError('Receipt', id);
  return receipt;
}

export async function getInboxItem(context: ServerContext, actor: Actor, id: string): Promise<InboxItem> {
  const [item] = await toInboxItems(context.database, actor, [await getOwnReceipt(context, actor, id)]);
  if (!item) throw createNotFoundError('Receipt', id);
  return item;
}

/** Newest first. */
export async function listInboxItems(
  { database }: ServerContext,
  actor: Actor,
  { cursor, pageSize }: PageQuery,
): Promise<Page<InboxItem>> {
  let query = selectInboxReceipts(database, actor.userId)
    .orderBy('receipts.createdAt', 'desc')
    .orderBy('receipts.id', 'desc')
    .limit(pageSize + 1);
  if (cursor) {
    const [createdAt, id] = decodeTimeCursor(cursor);
    query = query.where((row) =>
      row(row.refTuple('receipts.createdAt', 'receipts.id'), '<', row.tuple(new Date(createdAt), id)),
    );
  }
  const page = createPage(await query.execute(), pageSize, (receipt) => [receipt.createdAt, receipt.id]);
  return { ...page, items: await toInboxItems(database, actor, page.items) };
}
