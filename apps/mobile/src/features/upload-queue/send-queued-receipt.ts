import type { ApiClient } from '@corporate-card/core/client/api-client';
import { ApiError } from '@corporate-card/core/client/api-error';
import { uploadReceipt } from '@corporate-card/core/client/receipts';
import type { Receipt } from '@corporate-card/core/schemas/receipts';
import type { FileService } from '../../services/files';
import type { QueuedReceipt } from './upload-store';

export async function sendQueuedReceipt(
  api: ApiClient,
  files: FileService,
  item: QueuedReceipt,
  signal: AbortSignal,
): Promise<Receipt> {
  const uri = await files.documents.findUri(item.path);
  if (uri === null) throw new ApiError('file_corrupt', `Queued file ${item.path} does not exist`);
  const file = await files.createUploadFile(uri, item.mimeType);
  return uploadReceipt(api, { id: item.id, transactionId: item.transactionId, file }, signal);
}
