import { hash } from 'node:crypto';
import { getCurrencyExponent } from '@corporate-card/core/currencies';
import type { ExtractedReceipt } from '../extracted-receipt.ts';
import { parseAmountLines } from './amount-lines.ts';
import { findCurrency } from './find-currency.ts';
import { findDate } from './find-date.ts';
import { findMerchantName } from './find-merchant.ts';
import { findTotal } from './find-total.ts';
import { createSearchText } from './search-text.ts';

const MAX_LINE_COUNT = 1000;
const MAX_LINE_LENGTH = 300;
const DEFAULT_EXPONENT = 2;
const MAX_TILL_LINE_LENGTH = 56;

const AMOUNT_PATTERN = /\d[.,]\d{2}\b(?!\.)/;
const INVOICE_PATTERN =
  /invoice|rechnung|factu(re|ur|ra)|fattura|\biban\b|order|bestell|subscription|date paid/i;
const CREDIT_NOTE_TITLE_PATTERN =
  /^(credit (note|memo)|refund receipt|gutschrift|stornorechnung|rechnungskorrektur|creditnota|(facture d')?avoir)\b[^,]{0,30}$/i;

export interface ParsedText {
  receipt: ExtractedReceipt;
  isTotalConfirmed: boolean;
}

/** OCR confuses the letter O with zero. */
function restoreZeros(line: string): string {
  return line.replace(/(?<=\d[.,/:]?)[Oo](?!\p{L})|(?<!\p{L})[Oo](?=[.,/:]?\d)/gu, '0');
}

function cleanLines(lines: string[]): string[] {
  return lines
    .map((line) =>
      line
        .slice(0, MAX_LINE_LENGTH)
        .replace(/[\s\p{C}]+/gu, ' ')
        .trim(),
    )
    .filter((line) => line !== '')
    .slice(0, MAX_LINE_COUNT);
}

/** Many tills call their receipt an invoice too, but print a time of day, on paper too narrow for long lines. */
function isInvoice(lines: string[], source: 'pdf_text' | 'ocr', time: string | null): boolean {
  const isNarrow = source === 'ocr' && lines.every((line) => line.length <= MAX_TILL_LINE_LENGTH);
  return time === null && !isNarrow && lines.some((line) => INVOICE_PATTERN.test(line));
}

/** With an amount, such a line is an item of an ordinary receipt. */
function isCreditNoteTitle(line: string): boolean {
  return CREDIT_NOTE_TITLE_PATTERN.test(line) && !AMOUNT_PATTERN.test(line);
}

/** rawReadings holds the lines of one receipt once, or once for each OCR pass. */
export function parseReceiptText(
  rawReadings: string[][],
  source: 'pdf_text' | 'ocr',
  latestDate: string,
): ParsedText {
  const readings = rawReadings
    .map(cleanLines)
    .map((lines) => (source === 'ocr' ? lines.map(restoreZeros) : lines));
  const lines = readings.flat();
  const text = lines.join('\n');
  const currency = findCurrency(text, source === 'ocr' ? 2 : 1);
  const exponent = currency === null ? DEFAULT_EXPONENT : getCurrencyExponent(currency);
  const total = findTotal(readings.map((reading) => parseAmountLines(reading, exponent)));
  const date = findDate(lines, currency, latestDate);

  const isCreditNote = lines.some(isCreditNoteTitle);
  const applySign = (amountMinor: number) => (isCreditNote ? -Math.abs(amountMinor) : amountMinor);
  return {
    receipt: {
      source,
      documentType: isInvoice(lines, source, date.time) ? 'invoice' : 'till_receipt',
      totalMinor: total.totalMinor && applySign(total.totalMinor),
      alternativeTotalsMinor: total.alternativeTotalsMinor.map(applySign),
      currency,
      date: date.date,
      alternativeDates: date.alternativeDates,
      isDateConfirmed: source === 'pdf_text' || date.isConfirmed,
      time: date.time,
      merchantName: findMerchantName(lines),
      vatLines: total.vatLines,
      documentId: source === 'pdf_text' ? hash('sha256', text) : null,
      searchText: createSearchText(text),
    },
    isTotalConfirmed: total.isConfirmed,
  };
}
