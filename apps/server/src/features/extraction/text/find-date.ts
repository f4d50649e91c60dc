import { normalizeSearchText } from '@corporate-card/core/search-text';
import { type DateOrder, parseDates, parseTime } from './parse-dates.ts';
import { rankVotes } from './votes.ts';

const MAX_ALTERNATIVE_COUNT = 3;
const TIME_WEIGHT = 1;
const UNLABELLED_WEIGHT = 1;
const OTHER_ORDERS = { day_first: 'month_first', month_first: 'day_first' } as const;

// The first matching pattern gives the weight of a line's dates.
const LABEL_WEIGHTS: [RegExp, number][] = [
  [
    /rechnungsdatum|belegdatum|invoice date|date of issue|issue date|issued|date paid|paid on|factuurdatum|date de (la )?factur|fecha de (la )?factura|data fattura/,
    5,
  ],
  [
    /\b(du|bis|until|valid|expir\w*|fallig\w*|gultig|zahlbar|echeance|verval\w*|period\w*|\w*zeitraum|ab|next|arrival|anreise|check in)\b(?! \d+ \d+ \d+ \d)/,
    0.2,
  ],
  [/liefer|leistung|deliver|shipp|order|bestell/, 0.8],
  [/dat(um|e|a|o)\b|fecha/, 2],
];

export interface DateFinding {
  date: string | null;
  /** Dates with nearly as many votes, and the date with day and month swapped if its format allows that. */
  alternativeDates: string[];
  time: string | null;
  isConfirmed: boolean;
}

/** The order that a date such as 03/20/2025 on the same receipt proves, or else the one usual for the currency. */
function getDateOrder(lines: string[], currency: string | null): DateOrder {
  const text = lines.join('\n');
  if (/\b(1[3-9]|2\d|3[01])\/(0?\d|1[0-2])\/\d{2}/.test(text)) return 'day_first';
  if (/\b(0?\d|1[0-2])\/(1[3-9]|2\d|3[01])\/\d{2}/.test(text)) return 'month_first';
  const hasUnitedStatesAddress = /\b[A-Z][a-z]+,? [A-Z]{2},? \d{5}\b/.test(text) && currency === null;
  return currency === 'USD' || hasUnitedStatesAddress ? 'month_first' : 'day_first';
}

/** A date that stands alone takes its label from the previous line, if that line has no digit. */
function getLabelWeight(line: string, previousLine = ''): number {
  const labelText = /\p{L}{2}/u.test(line) || /\d/.test(previousLine) ? line : previousLine;
  const normalizedText = normalizeSearchText(labelText);
  return LABEL_WEIGHTS.find(([pattern]) => pattern.test(normalizedText))?.[1] ?? UNLABELLED_WEIGHT;
}

/** Dates after latestDate are deadlines or misread. */
export function findDate(lines: string[], currency: string | null, latestDate: string): DateFinding {
  const order = getDateOrder(lines, currency);
  const occurrences = lines.flatMap((line, index) =>
    parseDates(line, order)
      .filter((date) => date <= latestDate)
      .map((date) => ({
        value: date,
        line,
        weight: getLabelWeight(line, lines[index - 1]) + (parseTime(line) ? TIME_WEIGHT : 0),
        time: parseTime(line) ?? parseTime(lines[index + 1] ?? '') ?? parseTime(lines[index - 1] ?? ''),
      })),
  );
  const [best, ...others] = rankVotes(occurrences);
  if (!best) return { date: null, alternativeDates: [], time: null, isConfirmed: false };

  const bestOccurrences = occurrences.filter(({ value }) => value === best.value);
  const alternatives = others
    .filter(({ weight }) => weight > best.weight / 2)
    .slice(0, MAX_ALTERNATIVE_COUNT);
  const swappedDates = bestOccurrences.flatMap(({ line }) => parseDates(line, OTHER_ORDERS[order]));
  const alternativeDates = new Set([...alternatives.map(({ value }) => value), ...swappedDates]);
  alternativeDates.delete(best.value);
  return {
    date: best.value,
    alternativeDates: [...alternativeDates],
    time: bestOccurrences.findLast(({ time }) => time !== null)?.time ?? null,
    isConfirmed: bestOccurrences.length >= 2 && alternatives.length === 0,
  };
}
