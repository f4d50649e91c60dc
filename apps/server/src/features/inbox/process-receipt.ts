import { addDays, getCalendarDate } from '@corporate-card/core/periods';
import type { ServerContext } from '../../context.ts';
import { extractReceipt } from '../extraction/extract-receipt.ts';
import { publishInboxChange } from '../receipts/receipt-changes.ts';
import { attachIfCertain } from './attach-automatically.ts';
import { findReceiptWithExtraction, type ReceiptWithExtraction } from './extraction-queries.ts';
import { prefillReceiptVat } from './prefill-vat.ts';

// An invoice can be dated a few days ahead, and the merchant's time zone can be ahead of UTC.
const MAX_FUTURE_DAY_COUNT = 4;

async function storeExtraction(
  { database, fileStorage, logger }: ServerContext,
  receipt: ReceiptWithExtraction,
): Promise<void> {
  const result = await extractReceipt({
    content: await fileStorage.readFile(receipt.storagePath),
    mimeType: receipt.mimeType,
    latestDate: addDays(getCalendarDate(receipt.createdAt, 'UTC'), MAX_FUTURE_DAY_COUNT),
  });
  if (result.status === 'unreadable')
    logger.info({ receiptId: receipt.id, ...result }, 'Receipt is unreadable');
  await database
    .insertInto('receiptExtractions')
    .values({
      receiptId: receipt.id,
      ownerId: receipt.ownerId,
      ...(result.status === 'extracted'
        ? { result: JSON.stringify(result.receipt) }
        : { unreadableReason: result.reason }),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Reads a stored receipt and, if it is in the inbox, looks for its transaction. */
export async function processReceipt(context: ServerContext, receiptId: string): Promise<void> {
  const storedReceipt = await findReceiptWithExtraction(context.database, receiptId);
  if (!storedReceipt) return;
  if (!storedReceipt.extraction && !storedReceipt.unreadableReason)
    await storeExtraction(context, storedReceipt);

  // The user may have attached or deleted the receipt during the extraction.
  const receipt = await findReceiptWithExtraction(context.database, receiptId);
  if (!receipt) return;
  if (receipt.transactionId) {
    await prefillReceiptVat(context.database, receiptId);
    return;
  }
  await attachIfCertain(context, receipt);
  publishInboxChange(context, receipt);
}
