import { hasErrorCode } from './api-error.ts';

const REQUEST_ID_KEY = 'refresh-request-id';

export interface AccessTokenProvider {
  /** Returns the current access token, and refreshes first if there is none. */
  getAccessToken: () => Promise<string>;
  /** Returns a replacement for `rejectedAccessToken`. Concurrent calls share one refresh. */
  renewAccessToken: (rejectedAccessToken: string) => Promise<string>;
}

interface AccessTokenProviderOptions {
  initialAccessToken?: string;
  /** Calls the refresh route, stores the rotated refresh token and returns the new access token. */
  requestAccessToken: (requestId: string) => Promise<string>;
  requestIdStorage: {
    getItem: (key: string) => string | null;
    setItem: (key: string, value: string) => void;
    removeItem: (key: string) => void;
  };
  createRequestId: () => string;
  onRefreshRejected: () => void;
}

export function createAccessTokenProvider(options: AccessTokenProviderOptions): AccessTokenProvider {
  const { requestIdStorage } = options;
  let accessToken = options.initialAccessToken;
  let pendingRefresh: Promise<string> | null = null;

  async function refreshAccessToken(): Promise<string> {
    // The id is stored before the request: after a lost response, the server accepts the rotated
    // refresh token again only with the same requestId.
    const requestId = requestIdStorage.getItem(REQUEST_ID_KEY) ?? options.createRequestId();
    requestIdStorage.setItem(REQUEST_ID_KEY, requestId);
    try {
      accessToken = await options.requestAccessToken(requestId);
      requestIdStorage.removeItem(REQUEST_ID_KEY);
      return accessToken;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_refresh_token', 'account_disabled')) {
        requestIdStorage.removeItem(REQUEST_ID_KEY);
        options.onRefreshRejected();
      }
      throw error;
    }
  }

  async function getAccessToken(): Promise<string> {
    if (accessToken !== undefined) return accessToken;
    pendingRefresh ??= refreshAccessToken().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  function renewAccessToken(rejectedAccessToken: string): Promise<string> {
    if (accessToken === rejectedAccessToken) accessToken = undefined;
    return getAccessToken();
  }

  return { getAccessToken, renewAccessToken };
}
