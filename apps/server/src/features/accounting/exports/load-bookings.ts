import { getCalendarDate, getCalendarMonth } from '@corporate-card/core/periods';
import type { AccountingTransaction } from '@corporate-card/core/schemas/accounting';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import { selectAccountingTransactions, toAccountingTransaction } from '../accounting-transactions.ts';
import { type CashbackCredit, listCashbackCredits } from '../cashback-credits.ts';
import type { Booking } from '../exporters/booking.ts';
import { getMonthPeriod } from '../posting-period.ts';
import type { ExportRow } from './export-queries.ts';

interface Company {
  currency: string;
  timeZone: string;
}

export function selectPendingItems(database: Database, exportId: string) {
  return database.selectFrom('exportItems').where('exportId', '=', exportId).where('status', '=', 'pending');
}

function getReceiptStatus({ transaction }: AccountingTransaction): Booking['receiptStatus'] {
  if (transaction.hasLostReceiptDeclaration) return 'declaration';
  if (transaction.receiptCount > 0) return 'attached';
  return transaction.receiptRequired ? 'missing' : 'not_required';
}

function toBooking(item: AccountingTransaction, timeZone: string): Booking {
  const { transaction } = item;
  const { originalAmountMinor, originalCurrency } = transaction;
  const isForeign = originalAmountMinor !== null && originalCurrency !== null;
  return {
    id: transaction.id,
    kind: transaction.kind,
    postedOn: item.postedOn,
    amountMinor: transaction.amountMinor,
    currency: transaction.currency,
    title: transaction.merchantName,
    account: item.account,
    costCentre: item.costCentre,
    vatLines: item.vatLines,
    receiptStatus: getReceiptStatus(item),
    hasBusinessMealRecord: item.hasBusinessMealRecord,
    payment: {
      paidOn: getCalendarDate(new Date(transaction.occurredAt), timeZone),
      holderName: transaction.holderName,
      cardLast4: transaction.cardLast4,
      comment: transaction.comment,
      originalAmount: isForeign ? { amountMinor: originalAmountMinor, currency: originalCurrency } : null,
    },
  };
}

function toCashbackBooking(
  credit: CashbackCredit,
  account: string,
  { currency, timeZone }: Company,
): Booking {
  return {
    id: credit.id,
    kind: 'cashback',
    postedOn: getCalendarDate(credit.postedAt, timeZone),
    amountMinor: credit.amountMinor,
    currency,
    title: `Cashback ${credit.creditedMonth}`,
    account,
    costCentre: null,
    vatLines: [],
    receiptStatus: 'not_required',
    hasBusinessMealRecord: false,
    payment: null,
  };
}

/** Returns the export's oldest pending bookings, all from one month, or null if none is pending. */
export async function loadNextBookings(
  database: Database,
  { id: exportId, companyId, settings }: ExportRow,
  company: Company,
  maxBookingCount: number,
): Promise<{ month: string; bookings: Booking[] } | null> {
  const { timeZone } = company;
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

  const rows = await selectAccountingTransactions(database)
    .where('transactions.id', '=', sql<string>`any(${ids})`)
    .execute();
  const credits = await listCashbackCredits(database, companyId, period);
  const bookings = [
    ...rows.map((row) => toBooking(toAccountingTransaction(row, settings, timeZone), timeZone)),
    ...credits.map((credit) => toCashbackBooking(credit, settings.cashbackAccount, company)),
  ];
  const bookingsById = new Map(bookings.map((booking) => [booking.id, booking]));
  return { month, bookings: ids.flatMap((id) => bookingsById.get(id) ?? []) };
}
