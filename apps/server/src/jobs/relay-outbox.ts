import { fromKysely, type PgBoss } from 'pg-boss';
import type { Database } from '../database/connection.ts';
import type { Job } from './definitions.ts';

const RELAY_BATCH_SIZE = 500;

async function relayBatch(database: Database, boss: PgBoss, jobs: Job[]): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    const batch = transaction.selectFrom('outbox').select('id').orderBy('id').limit(RELAY_BATCH_SIZE);
    const messages = await transaction
      .deleteFrom('outbox')
      .where('id', 'in', batch.forUpdate().skipLocked())
      .returning(['topic', 'payload'])
      .execute();

    for (const job of jobs) {
      const inserts = messages
        .filter((message) => message.topic === job.topicName && job.acceptsPayload(message.payload))
        .map((message) => ({ data: message.payload as object }));
      if (inserts.length > 0) await boss.insert(job.name, inserts, { db: fromKysely(transaction) });
    }
    return messages.length;
  });
}

/** Moves all outbox messages to the queues of the jobs that subscribe to them. */
export async function relayOutbox(database: Database, boss: PgBoss, jobs: Job[]): Promise<void> {
  let messageCount: number;
  do {
    messageCount = await relayBatch(database, boss, jobs);
  } while (messageCount === RELAY_BATCH_SIZE);
}
