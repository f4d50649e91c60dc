import type { Transaction } from '@corporate-card/core/schemas/transactions';

const ARRIVAL_WINDOW_MS = 1_000;

const arrivalTimes = new WeakMap<Transaction, number>();

export function recordArrival(transaction: Transaction): void {
  arrivalTimes.set(transaction, Date.now());
}

/** True only briefly, so that a recycled row does not slide in again. */
export function hasJustArrived(transaction: Transaction): boolean {
  return Date.now() - (arrivalTimes.get(transaction) ?? 0) < ARRIVAL_WINDOW_MS;
}
