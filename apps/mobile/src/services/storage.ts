/** Synchronous, so that the first frame can render stored data. */
export interface KeyValueStorage {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
}

export interface KeyValueStore extends KeyValueStorage {
  clear: () => void;
}

export interface StorageService {
  /** Opens the store called `name`. Each store is encrypted with its own key. */
  openStore: (name: string) => KeyValueStore;
}

/** The iOS keychain or the Android keystore. For small secrets only. */
export type SecureStorageService = KeyValueStorage;
