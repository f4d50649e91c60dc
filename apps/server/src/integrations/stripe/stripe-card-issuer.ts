import { createHash } from 'node:crypto';
import type { WalletProvisioning } from '@corporate-card/core/schemas/cards';
import Stripe from 'stripe';
import { IssuerRejectedError, type CardIssuer, type IssuerCardRef } from '../card-issuer.ts';
import { encryptPin } from './encrypt-pin.ts';
import {
  toCardholderDetailParams,
  toCardholderParams,
  toCardParams,
  toSpendingControls,
} from './request-params.ts';
import type { StripeSettings } from './settings.ts';

// Every open card screen requests the availability, and Stripe allows 100 reads a second.
const AVAILABILITY_CACHE_MS = 10_000;

type UnavailableReason = Extract<WalletProvisioning, { status: 'unavailable' }>['reason'];

const WALLET_REASONS: Record<string, UnavailableReason> = {
  missing_cardholder_contact: 'contact_missing',
  unsupported_region: 'region_unsupported',
};

function toRequestOptions({ issuerAccountId }: { issuerAccountId: string | null }): Stripe.RequestOptions {
  return issuerAccountId ? { stripeAccount: issuerAccountId } : {};
}

/** Stripe rejects a key that is reused with other parameters, such as a corrected limit or address. */
function deriveIdempotencyKey(params: object): string {
  return createHash('sha256').update(JSON.stringify(params)).digest('hex');
}

async function mapRejection<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    // 409 is a concurrent request with the same idempotency key; 401, 403 and 429 are not caused by the request's parameters.
    const isRejection =
      error instanceof Stripe.errors.StripeError && [400, 402, 404].includes(error.statusCode ?? 0);
    throw isRejection ? new IssuerRejectedError(error.message) : error;
  }
}

export function createStripeCardIssuer(stripe: Stripe, settings: StripeSettings): CardIssuer {
  const { cards, cardholders } = stripe.issuing;
  let availability: { check: Promise<unknown>; expiresAtMs: number } | null = null;

  function retrieveCard(card: IssuerCardRef, expand?: string[]) {
    return mapRejection(cards.retrieve(card.issuerCardId, { expand }, toRequestOptions(card)));
  }

  // The SDK adds an idempotency key to each POST that it may retry.
  async function updateCard(card: IssuerCardRef, params: Stripe.Issuing.CardUpdateParams): Promise<void> {
    await mapRejection(cards.update(card.issuerCardId, params, toRequestOptions(card)));
  }

  return {
    async checkAvailability() {
      if (!availability || availability.expiresAtMs < performance.now()) {
        const check = cards.list({ limit: 1 }, { maxNetworkRetries: 0 });
        availability = { check, expiresAtMs: performance.now() + AVAILABILITY_CACHE_MS };
      }
      await availability.check;
    },

    async createCardholder(cardholder) {
      const params = toCardholderParams(cardholder);
      const options = { ...toRequestOptions(cardholder), idempotencyKey: deriveIdempotencyKey(params) };
      const { id } = await mapRejection(cardholders.create(params, options));
      return { issuerCardholderId: id };
    },

    async updateCardholder(issuerCardholderId, cardholder) {
      const params = toCardholderDetailParams(cardholder);
      await mapRejection(cardholders.update(issuerCardholderId, params, toRequestOptions(cardholder)));
    },

    async createCard(card) {
      const params = toCardParams(card);
      const options = { ...toRequestOptions(card), idempotencyKey: deriveIdempotencyKey(params) };
      const { id, last4 } = await mapRejection(cards.create(params, options));
      return { issuerCardId: id, last4 };
    },

    activateCard: (card) => updateCard(card, { status: 'active' }),

    setStatus: (card, status) => updateCard(card, { status: status === 'active' ? 'active' : 'inactive' }),

    setMonthlyLimit: (card, limitMinor) =>
      updateCard(card, { spending_controls: toSpendingControls(limitMinor) }),

    async terminateCard(card, reason) {
      try {
        await updateCard(card, {
          status: 'canceled',
          cancellation_reason: reason === 'admin' ? undefined : reason,
        });
      } catch (error) {
        // Stripe rejects every update of a canceled card.
        const isCanceled =
          error instanceof IssuerRejectedError && (await retrieveCard(card)).status === 'canceled';
        if (!isCanceled) throw error;
      }
    },

    async revealDetails(card) {
      const { number, cvc, exp_month, exp_year } = await retrieveCard(card, ['number', 'cvc']);
      if (!number || !cvc)
        throw new IssuerRejectedError(`Card ${card.issuerCardId} has no number or cvc to expand`);
      return { number, cvc, expiryMonth: exp_month, expiryYear: exp_year };
    },

    async setPin(card, pin) {
      await updateCard(card, { pin: { encrypted_number: await encryptPin(settings.pinKeyUrl, pin) } });
    },

    async createWalletProvisioning(card, { wallet, sdkApiVersion }) {
      const { wallets, brand } = await retrieveCard(card);
      if (!wallets?.[wallet].eligible) {
        const reason = WALLET_REASONS[wallets?.[wallet].ineligible_reason ?? ''] ?? 'issuer_unsupported';
        return { status: 'unavailable', reason };
      }
      const ephemeralKey = await mapRejection(
        stripe.ephemeralKeys.create(
          { issuing_card: card.issuerCardId },
          { ...toRequestOptions(card), apiVersion: sdkApiVersion },
        ),
      );
      return {
        status: 'available',
        primaryAccountIdentifier: wallets.primary_account_identifier,
        cardBrand: brand,
        credentials: { ...ephemeralKey },
      };
    },
  };
}
