import type { ApiErrorCode } from '@corporate-card/core/client/api-error';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../../services/storage';

interface QueueEntry {
  /** For a receipt, also its id on the server. */
  id: string;
  retryCount: number;
  /** Set when the item has failed and waits for the user. */
  errorCode: ApiErrorCode | null;
}

export interface QueuedReceipt extends QueueEntry {
  type: 'receipt';
  /** null for the inbox. */
  transactionId: string | null;
  /** Relative to the document directory. */
  path: string;
  mimeType: string;
}

export interface QueuedComment extends QueueEntry {
  type: 'comment';
  transactionId: string;
  comment: string;
}

export type UploadItem = QueuedReceipt | QueuedComment;

export type UploadState = 'queued' | 'uploading' | 'failed';

export interface UploadStoreState {
  /** Oldest first. */
  items: UploadItem[];
  /** Comments that are typed but not saved, by transaction id. */
  drafts: Partial<Record<string, string>>;
  /** Why a receipt went to the inbox instead, by transaction id, until the user dismisses the notice. */
  rejections: Partial<Record<string, ApiErrorCode>>;
  activeItemId: string | null;
}

export const EMPTY_UPLOAD_STATE: UploadStoreState = {
  items: [],
  drafts: {},
  rejections: {},
  activeItemId: null,
};

/** The stored data exists nowhere else. A change of its format needs a new version and a `migrate`. */
export function createUploadStore(storage: KeyValueStorage) {
  return createStore<UploadStoreState>()(
    persist(() => EMPTY_UPLOAD_STATE, {
      name: 'upload-queue',
      version: 1,
      storage: createJSONStorage(() => storage),
      partialize: ({ items, drafts, rejections }) => ({ items, drafts, rejections }),
    }),
  );
}

export type UploadStore = ReturnType<typeof createUploadStore>;

export function getUploadState(item: UploadItem, activeItemId: string | null): UploadState {
  if (item.errorCode) return 'failed';
  return item.id === activeItemId ? 'uploading' : 'queued';
}

export function updateItem(
  store: UploadStore,
  id: string,
  changes: Partial<QueueEntry & { transactionId: null }>,
) {
  store.setState(({ items }) => ({
    items: items.map((item) => (item.id === id ? ({ ...item, ...changes } as UploadItem) : item)),
  }));
}

export function deleteItem(store: UploadStore, id: string): void {
  store.setState(({ items }) => ({ items: items.filter((item) => item.id !== id) }));
}

export function omitKey<Value>(record: Partial<Record<string, Value>>, key: string) {
  return Object.fromEntries(Object.entries(record).filter(([entryKey]) => entryKey !== key));
}
