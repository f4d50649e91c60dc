import { describe, expect, test, vi } from 'vitest';
import { createAccessTokenProvider } from './access-tokens.ts';
import { createApiClient } from './api-client.ts';
import { ApiError } from './api-error.ts';

function createErrorResponse(status, code) {
  return Response.json({ code, message: `Message of ${code}` }, { status });
}

/** Accepts only the access token "renewed". */
function respondToRenewedToken(request) {
  const isRenewed = request.headers.get('Authorization') === 'Bearer renewed';
  return isRenewed ? Response.json({ isOk: true }) : createErrorResponse(401, 'unauthenticated');
}

function createTestClient({ respond, requestAccessToken = vi.fn(async () => 'renewed') }) {
  const storedItems = new Map();
  const onRefreshRejected = vi.fn();
  const fetch = vi.fn(async (request) => respond(request));
  const accessTokens = createAccessTokenProvider({
    initialAccessToken: 'expired',
    requestAccessToken,
    requestIdStorage: {
      getItem: (key) => storedItems.get(key) ?? null,
      setItem: (key, value) => storedItems.set(key, value),
      removeItem: (key) => storedItems.delete(key),
    },
    createRequestId: () => crypto.randomUUID(),
    onRefreshRejected,
  });
  const transport = { adapter: 'fetch', env: { fetch } };
  const api = createApiClient({ baseUrl: 'http://api.invalid', transport, accessTokens });
  return { api, fetch, requestAccessToken, onRefreshRejected };
}

function failWithoutResponse() {
  throw new TypeError('fetch failed');
}

describe('errors', () => {
  test('an error response becomes an ApiError with its code', async () => {
    const { api } = createTestClient({ respond: () => createErrorResponse(409, 'card_terminated') });

    await expect(api.get('/cards')).rejects.toMatchObject({
      name: 'ApiError',
      code: 'card_terminated',
      status: 409,
    });
  });

  test('the error response to a download keeps its code', async () => {
    const { api } = createTestClient({ respond: () => createErrorResponse(404, 'not_found') });

    await expect(api.get('/file', { responseType: 'arraybuffer' })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('a missing response becomes network_error', async () => {
    const { api } = createTestClient({ respond: failWithoutResponse });

    await expect(api.post('/cards')).rejects.toMatchObject({ code: 'network_error', status: null });
  });

  test("a proxy's error page becomes service_unavailable", async () => {
    const { api } = createTestClient({
      respond: () => new Response('<h1>Bad Gateway</h1>', { status: 502 }),
    });

    await expect(api.post('/cards')).rejects.toMatchObject({ code: 'service_unavailable' });
  });
});

describe('retries', () => {
  test.each([
    { method: 'get', expectedRequestCount: 3 },
    { method: 'put', expectedRequestCount: 3 },
    { method: 'post', expectedRequestCount: 1 },
    { method: 'patch', expectedRequestCount: 1 },
  ])(
    '$method is sent $expectedRequestCount times without a response',
    async ({ method, expectedRequestCount }) => {
      const { api, fetch } = createTestClient({ respond: failWithoutResponse });

      await expect(api.request({ method, url: '/cards' })).rejects.toThrow(ApiError);

      expect(fetch).toHaveBeenCalledTimes(expectedRequestCount);
    },
  );

  test('issuer_unavailable is not retried', async () => {
    const { api, fetch } = createTestClient({
      respond: () => createErrorResponse(503, 'issuer_unavailable'),
    });

    await expect(api.get('/cards')).rejects.toThrow(ApiError);

    expect(fetch).toHaveBeenCalledTimes(1);
  });
});

describe('refresh', () => {
  test('concurrent requests share one refresh', async () => {
    const { api, requestAccessToken } = createTestClient({ respond: respondToRenewedToken });

    const responses = await Promise.all([api.get('/cards'), api.get('/me'), api.post('/cards', {})]);

    expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
    expect(requestAccessToken).toHaveBeenCalledTimes(1);
  });

  test('the repeated request has the original body', async () => {
    const { api, fetch } = createTestClient({ respond: respondToRenewedToken });

    await api.post('/cards', { label: 'Travel' });

    expect(await fetch.mock.lastCall[0].json()).toEqual({ label: 'Travel' });
  });

  test('a 401 with another code causes no refresh', async () => {
    const { api, requestAccessToken } = createTestClient({
      respond: () => createErrorResponse(401, 'invalid_code'),
    });

    await expect(api.post('/auth/verify')).rejects.toMatchObject({ code: 'invalid_code' });

    expect(requestAccessToken).not.toHaveBeenCalled();
  });

  test('a request is repeated only once', async () => {
    const { api, fetch } = createTestClient({ respond: () => createErrorResponse(401, 'unauthenticated') });

    await expect(api.get('/cards')).rejects.toMatchObject({ code: 'unauthenticated' });

    expect(fetch).toHaveBeenCalledTimes(2);
  });

  test.each([
    { code: 'invalid_refresh_token', expectedSignOutCount: 1 },
    { code: 'network_error', expectedSignOutCount: 0 },
    { code: 'internal_error', expectedSignOutCount: 0 },
    { code: 'rate_limited', expectedSignOutCount: 0 },
  ])(
    'a refresh that fails with $code signs out $expectedSignOutCount times',
    async ({ code, expectedSignOutCount }) => {
      const requestAccessToken = vi.fn().mockRejectedValue(new ApiError(code, code));
      const { api, onRefreshRejected } = createTestClient({
        respond: respondToRenewedToken,
        requestAccessToken,
      });

      await expect(api.get('/cards')).rejects.toMatchObject({ code });

      expect(onRefreshRejected).toHaveBeenCalledTimes(expectedSignOutCount);
    },
  );

  test('a refresh without a response is repeated with the same requestId', async () => {
    const requestAccessToken = vi
      .fn()
      .mockRejectedValueOnce(new ApiError('network_error', 'timeout'))
      .mockResolvedValue('renewed');
    const { api } = createTestClient({ respond: respondToRenewedToken, requestAccessToken });
    await expect(api.get('/cards')).rejects.toThrow(ApiError);

    await api.get('/cards');

    const [[firstRequestId], [secondRequestId]] = requestAccessToken.mock.calls;
    expect(secondRequestId).toBe(firstRequestId);
  });
});
