import { PRINTED_NAME_PATTERN, transliterateName } from '@corporate-card/core/printed-name';
import type { Address } from '@corporate-card/core/schemas/primitives';
import type Stripe from 'stripe';
import type { NewIssuerCard, IssuerCardholder } from '../card-issuer.ts';

// Stripe's month starts at midnight UTC, so it can contain spend of two of the company's months.
const FALLBACK_LIMIT_FACTOR = 2;

function toAddressParams({ line1, line2, postalCode, city, state, country }: Address) {
  return { line1, line2, postal_code: postalCode, city, state, country };
}

/** A card without explicit limits gets Stripe's default of 500 a day. */
export function toSpendingControls(monthlyLimitMinor: number) {
  return {
    spending_limits: [{ amount: monthlyLimitMinor * FALLBACK_LIMIT_FACTOR, interval: 'monthly' as const }],
  };
}

/** Stripe accepts only Latin names. For another script, the name on the card is their Latin spelling. */
function toIndividualParams({ firstName, lastName, nameOnCard }: IssuerCardholder) {
  const names = { first_name: transliterateName(firstName), last_name: transliterateName(lastName) };
  if (Object.values(names).every((name) => PRINTED_NAME_PATTERN.test(name))) return names;
  const [firstPart = nameOnCard, ...otherParts] = nameOnCard.split(' ');
  return { first_name: firstPart, last_name: otherParts.join(' ') || firstPart };
}

/** The fields that can also be updated. */
export function toCardholderDetailParams(cardholder: IssuerCardholder) {
  return {
    email: cardholder.email,
    phone_number: cardholder.phoneNumber ?? undefined,
    individual: toIndividualParams(cardholder),
    billing: { address: toAddressParams(cardholder.billingAddress) },
    preferred_locales: [cardholder.locale],
  };
}

export function toCardholderParams(cardholder: IssuerCardholder): Stripe.Issuing.CardholderCreateParams {
  return {
    ...toCardholderDetailParams(cardholder),
    type: 'individual',
    name: cardholder.nameOnCard,
    metadata: { user_id: cardholder.userId },
  };
}

export function toCardParams(card: NewIssuerCard): Stripe.Issuing.CardCreateParams {
  const { shipping, replacesIssuerCardId } = card;
  return {
    cardholder: card.issuerCardholderId,
    type: card.type,
    currency: card.currency.toLowerCase(),
    status: card.type === 'virtual' ? 'active' : 'inactive',
    spending_controls: toSpendingControls(card.monthlyLimitMinor),
    metadata: { card_id: card.cardId },
    ...(shipping && {
      shipping: { name: transliterateName(shipping.name), address: toAddressParams(shipping.address) },
    }),
    ...(replacesIssuerCardId && { replacement_for: replacesIssuerCardId, replacement_reason: 'lost' }),
  };
}
