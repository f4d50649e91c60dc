import { randomBytes } from 'node:crypto';
import type { ReceiptMimeType } from '@corporate-card/core/schemas/receipts';
import pLimit from 'p-limit';
import type { ServerContext } from '../../context.ts';
import { createNotFoundError } from '../../errors.ts';
import { getCachedFile } from '../../integrations/file-storage/cached-file.ts';
import { decodePage } from './decoding/decode-page.ts';
import type { ReceiptRow } from './receipt-queries.ts';

export const FILE_EXTENSIONS: Record<ReceiptMimeType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
  'application/pdf': 'pdf',
  'application/xml': 'xml',
};

// A rendering reads its file only when it is next, so waiting requests hold no file in memory.
const limitRenderings = pLimit(2);

type StoragePathParts = Pick<ReceiptRow, 'id' | 'companyId' | 'transactionId' | 'mimeType'>;

/** Each attempt gets its own path, so neither a retry nor the cleanup of a failed one can touch a receipt's file. */
export function createStoragePath({ id, companyId, transactionId, mimeType }: StoragePathParts): string {
  const suffix = randomBytes(8).toString('hex');
  return `${companyId}/${transactionId ?? 'inbox'}/${id}-${suffix}.${FILE_EXTENSIONS[mimeType]}`;
}

export function getThumbnailPath(storagePath: string): string {
  return `${storagePath}.thumbnail.jpg`;
}

/**
 * Returns an upright JPEG without metadata, for every receipt type. pageNumber starts at 1.
 * A page is rendered on its first use and stored beside the receipt.
 */
export async function getReceiptPage(
  context: ServerContext,
  receipt: Pick<ReceiptRow, 'id' | 'storagePath' | 'pageCount' | 'locale'>,
  pageNumber: number,
): Promise<Uint8Array> {
  const { id, storagePath, pageCount, locale } = receipt;
  if (pageNumber > pageCount) throw createNotFoundError('Page', `${pageNumber} of receipt ${id}`);

  async function renderPage(): Promise<Uint8Array> {
    const content = await context.fileStorage.readFile(storagePath);
    const { jpeg } = await decodePage({ source: content, pageNumber, size: 'page', locale });
    return jpeg;
  }
  return getCachedFile(context, `${storagePath}.page-${pageNumber}.jpg`, () => limitRenderings(renderPage));
}
