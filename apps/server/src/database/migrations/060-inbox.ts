import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type unreadable_reason as enum (
      'no_text', 'no_total', 'not_an_invoice', 'corrupt', 'too_many_pages', 'too_large', 'timeout'
    );

    -- A receipt has no row until its extraction job has run.
    create table receipt_extractions (
      receipt_id uuid primary key references receipts,
      owner_id uuid not null references users,
      -- An ExtractedReceipt.
      result jsonb,
      unreadable_reason unreadable_reason,
      total_minor bigint generated always as ((result ->> 'totalMinor')::bigint) stored,
      check ((result is null) = (unreadable_reason is not null))
    );
    create index on receipt_extractions (owner_id, total_minor);

    -- A row stays after an undo, so that the match is not made again.
    create table automatic_matches (
      receipt_id uuid not null references receipts,
      transaction_id uuid not null references transactions,
      owner_id uuid not null references users,
      matched_at timestamptz(3) not null,
      undone_at timestamptz,
      primary key (receipt_id, transaction_id)
    );
    create index on automatic_matches (owner_id, matched_at);
  `.execute(database);
}
