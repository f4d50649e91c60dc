import anyAscii from 'any-ascii';
import { type Booking, hasReceipts } from './booking.ts';
import type { ExportBatch } from './exporter.ts';
import { createReceiptPdfs, ReceiptConversionError } from './receipt-pdfs.ts';

export interface ReceiptFile {
  name: string;
  bytes: Buffer;
}

const MAX_TITLE_LENGTH = 30;

function createFileName({ id, postedOn, title, receiptStatus }: Booking, partIndex: number): string {
  const titleTokens = anyAscii(title).match(/[A-Za-z0-9]+/g) ?? [];
  const segments = [postedOn, titleTokens.join('-').slice(0, MAX_TITLE_LENGTH), id];
  if (receiptStatus === 'declaration') segments.push('Eigenbeleg');
  if (partIndex > 0) segments.push(String(partIndex + 1));
  return `${segments.join('_')}.pdf`;
}

/** Returns null if a receipt cannot be read. */
export async function createReceiptFiles(
  batch: ExportBatch,
  booking: Booking,
  maxSizeBytes: number,
): Promise<ReceiptFile[] | null> {
  if (!hasReceipts(booking)) return [];
  try {
    const pdfs = await createReceiptPdfs(await batch.loadReceipts(booking), maxSizeBytes);
    return pdfs.map((bytes, index) => ({ name: createFileName(booking, index), bytes }));
  } catch (error) {
    if (error instanceof ReceiptConversionError) return null;
    throw error;
  }
}
