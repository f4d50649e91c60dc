import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import type { SecureStorageService, StorageService } from '../services/storage';

/** 24 bytes are 32 characters in Base64, the longest key that MMKV accepts for AES-256. */
const ENCRYPTION_KEY_BYTE_COUNT = 24;
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorageService = {
  getItem(key) {
    const value = SecureStore.getItem(key, KEYCHAIN_OPTIONS);
    return value === '' ? null : value;
  },
  setItem: (key, value) => SecureStore.setItem(key, value, KEYCHAIN_OPTIONS),
  // SecureStore deletes asynchronously only, which could complete after a later setItem.
  removeItem: (key) => SecureStore.setItem(key, '', KEYCHAIN_OPTIONS),
};

function getOrCreateEncryptionKey(storeName: string): string {
  const entryName = `store-key.${storeName}`;
  const storedKey = secureStorage.getItem(entryName);
  if (storedKey !== null) return storedKey;

  const encryptionKey = btoa(String.fromCharCode(...getRandomBytes(ENCRYPTION_KEY_BYTE_COUNT)));
  secureStorage.setItem(entryName, encryptionKey);
  return encryptionKey;
}

export const storage: StorageService = {
  openStore(name) {
    const encryptionKey = getOrCreateEncryptionKey(name);
    const store = createMMKV({ id: name, encryptionKey, encryptionType: 'AES-256' });
    return {
      getItem: (key) => store.getString(key) ?? null,
      setItem: (key, value) => store.set(key, value),
      removeItem: (key) => void store.remove(key),
      clear: () => store.clearAll(),
    };
  },
};
