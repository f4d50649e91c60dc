import { Readable } from 'node:stream';
import type { Locale } from '@corporate-card/core/locales';
import { BASIS_POINTS_PER_WHOLE, scaleAmount } from '@corporate-card/core/money';
import { defineTexts } from '@corporate-card/core/texts/define-texts';
import { createAmountCell, type CsvCell, formatCsv } from '../../../csv/format-csv.ts';
import { getBookingLines, RECEIPT_STATUS_TEXTS } from './booking.ts';
import type { AccountingExporter, ExportBatch } from './exporter.ts';
import { type ArchivedBooking, writeReceiptArchives } from './receipt-archives.ts';

const MAX_BOOKING_COUNT = 20_000;
const ARCHIVE_LIMITS = {
  maxDocumentCount: MAX_BOOKING_COUNT,
  maxArchiveBytes: 400_000_000,
  maxFileBytes: 50_000_000,
};

const TEXTS = defineTexts({
  en: {
    bookings: 'Bookings',
    receipts: 'Receipts',
    purchase: 'Purchase',
    refund: 'Refund',
    cashback: 'Cashback',
  },
  de: {
    bookings: 'Buchungen',
    receipts: 'Belege',
    purchase: 'Einkauf',
    refund: 'Erstattung',
    cashback: 'Cashback',
  },
});

const COLUMN_TITLES = {
  id: { en: 'ID', de: 'ID' },
  postedOn: { en: 'Booking date', de: 'Buchungsdatum' },
  paidOn: { en: 'Payment date', de: 'Zahlungsdatum' },
  kind: { en: 'Type', de: 'Art' },
  title: { en: 'Merchant', de: 'Händler' },
  amount: { en: 'Amount', de: 'Betrag' },
  currency: { en: 'Currency', de: 'Währung' },
  vatRate: { en: 'VAT rate (%)', de: 'USt.-Satz (%)' },
  vatAmount: { en: 'VAT amount', de: 'USt.-Betrag' },
  account: { en: 'Account', de: 'Sachkonto' },
  cardAccount: { en: 'Card account', de: 'Kartenkonto' },
  costCentre: { en: 'Cost centre', de: 'Kostenstelle' },
  holderName: { en: 'Cardholder', de: 'Karteninhaber' },
  card: { en: 'Card', de: 'Karte' },
  originalAmount: { en: 'Original amount', de: 'Originalbetrag' },
  originalCurrency: { en: 'Original currency', de: 'Originalwährung' },
  comment: { en: 'Comment', de: 'Kommentar' },
  receiptStatus: { en: 'Receipt', de: 'Beleg' },
  receiptFiles: { en: 'Receipt files', de: 'Belegdateien' },
} satisfies Record<string, Record<Locale, string>>;
type Column = keyof typeof COLUMN_TITLES;
const COLUMNS = Object.keys(COLUMN_TITLES) as Column[];

function calculateIncludedVat(grossMinor: number, rateBasisPoints: number): number {
  return scaleAmount(grossMinor, rateBasisPoints, BASIS_POINTS_PER_WHOLE + rateBasisPoints);
}

/** Returns one row for each VAT line, so that the amount column adds up to the card's turnover. */
function createRows(
  { locale, settings }: ExportBatch,
  { booking, receiptFileNames }: ArchivedBooking,
): CsvCell[][] {
  const { currency, payment } = booking;
  return getBookingLines(booking).map(({ amountMinor, rateBasisPoints: rate }, lineIndex) => {
    const originalAmount = lineIndex === 0 ? payment?.originalAmount : null;
    const cells: Record<Column, CsvCell | undefined> = {
      id: booking.id,
      postedOn: booking.postedOn,
      paidOn: payment?.paidOn,
      kind: TEXTS[locale][booking.kind],
      title: booking.title,
      amount: createAmountCell(amountMinor, currency),
      currency,
      vatRate: rate === null ? null : { units: rate, exponent: 2 },
      vatAmount: rate === null ? null : createAmountCell(calculateIncludedVat(amountMinor, rate), currency),
      account: booking.account,
      cardAccount: settings.cardAccount,
      costCentre: booking.costCentre,
      holderName: payment?.holderName,
      card: payment && `•••• ${payment.cardLast4}`,
      originalAmount: originalAmount && createAmountCell(originalAmount.amountMinor, originalAmount.currency),
      originalCurrency: originalAmount?.currency,
      comment: payment?.comment,
      receiptStatus: RECEIPT_STATUS_TEXTS[locale][booking.receiptStatus],
      receiptFiles: receiptFileNames.join(' '),
    };
    return COLUMNS.map((column) => cells[column] ?? null);
  });
}

export const csvExporter: AccountingExporter = {
  maxBookingCount: MAX_BOOKING_COUNT,
  async exportBatch(batch) {
    const texts = TEXTS[batch.locale];
    const { archivedBookings, failures } = await writeReceiptArchives(batch, {
      ...ARCHIVE_LIMITS,
      namePrefix: texts.receipts,
    });
    if (archivedBookings.length === 0) return failures;

    const titles = COLUMNS.map((column) => COLUMN_TITLES[column][batch.locale]);
    const rows = archivedBookings.flatMap((archivedBooking) => createRows(batch, archivedBooking));
    const csv = formatCsv([titles, ...rows], batch.locale);
    await batch.saveFile(`${texts.bookings}_${batch.name}.csv`, Readable.from(csv));
    return failures;
  },
};
