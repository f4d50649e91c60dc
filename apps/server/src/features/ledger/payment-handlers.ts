import { getCategory } from '@corporate-card/core/categories';
import { getCalendarMonth } from '@corporate-card/core/periods';
import type { DeclineReason } from '@corporate-card/core/schemas/transactions';
import type { ServerContext } from '../../context.ts';
import { createNotFoundError } from '../../errors.ts';
import type {
  AuthorizationRequest,
  IssuerEventHandlers,
  PaymentEvent,
} from '../../integrations/issuer-events.ts';
import { createKeyedLimiter } from '../../keyed-limiter.ts';
import { getEffectiveLimit } from '../cards/card-limit.ts';
import { addAuthorization, addSettlement } from './add-facts.ts';
import { calculateAvailableCredit } from './company-balance.ts';
import { decideAuthorization } from './decide-authorization.ts';
import { findPaymentCard, updatePayment, type LockedPayment, type PaymentKey } from './payment-store.ts';
import { findAuthorization, getApprovedRequests, sumAmounts, type TransactionFacts } from './payment.ts';

// A company's payments are serialized by its lock, so more connections would only wait for it and
// starve other companies. The second one hides the round trip.
const CONNECTIONS_PER_COMPANY = 2;
const MAX_QUEUED_PAYMENTS_PER_COMPANY = 1000;

function applyRequest(
  { card, month }: PaymentKey,
  request: AuthorizationRequest,
  { payment, account, spentMinor }: LockedPayment,
): { payment: TransactionFacts[]; result: DeclineReason | null } {
  const { requestIndex, amountMinor, original } = request;
  const authorization = findAuthorization(payment);
  const storedRequest = authorization?.requests.find((stored) => stored.requestIndex === requestIndex);
  if (storedRequest) return { payment, result: storedRequest.declineReason };

  const remainingLimitMinor = getEffectiveLimit(account, month) - spentMinor;
  const declineReason = decideAuthorization(
    { ...account, remainingLimitMinor, availableCreditMinor: calculateAvailableCredit(account) },
    {
      amountMinor,
      authorizedMinor: sumAmounts(getApprovedRequests(authorization)) - (authorization?.reversedMinor ?? 0),
      category: getCategory(request.merchant.mcc),
    },
  );
  const shortfallMinor = declineReason === 'limit' ? amountMinor - remainingLimitMinor : null;
  return {
    payment: addAuthorization(payment, card, request, {
      authorizedAt: request.occurredAt.toISOString(),
      requests: [{ requestIndex, amountMinor, original, declineReason, shortfallMinor, isConfirmed: false }],
      reversedMinor: 0,
      isClosed: false,
    }),
    result: declineReason,
  };
}

function applyEvent(
  { card }: PaymentKey,
  event: PaymentEvent,
  { payment, account, postedAt }: LockedPayment,
) {
  if (event.type !== 'authorization') {
    const { cashbackBasisPoints } = account;
    return addSettlement(payment, card, event, { postedAt: postedAt.toISOString(), cashbackBasisPoints });
  }
  return addAuthorization(payment, card, event, {
    authorizedAt: event.occurredAt.toISOString(),
    requests: event.requests.map((request, requestIndex) => ({
      ...request,
      requestIndex,
      shortfallMinor: null,
      isConfirmed: true,
    })),
    reversedMinor: event.reversedMinor,
    isClosed: event.isClosed,
  });
}

function getPaymentRef(event: PaymentEvent): string {
  return event.type === 'authorization'
    ? event.authorizationRef
    : (event.authorizationRef ?? event.issuerRef);
}

export function createPaymentHandlers(context: ServerContext): Omit<IssuerEventHandlers, 'onCardEvent'> {
  const runForCompany = createKeyedLimiter(CONNECTIONS_PER_COMPANY, MAX_QUEUED_PAYMENTS_PER_COMPANY);

  return {
    async onAuthorization(request) {
      const card = await findPaymentCard(context, request.issuerCardId);
      if (!card) return { approved: false, declineReason: 'locked' };

      const month = getCalendarMonth(request.occurredAt, card.timeZone);
      const key = { card, paymentRef: request.authorizationRef, month };
      const declineReason = await runForCompany(card.companyId, () =>
        updatePayment(context, key, (locked) => applyRequest(key, request, locked)),
      );
      return { approved: declineReason === null, declineReason };
    },

    async onPaymentEvent(event) {
      const card = await findPaymentCard(context, event.issuerCardId);
      if (!card) throw createNotFoundError('Issuer card', event.issuerCardId);

      const key = {
        card,
        paymentRef: getPaymentRef(event),
        month: getCalendarMonth(event.occurredAt, card.timeZone),
      };
      await runForCompany(card.companyId, () =>
        updatePayment(context, key, (locked) => ({ payment: applyEvent(key, event, locked), result: null })),
      );
    },
  };
}
