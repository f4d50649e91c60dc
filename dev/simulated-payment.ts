/** The input of IssuerSimulator and StripeSimulator. */
export interface SimulatedPayment {
  amountMinor: number;
  merchantName?: string;
  mcc?: string;
  originalAmountMinor?: number;
  originalCurrency?: string;
  issuerRef?: string;
}

export function getMerchant({ merchantName = 'Test Merchant', mcc = '5999' }: SimulatedPayment) {
  return { name: merchantName, mcc };
}
