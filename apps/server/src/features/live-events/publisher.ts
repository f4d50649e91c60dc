import type { LiveTopic } from '@corporate-card/core/live-events';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Database } from '../../database/connection.ts';

export const NOTIFICATION_CHANNEL = 'live_events';
// Keeps a payload below PostgreSQL's limit of 8000 bytes.
const MAX_CHANGES_PER_NOTIFICATION = 40;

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

  async function sendPendingChanges(): Promise<void> {
    // Yield once, so that the changes of one commit share a notification.
    await Promise.resolve();
    while (pendingChanges.length > 0) {
      const payload = JSON.stringify(pendingChanges.splice(0, MAX_CHANGES_PER_NOTIFICATION));
      try {
        await sql`select pg_notify(${NOTIFICATION_CHANNEL}, ${payload})`.execute(database);
      } catch (error) {
        logger.warn(error, 'Publishing live events failed');
      }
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
