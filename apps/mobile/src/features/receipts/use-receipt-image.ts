import { downloadReceiptImage } from '@corporate-card/core/client/receipts';
import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Session } from '../../session/session';
import { useSession } from '../../session/SessionContext';
import type { QueuedReceipt } from '../upload-queue/upload-store';

const CACHE_DIRECTORY = 'receipts';

type ReceiptImage = 'thumbnail' | number;

async function loadStoredImage(
  session: Session,
  receiptId: string,
  image: ReceiptImage,
  signal: AbortSignal,
): Promise<string | null> {
  const { cache } = session.services.files;
  const path = `${CACHE_DIRECTORY}/${receiptId}-${image}.jpg`;
  const cachedUri = await cache.findUri(path);
  if (cachedUri !== null) return cachedUri;

  const content = await downloadReceiptImage(session.api, receiptId, image, signal);
  if (session.endSignal.aborted) return null;
  await cache.writeFile(path, content);
  return cache.findUri(path);
}

/** The result is a local URI, which is not persisted: it changes when the app is updated. */
export function createStoredImageQuery(session: Session, receiptId: string, image: ReceiptImage) {
  return queryOptions({
    queryKey: ['receipt-file', receiptId, String(image)],
    queryFn: ({ signal }) => loadStoredImage(session, receiptId, image, signal),
    meta: { persist: false },
  });
}

export function createQueuedFileQuery({ services }: Session, { id, path }: QueuedReceipt) {
  return queryOptions({
    queryKey: ['receipt-file', id, 'queued'],
    queryFn: () => services.files.documents.findUri(path),
    meta: { persist: false },
  });
}

/** After an upload, the queued photo stays visible until the server's thumbnail has arrived. */
export function useThumbnailUri(receiptId: string, queuedReceipt: QueuedReceipt | undefined): string | null {
  const session = useSession();
  const { data } = useQuery({
    ...(queuedReceipt
      ? createQueuedFileQuery(session, queuedReceipt)
      : createStoredImageQuery(session, receiptId, 'thumbnail')),
    enabled: !queuedReceipt || queuedReceipt.mimeType.startsWith('image/'),
    placeholderData: keepPreviousData,
  });
  return data ?? null;
}

export function deleteDownloadedImages({ services }: Session): void {
  void services.files.cache.deleteDirectory(CACHE_DIRECTORY);
}

/** Deletes the downloaded receipt images when the session ends. */
export function useReceiptImageCleanup(): void {
  const session = useSession();
  useEffect(() => {
    const deleteImages = () => deleteDownloadedImages(session);
    session.endSignal.addEventListener('abort', deleteImages);
    return () => session.endSignal.removeEventListener('abort', deleteImages);
  }, [session]);
}
