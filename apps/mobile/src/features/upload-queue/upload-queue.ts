import type { PickedFile } from '../../services/file-picker';
import type { Services } from '../../services/services';
import { prepareReceiptFile } from './prepare-receipt-file';
import {
  createUploadStore,
  deleteItem,
  EMPTY_UPLOAD_STATE,
  omitKey,
  updateItem,
  type UploadItem,
} from './upload-store';

// The platforms' image and PDF views choose their decoder by the extension.
const FILE_EXTENSIONS: Record<string, string> = { 'image/jpeg': 'jpg', 'application/pdf': 'pdf' };

interface UploadQueueOptions {
  userId: string;
  services: Pick<Services, 'device' | 'files' | 'imageCompressor' | 'storage'>;
}

/** One user's unsent receipts, comments and drafts. They are kept apart from the cache and outlive the session. */
export function createUploadQueue({ userId, services }: UploadQueueOptions) {
  const { documents } = services.files;
  const store = createUploadStore(services.storage.openStore(`uploads-${userId}`));
  const directory = `uploads/${userId}`;

  function createEntry() {
    return { id: services.device.createUuid().toLowerCase(), retryCount: 0, errorCode: null };
  }

  return {
    store,

    /** transactionId is null for the inbox. Rejects with ReceiptFileError if the file cannot be uploaded. */
    async addReceipt(transactionId: string | null, file: PickedFile): Promise<void> {
      const { uri, mimeType } = await prepareReceiptFile(services, file);
      const entry = createEntry();
      const path = `${directory}/${entry.id}.${FILE_EXTENSIONS[mimeType] ?? 'xml'}`;
      await documents.moveFileIn(uri, path);
      store.setState(({ items }) => ({
        items: [...items, { ...entry, type: 'receipt', transactionId, path, mimeType }],
      }));
    },

    /** Replaces the transaction's draft and any earlier unsent comment. */
    addComment(transactionId: string, comment: string): void {
      store.setState(({ items, drafts }) => ({
        items: [
          ...items.filter((item) => item.type !== 'comment' || item.transactionId !== transactionId),
          { ...createEntry(), type: 'comment', transactionId, comment },
        ],
        drafts: omitKey(drafts, transactionId),
      }));
    },

    /** null removes the draft. */
    setDraft(transactionId: string, text: string | null): void {
      store.setState(({ drafts }) => ({
        drafts: text === null ? omitKey(drafts, transactionId) : { ...drafts, [transactionId]: text },
      }));
    },

    dismissRejection(transactionId: string): void {
      store.setState(({ rejections }) => ({ rejections: omitKey(rejections, transactionId) }));
    },

    retryItem(id: string): void {
      updateItem(store, id, { retryCount: 0, errorCode: null });
    },

    async removeItem(item: UploadItem): Promise<void> {
      deleteItem(store, item.id);
      if (item.type === 'receipt') await documents.deleteFile(item.path);
    },

    async discardAll(): Promise<void> {
      store.setState(EMPTY_UPLOAD_STATE);
      await documents.deleteDirectory(directory);
    },
  };
}

export type UploadQueue = ReturnType<typeof createUploadQueue>;
