import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import { enqueueMessage } from '../../../jobs/outbox.ts';
import { markTransactionsExported } from '../../receipts/transaction-edits.ts';
import type { TransactionReference } from '../../transactions/publish-transaction-change.ts';
import { listCashbackCredits } from '../cashback-credits.ts';
import type { PostingPeriod } from '../posting-period.ts';
import { exportBatchDueTopic } from './topics.ts';

export interface ItemSelection {
  period: PostingPeriod;
  itemIds?: string[];
  includeIncomplete?: boolean;
  /** Skips a transaction that was edited later, or posted later if it was never edited. */
  editedBefore?: Date;
}

interface Item {
  id: string;
  postedAt: Date;
  isReceiptMissing?: boolean;
}

/** Serializes a company's exports. Returns undefined if accounting is not set up. */
export async function lockAccountingSettings(database: Database, companyId: string) {
  return database
    .selectFrom('accountingSettings')
    .selectAll()
    .where('companyId', '=', companyId)
    .forUpdate()
    .executeTakeFirst();
}
type LockedSettings = NonNullable<Awaited<ReturnType<typeof lockAccountingSettings>>>;

/** PostgreSQL checks the conditions again after it waited for an edit's row lock. */
async function lockUnexportedTransactions(
  database: Database,
  companyId: string,
  selection: ItemSelection,
): Promise<Item[]> {
  const { period, itemIds, includeIncomplete, editedBefore } = selection;
  let query = database
    .selectFrom('transactions')
    .leftJoin('transactionCodings', 'transactionId', 'id')
    .select(['id', 'settledAt as postedAt', 'isReceiptMissing'])
    .where('companyId', '=', companyId)
    .where('settledAt', '>=', period.start)
    .where('settledAt', '<', period.end)
    .where('exportedAt', 'is', null);
  if (itemIds) query = query.where('id', 'in', itemIds);
  if (!includeIncomplete) {
    const waivedIds = database
      .selectFrom('exportItems')
      .select('exportItems.id')
      .where('exportItems.companyId', '=', companyId)
      .where('exportItems.status', '=', 'failed')
      .where('isReceiptWaived', '=', true);
    query = query.where((builder) => builder('isReceiptMissing', '=', false).or('id', 'in', waivedIds));
  }
  if (editedBefore)
    query = query.where(sql`coalesce(greatest(last_edited_at, edited_at), settled_at)`, '<=', editedBefore);
  return query.orderBy('id').forNoKeyUpdate('transactions').$castTo<Item>().execute();
}

/** These failed after the target may have received them, so they stayed locked. */
async function listLockedFailedTransactions(
  database: Database,
  companyId: string,
  { period }: ItemSelection,
): Promise<Item[]> {
  return database
    .selectFrom('exportItems')
    .innerJoin('transactions', 'transactions.id', 'exportItems.id')
    .select(['exportItems.id', 'postedAt'])
    .where('exportItems.companyId', '=', companyId)
    .where('exportItems.status', '=', 'failed')
    .where('postedAt', '>=', period.start)
    .where('postedAt', '<', period.end)
    .where('exportedAt', 'is not', null)
    .execute();
}

async function collectItems(
  database: Database,
  companyId: string,
  selection: ItemSelection,
): Promise<Item[]> {
  const credits = await listCashbackCredits(database, companyId, selection.period);
  const items = [
    ...credits.filter(({ itemStatus }) => itemStatus === null || itemStatus === 'failed'),
    ...(await listLockedFailedTransactions(database, companyId, selection)),
    ...(await lockUnexportedTransactions(database, companyId, selection)),
  ];
  return items.filter(({ id }) => selection.itemIds?.includes(id) ?? true);
}

/**
 * Assigns the selected items to a new export and locks their comments, receipts and codings.
 * Returns null if nothing is selected. Publish lockedTransactions after the commit.
 */
export async function claimItems(
  database: Database,
  { companyId, settings, locale }: LockedSettings,
  selection: ItemSelection,
  origin: { createdBy: string | null; month: string | null; createdAt: Date },
): Promise<{ exportId: string; lockedTransactions: TransactionReference[] } | null> {
  const items = await collectItems(database, companyId, selection);
  if (items.length === 0) return null;
  const ids = items.map((item) => item.id);

  const { id: exportId } = await database
    .insertInto('accountingExports')
    .values({ companyId, settings, locale, itemCount: items.length, ...origin })
    .returning('id')
    .executeTakeFirstOrThrow();
  const { numAffectedRows } = await sql`
    insert into export_items (id, posted_at, is_receipt_waived, company_id, export_id, status)
    select id, "postedAt", coalesce("isReceiptMissing", false), ${companyId}, ${exportId}, 'pending'
    from json_to_recordset(${JSON.stringify(items)}) as items (id uuid, "postedAt" timestamptz, "isReceiptMissing" boolean)
    on conflict (id) do update
    set export_id = excluded.export_id, status = 'pending', failure = null,
        is_receipt_waived = export_items.is_receipt_waived or excluded.is_receipt_waived
    where export_items.status = 'failed'
  `.execute(database);
  if (Number(numAffectedRows) !== items.length) {
    throw new Error(
      `Claimed ${Number(numAffectedRows)} of ${items.length} items; the others belong to another export`,
    );
  }

  await enqueueMessage(database, exportBatchDueTopic, { exportId });
  return { exportId, lockedTransactions: await markTransactionsExported(database, ids, origin.createdAt) };
}
