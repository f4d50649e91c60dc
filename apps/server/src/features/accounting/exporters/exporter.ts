import type { Readable } from 'node:stream';
import type { Locale } from '@corporate-card/core/locales';
import type { ExportFailure, ExportSettings } from '@corporate-card/core/schemas/accounting';
import type { Booking } from './booking.ts';
import type { ReceiptDocument } from './receipt-pdfs.ts';

/** Bookings of one calendar month, in posting order, with the means to read receipts and store files. */
export interface ExportBatch {
  /** The same when the batch runs again after an interruption. */
  id: string;
  /** ASCII, for use in file names. */
  name: string;
  month: string;
  createdAt: Date;
  timeZone: string;
  locale: Locale;
  settings: ExportSettings;
  bookings: Booking[];
  loadReceipts: (booking: Booking) => Promise<ReceiptDocument[]>;
  saveFile: (name: string, content: Readable) => Promise<void>;
  reportProgress: (processedCount: number) => Promise<void>;
}

/** By booking id. Every other booking of the batch is exported. */
export type BookingFailures = Map<string, ExportFailure>;

export interface AccountingExporter {
  maxBookingCount: number;
  /**
   * Must be idempotent: a batch runs again until its result is committed.
   * Throws if the batch as a whole cannot be exported.
   */
  exportBatch: (batch: ExportBatch) => Promise<BookingFailures>;
}
