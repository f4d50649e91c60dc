import { setTimeout as sleep } from 'node:timers/promises';

// A batch costs about as much for one item as for many, and competes with payments for CPU.
const BATCH_INTERVAL_MS = 8;

export interface BatchQueue<Item> {
  addItem: (item: Item) => void;
  /** Resolves when the queue is empty. */
  flush: () => Promise<void>;
}

/**
 * Processes items in order, one batch at a time. An idle queue starts at once; a busy one collects items
 * for BATCH_INTERVAL_MS between batches. `processBatch` must not reject.
 */
export function createBatchQueue<Item>(
  maxBatchSize: number,
  processBatch: (items: Item[]) => Promise<void>,
): BatchQueue<Item> {
  const pendingItems: Item[] = [];
  let processing: Promise<void> | null = null;

  async function processPendingItems(): Promise<void> {
    // Yield once, so that the items of one tick share a batch.
    await Promise.resolve();
    while (pendingItems.length > 0) {
      await processBatch(pendingItems.splice(0, maxBatchSize));
      if (pendingItems.length < maxBatchSize) await sleep(BATCH_INTERVAL_MS);
    }
    processing = null;
  }

  return {
    addItem(item) {
      pendingItems.push(item);
      processing ??= processPendingItems();
    },
    async flush() {
      await processing;
    },
  };
}
