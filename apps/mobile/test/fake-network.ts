import { once } from 'node:events';

type NetworkMode = 'online' | 'offline' | 'unreachable' | 'stalled';

/** Passes requests to the real server, unless the test has broken the connection. */
export function createFakeNetwork() {
  const listeners = new Set<(isConnected: boolean) => void>();
  let mode: NetworkMode = 'online';
  let connections = new AbortController();
  let lostResponse: { pattern: RegExp; onLoss?: () => void } | null = null;
  const stubbedResponses: { pattern: RegExp; body: unknown; status: number }[] = [];
  /** Every request so far, as "GET /cards?scope=own". */
  const requests: string[] = [];

  async function fetchThroughNetwork(input, init?) {
    const request = new Request(input, init);
    const { pathname, search } = new URL(request.url);
    const requestLine = `${request.method} ${pathname}${search}`;
    requests.push(requestLine);
    if (mode === 'stalled') await once(connections.signal, 'abort');
    if (mode !== 'online') throw new TypeError('Network request failed');
    const stub = stubbedResponses.find(({ pattern }) => pattern.test(requestLine));
    if (stub) return Response.json(stub.body, { status: stub.status });

    const signals = [connections.signal, init?.signal ?? input.signal].filter(Boolean);
    const response = await fetch(request, { signal: AbortSignal.any(signals) });
    if (!lostResponse?.pattern.test(requestLine)) return response;
    const { onLoss } = lostResponse;
    lostResponse = null;
    await response.arrayBuffer();
    onLoss?.();
    throw new TypeError('Network request failed');
  }

  function closeConnections() {
    connections.abort(new TypeError('Network request failed'));
    connections = new AbortController();
  }

  return {
    httpTransport: { adapter: 'fetch', env: { fetch: fetchThroughNetwork } },
    streamingFetch: fetchThroughNetwork,
    subscribe(listener) {
      listeners.add(listener);
      listener(mode !== 'offline');
      return () => listeners.delete(listener);
    },
    requests,
    closeConnections,
    /** `unreachable`: the device has a connection, but each request fails. `stalled`: each request hangs. */
    setMode(nextMode: NetworkMode) {
      mode = nextMode;
      if (mode !== 'online') closeConnections();
      for (const listener of listeners) listener(mode !== 'offline');
    },
    /** The server processes the next request that matches `pattern`, but its response never arrives. */
    loseNextResponse(pattern: RegExp, onLoss?: () => void) {
      lostResponse = { pattern, onLoss };
    },
    /** For a response that the fake issuer cannot cause. */
    stubResponse(pattern: RegExp, body: unknown, status = 200) {
      stubbedResponses.push({ pattern, body, status });
    },
  };
}
