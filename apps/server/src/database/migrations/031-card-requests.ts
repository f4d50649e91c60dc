import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type card_request_kind as enum ('higher_limit', 'new_card');
    create type card_request_status as enum ('open', 'approved', 'rejected', 'withdrawn');
    create type limit_duration as enum ('this_month', 'permanent');

    create table card_requests (
      id uuid primary key,
      company_id uuid not null,
      holder_id uuid not null,
      kind card_request_kind not null,
      status card_request_status not null default 'open',
      card_id uuid references cards,
      -- For new_card: the id that an approval gives the card, and the end of that approval's lease.
      reserved_card_id uuid not null default gen_random_uuid(),
      lease_expires_at timestamptz,
      card_type card_type not null,
      card_label text,
      shipping_address jsonb,
      requested_limit_minor integer not null check (requested_limit_minor > 0),
      reason text,
      transaction_id uuid references transactions,
      approved_limit_minor integer,
      approved_duration limit_duration,
      decision_note text,
      decider_id uuid references users,
      closed_at timestamptz,
      created_at timestamptz(3) not null,
      foreign key (company_id, holder_id) references users (company_id, id),
      check ((status = 'open') = (closed_at is null)),
      check ((status = 'approved') = (approved_limit_minor is not null)),
      check ((kind = 'higher_limit' or status = 'approved') = (card_id is not null))
    );
    create index on card_requests (company_id, created_at, id);
    create index on card_requests (company_id, created_at, id) where status = 'open';
    create index on card_requests (holder_id, created_at, id);
    create unique index card_requests_open_card_key on card_requests (card_id) where status = 'open';
  `.execute(database);
}
