import { getCurrencyExponent } from './currencies.ts';
import type { Locale } from './locales.ts';

export const BASIS_POINTS_PER_WHOLE = 10_000;
const MINUS_SIGN = '−';
// en-US writes dollars as $, where en-GB writes US$.
const NUMBER_LANGUAGE_TAGS: Record<Locale, string> = { en: 'en-US', de: 'de-DE' };

/** Returns amountMinor × numerator ÷ denominator, rounded half away from zero. Requires denominator > 0. */
export function scaleAmount(amountMinor: number, numerator: number, denominator: number): number {
  const product = BigInt(amountMinor) * BigInt(numerator);
  const half = BigInt(product < 0n ? -denominator : denominator);
  return Number((2n * product + half) / (2n * BigInt(denominator)));
}

export function calculateCashback(amountMinor: number, basisPoints: number): number {
  return scaleAmount(amountMinor, basisPoints, BASIS_POINTS_PER_WHOLE);
}

export interface MoneyFormatOptions {
  /** Writes 3,000 instead of 3,000.00. Used for limits. */
  omitZeroFraction?: boolean;
  showPlusSign?: boolean;
}

// Constructing an Intl.NumberFormat crosses into native code on Hermes and is too slow for a list row.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(locale: Locale, currency: string, fractionDigits: number): Intl.NumberFormat {
  const key = `${locale} ${currency} ${fractionDigits}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(NUMBER_LANGUAGE_TAGS[locale], {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

export function formatMoney(
  amountMinor: number,
  currency: string,
  locale: Locale,
  { omitZeroFraction = false, showPlusSign = false }: MoneyFormatOptions = {},
): string {
  const exponent = getCurrencyExponent(currency);
  const magnitude = Math.abs(amountMinor) / 10 ** exponent;
  const fractionDigits = omitZeroFraction && Number.isInteger(magnitude) ? 0 : exponent;
  const text = getNumberFormat(locale, currency, fractionDigits).format(magnitude);
  if (amountMinor < 0) return MINUS_SIGN + text;
  return showPlusSign && amountMinor > 0 ? `+${text}` : text;
}
