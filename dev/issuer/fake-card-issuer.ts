import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { CardDetails, WalletProvisioning } from '@corporate-card/core/schemas/cards';
import type { Clock } from '@corporate-card/server/clock';
import { createNotFoundError } from '@corporate-card/server/errors';
import {
  IssuerRejectedError,
  type CardIssuer,
  type IssuerCardRef,
  type NewIssuerCard,
  type IssuerCardholder,
} from '@corporate-card/server/integrations/card-issuer';
import type { StateStore } from '../state-store.ts';

const SLOW_RESPONSE_MS = 6_000;
const VALIDITY_YEARS = 3;
const TEST_CARD_PREFIX = '400000';

export type AvailabilityMode = 'available' | 'slow' | 'unreachable';

interface FakeCard {
  status: 'active' | 'inactive' | 'terminated';
  issuerCardholderId: string;
  expiresAt: string;
  replacesIssuerCardId: string | null;
}

export function getIssuerCardId(cardId: string): string {
  return `ic_${cardId}`;
}

function calculateLuhnDigit(digits: string): number {
  const sum = Array.from(digits, Number)
    .reverse()
    .map((digit, index) => (index % 2 === 0 ? digit * 2 : digit))
    .reduce((total, value) => total + (value > 9 ? value - 9 : value), 0);
  return (10 - (sum % 10)) % 10;
}

/** Derived from the id, so that no card number or CVC is stored, not even a fake one. */
function deriveCardSecrets(issuerCardId: string): { number: string; cvc: string } {
  const digits = BigInt(`0x${createHash('sha256').update(issuerCardId).digest('hex')}`).toString();
  const numberWithoutCheckDigit = TEST_CARD_PREFIX + digits.slice(-9);
  return {
    number: `${numberWithoutCheckDigit}${calculateLuhnDigit(numberWithoutCheckDigit)}`,
    cvc: digits.slice(-12, -9),
  };
}

/** The issuer's API. IssuerSimulator simulates the merchants and the card network. */
export class FakeCardIssuer implements CardIssuer {
  availability: AvailabilityMode = 'available';
  isWalletOffered = false;
  readonly #store: StateStore;
  readonly #clock: Clock;

  constructor(store: StateStore, clock: Clock) {
    this.#store = store;
    this.#clock = clock;
  }

  checkAvailability(): Promise<void> {
    return this.#handleCall(() => Promise.resolve());
  }

  async createCardholder(cardholder: IssuerCardholder) {
    const issuerCardholderId = `ich_${cardholder.userId}_${cardholder.nameOnCard}`;
    await this.updateCardholder(issuerCardholderId, cardholder);
    return { issuerCardholderId };
  }

  updateCardholder(issuerCardholderId: string, cardholder: IssuerCardholder): Promise<void> {
    return this.#handleCall(() => this.#store.setValue(issuerCardholderId, cardholder));
  }

  async createCard({ cardId, issuerCardholderId, type, replacesIssuerCardId }: NewIssuerCard) {
    const issuerCardId = getIssuerCardId(cardId);
    const expiresAt = this.#clock.now();
    expiresAt.setUTCFullYear(expiresAt.getUTCFullYear() + VALIDITY_YEARS);
    await this.#handleCall(() =>
      this.#store.initializeValue<FakeCard>(issuerCardId, {
        status: type === 'virtual' ? 'active' : 'inactive',
        issuerCardholderId,
        expiresAt: expiresAt.toISOString(),
        replacesIssuerCardId,
      }),
    );
    return { issuerCardId, last4: deriveCardSecrets(issuerCardId).number.slice(-4) };
  }

  activateCard(card: IssuerCardRef): Promise<void> {
    return this.setStatus(card, 'active');
  }

  setStatus({ issuerCardId }: IssuerCardRef, status: 'active' | 'locked'): Promise<void> {
    return this.#handleCall(async () => {
      const card = await this.#getUnterminatedCard(issuerCardId);
      await this.#store.setValue(issuerCardId, {
        ...card,
        status: status === 'active' ? 'active' : 'inactive',
      });
    });
  }

  /** The fake enforces no limit of its own. */
  async setMonthlyLimit({ issuerCardId }: IssuerCardRef): Promise<void> {
    await this.#handleCall(() => this.#getUnterminatedCard(issuerCardId));
  }

  terminateCard({ issuerCardId }: IssuerCardRef): Promise<void> {
    return this.#handleCall(async () => {
      await this.#store.setValue(issuerCardId, {
        ...(await this.getCard(issuerCardId)),
        status: 'terminated',
      });
    });
  }

  async revealDetails({ issuerCardId }: IssuerCardRef): Promise<CardDetails> {
    const card = await this.#handleCall(() => this.#getUnterminatedCard(issuerCardId));
    const expiresAt = new Date(card.expiresAt);
    return {
      ...deriveCardSecrets(issuerCardId),
      expiryMonth: expiresAt.getUTCMonth() + 1,
      expiryYear: expiresAt.getUTCFullYear(),
    };
  }

  /** No simulated payment requires a PIN, so the fake does not store it. */
  async setPin({ issuerCardId }: IssuerCardRef): Promise<void> {
    await this.#handleCall(() => this.#getUnterminatedCard(issuerCardId));
  }

  async createWalletProvisioning(): Promise<WalletProvisioning> {
    await this.checkAvailability();
    if (!this.isWalletOffered) return { status: 'unavailable', reason: 'issuer_unsupported' };
    return { status: 'available', cardBrand: 'Visa', primaryAccountIdentifier: null, credentials: {} };
  }

  async getCard(issuerCardId: string): Promise<FakeCard> {
    const card = await this.#store.getValue<FakeCard>(issuerCardId);
    if (!card) throw createNotFoundError('cardId: Issuer card', issuerCardId);
    return card;
  }

  async getCardholder(issuerCardId: string): Promise<IssuerCardholder | undefined> {
    const { issuerCardholderId } = await this.getCard(issuerCardId);
    return this.#store.getValue(issuerCardholderId);
  }

  /** A slow call takes effect at once and responds late. The fake sends no event that would report a late effect. */
  async #handleCall<Result>(runOperation: () => Promise<Result>): Promise<Result> {
    const { availability } = this;
    if (availability === 'unreachable') throw new Error('The fake issuer is set to unreachable');
    const result = await runOperation();
    if (availability === 'slow') await sleep(SLOW_RESPONSE_MS, undefined, { ref: false });
    return result;
  }

  async #getUnterminatedCard(issuerCardId: string): Promise<FakeCard> {
    const card = await this.getCard(issuerCardId);
    if (card.status === 'terminated') throw new IssuerRejectedError(`Card ${issuerCardId} is terminated`);
    return card;
  }
}
