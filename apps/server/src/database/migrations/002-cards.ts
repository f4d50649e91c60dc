import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type card_type as enum ('virtual', 'physical');
    create type card_status as enum ('requested', 'active', 'locked', 'terminated');
    create type terminated_reason as enum ('stolen', 'lost', 'admin');

    -- The printed name belongs to the issuer's cardholder, so a user has one for each name on a card.
    create table issuer_cardholders (
      user_id uuid not null references users,
      name_on_card text not null,
      issuer_cardholder_id text not null,
      primary key (user_id, name_on_card)
    );

    create table cards (
      id uuid primary key,
      company_id uuid not null references companies,
      holder_id uuid not null,
      -- The first card of a chain of replacements. All cards of the chain share its monthly spend.
      root_card_id uuid not null references cards,
      replaces_card_id uuid unique references cards,
      issuer_card_id text not null unique,
      type card_type not null,
      last4 text not null check (last4 ~ '^[0-9]{4}$'),
      name_on_card text not null,
      label text,
      status card_status not null,
      -- Incremented by each status change, to detect one that overlaps a call to the issuer.
      status_version integer not null default 0,
      is_status_confirmed boolean not null default true,
      is_admin_lock boolean not null default false,
      is_admin_termination boolean not null default false,
      terminated_reason terminated_reason,
      monthly_limit_minor integer not null
        check (monthly_limit_minor between 100 and 10000000 and monthly_limit_minor % 100 = 0),
      temporary_limit_minor integer check (temporary_limit_minor between 100 and 10000000),
      temporary_limit_month text,
      max_transaction_minor integer check (max_transaction_minor > 0),
      allowed_categories text[],
      shipping_address jsonb,
      shipment jsonb,
      wallet_added boolean not null default false,
      created_at timestamptz(3) not null,
      foreign key (company_id, holder_id) references users (company_id, id),
      check ((status = 'terminated') = (terminated_reason is not null)),
      check ((type = 'physical') = (shipping_address is not null)),
      check ((temporary_limit_minor is null) = (temporary_limit_month is null))
    );
    create index on cards (holder_id, created_at, id);
    create index on cards (company_id, created_at, id);

    create table audit_events (
      id uuid primary key default gen_random_uuid(),
      sequence_number bigint not null generated always as identity,
      company_id uuid references companies,
      actor_id uuid references users,
      card_id uuid references cards,
      action text not null,
      old_values jsonb not null,
      new_values jsonb not null,
      at timestamptz not null
    );
    create index on audit_events (card_id, sequence_number);
  `.execute(database);
}
