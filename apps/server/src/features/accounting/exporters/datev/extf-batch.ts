import { getFirstDateOfMonth, getLastDateOfMonth } from '@corporate-card/core/periods';
import iconv from 'iconv-lite';
import { createAmountCell, formatDecimal } from '../../../../csv/format-csv.ts';
import {
  type Booking,
  type BookingLine,
  describeBooking,
  getBookingLines,
  hasReceipts,
  RECEIPT_STATUS_TEXTS,
} from '../booking.ts';
import type { ExportBatch } from '../exporter.ts';
import { escapeFormula, formatLocalTime, toDatevText } from './datev-text.ts';
import { EXTF_COLUMNS, INFO_COLUMN_TITLES } from './extf-columns.ts';

export const MAX_EXTF_ROW_COUNT = 99_999;
const MAX_BOOKING_TEXT_LENGTH = 60;
// The column holds 210 characters; escapeFormula may add one.
const INFO_CHUNK_PATTERN = /.{1,209}/g;

/** BU keys of deductible German input VAT. Any other rate is booked gross, without a key. */
const TAX_KEYS = new Map<number | null, string>([
  [19_00, '9'],
  [7_00, '8'],
]);

type ExtfBatch = Pick<ExportBatch, 'month' | 'createdAt' | 'timeZone' | 'settings'>;

function quoteText(text: string): string {
  return `"${text.replaceAll('"', '""')}"`;
}

function keepDigits(text: string): string {
  return text.replace(/\D/g, '');
}

function getFiscalYearStart(month: string, fiscalYearStartMonth: number): string {
  const calendarYear = Number(month.slice(0, 4));
  const year = Number(month.slice(5)) >= fiscalYearStartMonth ? calendarYear : calendarYear - 1;
  return `${year}-${String(fiscalYearStartMonth).padStart(2, '0')}-01`;
}

function formatHeader({ month, createdAt, timeZone, settings }: ExtfBatch): string {
  const fields = {
    marker: quoteText('EXTF'),
    headerVersion: 700,
    formatCategory: 21,
    formatName: quoteText('Buchungsstapel'),
    formatVersion: 13,
    createdAt: `${keepDigits(formatLocalTime(createdAt, timeZone))}000`,
    importedAt: '',
    origin: quoteText('RE'),
    exportedBy: quoteText('CorporateCard'),
    importedBy: quoteText(''),
    consultantNumber: settings.consultantNumber,
    clientNumber: settings.clientNumber,
    fiscalYearStart: keepDigits(getFiscalYearStart(month, settings.fiscalYearStartMonth)),
    accountLength: settings.accountLength,
    firstDate: keepDigits(getFirstDateOfMonth(month)),
    lastDate: keepDigits(getLastDateOfMonth(month)),
    description: quoteText(`Corporate Card ${month}`),
    initials: quoteText(''),
    bookingType: 1,
    accountingPurpose: 0,
    isLocked: 0,
    currency: quoteText('EUR'),
    reserved23: '',
    derivativeMarker: quoteText(''),
    reserved25: '',
    reserved26: '',
    chartOfAccounts: quoteText(keepDigits(settings.chartOfAccounts)),
    industrySolution: '',
    reserved29: '',
    reserved30: quoteText(''),
    applicationInfo: quoteText(''),
  };
  return Object.values(fields).join(';');
}

function listInfoPairs(
  { payment, receiptStatus }: Booking,
  line: BookingLine,
): [label: string, content: string][] {
  if (!payment) return [];
  const { holderName, cardLast4, paidOn, originalAmount, comment } = payment;
  const pairs: [string, string][] = [
    ['Karteninhaber', `${holderName}, Karte ${cardLast4}`],
    ['Zahlungsdatum', paidOn.split('-').reverse().join('.')],
    ['Beleg', RECEIPT_STATUS_TEXTS.de[receiptStatus]],
  ];
  if (originalAmount) {
    const amount = createAmountCell(Math.abs(originalAmount.amountMinor), originalAmount.currency);
    pairs.push(['Originalbetrag', `${formatDecimal(amount, 'de')} ${originalAmount.currency}`]);
  }
  if (line.rateBasisPoints !== null && !TAX_KEYS.has(line.rateBasisPoints)) {
    pairs.push(['Steuersatz', `${formatDecimal({ units: line.rateBasisPoints, exponent: 2 }, 'de')} %`]);
  }
  if (comment) pairs.push(['Kommentar', comment]);
  return pairs;
}

/** Returns values by column title. A long content continues in the following pairs. */
function createInfoFields(booking: Booking, line: BookingLine): Record<string, string> {
  const chunks = listInfoPairs(booking, line).flatMap(([label, content]) =>
    (toDatevText(content).match(INFO_CHUNK_PATTERN) ?? []).map((text) => ({ label, text })),
  );
  const fields: Record<string, string> = {};
  for (const [index, [labelTitle, contentTitle]] of INFO_COLUMN_TITLES.entries()) {
    const chunk = chunks[index];
    if (!chunk) break;
    fields[labelTitle] = chunk.label;
    fields[contentTitle] = escapeFormula(chunk.text);
  }
  return fields;
}

function formatRow(booking: Booking, line: BookingLine, cardAccount: string): string {
  // DATEV rejects a Buchungstext that starts with a comma.
  const bookingText = toDatevText(describeBooking(booking, 'de')).replace(/^[, ]+/, '');
  const fields: Record<string, string | null | undefined> = {
    'Umsatz (ohne Soll/Haben-Kz)': formatDecimal(createAmountCell(Math.abs(line.amountMinor), 'EUR'), 'de'),
    // The marker applies to Konto: a purchase credits the card account.
    'Soll/Haben-Kennzeichen': line.amountMinor > 0 ? 'H' : 'S',
    Konto: cardAccount,
    'Gegenkonto (ohne BU-Schlüssel)': booking.account,
    'BU-Schlüssel': TAX_KEYS.get(line.rateBasisPoints),
    Belegdatum: booking.postedOn.slice(8) + booking.postedOn.slice(5, 7),
    'Belegfeld 1': booking.id,
    Buchungstext: escapeFormula(bookingText).slice(0, MAX_BOOKING_TEXT_LENGTH),
    Beleglink: hasReceipts(booking) ? `BEDI "${booking.id.toUpperCase()}"` : null,
    'KOST1 - Kostenstelle': booking.costCentre,
    // An empty value would lock the whole batch on import.
    Festschreibung: '0',
    ...createInfoFields(booking, line),
  };
  return EXTF_COLUMNS.map(({ title, isText }) => {
    const value = fields[title] ?? '';
    return isText ? quoteText(value) : value;
  }).join(';');
}

/** Formats a Buchungsstapel. All bookings must lie in batch.month, because Belegdatum has no year. */
export function formatExtfBatch(batch: ExtfBatch, bookings: Booking[]): Buffer {
  const titles = EXTF_COLUMNS.map((column) => column.title).join(';');
  const rows = bookings.flatMap((booking) =>
    getBookingLines(booking).map((line) => formatRow(booking, line, batch.settings.cardAccount)),
  );
  const lines = [formatHeader(batch), titles, ...rows];
  return Buffer.from(iconv.encode(`${lines.join('\r\n')}\r\n`, 'windows-1252'));
}
