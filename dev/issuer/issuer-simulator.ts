import { randomUUID } from 'node:crypto';
import type { Shipment } from '@corporate-card/core/schemas/cards';
import type { Clock } from '@corporate-card/server/clock';
import { DomainError } from '@corporate-card/server/errors';
import type {
  AuthorizationDecision,
  DecidedRequest,
  IssuerEventHandlers,
  OriginalAmount,
} from '@corporate-card/server/integrations/issuer-events';
import type { SimulatedPayment } from '../simulated-payment.ts';
import type { StateStore } from '../state-store.ts';
import { AuthorizationStore } from './authorization-store.ts';
import { createSettlement, createShipment, getPaymentFields } from './event-fields.ts';
import { convertToOriginal, getUncapturedMinor, type FakeAuthorization } from './fake-authorization.ts';
import { getIssuerCardId, type FakeCardIssuer } from './fake-card-issuer.ts';

interface SimulatedDecision extends AuthorizationDecision {
  issuerRef: string;
}

/** Simulates merchants and the card network. Each method returns after the server has processed the event. */
export class IssuerSimulator {
  readonly #issuer: FakeCardIssuer;
  readonly #handlers: IssuerEventHandlers;
  readonly #store: AuthorizationStore;
  readonly #clock: Clock;

  constructor(issuer: FakeCardIssuer, handlers: IssuerEventHandlers, store: StateStore, clock: Clock) {
    this.#issuer = issuer;
    this.#handlers = handlers;
    this.#store = new AuthorizationStore(store);
    this.#clock = clock;
  }

  /** Repeating an issuerRef redelivers its request. */
  async simulateAuthorization(card: { id: string }, payment: SimulatedPayment): Promise<SimulatedDecision> {
    const authorizationRef = payment.issuerRef ?? `iauth_${randomUUID()}`;
    const { original, ...paymentFields } = getPaymentFields(card, payment);

    return this.#store.runExclusively(authorizationRef, async () => {
      const stored = payment.issuerRef ? await this.#store.findAuthorization(authorizationRef) : undefined;
      if (stored?.issuerCardId === paymentFields.issuerCardId && stored.requests[0]) {
        return { issuerRef: authorizationRef, ...(await this.#sendRequest(stored, 0, stored.requests[0])) };
      }
      const occurredAt = this.#clock.now().toISOString();
      const totals = { requests: [], reversedMinor: 0, capturedMinor: 0, isClosed: false };
      return this.#addRequest(
        { ...paymentFields, ...totals, authorizationRef, occurredAt },
        payment.amountMinor,
        original,
      );
    });
  }

  async simulateIncrement(issuerRef: string, { amountMinor }: { amountMinor?: number } = {}) {
    return this.#store.updateAuthorization(issuerRef, (authorization) => {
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
    await this.#store.updateAuthorization(issuerRef, async (authorization) => {
      const { amountMinor = getUncapturedMinor(authorization), isFinal = true } = options;
      if (amountMinor === 0)
        throw new DomainError(
          'conflict',
          `amountMinor: Required, since authorization ${issuerRef} has no uncaptured amount`,
        );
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
      await this.#store.saveAuthorization({
        ...authorization,
        capturedMinor,
        isClosed: authorization.isClosed || isFinal,
      });
    });
  }

  /** Without an amount, it reverses the whole hold. */
  async simulateReversal(issuerRef: string, { amountMinor = Infinity }: { amountMinor?: number } = {}) {
    await this.#store.updateAuthorization(issuerRef, (authorization) => {
      const uncapturedMinor = getUncapturedMinor(authorization);
      return this.#saveAndReport({
        ...authorization,
        reversedMinor: authorization.reversedMinor + Math.min(amountMinor, uncapturedMinor),
        isClosed: authorization.isClosed || amountMinor >= uncapturedMinor,
      });
    });
  }

  async simulateExpiry(issuerRef: string) {
    await this.#store.updateAuthorization(issuerRef, (authorization) =>
      this.#saveAndReport({ ...authorization, isClosed: true }),
    );
  }

  async simulateForcedCapture(card: { id: string }, payment: SimulatedPayment) {
    const settlement = createSettlement(card, payment, this.#clock.now());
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
    const authorization = authorizationRef
      ? await this.#store.findAuthorization(authorizationRef)
      : undefined;
    const mcc = payment.mcc ?? authorization?.merchant.mcc;
    const settlement = createSettlement(card, { ...payment, mcc }, this.#clock.now());
    await this.#handlers.onPaymentEvent({
      ...settlement,
      type: 'refund',
      authorizationRef: authorizationRef ?? null,
    });
    return { issuerRef: settlement.issuerRef };
  }

  async simulateShipment(card: { id: string }, status: Shipment['status'] = 'shipped') {
    const shipment = createShipment(status, this.#clock.now());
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
  getCardholder(card: { id: string }) {
    return this.#issuer.getCardholder(getIssuerCardId(card.id));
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
    await this.#store.saveAuthorization(addDecision(decision));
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

  async #saveAndReport(authorization: FakeAuthorization): Promise<void> {
    const occurredAt = new Date(authorization.occurredAt);
    await this.#handlers.onPaymentEvent({ ...authorization, type: 'authorization', occurredAt });
    await this.#store.saveAuthorization(authorization);
  }
}
