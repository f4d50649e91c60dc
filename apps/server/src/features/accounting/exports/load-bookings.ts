import { getCalendarDate, getCalendarMonth } from '@corporate-card/core/periods';
import type { AccountingTransaction } from '@corporate-card/core/schemas/accounting';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import { selectAccountingTransactions, toAccountingTransaction } from '../accounting-transactions.ts';
import { listCashbackCredits } from '../cashback-credits.ts';
import type { Booking } from '../exporters/booking.ts';
import { getMonthPeriod } from '../posting-period.ts';
import type { ExportRow } from './export-queries.ts';

export function selectPendingItems(database: Database, exportId: string) {
  return database.selectFrom('exportItems').where('exportId', '=', exportId).where('status', '=', 'pending');
}

function getReceiptStatus({ transaction }: AccountingTransaction): Booking['receiptStatus'] {
  if (transaction.hasLostReceiptDeclaration) return 'declaration';
  if (transaction.receiptCount > 0) return 'attached';
  return transaction.receiptRequired ? 'missing' : 'not_required';
}

function toBooking(item: AccountingTransaction, timeZone: string): Booking {
  const { transaction, postedOn, account, costCentre, vatLines, hasBusinessMealRecord } = item;
  const {
    id,
    kind,
    amountMinor,
    currency,
    holderName,
    cardLast4,
    comment,
    originalAmountMinor,
    originalCurrency,
  } = transaction;
  const isForeign = originalAmountMinor !== null && originalCurrency !== null;
  return {
    id,
    kind,
    postedOn,
    amountMinor,
    currency,
    title: transaction.merchantName,
    account,
    costCentre,
    vatLines,
    receiptStatus: getReceiptStatus(item),
    hasBusinessMealRecord,
    payment: {
      paidOn: getCalendarDate(new Date(transaction.occurredAt), timeZone),
      holderName,
      cardLast4,
      comment,
      originalAmount: isForeign ? { amountMinor: originalAmountMinor, currency: originalCurrency } : null,
    },
  };
}

/** Returns the export's oldest pending bookings, all from one month, or null if none is pending. */
export async function loadNextBookings(
  database: Database,
  { id: exportId, companyId, settings }: ExportRow,
  { currency, timeZone }: { currency: string; timeZone: string },
  maxBookingCount: number,
): Promise<{ month: string; bookings: Booking[] } | null> {
  const pendingItems = await selectPendingItems(database, exportId)
    .select(['id', 'postedAt'])
    .orderBy('postedAt')
    .orderBy('id')
    .limit(maxBookingCount)
    .execute();
  if (!pendingItems[0]) return null;
  const month = getCalendarMonth(pendingItems[0].postedAt, timeZone);
  const period = getMonthPeriod(month, timeZone);
  const ids = pendingItems.filter(({ postedAt }) => postedAt < period.end).map(({ id }) => id);

  const bookingsById = new Map<string, Booking>();
  const rows = await selectAccountingTransactions(database)
    .where('transactions.id', '=', sql<string>`any(${ids})`)
    .execute();
  for (const row of rows)
    bookingsById.set(row.id, toBooking(toAccountingTransaction(row, settings, timeZone), timeZone));
  for (const { id, postedAt, amountMinor, creditedMonth } of await listCashbackCredits(
    database,
    companyId,
    period,
  )) {
    bookingsById.set(id, {
      id,
      kind: 'cashback',
      postedOn: getCalendarDate(postedAt, timeZone),
      amountMinor,
      currency,
      title: `Cashback ${creditedMonth}`,
      account: settings.cashbackAccount,
      costCentre: null,
      vatLines: [],
      receiptStatus: 'not_required',
      hasBusinessMealRecord: false,
      payment: null,
    });
  }
  return { month, bookings: ids.flatMap((id) => bookingsById.get(id) ?? []) };
}
