import type { Transaction } from '@corporate-card/core/schemas/transactions';

/** The key under `statuses` in the texts. It tells a refund and a refunded purchase from their API status. */
export function getStatusKey({ kind, status, settledAt }: Transaction) {
  if (kind === 'refund') return 'refund';
  return status === 'reversed' && settledAt !== null ? 'refunded' : status;
}
