import type { DeclineReason, TransactionStatus } from '@corporate-card/core/schemas/transactions';
import type { DecidedRequest, OriginalAmount } from '../../integrations/issuer-events.ts';

// A payment is the set of transactions that share a paymentRef: an authorization, its captures and the
// refunds that name it. Events only add facts; everything else is derived from the facts, which makes
// the result independent of the order of events. The facts are stored as JSON, so times are ISO strings.

export interface RequestFacts extends DecidedRequest {
  requestIndex: number;
  shortfallMinor: number | null;
  /** False while only the server's own decision is known. */
  isConfirmed: boolean;
}

export interface AuthorizationFacts {
  /** null if a capture arrived before any request. */
  authorizedAt: string | null;
  requests: RequestFacts[];
  reversedMinor: number;
  isClosed: boolean;
}

export interface SettlementFacts {
  issuerRef: string;
  amountMinor: number;
  original: OriginalAmount | null;
  occurredAt: string;
  postedAt: string;
  cashbackBasisPoints: number;
}

export interface TransactionFacts {
  id: string;
  cardId: string;
  rootCardId: string;
  holderId: string;
  kind: 'purchase' | 'refund';
  issuerRef: string;
  merchantName: string;
  mcc: string;
  /** Set on one transaction of a payment at most. That transaction carries the hold and the first capture. */
  authorizationFacts: AuthorizationFacts | null;
  settlementFacts: SettlementFacts | null;
}

export interface TransactionState extends TransactionFacts {
  status: TransactionStatus;
  declineReason: DeclineReason | null;
  shortfallMinor: number | null;
  amountMinor: number;
  originalAmountMinor: number | null;
  originalCurrency: string | null;
  authorizedMinor: number | null;
  heldMinor: number;
  refundedMinor: number;
  linkedPurchaseId: string | null;
  cashbackMinor: number;
  occurredAt: Date;
  spendDate: string;
  settledAt: Date | null;
}

export function findAuthorizationTransaction(payment: TransactionFacts[]): TransactionFacts | undefined {
  return payment.find((transaction) => transaction.authorizationFacts);
}

export function findAuthorization(payment: TransactionFacts[]): AuthorizationFacts | null {
  return findAuthorizationTransaction(payment)?.authorizationFacts ?? null;
}

export function sumAmounts(items: { amountMinor: number }[]): number {
  return items.reduce((sum, item) => sum + item.amountMinor, 0);
}

export function getApprovedRequests(authorization: AuthorizationFacts | null): RequestFacts[] {
  return authorization?.requests.filter((request) => request.declineReason === null) ?? [];
}
