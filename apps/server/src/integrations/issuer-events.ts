import type { Shipment } from '@corporate-card/core/schemas/cards';
import type { DeclineReason } from '@corporate-card/core/schemas/transactions';

// Calls from the issuer to the server. Amounts are in ISO 4217 minor units. Events may arrive more
// than once and in any order.

/** An amount in the merchant's currency. */
export interface OriginalAmount {
  amountMinor: number;
  currency: string;
}

export interface Merchant {
  name: string;
  mcc: string;
}

interface CardActivity {
  issuerCardId: string;
  merchant: Merchant;
  /** The issuer's time. For every request and event of one authorization, the time of its first request. */
  occurredAt: Date;
}

export interface AuthorizationRequest extends CardActivity {
  authorizationRef: string;
  /** 0 for the first request of an authorization, then 1, 2, ... for its increments. */
  requestIndex: number;
  /** The additional amount to hold. */
  amountMinor: number;
  original: OriginalAmount | null;
}

export interface AuthorizationDecision {
  approved: boolean;
  declineReason: DeclineReason | null;
}

export interface DecidedRequest {
  amountMinor: number;
  original: OriginalAmount | null;
  /** null if the issuer approved the request. */
  declineReason: DeclineReason | null;
}

/** The issuer's state of an authorization. Its decisions are final and may contradict the server's. */
export interface AuthorizationEvent extends CardActivity {
  type: 'authorization';
  authorizationRef: string;
  /** Indexed by requestIndex. */
  requests: DecidedRequest[];
  /** The sum of all reversals so far. */
  reversedMinor: number;
  /** True once the authorization holds nothing any more: expired, fully reversed or finally captured. */
  isClosed: boolean;
}

interface Settlement extends CardActivity {
  issuerRef: string;
  authorizationRef: string | null;
  /** Positive for captures and refunds alike. */
  amountMinor: number;
  original: OriginalAmount | null;
}

export interface CaptureEvent extends Settlement {
  type: 'capture';
  isFinal: boolean;
}

export interface RefundEvent extends Settlement {
  type: 'refund';
}

export type PaymentEvent = AuthorizationEvent | CaptureEvent | RefundEvent;

export type CardEvent = { issuerCardId: string } & (
  | { type: 'shipment'; shipment: Shipment }
  | { type: 'wallet'; walletAdded: boolean }
  /** The issuer's current status. `inactive` covers both locked and not yet activated. */
  | { type: 'status'; status: 'active' | 'inactive' | 'terminated' }
);

export interface IssuerEventHandlers {
  onAuthorization: (request: AuthorizationRequest) => Promise<AuthorizationDecision>;
  onPaymentEvent: (event: PaymentEvent) => Promise<void>;
  onCardEvent: (event: CardEvent) => Promise<void>;
}
