import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import type { ServerContext } from '../../context.ts';
import { DomainError } from '../../errors.ts';
import { getTransaction } from '../transactions/transaction-queries.ts';
import type { ReceiptRow } from './receipt-queries.ts';
import { createFileTooLargeError, storeReceipt } from './store-receipt.ts';

const MAX_CONCURRENT_UPLOAD_COUNT = 2;
const MAX_QUEUED_UPLOAD_COUNT = 200;

// Uploads wait in temporary files, so memory use does not grow with the number of clients.
const limitUploads = pLimit(MAX_CONCURRENT_UPLOAD_COUNT);

const limitChunks = pLimit(1);

/** Reads one chunk of all uploads in each event loop iteration, so that fast clients cannot delay authorizations. */
async function* throttleChunks(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
  for await (const chunk of chunks) yield await limitChunks(() => setImmediate(chunk));
}

function convertMultipartError(error: NodeJS.ErrnoException): Error {
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') return createFileTooLargeError();
  const isFileSystemError = error.syscall !== undefined;
  if (isFileSystemError || error instanceof DomainError) return error;
  return new DomainError('validation_failed', `body: Expected multipart/form-data: ${error.message}`);
}

async function saveFilePart(request: FastifyRequest, filePath: string): Promise<void> {
  const part = await request.file();
  if (part?.fieldname !== 'file') {
    throw new DomainError('validation_failed', 'body: Expected a file part named "file"');
  }
  await fs.writeFile(filePath, throttleChunks(part.file));
  if (part.file.truncated) throw createFileTooLargeError();
}

export async function receiveUpload(
  context: ServerContext,
  request: FastifyRequest,
  id: string,
  transactionId: string | null,
): Promise<ReceiptRow> {
  await using temporaryDirectory = await fs.mkdtempDisposable(path.join(tmpdir(), 'receipt-upload-'));
  const temporaryPath = path.join(temporaryDirectory.path, 'file');
  // The body is read first: phones report a response that interrupts their upload as a network error.
  await saveFilePart(request, temporaryPath).catch((error: unknown) => {
    throw convertMultipartError(error as Error);
  });
  if (transactionId) await getTransaction(context, request.actor, transactionId);
  if (limitUploads.pendingCount >= MAX_QUEUED_UPLOAD_COUNT) {
    throw new DomainError(
      'service_unavailable',
      `${MAX_QUEUED_UPLOAD_COUNT} uploads are queued; retry the request`,
    );
  }
  const content = { path: temporaryPath };
  return await limitUploads(() =>
    storeReceipt(context, { id, ownerId: request.actor.userId, transactionId, content }),
  );
}
