export const COMPANY_CURRENCIES = ['EUR', 'GBP', 'USD'] as const;
export type CompanyCurrency = (typeof COMPANY_CURRENCIES)[number];

// ISO 4217 currencies whose exponent is not 2. Intl disagrees with ISO for HUF, IQD and others.
const CURRENCIES_BY_EXPONENT = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};

const EXPONENTS = new Map(
  Object.entries(CURRENCIES_BY_EXPONENT).flatMap(([exponent, currencies]) =>
    currencies.split(' ').map((currency) => [currency, Number(exponent)] as const),
  ),
);

export function getCurrencyExponent(currency: string): number {
  return EXPONENTS.get(currency) ?? 2;
}
