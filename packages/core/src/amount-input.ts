import type { CompanyCurrency } from './currencies.ts';
import { MAX_MONTHLY_LIMIT_MINOR, MIN_MONTHLY_LIMIT_MINOR, MINOR_UNITS_PER_WHOLE_UNIT } from './limits.ts';
import type { Locale } from './locales.ts';

export type AmountInputError =
  'empty' | 'not_a_number' | 'ambiguous_separator' | 'wrong_currency' | 'not_whole' | 'too_low' | 'too_high';

export type AmountInputResult =
  { amountMinor: number; error: null } | { amountMinor: null; error: AmountInputError };

const SEPARATORS: Record<Locale, { group: string; decimal: string }> = {
  en: { group: ',', decimal: '.' },
  de: { group: '.', decimal: ',' },
};

const CURRENCY_PATTERNS: Record<CompanyCurrency, RegExp> = {
  EUR: /€|euros?|eur/i,
  GBP: /£|gbp/i,
  USD: /(us)?\$|usd/i,
};
const ANY_CURRENCY_PATTERN = /\p{Sc}|\b[A-Z]{3}\b/u;

// Captures the sign, the integer part, its group separator, the decimal separator and the fraction.
const NUMBER_PATTERN = /^([+-]?) ?(\d+|[1-9]\d{0,2}([.,' ])\d{3}(?:\3\d{3})*)(?:([.,])(\d{0,2}))?$/;

function createFailure(error: AmountInputError): AmountInputResult {
  return { amountMinor: null, error };
}

function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[−–—]/g, '-')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[.,]-+$/, ''); // 500,- is a common spelling of 500,00.
}

function parseAmount(text: string, locale: Locale): AmountInputResult {
  const match = NUMBER_PATTERN.exec(text);
  if (!match) return createFailure(ANY_CURRENCY_PATTERN.test(text) ? 'wrong_currency' : 'not_a_number');

  const [, sign, integerPart = '', groupSeparator, decimalSeparator, fraction = ''] = match;
  if (groupSeparator && groupSeparator === decimalSeparator) return createFailure('not_a_number');

  // In the locale `de`, 1,500 is either 1.5 or 1500 with an English group separator.
  const digitGroups = integerPart.split(/\D/);
  if (groupSeparator === SEPARATORS[locale].decimal && digitGroups.length === 2 && !decimalSeparator) {
    return createFailure('ambiguous_separator');
  }

  const magnitudeMinor = Number(digitGroups.join('') + fraction.padEnd(2, '0'));
  return { amountMinor: sign === '-' ? -magnitudeMinor : magnitudeMinor, error: null };
}

/** Parses an amount as a user types or pastes it. */
export function parseAmountInput(text: string, locale: Locale, currency: CompanyCurrency): AmountInputResult {
  const numberText = normalizeNumberText(text.replace(CURRENCY_PATTERNS[currency], ' '));
  return numberText === '' ? createFailure('empty') : parseAmount(numberText, locale);
}

/** The inverse of parseAmountInput: two decimals, without group separators or a currency sign. */
export function formatAmountInput(amountMinor: number, locale: Locale): string {
  return (amountMinor / MINOR_UNITS_PER_WHOLE_UNIT).toFixed(2).replace('.', SEPARATORS[locale].decimal);
}

/** Parses a card limit. A value outside the range is an error, never clamped. */
export function parseLimitInput(text: string, locale: Locale, currency: CompanyCurrency): AmountInputResult {
  const result = parseAmountInput(text, locale, currency);
  if (result.error) return result;
  if (result.amountMinor > MAX_MONTHLY_LIMIT_MINOR) return createFailure('too_high');
  if (result.amountMinor < MIN_MONTHLY_LIMIT_MINOR) return createFailure('too_low');
  if (result.amountMinor % MINOR_UNITS_PER_WHOLE_UNIT !== 0) return createFailure('not_whole');
  return result;
}

/** The inverse of parseLimitInput: whole units with group separators and without a currency sign. */
export function formatLimitInput(amountMinor: number, locale: Locale): string {
  return String(amountMinor / MINOR_UNITS_PER_WHOLE_UNIT).replace(
    /\B(?=(\d{3})+$)/g,
    SEPARATORS[locale].group,
  );
}
