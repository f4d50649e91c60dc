import { generateKeyPairSync, randomInt } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { compactDecrypt } from 'jose';
import {
  createObject,
  StripeApiError,
  type MockCard,
  type StripeObject,
  type StripeState,
} from './stripe-state.ts';

type Params = Record<string, unknown>;
interface ObjectRoute {
  Params: { id: string };
  Body: Params;
  Querystring: Params;
}
interface CardParams {
  spending_controls?: { spending_limits: { amount: string; interval: string }[] };
  pin?: { encrypted_number: string };
  shipping?: object;
}

const CARD_NUMBER_PREFIX = '400000999000';

function createList(url: string, objects: StripeObject[], { limit = 10, starting_after }: Params) {
  const remaining = objects.slice(objects.findIndex(({ id }) => id === starting_after) + 1);
  return {
    object: 'list',
    url,
    data: remaining.slice(0, Number(limit)),
    has_more: remaining.length > Number(limit),
  };
}

function toSpendingControls({ spending_controls: controls }: CardParams) {
  const limits = controls?.spending_limits ?? [{ amount: '50000', interval: 'daily' }];
  return { spending_limits: limits.map(({ amount, interval }) => ({ amount: Number(amount), interval })) };
}

function createCardholder(params: Params): StripeObject {
  if (!/^[A-Za-z.,' -]{1,24}$/.test(String(params.name))) throw new StripeApiError(400, 'name is invalid');
  if (!params.phone_number)
    throw new StripeApiError(400, 'phone_number is required for cardholders in the EU');
  return {
    ...createObject('issuing.cardholder', 'ich'),
    status: 'active',
    metadata: {},
    requirements: {},
    ...params,
  };
}

function createCard(state: StripeState, params: Params & CardParams): MockCard {
  if (params.type === 'physical' && !params.shipping) throw new StripeApiError(400, 'shipping is required');
  if (
    typeof params.replacement_for === 'string' &&
    state.getCard(params.replacement_for).status !== 'canceled'
  ) {
    throw new StripeApiError(400, 'A lost card must be canceled before it is replaced');
  }
  const shipment = { status: 'pending', carrier: null, tracking_number: null, tracking_url: null, eta: null };
  const wallet = { eligible: true, ineligible_reason: null };
  return {
    ...createObject('issuing.card', 'ic'),
    status: 'inactive',
    metadata: {},
    ...params,
    type: String(params.type),
    currency: String(params.currency),
    cardholder: state.getObject(String(params.cardholder)),
    brand: 'Visa',
    last4: String(randomInt(1000, 10_000)),
    exp_month: 1,
    exp_year: 2031,
    shipping: params.shipping
      ? { service: 'standard', type: 'individual', ...shipment, ...params.shipping }
      : null,
    spending_controls: toSpendingControls(params),
    wallets: { apple_pay: { ...wallet }, google_pay: { ...wallet }, primary_account_identifier: null },
  };
}

/** `pins` receives the decrypted PIN of each card. */
export function registerApiRoutes(api: FastifyInstance, state: StripeState, pins: Map<string, string>): void {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  api.get('/pin-keys', () => ({ key_id: 'mock-key', jwk: publicKey.export({ format: 'jwk' }) }));

  api.post<ObjectRoute>('/v1/issuing/cardholders', ({ body }) => state.addObject(createCardholder(body)));
  api.post<ObjectRoute>('/v1/issuing/cardholders/:id', ({ params, body }) => {
    if ('name' in body) throw new StripeApiError(400, 'Received unknown parameter: name');
    return Object.assign(state.getObject(params.id), body);
  });
  api.post<ObjectRoute>('/v1/issuing/cards', ({ body }) => state.addObject(createCard(state, body)));
  api.get<ObjectRoute>('/v1/issuing/cards', ({ query }) =>
    createList('/v1/issuing/cards', state.listObjects('issuing.card'), query),
  );

  api.get<ObjectRoute>('/v1/issuing/cards/:id', ({ params, query }) => {
    const card = state.getCard(params.id);
    const hasDetails = query.expand !== undefined && card.type === 'virtual';
    return hasDetails ? { ...card, number: CARD_NUMBER_PREFIX + card.last4, cvc: '318' } : card;
  });

  api.post<ObjectRoute & { Body: CardParams }>('/v1/issuing/cards/:id', async ({ params, body }) => {
    const card = state.getCard(params.id);
    if (card.status === 'canceled') throw new StripeApiError(400, 'A canceled card cannot be updated');
    const { pin, spending_controls, ...fields } = body;
    if (pin) {
      const { plaintext } = await compactDecrypt(pin.encrypted_number, privateKey);
      pins.set(card.id, Buffer.from(plaintext).toString());
    }
    Object.assign(card, fields, spending_controls && { spending_controls: toSpendingControls(body) });
    state.addEvent('issuing_card.updated', card);
    return card;
  });

  api.get<ObjectRoute>('/v1/issuing/authorizations/:id', ({ params }) => state.getObject(params.id));
  api.get<ObjectRoute>('/v1/issuing/transactions/:id', ({ params }) => state.getObject(params.id));

  api.get<ObjectRoute>('/v1/issuing/tokens', ({ query }) => {
    const tokens = state
      .listObjects('issuing.token')
      .filter(({ card, status }) => card === query.card && status === query.status);
    return createList('/v1/issuing/tokens', tokens, query);
  });

  api.post('/v1/ephemeral_keys', () => {
    const key = createObject('ephemeral_key', 'ephkey');
    return { ...key, expires: key.created + 3600, secret: `ek_test_${key.id}` };
  });

  api.get<{ Querystring: { types: string[]; created?: { gte: string } } }>('/v1/events', ({ query }) => {
    const events = state.events.filter(
      ({ type, created }) => query.types.includes(type) && created >= Number(query.created?.gte ?? 0),
    );
    return createList('/v1/events', events.toReversed(), query);
  });
}
