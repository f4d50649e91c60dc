import type { UnreadableReason } from '@corporate-card/core/schemas/inbox';

export interface VatLine {
  rateBasisPoints: number;
  /** Includes the VAT. Positive on a credit note too. */
  grossMinor: number;
}

/** Stored as JSON in receipt_extractions.result, so a change of this type needs a migration. */
export interface ExtractedReceipt {
  source: 'e_invoice' | 'pdf_text' | 'fiscal_code' | 'ocr';
  /** A till receipt is printed at the moment of payment. An invoice can be dated a few days from its charge. */
  documentType: 'till_receipt' | 'invoice';
  /** Negative for a credit note. Has two decimals if currency is null. */
  totalMinor: number | null;
  /** Other amounts that the receipt labels as its total or as paid, such as the card payment with a tip. */
  alternativeTotalsMinor: number[];
  currency: string | null;
  date: string | null;
  /** Other readings of the date that are nearly as likely. */
  alternativeDates: string[];
  /** False if OCR read the date only once or its readings disagree. */
  isDateConfirmed: boolean;
  /** Local time of day as HH:MM. */
  time: string | null;
  merchantName: string | null;
  vatLines: VatLine[];
  /** The number of an e-invoice, the signature of a fiscal code or the hash of a PDF's text. */
  documentId: string | null;
  /** The normalized words of the receipt, in which matching looks for a merchant's name. */
  searchText: string;
}

export function hasTotalOrDate({ totalMinor, date }: ExtractedReceipt): boolean {
  return totalMinor !== null || date !== null;
}

export type ExtractionResult =
  | { status: 'extracted'; receipt: ExtractedReceipt }
  | { status: 'unreadable'; reason: UnreadableReason; cause: string };

export class UnreadableReceiptError extends Error {
  readonly reason: UnreadableReason;

  constructor(reason: UnreadableReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}
