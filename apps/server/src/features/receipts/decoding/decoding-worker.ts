import { readFile } from 'node:fs/promises';
import type { ErrorCode } from '@corporate-card/core/error-codes';
import type { Locale } from '@corporate-card/core/locales';
import type { ReceiptMimeType } from '@corporate-card/core/schemas/receipts';
import sharp, { type Sharp } from 'sharp';
import { DomainError } from '../../../errors.ts';
import { UnreadableReceiptError } from '../../extraction/extracted-receipt.ts';
import type { ReceiptContent } from '../receipt-content.ts';
import { detectMimeType } from './detect-mime-type.ts';
import { openImage } from './open-image.ts';

// Till receipts are long and narrow, so the height limit is far above the width limit.
const MAX_SIZES = { thumbnail: { width: 360, height: 1080 }, page: { width: 2000, height: 6000 } };
const JPEG_QUALITY = 80;

/** A path spares the API process the serialization of a large file, which blocks its event loop. */
export type DecodingRequest = Omit<DecodingTask, 'content'> & { source: ReceiptContent };

interface DecodingTask {
  content: Uint8Array;
  pageNumber: number;
  size: keyof typeof MAX_SIZES;
  /** Language of the labels of a rendered XML e-invoice. */
  locale: Locale;
}

export interface DecodedPage {
  mimeType: ReceiptMimeType;
  pageCount: number;
  /** Upright and without metadata. */
  jpeg: Uint8Array;
}

/** An error loses its class between processes, so it is returned as data. */
export type DecodingResult = DecodedPage | { errorCode: ErrorCode; message: string };

// The PDF libraries are imported on first use: most receipts are photos, and each process has its own copy.
async function renderEInvoice({ content, locale }: DecodingTask): Promise<Uint8Array> {
  const { renderEInvoicePdf } = await import('../../extraction/e-invoice/render-e-invoice.ts');
  return renderEInvoicePdf(content, locale);
}

async function openPage(
  task: DecodingTask,
  mimeType: ReceiptMimeType,
): Promise<{ image: Sharp; pageCount: number }> {
  if (mimeType.startsWith('image/')) return { image: await openImage(task.content, mimeType), pageCount: 1 };

  const { renderPdfPage } = await import('./render-pdf-page.ts');
  const pdf = mimeType === 'application/xml' ? await renderEInvoice(task) : task.content;
  const { image, pageCount } = await renderPdfPage(pdf, task.pageNumber, MAX_SIZES[task.size]);
  return { image: sharp(image), pageCount };
}

async function decodePage(task: DecodingTask): Promise<DecodedPage> {
  const mimeType = await detectMimeType(task.content);
  const { image, pageCount } = await openPage(task, mimeType);
  const jpeg = await image
    .resize({ ...MAX_SIZES[task.size], fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  return { mimeType, pageCount, jpeg };
}

export default async function runDecodingTask({
  source,
  ...options
}: DecodingRequest): Promise<DecodingResult> {
  const content = 'path' in source ? await readFile(source.path) : source;
  try {
    return await decodePage({ ...options, content });
  } catch (error) {
    if (error instanceof DomainError) return { errorCode: error.code, message: error.message };
    if (error instanceof UnreadableReceiptError && error.reason === 'not_an_invoice') {
      return { errorCode: 'file_type_unsupported', message: error.message };
    }
    return { errorCode: 'file_corrupt', message: `file cannot be decoded: ${String(error)}` };
  }
}
