import fs from 'node:fs/promises';
import type { FastifyError, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import type { ServerContext } from '../../context.ts';
import { DomainError } from '../../errors.ts';
import { getTransaction } from '../transactions/transaction-queries.ts';
import type { ReceiptRow } from './receipt-queries.ts';
import { createFileTooLargeError, storeReceipt } from './store-receipt.ts';

const MAX_BUFFERED_UPLOAD_COUNT = 4;
const MAX_WAITING_UPLOAD_COUNT = 200;

// Uploads wait in temporary files, so memory use does not grow with the number of clients.
const limitBufferedUploads = pLimit(MAX_BUFFERED_UPLOAD_COUNT);

function convertMultipartError(error: FastifyError & { syscall?: string }): Error {
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') return createFileTooLargeError();
  const isFileSystemError = error.syscall !== undefined;
  if (isFileSystemError) return error;
  return new DomainError('validation_failed', `body: Expected multipart/form-data: ${error.message}`);
}

/** Returns the path of a temporary file, which @fastify/multipart removes after the response. */
async function saveFilePart(request: FastifyRequest): Promise<string> {
  const { files } = await request.saveRequestFiles().catch((error: unknown) => {
    throw convertMultipartError(error as FastifyError);
  });
  const part = files.find(({ fieldname }) => fieldname === 'file');
  if (!part) throw new DomainError('validation_failed', 'body: Expected a file part named "file"');
  return part.filepath;
}

export async function receiveUpload(
  context: ServerContext,
  request: FastifyRequest,
  id: string,
  transactionId: string | null,
): Promise<ReceiptRow> {
  // The body is read first: phones report a response that interrupts their upload as a network error.
  const temporaryPath = await saveFilePart(request);
  if (transactionId) await getTransaction(context, request.actor, transactionId);
  if (limitBufferedUploads.pendingCount >= MAX_WAITING_UPLOAD_COUNT) {
    throw new DomainError('service_unavailable', 'Too many uploads are waiting; retry the request');
  }
  return limitBufferedUploads(async () => {
    const content = await fs.readFile(temporaryPath);
    return storeReceipt(context, { id, ownerId: request.actor.userId, transactionId, content });
  });
}
