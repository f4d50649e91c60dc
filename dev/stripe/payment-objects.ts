import { getMerchant, type SimulatedPayment } from '../simulated-payment.ts';
import { createObject, type MockCard, type StripeObject } from './stripe-state.ts';

interface RequestHistoryEntry extends ReturnType<typeof createAmounts> {
  approved: boolean;
  reason: string;
  created: number;
}

export interface MockAuthorization extends StripeObject {
  amount: number;
  approved: boolean;
  status: string;
  card: MockCard;
  merchant_data: ReturnType<typeof createMerchantData>;
  request_history: RequestHistoryEntry[];
  transactions: StripeObject[];
}

export function createAmounts({ currency }: MockCard, payment: SimulatedPayment, sign = 1) {
  return {
    amount: sign * payment.amountMinor,
    currency,
    merchant_amount: sign * (payment.originalAmountMinor ?? payment.amountMinor),
    merchant_currency: payment.originalCurrency?.toLowerCase() ?? currency,
  };
}

function createMerchantData(payment: SimulatedPayment) {
  const { name, mcc } = getMerchant(payment);
  return {
    name,
    category_code: mcc,
    category: 'miscellaneous_specialty_retail',
    network_id: '1234567890',
  };
}

/** The state during the first request: nothing is authorized yet. */
export function createAuthorization(card: MockCard, payment: SimulatedPayment): MockAuthorization {
  const checks = ['address_line1_check', 'address_postal_code_check', 'cvc_check', 'expiry_check'];
  return {
    ...createObject('issuing.authorization', 'iauth'),
    ...createAmounts(card, payment, 0),
    approved: false,
    status: 'pending',
    authorization_method: 'online',
    card,
    merchant_data: createMerchantData(payment),
    pending_request: null,
    request_history: [],
    transactions: [],
    balance_transactions: [],
    metadata: {},
    verification_data: Object.fromEntries(checks.map((check) => [check, 'not_provided'])),
  };
}

export function addPendingRequest(
  authorization: MockAuthorization,
  payment: SimulatedPayment,
): MockAuthorization {
  return {
    ...authorization,
    pending_request: { ...createAmounts(authorization.card, payment), is_amount_controllable: false },
  };
}

/** A capture has a negative amount and a refund a positive one. */
export function createTransaction(
  type: 'capture' | 'refund',
  card: MockCard,
  payment: SimulatedPayment,
  authorizationId?: string,
) {
  return {
    ...createObject('issuing.transaction', 'ipi'),
    ...createAmounts(card, payment, type === 'capture' ? -1 : 1),
    type,
    card: card.id,
    authorization: authorizationId ?? null,
    merchant_data: createMerchantData(payment),
    metadata: {},
  };
}
