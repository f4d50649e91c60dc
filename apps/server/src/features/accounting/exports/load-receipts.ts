import type { ServerContext } from '../../../context.ts';
import { FileNotFoundError } from '../../../integrations/file-storage/file-storage.ts';
import { getReceiptPage } from '../../receipts/receipt-files.ts';
import { listTransactionReceipts, type ReceiptRow } from '../../receipts/receipt-queries.ts';
import { type ReceiptDocument, ReceiptConversionError } from '../exporters/receipt-pdfs.ts';

async function loadDocuments(context: ServerContext, receipt: ReceiptRow): Promise<ReceiptDocument[]> {
  const { mimeType, storagePath, pageCount } = receipt;
  const bytes = await context.fileStorage.readFile(storagePath);
  if (mimeType === 'application/pdf') return [{ format: 'pdf', bytes, pageCount }];
  if (mimeType === 'image/jpeg' || mimeType === 'image/png') return [{ format: 'image', bytes }];

  // A PDF can hold neither HEIC nor XML as a page, so it gets the pages that the apps show.
  const pages: ReceiptDocument[] = [];
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const jpeg = await getReceiptPage(context, receipt, pageNumber);
    const hasOriginal = mimeType === 'application/xml' && pageNumber === 1;
    pages.push({
      format: 'image',
      bytes: Buffer.from(jpeg),
      original: hasOriginal ? { extension: 'xml', bytes } : undefined,
    });
  }
  return pages;
}

export async function loadReceipts(
  context: ServerContext,
  transactionId: string,
): Promise<ReceiptDocument[]> {
  const receipts = await listTransactionReceipts(context.database, transactionId);
  try {
    const documents = await Promise.all(receipts.map((receipt) => loadDocuments(context, receipt)));
    return documents.flat();
  } catch (cause) {
    // Any other storage error is temporary and repeats the batch.
    if (!(cause instanceof FileNotFoundError)) throw cause;
    throw new ReceiptConversionError(`A receipt file of transaction ${transactionId} is missing`, { cause });
  }
}
