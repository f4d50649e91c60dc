import { rankVotes } from './votes.ts';

// Codes that are also words or abbreviations on receipts (ALL, TOP, PEN, CUP) are left out.
const CURRENCY_CODE_PATTERN =
  /(?<![A-Za-z])(EUR|USD|GBP|CHF|SEK|NOK|DKK|ISK|PLN|CZK|HUF|RON|BGN|CAD|AUD|NZD|SGD|HKD|JPY|CNY|KRW|INR|THB|MYR|IDR|VND|AED|ILS|ZAR|MXN|BRL)(?![A-Za-z])/g;

const SYMBOL_PATTERNS = Object.entries({
  EUR: /€|\beuro\b/gi,
  GBP: /£ ?\d/g,
  USD: /\$ ?\d+(,\d{3})*\.\d{2}|\d \$/g,
  JPY: /[¥￥]\d|\d円/g,
  INR: /₹/g,
  PLN: /\d ?zł/g,
  CZK: /\d ?Kč/g,
  HUF: /\d Ft\b/g,
  MYR: /\bRM(?![A-Za-z])/g,
  BRL: /R\$ ?\d/g,
});

const CODE_WEIGHT = 3;
// Euro-area tax terms, for receipts that print no currency.
const EURO_HINT_PATTERN = /\b(USt|St(euer)?[.-]+ ?Nr|Siret|DE ?\d{9}|ATU ?\d{8})/i;

/** OCR invents single symbols, so minSymbolCount of them must agree. */
export function findCurrency(text: string, minSymbolCount: number): string | null {
  const codeVotes = (text.match(CURRENCY_CODE_PATTERN) ?? []).map((value) => ({
    value,
    weight: CODE_WEIGHT,
  }));
  // A dollar sign says less than a code such as CAD, however often it is printed.
  const symbolVotes = SYMBOL_PATTERNS.map(([value, pattern]) => {
    const symbolCount = text.match(pattern)?.length ?? 0;
    return { value, weight: value === 'USD' ? Math.min(symbolCount, CODE_WEIGHT - 0.5) : symbolCount };
  });
  const [best] = rankVotes([...codeVotes, ...symbolVotes]);
  if (best && best.weight >= minSymbolCount) return best.value;
  return EURO_HINT_PATTERN.test(text) ? 'EUR' : null;
}
