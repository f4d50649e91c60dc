import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A row exists from before an upload writes its files until its receipt commits.
    create table pending_receipt_files (
      storage_path text primary key,
      created_at timestamptz not null
    );
  `.execute(database);
}
