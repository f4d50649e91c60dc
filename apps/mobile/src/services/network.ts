import type { HttpTransport } from '@corporate-card/core/client/api-client';
import type { StreamingFetch } from '@corporate-card/core/client/live-events';

export interface NetworkService {
  httpTransport: HttpTransport;
  streamingFetch: StreamingFetch;
  /** Calls `listener` with the current state, and again on each change. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}
