import { scaleAmount } from '@corporate-card/core/money';
import type { Shipment } from '@corporate-card/core/schemas/cards';
import type { DeclineReason } from '@corporate-card/core/schemas/transactions';
import type Stripe from 'stripe';
import type {
  AuthorizationEvent,
  AuthorizationRequest,
  CaptureEvent,
  CardEvent,
  OriginalAmount,
  RefundEvent,
} from '../issuer-events.ts';

// Stripe's minor units per 100 ISO 4217 minor units, where they differ.
const STRIPE_UNITS: Record<string, number> = { isk: 10_000, ugx: 10_000, mga: 1 };

const DECLINE_REASONS: Record<string, DeclineReason> = {
  card_inactive: 'locked',
  card_canceled: 'locked',
  cardholder_inactive: 'locked',
  cardholder_blocked: 'locked',
  spending_controls: 'limit',
};

const CARD_STATUSES: Record<string, 'active' | 'inactive' | 'terminated'> = {
  active: 'active',
  inactive: 'inactive',
  canceled: 'terminated',
};

const SHIPMENT_STATUSES: Record<string, Shipment['status']> = {
  shipped: 'shipped',
  delivered: 'delivered',
  returned: 'failed',
  failure: 'failed',
  canceled: 'failed',
};

const CARRIER_NAMES: Record<string, string> = {
  australia_post: 'Australia Post',
  correos: 'Correos',
  dhl: 'DHL',
  fedex: 'FedEx',
  royal_mail: 'Royal Mail',
  usps: 'USPS',
};

export function getObjectId(reference: string | { id: string }): string {
  return typeof reference === 'string' ? reference : reference.id;
}

export function toDate(unixSeconds: number): Date {
  return new Date(unixSeconds * 1000);
}

function toOriginal(amounts: {
  currency: string;
  merchant_amount: number;
  merchant_currency: string;
}): OriginalAmount | null {
  const { currency, merchant_amount: amount, merchant_currency: merchantCurrency } = amounts;
  if (merchantCurrency === currency) return null;
  return {
    amountMinor: scaleAmount(Math.abs(amount), 100, STRIPE_UNITS[merchantCurrency] ?? 100),
    currency: merchantCurrency.toUpperCase(),
  };
}

function toActivity({
  card,
  merchant_data: merchant,
  created,
}: Stripe.Issuing.Authorization | Stripe.Issuing.Transaction) {
  return {
    issuerCardId: getObjectId(card),
    merchant: { name: merchant.name ?? merchant.network_id, mcc: merchant.category_code },
    occurredAt: toDate(created),
  };
}

export function toAuthorizationRequest(
  authorization: Stripe.Issuing.Authorization,
  pendingRequest: Stripe.Issuing.Authorization.PendingRequest,
): AuthorizationRequest {
  return {
    ...toActivity(authorization),
    authorizationRef: authorization.id,
    requestIndex: authorization.request_history.length,
    amountMinor: pendingRequest.amount,
    original: toOriginal(pendingRequest),
  };
}

export function toAuthorizationEvent(authorization: Stripe.Issuing.Authorization): AuthorizationEvent {
  const history = authorization.request_history;
  const approvedMinor = history.reduce((sum, request) => sum + (request.approved ? request.amount : 0), 0);
  return {
    ...toActivity(authorization),
    type: 'authorization',
    authorizationRef: authorization.id,
    requests: history.map((request) => ({
      amountMinor: request.amount,
      original: toOriginal(request),
      declineReason: request.approved ? null : (DECLINE_REASONS[request.reason] ?? 'issuer'),
    })),
    reversedMinor: Math.max(0, approvedMinor - authorization.amount),
    isClosed: authorization.status !== 'pending',
  };
}

/** The sign decides, not the type: a reversed refund is a `refund` with a negative amount. */
export function toSettlementEvent(transaction: Stripe.Issuing.Transaction): CaptureEvent | RefundEvent {
  const isRefundReversal = transaction.type === 'refund' && transaction.amount < 0;
  const settlement = {
    ...toActivity(transaction),
    issuerRef: transaction.id,
    authorizationRef:
      transaction.authorization && !isRefundReversal ? getObjectId(transaction.authorization) : null,
    amountMinor: Math.abs(transaction.amount),
    original: toOriginal(transaction),
  };
  // A transaction does not say whether it is the last capture. The authorization's own event closes the hold.
  return transaction.amount < 0
    ? { ...settlement, type: 'capture', isFinal: false }
    : { ...settlement, type: 'refund' };
}

export function toCardEvents({ id: issuerCardId, status, shipping }: Stripe.Issuing.Card): CardEvent[] {
  const statusEvent: CardEvent = {
    type: 'status',
    issuerCardId,
    status: CARD_STATUSES[status] ?? 'inactive',
  };
  if (!shipping) return [statusEvent];
  const shipment = {
    status: SHIPMENT_STATUSES[shipping.status ?? ''] ?? 'pending',
    carrier: shipping.carrier && (CARRIER_NAMES[shipping.carrier] ?? shipping.carrier),
    trackingNumber: shipping.tracking_number,
    trackingUrl: shipping.tracking_url,
    estimatedDeliveryAt: shipping.eta ? toDate(shipping.eta).toISOString() : null,
  };
  return [statusEvent, { type: 'shipment', issuerCardId, shipment }];
}
