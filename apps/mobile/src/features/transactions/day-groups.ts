import { getCalendarDate } from '@corporate-card/core/periods';
import type { Transaction } from '@corporate-card/core/schemas/transactions';
import { isUncharged } from './transaction-amounts';

export type FeedItem =
  | { type: 'day'; key: string; date: string; totalMinor: number | null; currency: string }
  | { type: 'transaction'; key: string; transaction: Transaction; isFirst: boolean; isLast: boolean };

// The feed is regrouped on each live event, and getCalendarDate calls Intl.
const localDates = new WeakMap<Transaction, { timeZone: string; date: string }>();

function getLocalDate(transaction: Transaction, timeZone: string): string {
  const cached = localDates.get(transaction);
  if (cached?.timeZone === timeZone) return cached.date;
  const date = getCalendarDate(new Date(transaction.occurredAt), timeZone);
  localDates.set(transaction, { timeZone, date });
  return date;
}

function sumSpend(transactions: Transaction[]): number {
  return transactions.reduce((sum, item) => sum + (isUncharged(item) ? 0 : item.amountMinor), 0);
}

/**
 * Flattens `transactions`, newest first, into day headers and rows.
 * Unless `isComplete`, the next page may continue the last day, so that day has no total.
 */
export function groupByDay(transactions: Transaction[], timeZone: string, isComplete: boolean): FeedItem[] {
  const days = new Map<string, [Transaction, ...Transaction[]]>();
  for (const transaction of transactions) {
    const date = getLocalDate(transaction, timeZone);
    const rows = days.get(date);
    if (rows) rows.push(transaction);
    else days.set(date, [transaction]);
  }

  return [...days].flatMap(([date, rows], dayIndex): FeedItem[] => {
    const hasTotal = (isComplete || dayIndex < days.size - 1) && !rows.every(isUncharged);
    return [
      {
        type: 'day',
        key: date,
        date,
        totalMinor: hasTotal ? sumSpend(rows) : null,
        currency: rows[0].currency,
      },
      ...rows.map((transaction, index): FeedItem => ({
        type: 'transaction',
        key: transaction.id,
        transaction,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      })),
    ];
  });
}
