import { scaleAmount } from '@corporate-card/core/money';
import { sumAmounts } from '@corporate-card/server/features/ledger/payment';
import type { AuthorizationEvent, OriginalAmount } from '@corporate-card/server/integrations/issuer-events';

/** The fake issuer's record of an authorization, as JSON. */
export interface FakeAuthorization extends Omit<AuthorizationEvent, 'type' | 'occurredAt'> {
  occurredAt: string;
  capturedMinor: number;
}

export function getUncapturedMinor({ requests, reversedMinor, capturedMinor }: FakeAuthorization): number {
  const approvedMinor = sumAmounts(requests.filter((request) => !request.declineReason));
  return Math.max(0, approvedMinor - reversedMinor - capturedMinor);
}

/** Converts at the exchange rate of the first request. */
export function convertToOriginal(
  { requests: [request] }: FakeAuthorization,
  amountMinor: number,
): OriginalAmount | null {
  if (!request?.original || request.amountMinor === 0) return null;
  return {
    ...request.original,
    amountMinor: scaleAmount(request.original.amountMinor, amountMinor, request.amountMinor),
  };
}
