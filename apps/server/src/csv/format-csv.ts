import { getCurrencyExponent } from '@corporate-card/core/currencies';
import type { Locale } from '@corporate-card/core/locales';
import { stringify } from 'csv-stringify/sync';

/** A number that a spreadsheet can calculate with: `units` ÷ 10^`exponent`. */
export interface Decimal {
  units: number;
  exponent: number;
}

export type CsvCell = string | Decimal | null;

// Spreadsheets open a CSV file with the separators of the user's language.
const SEPARATORS: Record<Locale, { field: string; decimal: string }> = {
  en: { field: ',', decimal: '.' },
  de: { field: ';', decimal: ',' },
};

export function createAmountCell(amountMinor: number, currency: string): Decimal {
  return { units: amountMinor, exponent: getCurrencyExponent(currency) };
}

export function formatDecimal({ units, exponent }: Decimal, locale: Locale): string {
  return (units / 10 ** exponent).toFixed(exponent).replace('.', SEPARATORS[locale].decimal);
}

/** UTF-8 with a byte order mark. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatCsv(rows: CsvCell[][], locale: Locale): Buffer {
  const text = stringify(rows, {
    bom: true,
    delimiter: SEPARATORS[locale].field,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    cast: {
      object: (decimal) => ({
        value: formatDecimal(decimal as unknown as Decimal, locale),
        escape_formulas: false,
      }),
    },
  });
  return Buffer.from(text);
}
