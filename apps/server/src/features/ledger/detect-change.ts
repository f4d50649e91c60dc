import type { TransactionState } from './payment.ts';
import type { TransactionChange } from './topics.ts';

function countDeclinedRequests(state: TransactionState | undefined): number {
  return state?.authorizationFacts?.requests.filter((request) => request.declineReason).length ?? 0;
}

/** Returns the change that other features react to, or null if there is none. */
export function detectChange(
  previous: TransactionState | undefined,
  next: TransactionState,
): TransactionChange['change'] | null {
  if (next.settlementFacts) {
    if (previous?.settlementFacts) return null;
    return next.kind === 'refund' ? 'refunded' : 'settled';
  }
  if (next.status === 'declined' && previous?.status !== 'declined') return 'declined';
  if (next.status === 'reversed' && previous?.status === 'pending') return 'released';
  if (next.status !== 'pending') return null;
  if (previous?.status !== 'pending') return 'authorized';
  return countDeclinedRequests(next) > countDeclinedRequests(previous) ? 'increment_declined' : null;
}
