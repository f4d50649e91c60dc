import type { LedgerEntryType } from '../../database/types.ts';
import type { TransactionState } from './payment.ts';

export interface EntryAmount {
  type: LedgerEntryType;
  amountMinor: number;
  spendDate: string | null;
}

function getSettledMinor(state: TransactionState | undefined): number {
  return state?.settlementFacts ? state.amountMinor : 0;
}

/** A difference is one entry, unless the spend date moved: then the old amount is reversed on its own date. */
function createSpendEntries(
  type: LedgerEntryType,
  previous: Omit<EntryAmount, 'type'>,
  next: Omit<EntryAmount, 'type'>,
) {
  if (previous.spendDate === next.spendDate) {
    return [{ type, amountMinor: next.amountMinor - previous.amountMinor, spendDate: next.spendDate }];
  }
  return [
    { type, amountMinor: -previous.amountMinor, spendDate: previous.spendDate },
    { type, ...next },
  ];
}

/** Returns the ledger entries that turn the totals of `previous` into those of `next`. */
export function calculateEntries(
  previous: TransactionState | undefined,
  next: TransactionState,
): EntryAmount[] {
  const { spendDate } = next;
  const previousSpendDate = previous?.spendDate ?? spendDate;
  const previousSettledMinor = getSettledMinor(previous);
  const newlySettledMinor = getSettledMinor(next) - previousSettledMinor;
  const entries: EntryAmount[] = [
    { type: 'cashback', amountMinor: next.cashbackMinor - (previous?.cashbackMinor ?? 0), spendDate: null },
  ];

  if (next.kind === 'refund') {
    entries.push({ type: 'refund', amountMinor: newlySettledMinor, spendDate: null });
  } else {
    entries.push(
      ...createSpendEntries(
        'hold',
        { amountMinor: previous?.heldMinor ?? 0, spendDate: previousSpendDate },
        { amountMinor: next.heldMinor, spendDate },
      ),
      { type: 'capture', amountMinor: newlySettledMinor, spendDate },
      // Linked refunds, and an authorization that arrives after its capture, change spend but not credit.
      ...createSpendEntries(
        'spend_adjustment',
        { amountMinor: previousSettledMinor - (previous?.refundedMinor ?? 0), spendDate: previousSpendDate },
        { amountMinor: previousSettledMinor - next.refundedMinor, spendDate },
      ),
    );
  }
  return entries.filter((entry) => entry.amountMinor !== 0);
}
