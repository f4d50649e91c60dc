import { getLineLabel, type LineLabel } from './line-labels.ts';

/** A line of a receipt with the numbers on it. Amounts are positive, in minor units. */
export interface AmountLine {
  label: LineLabel | null;
  amounts: number[];
  isNegative: boolean;
  /** A percentage on the line. */
  rateBasisPoints: number | null;
  /** The line has only a currency and an amount, as on a card slip. */
  isBareAmount: boolean;
}

const DATE_OR_TIME_PATTERN =
  /\b\d{1,2}([./-])\d{1,2}\1(20)?\d{2}\b|\b\d{1,2}:\d{2}(:\d{2})?\b|\b\d{1,2}\.\d{2} ?uhr/gi;
const RATE_PATTERN = /(?<![\d.,])(\d{1,2})(?:[.,] ?(\d{1,3}))? ?%/;
// In a row of a VAT table, the percent sign is often in the heading or misread as a digit.
const TABLE_RATE_PATTERN = /(?<![\d.,])([12]?\d)(?:[.,]0{1,2}[^\s.,]?)(?=(?:\D+\d+[.,] ?\d{2}){2})/;
const BARE_AMOUNT_PATTERN = /^\W*((EURO?|USD|GBP|CHF|[€$£])\W*\d[\d., ]+|\d[\d., ]+(EURO?|USD|GBP|CHF))\W*$/i;
const SUGGESTED_TIP_PATTERN = /\d ?%.*\d[.,]\d{2}.*\btotal\b.*\d/i;
const NEGATIVE_PATTERN = /(^|[\s€$£])[-−][€$£]?\d[\d.,]*\d|\d[.,]\d{2}-(\s|$)/;
// OCR puts spaces around the decimal separator of monospaced print.
const DECIMAL_AMOUNT_PATTERN =
  /(?<!\d[.,]?)(\d{1,3}(?:[.,'’]\d{3}){1,2}|\d{1,7}) ?[.,] ?(\d{2}|--?(?!\d))(?!\d|[.,]\d)/g;
const WHOLE_NUMBER_PATTERN = /(?<![\d.,])\d{1,3}(?:[.,]\d{3}){1,2}(?!\d)|(?<![\d.,])\d{1,8}(?![.,]?\d)/g;
const CURRENCY_PATTERN = /[€$£¥]|\b(EURO?|USD|GBP|CHF|HUF|Ft|CZK|Kč|SEK|NOK|DKK|kr|INR|THB)(?!\p{L})/u;

function parseDigits(text: string): number {
  return Number(text.replace(/\D/g, ''));
}

function parseAmounts(text: string, label: LineLabel | null, exponent: number): number[] {
  const isTotal = label === 'total' || label === 'final_total' || label === 'card';
  // Elsewhere, "2 119.00" is more often a quantity and a price than one amount.
  const groupedText = isTotal ? text.replace(/(?<![\d.,])(\d{1,3}) (\d{3}[.,]\d{2})/, '$1$2') : text;
  const decimalAmounts = [...groupedText.matchAll(DECIMAL_AMOUNT_PATTERN)].map(
    ([, whole = '', fraction = '']) =>
      Math.round((parseDigits(whole) + parseDigits(fraction) / 100) * 10 ** exponent),
  );
  const allowsWholeNumbers = exponent === 0 || (isTotal && label !== 'card' && CURRENCY_PATTERN.test(text));
  if (decimalAmounts.length > 0 || !allowsWholeNumbers) return decimalAmounts;
  return (text.match(WHOLE_NUMBER_PATTERN) ?? [])
    .slice(-1)
    .map((whole) => parseDigits(whole) * 10 ** exponent);
}

/** Rounds to a tenth of a percent, which corrects a misread last digit. */
function parseRate(text: string): number | null {
  const match = RATE_PATTERN.exec(text) ?? TABLE_RATE_PATTERN.exec(text);
  return match && Math.round(Number(`${match[1]}.${match[2] ?? 0}`) * 10) * 10;
}

function parseAmountLine(text: string, exponent: number): AmountLine {
  const label = getLineLabel(text);
  const numericText = text.replace(RATE_PATTERN, ' ').replace(DATE_OR_TIME_PATTERN, ' ');
  return {
    label,
    amounts: parseAmounts(numericText, label, exponent),
    isNegative: NEGATIVE_PATTERN.test(numericText),
    rateBasisPoints: parseRate(text),
    isBareAmount: BARE_AMOUNT_PATTERN.test(text),
  };
}

/** An amount that stands alone takes the label of the line above it, if that line has no amount. */
function inheritsLabel(line: AmountLine, text: string, previous: AmountLine): boolean {
  return !line.label && line.amounts.length === 1 && !/\p{L}{4}/u.test(text) && previous.amounts.length === 0;
}

/** Whatever its label, the amount above the change is the cash tendered if their difference is printed too. */
function isTenderedAmount(lines: AmountLine[], index: number): boolean {
  const [amount] = lines[index]?.amounts ?? [];
  const next = lines[index + 1];
  const change = next?.label === 'change' ? next.amounts[0] : undefined;
  if (!amount || !change) return false;
  return lines.slice(0, index).some((line) => line.label !== null && line.amounts.includes(amount - change));
}

export function parseAmountLines(allTexts: string[], exponent: number): AmountLine[] {
  const texts = allTexts.filter((text) => !SUGGESTED_TIP_PATTERN.test(text));
  const lines = texts.map((text) => parseAmountLine(text, exponent));
  return lines.map((line, index) => {
    const previous = lines[index - 1];
    if (isTenderedAmount(lines, index)) return { ...line, label: 'cash' };
    return previous && inheritsLabel(line, texts[index] ?? '', previous)
      ? { ...line, label: previous.label }
      : line;
  });
}
