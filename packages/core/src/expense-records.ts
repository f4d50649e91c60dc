import type { Receipt } from './schemas/receipts.ts';
import type { Transaction } from './schemas/transactions.ts';

export const MAX_RECORD_TEXT_LENGTH = 200;
export const MAX_ATTENDEE_LENGTH = 100;
export const MAX_ATTENDEE_COUNT = 30;

export const LOST_RECEIPT_REASONS = ['lost', 'not_issued', 'illegible'] as const;
export type LostReceiptReason = (typeof LOST_RECEIPT_REASONS)[number];

export const TIP_METHODS = ['card', 'cash'] as const;
export type TipMethod = (typeof TIP_METHODS)[number];

export function isRestaurantPayment({ kind, status, merchantCategory }: Transaction): boolean {
  const isCharged = status === 'pending' || status === 'settled';
  return kind === 'purchase' && isCharged && merchantCategory === 'restaurants';
}

export function isValidTip(tipMinor: number, { amountMinor }: Transaction): boolean {
  return tipMinor >= 0 && tipMinor < amountMinor;
}

/** Returns a transaction's `receiptCount`. A business meal record accompanies a receipt and is not counted. */
export function countReceipts(receipts: Receipt[]): number {
  return receipts.filter(({ kind }) => kind !== 'business_meal_record').length;
}
