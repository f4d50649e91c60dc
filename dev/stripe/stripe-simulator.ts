import type { SimulatedPayment } from '../simulated-payment.ts';
import {
  addPendingRequest,
  createAmounts,
  createAuthorization,
  createTransaction,
  type MockAuthorization,
} from './payment-objects.ts';
import {
  createEvent,
  createObject,
  type MockEvent,
  type StripeObject,
  type StripeState,
} from './stripe-state.ts';
import { sendWebhook } from './webhook-sender.ts';

interface CardRef {
  issuerCardId: string;
}

/** Causes activity in the Stripe mock and sends its webhooks. Its methods mirror IssuerSimulator's. */
export class StripeSimulator {
  serverUrl = '';
  /** While false, asynchronous events are recorded but not delivered. */
  isDeliveringEvents = true;
  readonly sentEvents: MockEvent[] = [];
  readonly #state: StripeState;

  constructor(state: StripeState) {
    this.#state = state;
  }

  /** With `decision`, Stripe decides without sending the request to the server. */
  async simulateAuthorization(
    card: CardRef,
    payment: SimulatedPayment,
    decision?: { approved: boolean; reason: string },
  ) {
    const authorization = this.#state.addObject(
      createAuthorization(this.#state.getCard(card.issuerCardId), payment),
    );
    const approved = await this.#addRequest(authorization, payment, decision);
    Object.assign(authorization, {
      approved,
      amount: payment.amountMinor,
      status: approved ? 'pending' : 'closed',
    });
    await this.emitEvent('issuing_authorization.created', authorization);
    return { issuerRef: authorization.id, approved };
  }

  async simulateIncrement(issuerRef: string, payment: { amountMinor: number }) {
    const authorization = this.#getAuthorization(issuerRef);
    const approved = await this.#addRequest(authorization, payment);
    if (approved) authorization.amount += payment.amountMinor;
    await this.emitEvent('issuing_authorization.updated', authorization);
    return { issuerRef, approved };
  }

  async simulateCapture(issuerRef: string, options: { amountMinor?: number; isFinal?: boolean } = {}) {
    const authorization = this.#getAuthorization(issuerRef);
    const { amountMinor = authorization.amount, isFinal = true } = options;
    const { name: merchantName, category_code: mcc } = authorization.merchant_data;
    const transaction = createTransaction(
      'capture',
      authorization.card,
      { amountMinor, merchantName, mcc },
      issuerRef,
    );
    authorization.transactions.push(this.#state.addObject(transaction));
    if (isFinal) authorization.status = 'closed';
    await this.emitEvent('issuing_authorization.updated', authorization);
    await this.emitEvent('issuing_transaction.created', transaction);
    return transaction;
  }

  async simulateReversal(issuerRef: string, { amountMinor = Infinity } = {}) {
    const authorization = this.#getAuthorization(issuerRef);
    authorization.amount = Math.max(0, authorization.amount - amountMinor);
    if (authorization.amount === 0) authorization.status = 'reversed';
    await this.emitEvent('issuing_authorization.updated', authorization);
  }

  async simulateExpiry(issuerRef: string) {
    await this.emitEvent(
      'issuing_authorization.updated',
      Object.assign(this.#getAuthorization(issuerRef), { status: 'expired' }),
    );
  }

  async simulateForcedCapture(card: CardRef, payment: SimulatedPayment) {
    const transaction = createTransaction('capture', this.#state.getCard(card.issuerCardId), payment);
    await this.emitEvent('issuing_transaction.created', this.#state.addObject(transaction));
  }

  async simulateRefund(card: CardRef, payment: SimulatedPayment & { authorizationRef?: string }) {
    const transaction = createTransaction(
      'refund',
      this.#state.getCard(card.issuerCardId),
      payment,
      payment.authorizationRef,
    );
    await this.emitEvent('issuing_transaction.created', this.#state.addObject(transaction));
  }

  async simulateShipment({ issuerCardId }: CardRef, status = 'shipped') {
    const card = this.#state.getCard(issuerCardId);
    card.shipping = {
      ...card.shipping,
      status,
      carrier: 'dhl',
      tracking_number: '00340434161094042557',
      eta: card.created,
    };
    await this.emitEvent('issuing_card.updated', card);
  }

  async simulateWalletToken({ issuerCardId }: CardRef) {
    const token = createObject('issuing.token', 'intok');
    const fields = { card: issuerCardId, status: 'active', network: 'visa', wallet_provider: 'apple_pay' };
    await this.emitEvent(
      'issuing_token.created',
      this.#state.addObject({ ...token, ...fields, network_updated_at: token.created }),
    );
  }

  getCardholder({ issuerCardId }: CardRef) {
    const cardholder = this.#state.getCard(issuerCardId).cardholder as {
      phone_number: string;
      individual: { last_name: string };
    };
    return { phoneNumber: cardholder.phone_number, lastName: cardholder.individual.last_name };
  }

  async emitEvent(type: string, object: StripeObject): Promise<void> {
    const event = this.#state.addEvent(type, object);
    if (!this.isDeliveringEvents) return;
    const response = await this.sendEvent(event);
    const text = await response.text();
    if (!response.ok) throw new Error(`The webhook for ${type} returned ${response.status}: ${text}`);
  }

  sendEvent(event: MockEvent): Promise<Response> {
    this.sentEvents.push(event);
    return sendWebhook(this.serverUrl, event);
  }

  #getAuthorization(id: string): MockAuthorization {
    return this.#state.getObject(id) as MockAuthorization;
  }

  async #decideRequest(authorization: MockAuthorization, payment: SimulatedPayment) {
    const { status } = authorization.card;
    if (status !== 'active') return { approved: false, reason: `card_${status}` };

    const response = await this.sendEvent(
      createEvent('issuing_authorization.request', addPendingRequest(authorization, payment)),
    );
    const { approved } = (await response.json()) as { approved?: unknown };
    if (response.status !== 200 || !response.headers.has('stripe-version') || typeof approved !== 'boolean') {
      return { approved: false, reason: 'webhook_error' };
    }
    return { approved, reason: approved ? 'webhook_approved' : 'webhook_declined' };
  }

  async #addRequest(
    authorization: MockAuthorization,
    payment: SimulatedPayment,
    ownDecision?: { approved: boolean; reason: string },
  ) {
    const decision = ownDecision ?? (await this.#decideRequest(authorization, payment));
    authorization.request_history.push({
      ...createAmounts(authorization.card, payment),
      ...decision,
      created: authorization.created,
    });
    return decision.approved;
  }
}
