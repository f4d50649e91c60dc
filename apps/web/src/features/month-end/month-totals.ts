import type { AccountingMonth, AccountingStatus } from '@corporate-card/core/schemas/accounting';

// The API reports a month's cashback credits apart from its transactions. These totals include both.

export function countItems(
  { totals, cashbackCredits }: AccountingMonth,
  ...statuses: AccountingStatus[]
): number {
  const creditCount = cashbackCredits.filter(({ status }) => statuses.includes(status)).length;
  return statuses.reduce((count, status) => count + totals[status].count, creditCount);
}

/** Counts the items that an export can still take. */
export function countOpenItems(summary: AccountingMonth): number {
  return countItems(summary, 'ready', 'failed', 'missing_receipt');
}

export function sumAmounts({ totals, cashbackCredits }: AccountingMonth, status: AccountingStatus): number {
  return cashbackCredits
    .filter((credit) => credit.status === status)
    .reduce((sumMinor, credit) => sumMinor - credit.amountMinor, totals[status].amountMinor);
}
