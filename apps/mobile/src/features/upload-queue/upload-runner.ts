import { ApiError, type ApiErrorCode } from '@corporate-card/core/client/api-error';
import type { ConnectionStatus } from '../../connectivity/connectivity-store';
import { getFailureAction, isConnectionErrorCode } from './retry-policy';
import { deleteItem, updateItem, type UploadItem, type UploadStore } from './upload-store';

export type UploadProblem = 'rejected' | 'failed';

export interface UploadRunnerOptions {
  store: UploadStore;
  getConnectionStatus: () => ConnectionStatus;
  /** Must be idempotent: an item is sent again when a response is lost or the app is killed. */
  sendItem: (item: UploadItem, stopSignal: AbortSignal) => Promise<void>;
  /** Called after the item has left the store. */
  onSent: (item: UploadItem) => void;
  onProblem: (item: UploadItem, problem: UploadProblem) => void;
}

interface UploadRunner {
  /** Call it when the connection returns. Resets the retries of pending items and of those with a connection error. */
  resumeUploads: () => void;
  stop: () => void;
}

/** Sends the store's items one at a time, oldest first, until it is stopped. */
export function startUploadRunner(options: UploadRunnerOptions): UploadRunner {
  const { store, getConnectionStatus, sendItem, onSent, onProblem } = options;
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const stopController = new AbortController();

  /** An item that waits for a retry blocks the later items of its transaction only. */
  function findNextItem(): UploadItem | undefined {
    const pendingItems = store.getState().items.filter((item) => item.errorCode === null);
    const waitingItems = pendingItems.filter((item) => retryTimers.has(item.id));
    return pendingItems.find(
      (item) => !waitingItems.some((other) => other.transactionId === item.transactionId),
    );
  }

  function scheduleRetry(id: string, delayMs: number): void {
    const timer = setTimeout(() => {
      retryTimers.delete(id);
      sendNextItem();
    }, delayMs);
    retryTimers.set(id, timer);
  }

  function cancelRetries(): void {
    for (const timer of retryTimers.values()) clearTimeout(timer);
    retryTimers.clear();
  }

  function rejectItem(item: UploadItem, errorCode: ApiErrorCode): void {
    if (item.type === 'comment') {
      store.setState(({ items, drafts }) => ({
        items: items.filter(({ id }) => id !== item.id),
        drafts: { [item.transactionId]: item.comment, ...drafts },
      }));
    } else {
      store.setState(({ rejections }) => ({
        rejections: { ...rejections, [String(item.transactionId)]: errorCode },
      }));
      updateItem(store, item.id, { transactionId: null, retryCount: 0 });
    }
    onProblem(item, 'rejected');
  }

  function handleFailure(id: string, errorCode: ApiErrorCode): void {
    // A newer comment may have replaced the item during the request.
    const item = store.getState().items.find((candidate) => candidate.id === id);
    if (!item) return;

    const action = getFailureAction(item, errorCode, getConnectionStatus() === 'online');
    if (action.type === 'reject') {
      rejectItem(item, errorCode);
    } else if (action.type === 'retry') {
      scheduleRetry(id, action.delayMs);
      updateItem(store, id, { retryCount: action.retryCount });
    } else {
      updateItem(store, id, { errorCode });
      onProblem(item, 'failed');
    }
  }

  async function processItem(item: UploadItem): Promise<void> {
    store.setState({ activeItemId: item.id });
    const errorCode = await sendItem(item, stopController.signal).then(
      () => null,
      (error: unknown) => (error instanceof ApiError ? error.code : 'internal_error'),
    );
    // The next session's store now owns the storage.
    if (stopController.signal.aborted) return;

    if (errorCode) {
      handleFailure(item.id, errorCode);
    } else {
      deleteItem(store, item.id);
      onSent(item);
    }
    store.setState({ activeItemId: null });
  }

  function sendNextItem(): void {
    if (stopController.signal.aborted) return;
    if (store.getState().activeItemId !== null || getConnectionStatus() === 'offline') return;
    const item = findNextItem();
    if (item) void processItem(item);
  }

  function resumeUploads(): void {
    cancelRetries();
    store.setState(({ items }) => ({
      items: items.map((item) =>
        item.errorCode === null || isConnectionErrorCode(item.errorCode)
          ? { ...item, retryCount: 0, errorCode: null }
          : item,
      ),
    }));
  }

  store.setState({ activeItemId: null });
  const unsubscribe = store.subscribe(sendNextItem);
  resumeUploads();

  return {
    resumeUploads,
    stop() {
      stopController.abort();
      unsubscribe();
      cancelRetries();
    },
  };
}
