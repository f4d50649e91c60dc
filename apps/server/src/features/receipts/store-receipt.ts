import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { MAX_RECEIPT_SIZE_BYTES } from '@corporate-card/core/limits';
import type { ReceiptKind } from '@corporate-card/core/schemas/receipts';
import type { Insertable } from 'kysely';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import type { Receipts } from '../../database/types.ts';
import { createNotFoundError, DomainError } from '../../errors.ts';
import { enqueueMessage } from '../../jobs/outbox.ts';
import { decodePage } from './decoding/decode-page.ts';
import { changeTransactionReceipts, publishInboxChange } from './receipt-changes.ts';
import { createStoragePath, getThumbnailPath } from './receipt-files.ts';
import type { ReceiptRow } from './receipt-queries.ts';
import { receiptStoredTopic } from './topics.ts';
import { assertBelowReceiptLimit, assertNotExported } from './transaction-edits.ts';

const HASH_SLICE_BYTES = 512 * 1024;

interface NewReceipt {
  /** Storing the same id and content again returns the first receipt. */
  id: string;
  ownerId: string;
  /** null for the inbox. The caller checks that the owner may access the transaction. */
  transactionId: string | null;
  content: Uint8Array;
  /** A local file with the same content, if there is one. */
  contentPath?: string;
  /** Default: `upload`. */
  kind?: ReceiptKind;
  /** For a generated file: the hash of its input. A retry with the same input may have different content. */
  inputSha256?: string;
}

export function createFileTooLargeError(): DomainError {
  return new DomainError('file_too_large', `file must have at most ${MAX_RECEIPT_SIZE_BYTES} bytes`);
}

/** Hashes in slices: one call would block the event loop, and Web Crypto would copy the file. */
async function calculateSha256(content: Uint8Array): Promise<string> {
  const hash = createHash('sha256');
  for (let offset = 0; offset < content.length; offset += HASH_SLICE_BYTES) {
    hash.update(content.subarray(offset, offset + HASH_SLICE_BYTES));
    await setImmediate();
  }
  return hash.digest('hex');
}

async function findEarlierUpload(
  database: Database,
  { id, ownerId, inputSha256 }: NewReceipt,
  sha256: string,
): Promise<ReceiptRow | undefined> {
  const receipt = await database.selectFrom('receipts').selectAll().where('id', '=', id).executeTakeFirst();
  if (!receipt) return undefined;
  if (receipt.ownerId !== ownerId) throw createNotFoundError('Receipt', id);
  const isRetry = receipt.sha256 === sha256 || receipt.inputSha256 === inputSha256;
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
  { content, contentPath, kind = 'upload', ...receipt }: NewReceipt,
  sha256: string,
): Promise<Insertable<Receipts>> {
  const { companyId, locale } = await database
    .selectFrom('users')
    .select(['companyId', 'locale'])
    .where('id', '=', receipt.ownerId)
    .executeTakeFirstOrThrow();
  const { mimeType, pageCount, jpeg } = await decodePage({
    source: contentPath ? { path: contentPath } : content,
    pageNumber: 1,
    size: 'thumbnail',
    locale,
  });

  const values = { ...receipt, companyId, kind, mimeType, sha256, pageCount, locale };
  const storagePath = createStoragePath(values);
  await Promise.all([
    fileStorage.writeFile(storagePath, content),
    fileStorage.writeFile(getThumbnailPath(storagePath), jpeg),
  ]).catch((cause: unknown) => {
    throw new DomainError('service_unavailable', 'The file storage is unavailable; retry the request', {
      cause,
    });
  });
  return { ...values, storagePath, sizeBytes: content.length, createdAt: clock.now() };
}

async function insertReceipt(database: Database, values: Insertable<Receipts>): Promise<ReceiptRow> {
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
  sha256: string,
): Promise<ReceiptRow> {
  const { transactionId } = newReceipt;
  if (transactionId) await assertAttachable(context.database, transactionId);

  // The files are durable before the row commits, so no row refers to a missing file.
  const values = await writeFiles(context, newReceipt, sha256);
  if (transactionId) {
    return changeTransactionReceipts(context, transactionId, (database) => insertReceipt(database, values));
  }
  const receipt = await context.database.transaction().execute((database) => insertReceipt(database, values));
  publishInboxChange(context, receipt);
  return receipt;
}

/** Decodes the file, stores its bytes unchanged with a thumbnail, and announces it on receiptStoredTopic. */
export async function storeReceipt(context: ServerContext, newReceipt: NewReceipt): Promise<ReceiptRow> {
  if (newReceipt.content.length > MAX_RECEIPT_SIZE_BYTES) throw createFileTooLargeError();
  const sha256 = await calculateSha256(newReceipt.content);
  const earlierUpload = await findEarlierUpload(context.database, newReceipt, sha256);
  if (earlierUpload) return earlierUpload;

  try {
    return await createReceipt(context, newReceipt, sha256);
  } catch (error) {
    // A concurrent retry of this upload may have taken the id or the transaction's last free slot.
    const concurrentUpload = await findEarlierUpload(context.database, newReceipt, sha256);
    if (concurrentUpload) return concurrentUpload;
    throw error;
  }
}
