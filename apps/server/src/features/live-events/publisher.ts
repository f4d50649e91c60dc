import { setTimeout as sleep } from 'node:timers/promises';
import type { LiveTopic } from '@corporate-card/core/live-events';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Database } from '../../database/connection.ts';

export const NOTIFICATION_CHANNEL = 'live_events';
// Keeps a payload below PostgreSQL's limit of 8000 bytes.
const MAX_CHANGES_PER_NOTIFICATION = 40;
// A pooled connection may have been closed. A longer outage also closes the streams, whose clients refetch.
const RETRY_COUNT = 2;
// Each notification wakes every instance. A busy instance batches for this long; an idle one sends at once.
const BATCH_INTERVAL_MS = 8;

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
  const pendingChanges: LiveChange[] = [];
  let sending: Promise<void> | null = null;

  async function sendNotification(payload: string, remainingRetryCount: number): Promise<void> {
    try {
      await sql`select pg_notify(${NOTIFICATION_CHANNEL}, ${payload})`.execute(database);
    } catch (error) {
      logger.warn(error, 'Publishing live events failed');
      if (remainingRetryCount > 0) await sendNotification(payload, remainingRetryCount - 1);
    }
  }

  async function sendPendingChanges(): Promise<void> {
    // Yield once, so that the changes of one commit share a notification.
    await Promise.resolve();
    while (pendingChanges.length > 0) {
      await sendNotification(
        JSON.stringify(pendingChanges.splice(0, MAX_CHANGES_PER_NOTIFICATION)),
        RETRY_COUNT,
      );
      if (pendingChanges.length < MAX_CHANGES_PER_NOTIFICATION) await sleep(BATCH_INTERVAL_MS);
    }
    sending = null;
  }

  return {
    publishChange(change) {
      pendingChanges.push(change);
      sending ??= sendPendingChanges();
    },
    async flush() {
      await sending;
    },
  };
}
