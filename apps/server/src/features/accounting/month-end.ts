import { getCalendarDate } from '@corporate-card/core/periods';
import type {
  AccountingMonth,
  AccountingTransaction,
  ListAccountingTransactionsQuery,
} from '@corporate-card/core/schemas/accounting';
import type { Page } from '@corporate-card/core/schemas/primitives';
import { sql } from 'kysely';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { createPage, decodeTimeCursor } from '../../http/pagination.ts';
import type { Actor } from '../access/actor.ts';
import {
  getAccountingStatus,
  selectAccountingTransactions,
  toAccountingTransaction,
} from './accounting-transactions.ts';
import { listCashbackCredits } from './cashback-credits.ts';
import { getMonthPeriod, type PostingPeriod } from './posting-period.ts';
import { getAccountingSettings } from './settings.ts';

/** Goes through the unfinished exports, because the index of pending items starts with export_id. */
function selectPendingItemIds(database: Database, companyId: string) {
  return database
    .selectFrom('accountingExports')
    .innerJoin('exportItems as pendingItems', 'pendingItems.exportId', 'accountingExports.id')
    .select('pendingItems.id')
    .where('accountingExports.companyId', '=', companyId)
    .where('accountingExports.completedAt', 'is', null)
    .where('pendingItems.status', '=', 'pending');
}

function selectFailedItemIds(database: Database, companyId: string, { start, end }: PostingPeriod) {
  return database
    .selectFrom('exportItems as failedItems')
    .select('failedItems.id')
    .where('failedItems.companyId', '=', companyId)
    .where('failedItems.status', '=', 'failed')
    .where('failedItems.postedAt', '>=', start)
    .where('failedItems.postedAt', '<', end);
}

async function calculateTotals(
  database: Database,
  companyId: string,
  period: PostingPeriod,
): Promise<AccountingMonth['totals']> {
  const groups = await database
    .selectFrom('transactions')
    .select((builder) => [
      builder('id', 'in', selectFailedItemIds(database, companyId, period))
        .$castTo<boolean>()
        .as('isFailed'),
      builder('id', 'in', selectPendingItemIds(database, companyId)).$castTo<boolean>().as('isPending'),
      builder('exportedAt', 'is not', null).$castTo<boolean>().as('isExported'),
      'isReceiptMissing',
      builder.fn.countAll<number>().as('count'),
      builder.fn.sum<number>('amountMinor').as('amountMinor'),
    ])
    .where('companyId', '=', companyId)
    .where('settledAt', '>=', period.start)
    .where('settledAt', '<', period.end)
    .groupBy(['isFailed', 'isPending', 'isExported', 'isReceiptMissing'])
    .execute();

  const totals = {
    ready: { count: 0, amountMinor: 0 },
    missing_receipt: { count: 0, amountMinor: 0 },
    exporting: { count: 0, amountMinor: 0 },
    exported: { count: 0, amountMinor: 0 },
    failed: { count: 0, amountMinor: 0 },
  };
  for (const group of groups) {
    const total = totals[getAccountingStatus(group)];
    total.count += group.count;
    total.amountMinor += group.amountMinor;
  }
  return totals;
}

export async function getAccountingMonth(
  { database }: ServerContext,
  { companyId, currency, timeZone }: Actor,
  month: string,
): Promise<AccountingMonth> {
  const period = getMonthPeriod(month, timeZone);
  const [totals, credits] = await Promise.all([
    calculateTotals(database, companyId, period),
    listCashbackCredits(database, companyId, period),
  ]);
  const cashbackCredits = credits.map(({ id, postedAt, amountMinor, itemStatus, failure }) => ({
    id,
    postedOn: getCalendarDate(postedAt, timeZone),
    amountMinor: -amountMinor,
    status: getAccountingStatus({
      isFailed: failure !== null,
      isPending: itemStatus === 'pending',
      isExported: itemStatus !== null,
      isReceiptMissing: false,
    }),
    failure,
  }));
  return { month, currency, totals, cashbackCredits };
}

/** Selects the page apart from its details: with their joins, PostgreSQL would read the month and sort it. */
function selectPageIds(
  database: Database,
  { companyId, timeZone }: Actor,
  { month, status, cursor, pageSize }: ListAccountingTransactionsQuery,
) {
  const period = getMonthPeriod(month, timeZone);
  const failedIds = selectFailedItemIds(database, companyId, period);
  const pendingIds = selectPendingItemIds(database, companyId);
  let query = database
    .selectFrom('transactions')
    .select('id')
    .where('companyId', '=', companyId)
    .where('settledAt', '>=', period.start)
    .where('settledAt', '<', period.end);

  if (status === 'failed') query = query.where('id', 'in', failedIds);
  else if (status === 'exporting') query = query.where('id', 'in', pendingIds);
  else if (status) query = query.where('id', 'not in', failedIds.unionAll(pendingIds));

  // A partial index serves each of these statuses, however few of the month's transactions have it.
  if (status === 'exported') query = query.where('exportedAt', 'is not', null);
  if (status === 'ready' || status === 'missing_receipt') {
    query = query
      .where('exportedAt', 'is', null)
      .where('isReceiptMissing', '=', status === 'missing_receipt');
  }
  if (cursor) {
    const [settledAt, id] = decodeTimeCursor(cursor);
    query = query.where(sql`(settled_at, id)`, '<', sql`(${settledAt}, ${id})`);
  }
  return query
    .orderBy('settledAt', 'desc')
    .orderBy('id', 'desc')
    .limit(pageSize + 1);
}

/** Newest posting first. */
export async function listAccountingTransactions(
  { database }: ServerContext,
  actor: Actor,
  filter: ListAccountingTransactionsQuery,
): Promise<Page<AccountingTransaction>> {
  const [settings, rows] = await Promise.all([
    getAccountingSettings(database, actor),
    selectAccountingTransactions(database)
      .where('transactions.id', 'in', selectPageIds(database, actor, filter))
      .orderBy('transactions.settledAt', 'desc')
      .orderBy('transactions.id', 'desc')
      .execute(),
  ]);
  const items = rows.map((row) => toAccountingTransaction(row, settings, actor.timeZone));
  return createPage(items, filter.pageSize, ({ transaction }) => [transaction.settledAt, transaction.id]);
}
