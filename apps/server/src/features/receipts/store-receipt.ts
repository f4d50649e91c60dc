import { MAX_RECEIPT_SIZE_BYTES } from '@corporate-card/core/limits';
import type { ReceiptKind } from '@corporate-card/core/schemas/receipts';
import type { Insertable } from 'kysely';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import type { Receipts } from '../../database/types.ts';
import { createNotFoundError, DomainError } from '../../errors.ts';
import { enqueueMessage } from '../../jobs/outbox.ts';
import { decodePage } from './decoding/decode-page.ts';
import { claimPendingFiles, registerPendingFiles } from './pending-files.ts';
import { changeTransactionReceipts, publishInboxChange } from './receipt-changes.ts';
import { calculateDigest, type ContentDigest, readChunks, type ReceiptContent } from './receipt-content.ts';
import { assertBelowReceiptLimit } from './receipt-count.ts';
import { createStoragePath, getThumbnailPath } from './receipt-files.ts';
import type { ReceiptRow } from './receipt-queries.ts';
import { receiptStoredTopic } from './topics.ts';
import { assertNotExported } from './transaction-edits.ts';

interface NewReceipt {
  /** Storing the same id and content again returns the first receipt. */
  id: string;
  ownerId: string;
  /** null for the inbox. The caller checks that the owner may access the transaction. */
  transactionId: string | null;
  content: ReceiptContent;
  /** Default: `upload`. */
  kind?: ReceiptKind;
  /** For a generated file: the hash of its input. A retry with the same input may have different content. */
  inputSha256?: string;
}

type ReceiptValues = Insertable<Receipts> & { createdAt: Date };

export function createFileTooLargeError(): DomainError {
  return new DomainError('file_too_large', `file must have at most ${MAX_RECEIPT_SIZE_BYTES} bytes`);
}

async function findEarlierUpload(
  database: Database,
  { id, ownerId, inputSha256 }: NewReceipt,
  sha256: string,
): Promise<ReceiptRow | undefined> {
  const receipt = await database.selectFrom('receipts').selectAll().where('id', '=', id).executeTakeFirst();
  if (!receipt) return undefined;
  if (receipt.ownerId !== ownerId) throw createNotFoundError('Receipt', id);
  const hasSameInput = inputSha256 !== undefined && receipt.inputSha256 === inputSha256;
  const isRetry = receipt.sha256 === sha256 || hasSameInput;
  if (!isRetry) throw new DomainError('conflict', `Receipt ${id} exists with different content`);
  return receipt;
}

/** Avoids decoding and writing a file that insertReceipt would reject. */
async function assertAttachable(database: Database, transactionId: string): Promise<void> {
  const transaction = await database
    .selectFrom('transactions')
    .select(['id', 'exportedAt'])
    .where('id', '=', transactionId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Transaction', transactionId));
  assertNotExported(transaction);
  await assertBelowReceiptLimit(database, transactionId);
}

async function writeFiles(
  { database, fileStorage, clock }: ServerContext,
  { content, kind = 'upload', ...receipt }: NewReceipt,
  digest: ContentDigest,
): Promise<ReceiptValues> {
  const { companyId, locale } = await database
    .selectFrom('users')
    .select(['companyId', 'locale'])
    .where('id', '=', receipt.ownerId)
    .executeTakeFirstOrThrow();
  const { mimeType, pageCount, jpeg } = await decodePage({
    source: content,
    pageNumber: 1,
    size: 'thumbnail',
    locale,
  });

  const values = { ...receipt, ...digest, companyId, kind, mimeType, pageCount, locale };
  const storagePath = createStoragePath(values);
  await registerPendingFiles(database, storagePath, clock.now());
  await Promise.all([
    fileStorage.writeFile(storagePath, readChunks(content)),
    fileStorage.writeFile(getThumbnailPath(storagePath), jpeg),
  ]).catch((cause: unknown) => {
    throw new DomainError('service_unavailable', 'The file storage is unavailable; retry the request', {
      cause,
    });
  });
  return { ...values, storagePath, createdAt: clock.now() };
}

async function insertReceipt(database: Database, values: ReceiptValues): Promise<ReceiptRow> {
  await claimPendingFiles(database, values.storagePath, values.createdAt);
  if (values.transactionId) await assertBelowReceiptLimit(database, values.transactionId);
  const receipt = await database
    .insertInto('receipts')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
  await enqueueMessage(database, receiptStoredTopic, {
    receiptId: receipt.id,
    transactionId: receipt.transactionId,
  });
  return receipt;
}

async function createReceipt(
  context: ServerContext,
  newReceipt: NewReceipt,
  digest: ContentDigest,
): Promise<ReceiptRow> {
  const { transactionId } = newReceipt;
  if (transactionId) await assertAttachable(context.database, transactionId);

  // The files are durable before the row commits, so no row refers to a missing file.
  const values = await writeFiles(context, newReceipt, digest);
  if (transactionId) {
    return changeTransactionReceipts(context, transactionId, (database) => insertReceipt(database, values));
  }
  const receipt = await context.database.transaction().execute((database) => insertReceipt(database, values));
  publishInboxChange(context, receipt);
  return receipt;
}

/** Decodes the file, stores its bytes unchanged with a thumbnail, and publishes it on receiptStoredTopic. */
export async function storeReceipt(context: ServerContext, newReceipt: NewReceipt): Promise<ReceiptRow> {
  const digest = await calculateDigest(newReceipt.content);
  if (digest.sizeBytes > MAX_RECEIPT_SIZE_BYTES) throw createFileTooLargeError();
  const earlierUpload = await findEarlierUpload(context.database, newReceipt, digest.sha256);
  if (earlierUpload) return earlierUpload;

  try {
    return await createReceipt(context, newReceipt, digest);
  } catch (error) {
    // A concurrent retry of this upload may have taken the id or the transaction's last free slot.
    const concurrentUpload = await findEarlierUpload(context.database, newReceipt, digest.sha256);
    if (concurrentUpload) return concurrentUpload;
    throw error;
  }
}
