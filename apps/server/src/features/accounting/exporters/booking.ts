import type { Locale } from '@corporate-card/core/locales';
import type { VatLine } from '@corporate-card/core/schemas/accounting';

/** A settled transaction or a cashback credit, as every exporter receives it. */
export interface Booking {
  id: string;
  kind: 'purchase' | 'refund' | 'cashback';
  postedOn: string;
  /** Positive when the company's debt grows; negative for a refund or a cashback credit. */
  amountMinor: number;
  currency: string;
  /** The merchant, or `Cashback YYYY-MM`. */
  title: string;
  account: string;
  costCentre: string | null;
  vatLines: VatLine[];
  receiptStatus: 'attached' | 'declaration' | 'missing' | 'not_required';
  /** The record is exported also when the restaurant's bill is missing. */
  hasBusinessMealRecord: boolean;
  /** null for cashback. */
  payment: {
    paidOn: string;
    holderName: string;
    cardLast4: string;
    comment: string | null;
    originalAmount: { amountMinor: number; currency: string } | null;
  } | null;
}

export interface BookingLine {
  /** Has the sign of the booking's amount. */
  amountMinor: number;
  /** null when no VAT rate is known. */
  rateBasisPoints: number | null;
}

export const RECEIPT_STATUS_TEXTS: Record<Locale, Record<Booking['receiptStatus'], string>> = {
  en: {
    attached: 'Receipt attached',
    declaration: 'Lost receipt declaration',
    missing: 'Receipt missing',
    not_required: 'No receipt required',
  },
  de: {
    attached: 'Beleg vorhanden',
    declaration: 'Eigenbeleg',
    missing: 'Beleg fehlt',
    not_required: 'Kein Beleg nötig',
  },
};

export function getBookingLines({ amountMinor, vatLines }: Booking): BookingLine[] {
  if (vatLines.length === 0) return [{ amountMinor, rateBasisPoints: null }];
  return vatLines.map(({ grossMinor, rateBasisPoints }) => ({
    amountMinor: Math.sign(amountMinor) * grossMinor,
    rateBasisPoints,
  }));
}

export function hasReceipts({ receiptStatus, hasBusinessMealRecord }: Booking): boolean {
  return receiptStatus === 'attached' || receiptStatus === 'declaration' || hasBusinessMealRecord;
}

/** Starts with the receipt status when there is no real receipt, so that truncation never removes it. */
export function describeBooking({ title, payment, receiptStatus }: Booking, locale: Locale): string {
  const description = payment ? `${title}, ${payment.holderName}` : title;
  if (receiptStatus !== 'declaration' && receiptStatus !== 'missing') return description;
  return `${RECEIPT_STATUS_TEXTS[locale][receiptStatus]}: ${description}`;
}
