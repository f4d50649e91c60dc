import type { LiveTopic } from '@corporate-card/core/live-events';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Database } from '../../database/connection.ts';
import { createBatchQueue } from './batch-queue.ts';

export const NOTIFICATION_CHANNEL = 'live_events';
// Keeps a payload below PostgreSQL's limit of 8000 bytes.
const MAX_CHANGES_PER_NOTIFICATION = 40;
// A pooled connection may have been closed. A longer outage also closes the streams, whose clients refetch.
const RETRY_COUNT = 2;

/** Names what changed. The instance that holds a recipient's stream loads the current data. */
export type LiveChange = { companyId: string } & (
  | { type: 'transaction' | 'card'; id: string; holderId: string }
  | {
      type: 'invalidation';
      topic: LiveTopic;
      userId?: string;
      audience: 'user' | 'user_and_admins' | 'company';
    }
);

export interface LiveEventPublisher {
  /** Call it after the commit: NOTIFY inside a transaction serializes all commits. Delivery is best effort. */
  publishChange: (change: LiveChange) => void;
  flush: () => Promise<void>;
}

export function createLiveEventPublisher(database: Database, logger: Logger): LiveEventPublisher {
  async function sendNotification(payload: string, remainingRetryCount: number): Promise<void> {
    try {
      await sql`select pg_notify(${NOTIFICATION_CHANNEL}, ${payload})`.execute(database);
    } catch (error) {
      logger.warn(error, 'Publishing live events failed');
      if (remainingRetryCount > 0) await sendNotification(payload, remainingRetryCount - 1);
    }
  }

  const queue = createBatchQueue<LiveChange>(MAX_CHANGES_PER_NOTIFICATION, (changes) =>
    sendNotification(JSON.stringify(changes), RETRY_COUNT),
  );
  return { publishChange: queue.addItem, flush: queue.flush };
}
