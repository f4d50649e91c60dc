import { calculateCashback, scaleAmount } from '@corporate-card/core/money';
import { getCalendarDate } from '@corporate-card/core/periods';
import type { OriginalAmount } from '../../integrations/issuer-events.ts';
import { linkRefunds } from './link-refunds.ts';
import {
  findAuthorization,
  getApprovedRequests,
  sumAmounts,
  type AuthorizationFacts,
  type RequestFacts,
  type SettlementFacts,
  type TransactionFacts,
  type TransactionState,
} from './payment.ts';

const DEFAULT_STATE = {
  declineReason: null,
  shortfallMinor: null,
  refundedMinor: 0,
  linkedPurchaseId: null,
  cashbackMinor: 0,
  settledAt: null,
};

function toOriginalFields(original: OriginalAmount | null, sign = 1) {
  return {
    originalAmountMinor: original ? sign * original.amountMinor : null,
    originalCurrency: original?.currency ?? null,
  };
}

/** The original amount that corresponds to amountMinor, at the exchange rate of the requests. */
function calculateOriginal(requests: RequestFacts[], amountMinor: number): OriginalAmount | null {
  const originals = requests.flatMap((request) => request.original ?? []);
  if (!originals[0]) return null;
  const billedMinor = sumAmounts(requests.filter((request) => request.original));
  return {
    currency: originals[0].currency,
    amountMinor: scaleAmount(sumAmounts(originals), amountMinor, billedMinor),
  };
}

function calculateHold(payment: TransactionFacts[], authorization: AuthorizationFacts): number {
  if (authorization.isClosed) return 0;
  const captures = payment
    .filter(({ kind }) => kind === 'purchase')
    .flatMap((item) => item.settlementFacts ?? []);
  const approvedMinor = sumAmounts(getApprovedRequests(authorization));
  return Math.max(0, approvedMinor - authorization.reversedMinor - sumAmounts(captures));
}

function deriveUnsettledPurchase(authorization: AuthorizationFacts | null, heldMinor: number) {
  const approvedRequests = getApprovedRequests(authorization);
  const firstRequest = authorization?.requests[0];
  if (firstRequest && approvedRequests.length === 0) {
    const { amountMinor, declineReason, shortfallMinor, original } = firstRequest;
    return {
      status: 'declined',
      amountMinor,
      declineReason,
      shortfallMinor,
      ...toOriginalFields(original),
    } as const;
  }
  const amountMinor = heldMinor > 0 ? heldMinor : sumAmounts(approvedRequests);
  return {
    status: heldMinor > 0 ? 'pending' : 'reversed',
    amountMinor,
    ...toOriginalFields(calculateOriginal(approvedRequests, amountMinor)),
  } as const;
}

function deriveSettledPurchase(settlement: SettlementFacts, refundedMinor: number) {
  return {
    status: refundedMinor === settlement.amountMinor ? 'reversed' : 'settled',
    amountMinor: settlement.amountMinor,
    refundedMinor,
    cashbackMinor: calculateCashback(settlement.amountMinor - refundedMinor, settlement.cashbackBasisPoints),
    settledAt: new Date(settlement.postedAt),
    ...toOriginalFields(settlement.original),
  } as const;
}

function deriveRefund(settlement: SettlementFacts, linkedPurchaseId: string | null) {
  return {
    status: 'settled',
    amountMinor: -settlement.amountMinor,
    linkedPurchaseId,
    cashbackMinor: linkedPurchaseId
      ? 0
      : calculateCashback(-settlement.amountMinor, settlement.cashbackBasisPoints),
    settledAt: new Date(settlement.postedAt),
    ...toOriginalFields(settlement.original, -1),
  } as const;
}

function getOccurredAt(transaction: TransactionFacts, authorization: AuthorizationFacts | null): Date {
  const authorizedAt = transaction.kind === 'purchase' ? authorization?.authorizedAt : null;
  const occurredAt = authorizedAt ?? transaction.settlementFacts?.occurredAt;
  if (!occurredAt)
    throw new Error(`Transaction ${transaction.id} has neither an authorization nor a settlement`);
  return new Date(occurredAt);
}

export function deriveStates(payment: TransactionFacts[], timeZone: string): TransactionState[] {
  const authorization = findAuthorization(payment);
  const { purchaseIdsByRefundId, refundedMinorByPurchaseId } = linkRefunds(payment);

  function deriveAmounts(
    { id, kind, authorizationFacts, settlementFacts }: TransactionFacts,
    heldMinor: number,
  ) {
    if (!settlementFacts) return deriveUnsettledPurchase(authorizationFacts, heldMinor);
    if (kind === 'refund') return deriveRefund(settlementFacts, purchaseIdsByRefundId.get(id) ?? null);
    return deriveSettledPurchase(settlementFacts, refundedMinorByPurchaseId.get(id) ?? 0);
  }

  return payment.map((transaction) => {
    const { authorizationFacts } = transaction;
    const heldMinor = authorizationFacts ? calculateHold(payment, authorizationFacts) : 0;
    const approvedRequests = getApprovedRequests(authorizationFacts);
    const occurredAt = getOccurredAt(transaction, authorization);
    return {
      ...transaction,
      ...DEFAULT_STATE,
      ...deriveAmounts(transaction, heldMinor),
      authorizedMinor: approvedRequests.length > 0 ? sumAmounts(approvedRequests) : null,
      heldMinor,
      occurredAt,
      spendDate: getCalendarDate(occurredAt, timeZone),
    };
  });
}
