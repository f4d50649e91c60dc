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
  isAppLockEnabled: boolean;
  /** Refresh tokens of sessions that were signed out here, until the server has revoked them. */
  unrevokedRefreshTokens: string[];
}

const INITIAL_STATE: SessionState = {
  profile: null,
  hasExpired: false,
  enrollmentToken: null,
  isAppLockEnabled: false,
  unrevokedRefreshTokens: [],
};

export function createSessionStore(storage: KeyValueStorage, secureStorage: SecureStorageService) {
  const store = createStore<SessionState>()(
    persist(() => INITIAL_STATE, {
      name: 'session',
      version: 1,
      storage: createJSONStorage(() => storage),
      partialize: ({ profile, isAppLockEnabled, unrevokedRefreshTokens }) => ({
        profile,
        isAppLockEnabled,
        unrevokedRefreshTokens,
      }),
    }),
  );
  if (readTokens(secureStorage) === null) store.setState({ profile: null });
  return store;
}
