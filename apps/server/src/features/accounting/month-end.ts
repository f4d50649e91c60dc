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

async function calculateTotals(
  database: Database,
  companyId: string,
  { start, end }: PostingPeriod,
): Promise<AccountingMonth['totals']> {
  const failedIds = database
    .selectFrom('exportItems')
    .select('exportItems.id')
    .where('exportItems.companyId', '=', companyId)
    .where('exportItems.status', '=', 'failed');
  const groups = await database
    .selectFrom('transactions')
    .select((builder) => [
      builder('id', 'in', failedIds).$castTo<boolean>().as('isFailed'),
      builder('id', 'in', selectPendingItemIds(database, companyId)).$castTo<boolean>().as('isPending'),
      builder('exportedAt', 'is not', null).$castTo<boolean>().as('isExported'),
      'isReceiptMissing',
      builder.fn.countAll<number>().as('count'),
      builder.fn.sum<number>('amountMinor').as('amountMinor'),
    ])
    .where('companyId', '=', companyId)
    .where('settledAt', '>=', start)
    .where('settledAt', '<', end)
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

/** Newest posting first. */
export async function listAccountingTransactions(
  { database }: ServerContext,
  actor: Actor,
  { month, status, cursor, pageSize }: ListAccountingTransactionsQuery,
): Promise<Page<AccountingTransaction>> {
  const { start, end } = getMonthPeriod(month, actor.timeZone);
  let query = selectAccountingTransactions(database)
    .where('transactions.companyId', '=', actor.companyId)
    .where('transactions.settledAt', '>=', start)
    .where('transactions.settledAt', '<', end);

  if (status === 'failed') {
    query = query
      .where('exportItems.companyId', '=', actor.companyId)
      .where('exportItems.status', '=', 'failed')
      .where('exportItems.postedAt', '>=', start)
      .where('exportItems.postedAt', '<', end);
  } else if (status === 'exporting') {
    query = query.where('transactions.id', 'in', selectPendingItemIds(database, actor.companyId));
  } else if (status) {
    query = query
      .where('exportItems.failure', 'is', null)
      .where('exportItems.status', 'is distinct from', 'pending')
      .where('transactions.exportedAt', status === 'exported' ? 'is not' : 'is', null)
      .where('transactions.isReceiptMissing', '=', status === 'missing_receipt');
  }
  if (cursor) {
    const [settledAt, id] = decodeTimeCursor(cursor);
    query = query.where(sql`(transactions.settled_at, transactions.id)`, '<', sql`(${settledAt}, ${id})`);
  }

  const [settings, rows] = await Promise.all([
    getAccountingSettings(database, actor),
    query
      .orderBy('transactions.settledAt', 'desc')
      .orderBy('transactions.id', 'desc')
      .limit(pageSize + 1)
      .execute(),
  ]);
  const items = rows.map((row) => toAccountingTransaction(row, settings, actor.timeZone));
  return createPage(items, pageSize, ({ transaction }) => [transaction.settledAt, transaction.id]);
}
