import type { PushToken } from '@corporate-card/core/schemas/devices';
import type { Database } from '../../database/connection.ts';

export async function deleteSessionPushToken(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
}

/** A token moves to its latest session, so a phone never receives the notifications of its previous user. */
export async function registerPushToken(
  database: Database,
  sessionId: string,
  pushToken: PushToken,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('sessions').where('id', '=', sessionId).forNoKeyUpdate().execute();
    await deleteSessionPushToken(transaction, sessionId);
    await transaction
      .insertInto('pushTokens')
      .values({ ...pushToken, sessionId })
      .onConflict((conflict) => conflict.column('token').doUpdateSet({ ...pushToken, sessionId }))
      .execute();
  });
}

export async function findPushToken(database: Database, sessionId: string): Promise<PushToken | undefined> {
  return database
    .selectFrom('pushTokens')
    .select(['token', 'platform', 'environment'])
    .where('sessionId', '=', sessionId)
    .executeTakeFirst();
}

export async function deletePushToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom('pushTokens').where('token', '=', token).execute();
}
