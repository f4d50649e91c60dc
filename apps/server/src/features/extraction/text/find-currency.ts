import { rankVotes } from './votes.ts';

// Codes that are also words or abbreviations on receipts (ALL, TOP, PEN, CUP) are left out.
const CURRENCY_CODE_PATTERN =
  /(?<![A-Za-z])(EUR|USD|GBP|CHF|SEK|NOK|DKK|ISK|PLN|CZK|HUF|RON|BGN|CAD|AUD|NZD|SGD|HKD|JPY|CNY|KRW|INR|THB|MYR|IDR|VND|AED|ILS|ZAR|MXN|BRL)(?![A-Za-z])/g;

const SYMBOL_PATTERNS = Object.entries({
  EUR: /€|\beuro\b/gi,
  GBP: /£ ?\d/g,
  USD: /\$ ?\d+(,\d{3})*\.\d{2}/g,
  JPY: /[¥￥]\d|\d円/g,
  INR: /₹/g,
  PLN: /\d ?zł/g,
  CZK: /\d ?Kč/g,
  HUF: /\d Ft\b/g,
  MYR: /\bRM(?![A-Za-z])/g,
  BRL: /R\$ ?\d/g,
});

const CODE_WEIGHT = 2;
const DOLLAR_CURRENCIES = new Set(['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN']);
// Euro-area tax terms, for receipts that print no currency.
const EURO_HINT_PATTERN = /\b(USt|St(euer)?[. -]+Nr|Siret|DE ?\d{9}|ATU ?\d{8})/i;

export function isDollarCurrency(currency: string): boolean {
  return DOLLAR_CURRENCIES.has(currency);
}

/** OCR invents single symbols, so minSymbolCount of them must agree. */
export function findCurrency(text: string, minSymbolCount: number): string | null {
  const codes: string[] = text.match(CURRENCY_CODE_PATTERN) ?? [];
  const dollarCurrency = codes.find(isDollarCurrency) ?? 'USD';
  const codeVotes = codes.map((value) => ({ value, weight: CODE_WEIGHT }));
  const symbolVotes = SYMBOL_PATTERNS.map(([currency, pattern]) => ({
    value: currency === 'USD' ? dollarCurrency : currency,
    weight: text.match(pattern)?.length ?? 0,
  }));
  const [best] = rankVotes([...codeVotes, ...symbolVotes]);
  if (best && best.weight >= minSymbolCount) return best.value;
  return EURO_HINT_PATTERN.test(text) ? 'EUR' : null;
}
