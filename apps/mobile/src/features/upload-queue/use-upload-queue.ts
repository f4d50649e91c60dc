import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSessionInstance } from '../../session/SessionContext';
import { createUploadQueue, type UploadQueue } from './upload-queue';
import {
  getUploadState,
  type QueuedReceipt,
  type UploadItem,
  type UploadState,
  type UploadStoreState,
} from './upload-store';

export function useUploadQueue(): UploadQueue {
  return useSessionInstance(createUploadQueue);
}

export function useUploadStore<Selection>(selector: (state: UploadStoreState) => Selection): Selection {
  return useStore(useUploadQueue().store, selector);
}

/** The unsent receipts of a transaction, or of the inbox for null. Oldest first. */
export function useQueuedReceipts(transactionId: string | null): QueuedReceipt[] {
  return useUploadStore(
    useShallow(({ items }) =>
      items.filter(
        (item): item is QueuedReceipt => item.type === 'receipt' && item.transactionId === transactionId,
      ),
    ),
  );
}

export function useUploadState(item: UploadItem | undefined): UploadState | null {
  return useUploadStore(({ activeItemId }) => (item ? getUploadState(item, activeItemId) : null));
}

/** The state of the transaction's oldest unsent receipt, or null without one. */
export function useReceiptUploadState(transactionId: string): UploadState | null {
  return useUploadStore(({ items, activeItemId }) => {
    const receipt = items.find((item) => item.type === 'receipt' && item.transactionId === transactionId);
    return receipt ? getUploadState(receipt, activeItemId) : null;
  });
}
