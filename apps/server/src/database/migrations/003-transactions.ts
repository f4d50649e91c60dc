import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type transaction_kind as enum ('purchase', 'refund');
    create type transaction_status as enum ('pending', 'declined', 'settled', 'reversed');
    create type decline_reason as enum ('locked', 'limit', 'transaction_limit', 'category', 'credit', 'issuer');

    create table transactions (
      id uuid primary key,
      company_id uuid not null,
      holder_id uuid not null,
      card_id uuid not null references cards,
      root_card_id uuid not null,
      kind transaction_kind not null,
      issuer_ref text not null,
      -- Shared by an authorization, its captures and the refunds that name it.
      payment_ref text not null,

      -- Facts that the issuer reported.
      authorization_facts jsonb,
      settlement_facts jsonb,
      merchant_name text not null,
      merchant_search_text text not null,
      merchant_category text not null,
      mcc text not null,

      -- Derived from the facts of the whole payment.
      status transaction_status not null,
      decline_reason decline_reason,
      shortfall_minor bigint,
      amount_minor bigint not null,
      currency text not null,
      original_amount_minor bigint,
      original_currency text,
      authorized_minor bigint,
      held_minor bigint not null check (held_minor >= 0),
      refunded_minor bigint not null check (refunded_minor between 0 and abs(amount_minor)),
      linked_purchase_id uuid references transactions,
      cashback_minor bigint not null,
      occurred_at timestamptz(3) not null,
      -- occurred_at as a date in the company's time zone.
      spend_date date not null,
      -- When the server posted the capture or refund.
      settled_at timestamptz(3),

      comment text check (char_length(comment) <= 500),
      receipt_count integer not null default 0 check (receipt_count >= 0),
      last_edited_at timestamptz,
      exported_at timestamptz,
      is_receipt_missing boolean not null generated always as (
        kind = 'purchase' and status = 'settled' and amount_minor > 0 and receipt_count = 0 and exported_at is null
      ) stored,

      unique (company_id, payment_ref, issuer_ref, kind),
      foreign key (company_id, holder_id) references users (company_id, id),
      check ((status = 'declined') = (decline_reason is not null)),
      check ((kind = 'refund') = (amount_minor < 0)),
      check ((original_amount_minor is null) = (original_currency is null))
    );
    create index on transactions (company_id, occurred_at, id);
    create index on transactions (holder_id, occurred_at, id);
    create index on transactions (company_id, status, occurred_at, id) where status <> 'settled';
    create index on transactions (company_id, occurred_at, id) where is_receipt_missing;
    create index on transactions (holder_id, occurred_at, id) where is_receipt_missing;
    create index on transactions (company_id, merchant_search_text);

    create table company_merchants (
      company_id uuid not null references companies,
      search_text text not null,
      primary key (company_id, search_text)
    );
    -- Without a pending list, no payment has to flush one and no search has to scan one.
    create index on company_merchants using gin (company_id, search_text gin_trgm_ops) with (fastupdate = off);

    create function add_company_merchant() returns trigger language plpgsql as $$
    begin
      insert into company_merchants values (new.company_id, new.merchant_search_text) on conflict do nothing;
      return null;
    end $$;

    create trigger add_merchant after insert or update of merchant_search_text on transactions for each row
      execute function add_company_merchant();

    create table missing_receipt_counts (
      holder_id uuid primary key references users,
      company_id uuid not null references companies,
      missing_count integer not null
    );
    create index on missing_receipt_counts (company_id);

    create function update_missing_receipt_count() returns trigger language plpgsql as $$
    begin
      insert into missing_receipt_counts as counts
      values (new.holder_id, new.company_id, case when new.is_receipt_missing then 1 else -1 end)
      on conflict (holder_id) do update set missing_count = counts.missing_count + excluded.missing_count;
      return null;
    end $$;

    create trigger count_inserted after insert on transactions for each row
      when (new.is_receipt_missing) execute function update_missing_receipt_count();
    create trigger count_updated after update on transactions for each row
      when (new.is_receipt_missing <> old.is_receipt_missing) execute function update_missing_receipt_count();
  `.execute(database);
}
