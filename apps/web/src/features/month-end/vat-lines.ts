import { formatAmountInput, parseAmountInput } from '@corporate-card/core/amount-input';
import type { CompanyCurrency } from '@corporate-card/core/currencies';
import type { Locale } from '@corporate-card/core/locales';

/** A VAT line as the admin types it. */
export interface VatLineInput {
  rate: string;
  gross: string;
}

export interface InputFormat {
  locale: Locale;
  currency: CompanyCurrency;
}

const COMMON_RATES_BASIS_POINTS: Record<CompanyCurrency, number[]> = {
  EUR: [19_00, 7_00],
  GBP: [20_00, 5_00],
  USD: [],
};

// A percentage has two decimals, as an amount has, so its hundredths are basis points.

export function formatRateInput(rateBasisPoints: number, locale: Locale): string {
  return formatAmountInput(rateBasisPoints, locale).replace(/[.,]00$|0$/, '');
}

export function parseRateInput(text: string, { locale, currency }: InputFormat): number | null {
  return parseAmountInput(text.replace('%', ''), locale, currency).amountMinor;
}

export function calculateRemainder(
  lines: VatLineInput[],
  totalMinor: number,
  { locale, currency }: InputFormat,
): number {
  return lines.reduce(
    (remainderMinor, line) =>
      remainderMinor - (parseAmountInput(line.gross, locale, currency).amountMinor ?? 0),
    totalMinor,
  );
}

/** Suggests the first common rate that is not used yet, and the amount that is not assigned yet. */
export function suggestVatLine(lines: VatLineInput[], totalMinor: number, format: InputFormat): VatLineInput {
  const usedRates = lines.map((line) => parseRateInput(line.rate, format));
  const rate = COMMON_RATES_BASIS_POINTS[format.currency].find((candidate) => !usedRates.includes(candidate));
  const remainderMinor = calculateRemainder(lines, totalMinor, format);
  return {
    rate: formatRateInput(rate ?? 0, format.locale),
    gross: remainderMinor > 0 ? formatAmountInput(remainderMinor, format.locale) : '',
  };
}
