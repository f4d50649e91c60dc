import { normalizeSearchText } from '@corporate-card/core/search-text';
import { z } from 'zod';

const MONTH_LANGUAGES = ['en', 'de', 'de-AT', 'fr', 'es', 'it', 'nl', 'pt', 'sv', 'da'];

const MONTHS_BY_NAME = new Map([
  ...MONTH_LANGUAGES.flatMap((language) =>
    (['long', 'short'] as const).flatMap((style) => {
      const format = new Intl.DateTimeFormat(language, { month: style, timeZone: 'UTC' });
      return Array.from(
        { length: 12 },
        (_, index) => [normalizeSearchText(format.format(Date.UTC(2000, index))), index + 1] as const,
      );
    }),
  ),
  ['mrz', 3],
]);

const YEAR = String.raw`(?<year>20\d{2}|\d{2}(?![:\d]))`;
const YEAR_FIRST_PATTERN = /(?<!\d)(?<year>20\d{2}) ?[./年-] ?(?<month>\d{1,2}) ?[./月-] ?(?<day>\d{1,2})/g;
// OCR reads dots as commas. With a short year, only a two-digit month distinguishes a date from a row of amounts.
const DOTTED_PATTERN = new RegExp(
  String.raw`(?<!\d[.,]?)(?<day>\d{1,2}) ?[.,] ?(?<month>\d{2}|\d(?=\W+20\d{2})) ?[.,] ?${YEAR}`,
  'g',
);
// Faded print loses a dot. The label or the following time still identifies the date.
const PARTLY_DOTTED_PATTERN = new RegExp(
  String.raw`(?<=dat(?:um|e)\W*|\s(?=.{8,10} \d{1,2}:\d{2})|^(?=.{8,10} \d{1,2}:\d{2}))(?<day>\d{2})(?= \d{2}\.|\.\d{2} \d)[ .](?<month>\d{2})[ .]${YEAR}`,
  'gi',
);
const SLASHED_PATTERN = new RegExp(
  String.raw`(?<!\d[/-]?)(?<first>\d{1,2}) ?[/-] ?(?<second>\d{1,2}) ?[/-] ?${YEAR}(?![/-]\d{3})`,
  'g',
);
const NAMED_MONTH_PATTERNS = [
  new RegExp(
    String.raw`(?<!\d)(?<day>\d{1,2})(?:st|nd|rd|th|er)?[ ./-]*(?:de )?(?<month>\p{L}{3,10})[ .,/'’-]*(?:de )?${YEAR}`,
    'giu',
  ),
  new RegExp(
    String.raw`(?<!\p{L})(?<month>\p{L}{3,10})[ .]*(?<day>\d{1,2})(?:st|nd|rd|th)?[ ,.'’]+${YEAR}`,
    'giu',
  ),
];

export type DateOrder = 'day_first' | 'month_first';

function createDate(year = '', month: string | number = '', day = ''): string | null {
  const date = `${year.padStart(4, '20')}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return z.iso.date().safeParse(date).data ?? null;
}

function matchGroups(text: string, pattern: RegExp): Partial<Record<string, string>>[] {
  return [...text.matchAll(pattern)].map((match) => match.groups ?? {});
}

function parseSlashedDates(text: string, order: DateOrder): (string | null)[] {
  return matchGroups(text, SLASHED_PATTERN).map(({ first, second, year }) => {
    const dayFirst = createDate(year, second, first);
    const monthFirst = createDate(year, first, second);
    return order === 'day_first' ? (dayFirst ?? monthFirst) : (monthFirst ?? dayFirst);
  });
}

/** Returns the calendar dates in a line. order decides a date such as 03/04/2025. */
export function parseDates(text: string, order: DateOrder): string[] {
  const namedDates = NAMED_MONTH_PATTERNS.flatMap((pattern) => matchGroups(text, pattern)).map(
    ({ day, month = '', year }) => createDate(year, MONTHS_BY_NAME.get(normalizeSearchText(month)), day),
  );
  const numericDates = [YEAR_FIRST_PATTERN, DOTTED_PATTERN, PARTLY_DOTTED_PATTERN]
    .flatMap((pattern) => matchGroups(text, pattern))
    .map(({ day, month, year }) => createDate(year, month, day));
  return [...numericDates, ...parseSlashedDates(text, order), ...namedDates].filter((date) => date !== null);
}

/** Returns the first time of day in a line as HH:MM. */
export function parseTime(text: string): string | null {
  const match = /(?<!\d:?)([01]?\d|2[0-3]) ?: ?([0-5]\d)(?: ?: ?\d{2})?(?!\d)(?: ?([ap])\.?m\b)?/i.exec(text);
  if (!match) return null;
  const [, hourText, minute, meridiem] = match;
  const afternoonOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem ? (Number(hourText) % 12) + afternoonOffset : Number(hourText);
  return `${String(hour).padStart(2, '0')}:${minute}`;
}
