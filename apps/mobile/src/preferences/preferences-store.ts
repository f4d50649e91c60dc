import type { Locale } from '@corporate-card/core/locales';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../services/storage';

/** Choices that belong to this device and outlast a sign-out. */
interface Preferences {
  /** null follows the device's language. */
  locale: Locale | null;
  lastEmail: string;
  hasRequestedPushPermission: boolean;
}

export function createPreferencesStore(storage: KeyValueStorage) {
  return createStore<Preferences>()(
    persist((): Preferences => ({ locale: null, lastEmail: '', hasRequestedPushPermission: false }), {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => storage),
    }),
  );
}
