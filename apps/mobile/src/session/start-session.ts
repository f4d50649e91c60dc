import { getProfile } from '@corporate-card/core/client/profile';
import type { VerifiedSession } from '@corporate-card/core/schemas/sign-in';
import type { Runtime } from '../app/runtime';
import { clearCache } from '../cache/cache-storage';
import { dismissToast } from '../ui/toast-store';
import { createAppApiClient } from './api-client';
import { writeTokens } from './token-storage';

/** Loads the profile and stores the session, which replaces the sign-in screens with the app. */
export async function startSession(runtime: Runtime, verifiedSession: VerifiedSession): Promise<void> {
  const { services, sessionStore, preferencesStore } = runtime;
  const getAccessToken = () => Promise.resolve(verifiedSession.accessToken);
  const api = createAppApiClient(services, { getAccessToken, renewAccessToken: getAccessToken });
  const profile = await getProfile(api);

  // A process that was killed during sign-out can leave another user's cache behind.
  clearCache(services.storage);
  // A response that arrived after the sign-out can have left a toast for another user.
  dismissToast();
  writeTokens(services.secureStorage, verifiedSession);
  preferencesStore.setState({ lastEmail: profile.user.email });
  sessionStore.setState({
    profile,
    hasExpired: false,
    isAppLockEnabled: false,
    enrollmentToken: verifiedSession.enrollmentToken,
  });
}
