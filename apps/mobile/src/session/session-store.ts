import type { Profile } from '@corporate-card/core/schemas/accounts';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage, SecureStorageService } from '../services/storage';
import { readTokens } from './token-storage';

interface SessionState {
  /** null while nobody is signed in. */
  profile: Profile | null;
  /** The server ended the last session; the sign-in screen says so. */
  hasExpired: boolean;
  /** The single-use token of a sign-in in this process. It enrolls the device secret. */
  enrollmentToken: string | null;
}

export function createSessionStore(storage: KeyValueStorage, secureStorage: SecureStorageService) {
  const store = createStore<SessionState>()(
    persist((): SessionState => ({ profile: null, hasExpired: false, enrollmentToken: null }), {
      name: 'session',
      version: 1,
      storage: createJSONStorage(() => storage),
      partialize: ({ profile }) => ({ profile }),
    }),
  );
  if (readTokens(secureStorage) === null) store.setState({ profile: null });
  return store;
}
