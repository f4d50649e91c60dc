import { createAccessTokenProvider } from '@corporate-card/core/client/access-tokens';
import { createApiClient } from '@corporate-card/core/client/api-client';
import { endWebSession, refreshWebSession, startWebSession } from '@corporate-card/core/client/web-session';
import type { VerifyInput } from '@corporate-card/core/schemas/sign-in';
import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { PROFILE_QUERY_KEY, queryClient } from '../app/query-client';

const sessionChannel = new BroadcastChannel('session');

/** For the routes that need no access token. */
export const publicApi = createApiClient({ baseUrl: window.location.origin });

/**
 * All tabs share the refresh token cookie, and the server revokes a session whose token is used twice.
 * The lock lets one tab at a time use the cookie.
 */
function runWithCookieLock<Result>(action: () => Promise<Result>): Promise<Result> {
  return navigator.locks.request('refresh-token-cookie', action);
}

const accessTokens = createAccessTokenProvider({
  requestAccessToken: (requestId) => refreshWebSession(publicApi, requestId),
  requestIdStorage: localStorage,
  createRequestId: () => crypto.randomUUID(),
  onRefreshRejected: () => queryClient.setQueryData(PROFILE_QUERY_KEY, null),
});

export const api = createApiClient({
  baseUrl: window.location.origin,
  accessTokens: {
    getAccessToken: () => runWithCookieLock(accessTokens.getAccessToken),
    renewAccessToken: (rejectedAccessToken) =>
      runWithCookieLock(() => accessTokens.renewAccessToken(rejectedAccessToken)),
  },
});

/** Loads a new document, so that no token or cached data of the previous user stays in memory. */
function restartApp(path: string): void {
  sessionChannel.postMessage('changed');
  window.location.replace(path);
}

export async function signIn(input: VerifyInput, returnPath: string): Promise<void> {
  await runWithCookieLock(() => startWebSession(publicApi, input));
  restartApp(returnPath);
}

export async function signOut(): Promise<void> {
  await runWithCookieLock(() => endWebSession(publicApi));
  restartApp(WEB_PATHS.signIn);
}

/** Calls `listener` when another tab signs in or out. Returns the callback that unsubscribes. */
export function subscribeToSessionChanges(listener: () => void): () => void {
  sessionChannel.addEventListener('message', listener);
  return () => sessionChannel.removeEventListener('message', listener);
}
