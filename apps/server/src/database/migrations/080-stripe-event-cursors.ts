import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table stripe_event_cursors (
      account_id text primary key,
      replayed_until timestamptz not null
    );
  `.execute(database);
}
