import type { CompanyCurrency } from '@corporate-card/core/currencies';
import type { Locale } from '@corporate-card/core/locales';
import type {
  CardDetails,
  CardType,
  TerminatedReason,
  WalletProvisioning,
  WalletRequest,
} from '@corporate-card/core/schemas/cards';
import type { Address } from '@corporate-card/core/schemas/primitives';

interface IssuerAccountRef {
  /** The company's own account at the issuer, if the programme has one for each company. */
  issuerAccountId: string | null;
}

export interface IssuerCardRef extends IssuerAccountRef {
  issuerCardId: string;
}

export interface IssuerCardholder extends IssuerAccountRef {
  userId: string;
  nameOnCard: string;
  firstName: string;
  lastName: string;
  email: string;
  phoneNumber: string | null;
  locale: Locale;
  billingAddress: Address;
}

export interface NewIssuerCard extends IssuerAccountRef {
  /** The id of the Card. */
  cardId: string;
  issuerCardholderId: string;
  type: CardType;
  currency: CompanyCurrency;
  monthlyLimitMinor: number;
  shipping: { name: string; address: Address } | null;
  /** Set only for a lost card: the issuer may then pass the new number on to merchants. */
  replacesIssuerCardId: string | null;
}

/**
 * Calls from the server to the issuer; issuer-events.ts defines the other direction.
 * Each method is idempotent for equal arguments. It throws IssuerRejectedError for a request that cannot
 * succeed; any other error means that the issuer is unavailable.
 */
export interface CardIssuer {
  checkAvailability: () => Promise<void>;
  createCardholder: (cardholder: IssuerCardholder) => Promise<{ issuerCardholderId: string }>;
  /** Updates the legal name, the contact details and the language. The printed name cannot change. */
  updateCardholder: (issuerCardholderId: string, cardholder: IssuerCardholder) => Promise<void>;
  /** A virtual card is created active, a physical card inactive. */
  createCard: (card: NewIssuerCard) => Promise<{ issuerCardId: string; last4: string }>;
  activateCard: (card: IssuerCardRef) => Promise<void>;
  setStatus: (card: IssuerCardRef, status: 'active' | 'locked') => Promise<void>;
  /** The server enforces the limit. The issuer's limit is a fallback and may be higher. */
  setMonthlyLimit: (card: IssuerCardRef, monthlyLimitMinor: number) => Promise<void>;
  terminateCard: (card: IssuerCardRef, reason: TerminatedReason) => Promise<void>;
  revealDetails: (card: IssuerCardRef) => Promise<CardDetails>;
  setPin: (card: IssuerCardRef, pin: string) => Promise<void>;
  createWalletProvisioning: (card: IssuerCardRef, request: WalletRequest) => Promise<WalletProvisioning>;
}

export class IssuerRejectedError extends Error {}
