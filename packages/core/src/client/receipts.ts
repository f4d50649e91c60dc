import type { Receipt } from '../schemas/receipts.ts';
import type { TransactionDetail } from '../schemas/transactions.ts';
import type { ApiClient } from './api-client.ts';

const UPLOAD_TIMEOUT_MS = 240_000;
const DOWNLOAD_TIMEOUT_MS = 60_000;
// The upload queue has its own retry schedule.
const NO_RETRIES = { 'axios-retry': { retries: 0 } };

/** A Blob, or React Native's reference to a local file. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

interface ReceiptUpload {
  /** Chosen by the client, so that a repeated upload stores one receipt. */
  id: string;
  /** null sends the receipt to the inbox. */
  transactionId: string | null;
  file: UploadFile;
}

export async function uploadReceipt(
  api: ApiClient,
  { id, transactionId, file }: ReceiptUpload,
  signal?: AbortSignal,
): Promise<Receipt> {
  const formData = new FormData();
  // eslint-disable-next-line @typescript-eslint/no-unnecessary-type-assertion -- The DOM's FormData type needs it.
  formData.append('file', file as Blob);
  const response = await api.putForm<Receipt>(`/receipts/${id}`, formData, {
    params: { transactionId },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    ...NO_RETRIES,
  });
  return response.data;
}

export async function getReceipt(api: ApiClient, id: string): Promise<Receipt> {
  const response = await api.get<Receipt>(`/receipts/${id}`);
  return response.data;
}

export async function deleteReceipt(api: ApiClient, id: string): Promise<void> {
  await api.delete(`/receipts/${id}`);
}

/** Returns a JPEG of the thumbnail, or of the page with that 1-based number, for every receipt type. */
export async function downloadReceiptImage(
  api: ApiClient,
  id: string,
  image: 'thumbnail' | number,
  signal?: AbortSignal,
): Promise<ArrayBuffer> {
  const path = image === 'thumbnail' ? 'thumbnail' : `pages/${image}`;
  const response = await api.get<ArrayBuffer>(`/receipts/${id}/${path}`, {
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
    signal,
  });
  return response.data;
}

export async function updateComment(
  api: ApiClient,
  transactionId: string,
  comment: string,
): Promise<TransactionDetail> {
  const path = `/transactions/${transactionId}/comment`;
  const response = await api.put<TransactionDetail>(path, { comment }, NO_RETRIES);
  return response.data;
}
