import type { ReceiptMimeType } from '@corporate-card/core/schemas/receipts';
import { DomainError } from '../../errors.ts';
import { openImage } from '../receipts/decoding/open-image.ts';
import { extractEInvoice } from './e-invoice/extract-e-invoice.ts';
import { extractImages } from './extract-images.ts';
import { extractPdf } from './extract-pdf.ts';
import {
  type ExtractedReceipt,
  type ExtractionResult,
  hasTotalOrDate,
  UnreadableReceiptError,
} from './extracted-receipt.ts';
import { toGrayImage } from './image/gray-image.ts';

export interface ExtractionTask {
  content: Uint8Array;
  mimeType: ReceiptMimeType;
  /** No receipt can be dated later than this calendar date. */
  latestDate: string;
}

async function extractFile({ content, mimeType, latestDate }: ExtractionTask): Promise<ExtractedReceipt> {
  if (mimeType === 'application/pdf') return extractPdf(content, latestDate);
  if (mimeType === 'application/xml') return extractEInvoice(content);
  return extractImages([await toGrayImage(await openImage(content, mimeType))], latestDate);
}

/** Invoicing software and tills write 0001-01-01, 1970-01-01 or 9999-12-31 when they have no date. */
function removePlaceholderDate(receipt: ExtractedReceipt): ExtractedReceipt {
  return receipt.date?.startsWith('20') ? receipt : { ...receipt, date: null };
}

/** The entry point of an extraction process. */
export default async function runExtractionTask(task: ExtractionTask): Promise<ExtractionResult> {
  try {
    const receipt = removePlaceholderDate(await extractFile(task));
    return hasTotalOrDate(receipt)
      ? { status: 'extracted', receipt }
      : { status: 'unreadable', reason: 'no_total', cause: 'Text has neither a total nor a date' };
  } catch (error) {
    if (error instanceof UnreadableReceiptError)
      return { status: 'unreadable', reason: error.reason, cause: error.message };
    const isTooLarge = error instanceof DomainError && error.code === 'image_too_large';
    return { status: 'unreadable', reason: isTooLarge ? 'too_large' : 'corrupt', cause: String(error) };
  }
}
