import type { Database } from '../database/connection.ts';
import type { Topic } from './definitions.ts';

/** Pass the transaction that makes the change, so that both commit or neither does. */
export async function enqueueMessage<Payload>(
  database: Database,
  topic: Topic<Payload>,
  payload: Payload,
): Promise<void> {
  await database
    .insertInto('outbox')
    .values({ topic: topic.name, payload: JSON.stringify(payload) })
    .execute();
}
