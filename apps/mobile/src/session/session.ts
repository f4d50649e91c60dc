import {
  createAccessTokenProvider,
  type AccessTokenProvider,
} from '@corporate-card/core/client/access-tokens';
import type { ApiClient } from '@corporate-card/core/client/api-client';
import { ApiError } from '@corporate-card/core/client/api-error';
import { refreshSession } from '@corporate-card/core/client/sign-in';
import type { LiveEvent } from '@corporate-card/core/live-events';
import type { QueryClient } from '@tanstack/react-query';
import type { Runtime } from '../app/runtime';
import { openCacheStorage } from '../cache/cache-storage';
import { createQueryClient, refetchQueries } from '../cache/query-client';
import type { ConnectivityStore } from '../connectivity/connectivity-store';
import type { Services } from '../services/services';
import type { KeyValueStorage } from '../services/storage';
import { createAppApiClient } from './api-client';
import { readTokens, removeTokens, writeTokens } from './token-storage';

/** The state that lives from sign-in, or from a start with stored tokens, to sign-out. */
export interface Session {
  userId: string;
  services: Services;
  api: ApiClient;
  accessTokens: AccessTokenProvider;
  queryClient: QueryClient;
  /** Cleared when the session ends. */
  cacheStorage: KeyValueStorage;
  connectivityStore: ConnectivityStore;
  liveEventListeners: Set<(event: LiveEvent) => void>;
  /** Aborts when the session ends. Listen to it to delete data that is not in `cacheStorage`. */
  endSignal: AbortSignal;
  /** Returns this session's one result of `createInstance`, such as a feature's store. */
  getInstance: <Instance>(createInstance: (session: Session) => Instance) => Instance;
  refetchAll: () => void;
  /** Deletes the tokens and the cache from this device, and shows the sign-in screen. */
  end: (reason: 'signed_out' | 'expired') => void;
}

export function createSession(runtime: Runtime, userId: string): Session {
  const { services, sessionStore, connectivityStore, publicApi } = runtime;
  const endController = new AbortController();
  const cacheStorage = openCacheStorage(services.storage, endController.signal);
  const instances = new Map<unknown, unknown>();
  let hasRefetchedAll = false;
  const queryClient = createQueryClient(() => hasRefetchedAll);

  async function requestAccessToken(requestId: string): Promise<string> {
    const storedTokens = readTokens(services.secureStorage);
    if (endController.signal.aborted || !storedTokens) {
      throw new ApiError('invalid_refresh_token', 'The session has ended on this device');
    }
    const tokens = await refreshSession(publicApi, { refreshToken: storedTokens.refreshToken, requestId });
    const isCurrentSession = readTokens(services.secureStorage)?.refreshToken === storedTokens.refreshToken;
    if (isCurrentSession) writeTokens(services.secureStorage, tokens);
    return tokens.accessToken;
  }

  const accessTokens = createAccessTokenProvider({
    initialAccessToken: readTokens(services.secureStorage)?.accessToken,
    requestAccessToken,
    requestIdStorage: services.secureStorage,
    createRequestId: services.device.createUuid,
    onRefreshRejected: () => session.end('expired'),
  });

  const session: Session = {
    userId,
    services,
    api: createAppApiClient(services, accessTokens),
    accessTokens,
    queryClient,
    cacheStorage,
    connectivityStore,
    liveEventListeners: new Set(),
    endSignal: endController.signal,
    getInstance<Instance>(createInstance: (session: Session) => Instance) {
      if (!instances.has(createInstance)) instances.set(createInstance, createInstance(session));
      return instances.get(createInstance) as Instance;
    },
    refetchAll() {
      hasRefetchedAll = true;
      void refetchQueries(queryClient);
    },
    end(reason) {
      if (endController.signal.aborted) return;
      removeTokens(services.secureStorage);
      endController.abort();
      // Both are useless once the server has revoked the session, so a failure needs no retry.
      void Promise.allSettled([services.biometrics.deleteSecret(), services.push.unregister()]);
      connectivityStore.setState({ lastUpdatedAt: null, isServerReachable: true });
      sessionStore.setState({ profile: null, hasExpired: reason === 'expired', enrollmentToken: null });
    },
  };
  return session;
}
