import { randomUUID } from 'node:crypto';
import type { CaptureEvent, Merchant, RefundEvent } from '../../integrations/issuer-events.ts';
import {
  findAuthorizationTransaction,
  type AuthorizationFacts,
  type RequestFacts,
  type SettlementFacts,
  type TransactionFacts,
} from './payment.ts';

const MAX_MERCHANT_NAME_LENGTH = 200;
const EMPTY_AUTHORIZATION: AuthorizationFacts = {
  authorizedAt: null,
  requests: [],
  reversedMinor: 0,
  isClosed: false,
};

type CardIds = Pick<TransactionFacts, 'cardId' | 'rootCardId' | 'holderId'>;
type Posting = Pick<SettlementFacts, 'postedAt' | 'cashbackBasisPoints'>;

function toMerchantFacts({ name, mcc }: Merchant) {
  // Card networks pad names with spaces, and PostgreSQL rejects NUL and unpaired surrogates.
  const singleLineName = name.replace(/[\p{Cc}\s]+/gu, ' ').trim();
  return { merchantName: singleLineName.slice(0, MAX_MERCHANT_NAME_LENGTH).toWellFormed(), mcc };
}

function createTransaction(card: CardIds, issuerRef: string, merchant: Merchant): TransactionFacts {
  return {
    id: randomUUID(),
    cardId: card.cardId,
    rootCardId: card.rootCardId,
    holderId: card.holderId,
    kind: 'purchase',
    issuerRef,
    ...toMerchantFacts(merchant),
    authorizationFacts: null,
    settlementFacts: null,
  };
}

function upsertTransaction(payment: TransactionFacts[], transaction: TransactionFacts): TransactionFacts[] {
  return [...payment.filter(({ id }) => id !== transaction.id), transaction];
}

function mergeRequest(stored: RequestFacts | undefined, reported: RequestFacts): RequestFacts {
  if (stored?.isConfirmed) return stored;
  // An issuer does not know why the server declined a request.
  if (stored?.declineReason && reported.declineReason)
    return { ...stored, isConfirmed: reported.isConfirmed };
  return reported;
}

function mergeAuthorization(stored: AuthorizationFacts, reported: AuthorizationFacts): AuthorizationFacts {
  const requests = new Map(stored.requests.map((request) => [request.requestIndex, request]));
  for (const request of reported.requests) {
    requests.set(request.requestIndex, mergeRequest(requests.get(request.requestIndex), request));
  }
  return {
    authorizedAt: stored.authorizedAt ?? reported.authorizedAt,
    requests: [...requests.values()].sort((left, right) => left.requestIndex - right.requestIndex),
    reversedMinor: Math.max(stored.reversedMinor, reported.reversedMinor),
    isClosed: stored.isClosed || reported.isClosed,
  };
}

export function addAuthorization(
  payment: TransactionFacts[],
  card: CardIds,
  { authorizationRef, merchant }: { authorizationRef: string; merchant: Merchant },
  reported: AuthorizationFacts,
): TransactionFacts[] {
  const requests = reported.requests.filter((request) => request.amountMinor > 0);
  const isCardCheck = requests.length === 0;
  if (isCardCheck) return payment;

  const transaction =
    findAuthorizationTransaction(payment) ?? createTransaction(card, authorizationRef, merchant);
  const stored = transaction.authorizationFacts ?? EMPTY_AUTHORIZATION;
  return upsertTransaction(payment, {
    ...transaction,
    authorizationFacts: mergeAuthorization(stored, { ...reported, requests }),
  });
}

function addCapture(
  payment: TransactionFacts[],
  card: CardIds,
  event: CaptureEvent,
  settlementFacts: SettlementFacts,
) {
  const separateTransaction = {
    ...createTransaction(card, event.issuerRef, event.merchant),
    settlementFacts,
  };
  if (event.authorizationRef === null) return [...payment, separateTransaction];

  const firstTransaction =
    findAuthorizationTransaction(payment) ?? createTransaction(card, event.authorizationRef, event.merchant);
  const stored = firstTransaction.authorizationFacts ?? EMPTY_AUTHORIZATION;
  const authorizationFacts = { ...stored, isClosed: stored.isClosed || event.isFinal };

  if (firstTransaction.settlementFacts)
    return [...upsertTransaction(payment, { ...firstTransaction, authorizationFacts }), separateTransaction];
  // The capture's card and merchant replace the authorization's, as they would if it had arrived first.
  const cardId = card.rootCardId === firstTransaction.rootCardId ? card.cardId : firstTransaction.cardId;
  return upsertTransaction(payment, {
    ...firstTransaction,
    ...toMerchantFacts(event.merchant),
    cardId,
    authorizationFacts,
    settlementFacts,
  });
}

export function addSettlement(
  payment: TransactionFacts[],
  card: CardIds,
  event: CaptureEvent | RefundEvent,
  posting: Posting,
): TransactionFacts[] {
  const { issuerRef, amountMinor, original } = event;
  const isDuplicate = payment.some(({ settlementFacts }) => settlementFacts?.issuerRef === issuerRef);
  if (isDuplicate || amountMinor === 0) return payment;

  const settlementFacts = {
    issuerRef,
    amountMinor,
    original,
    occurredAt: event.occurredAt.toISOString(),
    ...posting,
  };
  if (event.type === 'capture') return addCapture(payment, card, event, settlementFacts);
  return [
    ...payment,
    { ...createTransaction(card, issuerRef, event.merchant), kind: 'refund', settlementFacts },
  ];
}
