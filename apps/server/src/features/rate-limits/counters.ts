import { sql } from 'kysely';
import type { ServerContext } from '../../context.ts';

export interface Counter {
  requestCount: number;
  expiresAt: Date;
}

/** A counter's window starts with its first request. */
export async function incrementCounter(
  { database, clock }: ServerContext,
  key: string,
  windowMs: number,
): Promise<Counter> {
  const now = clock.now();
  const expiresAt = new Date(now.getTime() + windowMs);
  const isExpired = sql`rate_limit_counters.expires_at <= ${now}`;
  return database
    .insertInto('rateLimitCounters')
    .values({ key, requestCount: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        requestCount: sql`case when ${isExpired} then 1 else rate_limit_counters.request_count + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else rate_limit_counters.expires_at end`,
      }),
    )
    .returning(['requestCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
}

export async function decrementCounter({ database }: ServerContext, key: string): Promise<void> {
  await database
    .updateTable('rateLimitCounters')
    .set((row) => ({ requestCount: row('requestCount', '-', 1) }))
    .where('key', '=', key)
    .where('requestCount', '>', 0)
    .execute();
}

export async function readCounter({ database, clock }: ServerContext, key: string): Promise<Counter> {
  const now = clock.now();
  const counter = await database
    .selectFrom('rateLimitCounters')
    .select(['requestCount', 'expiresAt'])
    .where('key', '=', key)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return counter ?? { requestCount: 0, expiresAt: now };
}

export async function deleteExpiredCounters({ database, clock }: ServerContext): Promise<void> {
  await database.deleteFrom('rateLimitCounters').where('expiresAt', '<=', clock.now()).execute();
}
