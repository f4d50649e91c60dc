import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Without it, one holder's declines are found among all of the company's. An approval adds no entry to it.
    -- The build blocks payments, so an operator may have created it concurrently before the upgrade.
    create index if not exists transactions_holder_status_idx on transactions (holder_id, status, occurred_at, id)
      where status in ('declined', 'reversed');
  `.execute(database);
}
