import type { Transaction } from '@corporate-card/core/schemas/transactions';

/** True for a decline and for a released hold. A refunded purchase was charged; its refund is its own row. */
export function isUncharged({ status, settledAt }: Transaction): boolean {
  return status === 'declined' || (status === 'reversed' && settledAt === null);
}

/** Amount props that show spending unsigned and neutral, and money back as positive. */
export function getSpendAmountProps(spendMinor: number) {
  if (spendMinor >= 0) return { amountMinor: spendMinor };
  return { amountMinor: -spendMinor, showPlusSign: true, color: 'positive' } as const;
}

export function getOriginalAmount({ originalAmountMinor, originalCurrency, currency }: Transaction) {
  if (originalAmountMinor === null || originalCurrency === null || originalCurrency === currency) return null;
  return { amountMinor: Math.abs(originalAmountMinor), currency: originalCurrency };
}
