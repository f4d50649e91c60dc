import type { Card } from './schemas/cards.ts';
import type { Transaction } from './schemas/transactions.ts';

/** Data that changed without being sent in the event. The client refetches it. */
export type LiveTopic =
  'profile' | 'employees' | 'requests' | 'cashback' | 'inbox' | 'exports' | 'transactions';

/**
 * The JSON `data` of an event on GET /events; the SSE event name equals `type`.
 * `ready` is the first event. Events are not replayed, so a client refetches when it receives `ready`.
 * It is repeated when the company's month changes.
 */
export type LiveEvent =
  | { type: 'ready' }
  | { type: 'transaction'; transaction: Transaction }
  | { type: 'card'; card: Card }
  | { type: 'invalidation'; topic: LiveTopic };
