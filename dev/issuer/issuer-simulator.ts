import { randomInt, randomUUID } from 'node:crypto';
import { scaleAmount } from '@corporate-card/core/money';
import type { Shipment } from '@corporate-card/core/schemas/cards';
import type { Clock } from '@corporate-card/server/clock';
import { DAY_MS } from '@corporate-card/server/durations';
import { createNotFoundError, DomainError } from '@corporate-card/server/errors';
import { sumAmounts } from '@corporate-card/server/features/ledger/payment';
import type { IssuerCardholder } from '@corporate-card/server/integrations/card-issuer';
import type {
  AuthorizationDecision,
  AuthorizationEvent,
  DecidedRequest,
  IssuerEventHandlers,
  OriginalAmount,
} from '@corporate-card/server/integrations/issuer-events';
import { createKeyedLimiter } from '@corporate-card/server/keyed-limiter';
import type { StateStore } from '../state-store.ts';
import { getIssuerCardId, type FakeCardIssuer } from './fake-card-issuer.ts';

const DEFAULT_MCC = '5999';
const DELIVERY_DURATION_MS = 3 * DAY_MS;

export interface SimulatedPayment {
  amountMinor: number;
  merchantName?: string;
  mcc?: string;
  originalAmountMinor?: number;
  originalCurrency?: string;
  issuerRef?: string;
}

interface SimulatedDecision extends AuthorizationDecision {
  issuerRef: string;
}

interface FakeAuthorization extends Omit<AuthorizationEvent, 'type' | 'occurredAt'> {
  occurredAt: string;
  capturedMinor: number;
}

function toActivity(card: { id: string }, payment: SimulatedPayment) {
  const {
    merchantName = 'Test Merchant',
    mcc = DEFAULT_MCC,
    originalAmountMinor,
    originalCurrency,
  } = payment;
  const hasOriginal = originalAmountMinor !== undefined && originalCurrency !== undefined;
  return {
    issuerCardId: getIssuerCardId(card.id),
    merchant: { name: merchantName, mcc },
    original: hasOriginal ? { amountMinor: originalAmountMinor, currency: originalCurrency } : null,
  };
}

function getUncapturedMinor({ requests, reversedMinor, capturedMinor }: FakeAuthorization): number {
  const approvedMinor = sumAmounts(requests.filter((request) => !request.declineReason));
  return Math.max(0, approvedMinor - reversedMinor - capturedMinor);
}

/** Converts at the exchange rate of the first request. */
function convertToOriginal(
  { requests: [request] }: FakeAuthorization,
  amountMinor: number,
): OriginalAmount | null {
  if (!request?.original || request.amountMinor === 0) return null;
  return {
    ...request.original,
    amountMinor: scaleAmount(request.original.amountMinor, amountMinor, request.amountMinor),
  };
}

/** Plays merchants and the card network. Each method returns after the server has processed the event. */
export class IssuerSimulator {
  readonly #issuer: FakeCardIssuer;
  readonly #handlers: IssuerEventHandlers;
  readonly #store: StateStore;
  readonly #clock: Clock;
  readonly #runExclusively = createKeyedLimiter(1, Infinity);

  constructor(issuer: FakeCardIssuer, handlers: IssuerEventHandlers, store: StateStore, clock: Clock) {
    this.#issuer = issuer;
    this.#handlers = handlers;
    this.#store = store;
    this.#clock = clock;
  }

  /** Repeating an issuerRef redelivers its request. */
  async simulateAuthorization(card: { id: string }, payment: SimulatedPayment): Promise<SimulatedDecision> {
    const authorizationRef = payment.issuerRef ?? `iauth_${randomUUID()}`;
    const { original, ...activity } = toActivity(card, payment);

    return this.#runExclusively(authorizationRef, async () => {
      const stored = payment.issuerRef ? await this.#findAuthorization(authorizationRef) : undefined;
      if (stored?.issuerCardId === activity.issuerCardId && stored.requests[0]) {
        return { issuerRef: authorizationRef, ...(await this.#sendRequest(stored, 0, stored.requests[0])) };
      }
      const occurredAt = this.#clock.now().toISOString();
      const totals = { requests: [], reversedMinor: 0, capturedMinor: 0, isClosed: false };
      return this.#addRequest(
        { ...activity, ...totals, authorizationRef, occurredAt },
        payment.amountMinor,
        original,
      );
    });
  }

  async simulateIncrement(issuerRef: string, { amountMinor }: { amountMinor?: number } = {}) {
    return this.#updateAuthorization(issuerRef, (authorization) => {
      const uncapturedMinor = getUncapturedMinor(authorization);
      if (authorization.isClosed || authorization.requests[0]?.declineReason) {
        throw new DomainError('conflict', `Authorization ${issuerRef} is closed or declined`);
      }
      const incrementMinor = amountMinor ?? uncapturedMinor;
      return this.#addRequest(
        authorization,
        incrementMinor,
        convertToOriginal(authorization, incrementMinor),
      );
    });
  }

  async simulateCapture(issuerRef: string, options: { amountMinor?: number; isFinal?: boolean } = {}) {
    await this.#updateAuthorization(issuerRef, async (authorization) => {
      const { amountMinor = getUncapturedMinor(authorization), isFinal = true } = options;
      if (amountMinor === 0)
        throw new DomainError('conflict', `amountMinor: Required, since ${issuerRef} holds nothing`);
      await this.#handlers.onPaymentEvent({
        type: 'capture',
        issuerRef: `ipi_${randomUUID()}`,
        authorizationRef: issuerRef,
        issuerCardId: authorization.issuerCardId,
        merchant: authorization.merchant,
        amountMinor,
        original: convertToOriginal(authorization, amountMinor),
        occurredAt: this.#clock.now(),
        isFinal,
      });
      const capturedMinor = authorization.capturedMinor + amountMinor;
      await this.#saveAuthorization({
        ...authorization,
        capturedMinor,
        isClosed: authorization.isClosed || isFinal,
      });
    });
  }

  /** Without an amount, it reverses the whole hold. */
  async simulateReversal(issuerRef: string, { amountMinor = Infinity }: { amountMinor?: number } = {}) {
    await this.#updateAuthorization(issuerRef, (authorization) => {
      const uncapturedMinor = getUncapturedMinor(authorization);
      return this.#saveAndReport({
        ...authorization,
        reversedMinor: authorization.reversedMinor + Math.min(amountMinor, uncapturedMinor),
        isClosed: authorization.isClosed || amountMinor >= uncapturedMinor,
      });
    });
  }

  async simulateExpiry(issuerRef: string) {
    await this.#updateAuthorization(issuerRef, (authorization) =>
      this.#saveAndReport({ ...authorization, isClosed: true }),
    );
  }

  async simulateForcedCapture(card: { id: string }, payment: SimulatedPayment) {
    const settlement = this.#createSettlement(card, payment);
    await this.#handlers.onPaymentEvent({
      ...settlement,
      type: 'capture',
      authorizationRef: null,
      isFinal: true,
    });
    return { issuerRef: settlement.issuerRef };
  }

  async simulateRefund(
    card: { id: string },
    { authorizationRef, ...payment }: SimulatedPayment & { authorizationRef?: string },
  ) {
    const authorization = authorizationRef ? await this.#findAuthorization(authorizationRef) : undefined;
    const settlement = this.#createSettlement(card, {
      ...payment,
      mcc: payment.mcc ?? authorization?.merchant.mcc,
    });
    await this.#handlers.onPaymentEvent({
      ...settlement,
      type: 'refund',
      authorizationRef: authorizationRef ?? null,
    });
    return { issuerRef: settlement.issuerRef };
  }

  async simulateShipment(card: { id: string }, status: Shipment['status'] = 'shipped') {
    const trackingNumber = `00340434${randomInt(10 ** 11, 10 ** 12)}`;
    const shipment = {
      status,
      carrier: 'DHL',
      trackingNumber,
      trackingUrl: `https://tracking.example/${trackingNumber}`,
      estimatedDeliveryAt: new Date(this.#clock.now().getTime() + DELIVERY_DURATION_MS).toISOString(),
    };
    await this.#handlers.onCardEvent({ type: 'shipment', issuerCardId: getIssuerCardId(card.id), shipment });
  }

  async simulateWalletAddition(card: { id: string }) {
    await this.#handlers.onCardEvent({
      type: 'wallet',
      issuerCardId: getIssuerCardId(card.id),
      walletAdded: true,
    });
  }

  /** The issuer's record of the card's holder, to whose phone number it would send 3-D Secure codes. */
  async getCardholder(card: { id: string }) {
    const { issuerCardholderId } = await this.#issuer.getCard(getIssuerCardId(card.id));
    return this.#store.getValue<IssuerCardholder>(issuerCardholderId);
  }

  #createSettlement(card: { id: string }, payment: SimulatedPayment) {
    const { amountMinor, issuerRef = `ipi_${randomUUID()}` } = payment;
    return { ...toActivity(card, payment), issuerRef, amountMinor, occurredAt: this.#clock.now() };
  }

  async #addRequest(authorization: FakeAuthorization, amountMinor: number, original: OriginalAmount | null) {
    const { authorizationRef: issuerRef, issuerCardId, requests } = authorization;
    const addDecision = ({ declineReason }: AuthorizationDecision) => ({
      ...authorization,
      requests: [...requests, { amountMinor, original, declineReason }],
    });

    // Like a real issuer, the fake declines an inactive card itself and only reports the result.
    if ((await this.#issuer.getCard(issuerCardId)).status !== 'active') {
      const decision = { approved: false, declineReason: 'locked' } as const;
      await this.#saveAndReport(addDecision(decision));
      return { issuerRef, ...decision };
    }
    const decision = await this.#sendRequest(authorization, requests.length, { amountMinor, original });
    await this.#saveAuthorization(addDecision(decision));
    return { issuerRef, ...decision };
  }

  #sendRequest(
    { authorizationRef, issuerCardId, merchant, occurredAt }: FakeAuthorization,
    requestIndex: number,
    { amountMinor, original }: Omit<DecidedRequest, 'declineReason'>,
  ): Promise<AuthorizationDecision> {
    const request = { authorizationRef, issuerCardId, merchant, requestIndex, amountMinor, original };
    return this.#handlers.onAuthorization({ ...request, occurredAt: new Date(occurredAt) });
  }

  #updateAuthorization<Result>(
    issuerRef: string,
    applyUpdate: (authorization: FakeAuthorization) => Promise<Result>,
  ) {
    return this.#runExclusively(issuerRef, async () => {
      const authorization = await this.#findAuthorization(issuerRef);
      if (!authorization) throw createNotFoundError('Authorization', issuerRef);
      return applyUpdate(authorization);
    });
  }

  #findAuthorization(issuerRef: string): Promise<FakeAuthorization | undefined> {
    return this.#store.getValue(`authorization ${issuerRef}`);
  }

  #saveAuthorization(authorization: FakeAuthorization): Promise<void> {
    return this.#store.setValue(`authorization ${authorization.authorizationRef}`, authorization);
  }

  async #saveAndReport(authorization: FakeAuthorization): Promise<void> {
    const occurredAt = new Date(authorization.occurredAt);
    await this.#handlers.onPaymentEvent({ ...authorization, type: 'authorization', occurredAt });
    await this.#saveAuthorization(authorization);
  }
}
