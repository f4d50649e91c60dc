import type { AccountingMonth, AccountingStatus } from '@corporate-card/core/schemas/accounting';

// The API reports a month's cashback credits apart from its transactions. These totals include both.

export function countItems(
  { totals, cashbackCredits }: AccountingMonth,
  ...statuses: AccountingStatus[]
): number {
  const creditCount = cashbackCredits.filter(({ status }) => statuses.includes(status)).length;
  return statuses.reduce((count, status) => count + totals[status].count, creditCount);
}

/** Counts the items that can still be exported. */
export function countOpenItems(summary: AccountingMonth): number {
  return countItems(summary, 'ready', 'failed', 'missing_receipt');
}

export function sumAmounts(
  { totals, cashbackCredits }: AccountingMonth,
  ...statuses: AccountingStatus[]
): number {
  const creditedMinor = cashbackCredits
    .filter(({ status }) => statuses.includes(status))
    .reduce((sumMinor, credit) => sumMinor + credit.amountMinor, 0);
  return statuses.reduce((sumMinor, status) => sumMinor + totals[status].amountMinor, 0) - creditedMinor;
}
