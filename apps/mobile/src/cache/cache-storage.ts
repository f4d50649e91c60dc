import type { KeyValueStorage, StorageService } from '../services/storage';

const STORE_NAME = 'cache';

export function clearCache(storage: StorageService): void {
  storage.openStore(STORE_NAME).clear();
}

/** `endSignal` clears the cache and blocks later writes, which throttling or a late response can cause. */
export function openCacheStorage(storage: StorageService, endSignal: AbortSignal): KeyValueStorage {
  const store = storage.openStore(STORE_NAME);
  endSignal.addEventListener('abort', () => store.clear());
  return {
    getItem: store.getItem,
    removeItem: store.removeItem,
    setItem(key, value) {
      if (!endSignal.aborted) store.setItem(key, value);
    },
  };
}
