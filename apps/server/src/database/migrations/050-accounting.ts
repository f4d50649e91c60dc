import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type export_status as enum ('queued', 'running', 'completed', 'failed');
    create type export_item_status as enum ('pending', 'exported', 'failed');
    create type vat_source as enum ('admin', 'receipt');

    create table accounting_settings (
      company_id uuid primary key references companies,
      settings jsonb not null,
      -- The language of exported files: that of the admin who saved the settings.
      locale user_locale not null,
      next_export_on date
    );
    create index on accounting_settings (next_export_on);

    create table transaction_codings (
      transaction_id uuid primary key references transactions,
      account text,
      cost_centre text,
      vat_lines jsonb not null default '[]',
      vat_source vat_source,
      vat_receipt_id uuid references receipts,
      -- When an admin last saved the coding.
      edited_at timestamptz,
      check ((vat_source is not distinct from 'receipt') = (vat_receipt_id is not null))
    );

    create table accounting_exports (
      id uuid primary key default gen_random_uuid(),
      sequence_number bigint not null generated always as identity,
      company_id uuid not null references companies,
      -- Both are null for a scheduled export.
      created_by uuid references users,
      month text,
      -- The settings at the time of creation, so that a repeated batch has the same content.
      settings jsonb not null,
      locale user_locale not null,
      status export_status not null default 'queued',
      item_count integer not null,
      processed_count integer not null default 0,
      failed_count integer not null default 0,
      committed_batch_count integer not null default 0,
      -- Attempts at the current batch.
      attempt_count integer not null default 0,
      failure jsonb,
      -- Set while the export waits for a rate limit to end.
      resume_at timestamptz,
      files jsonb not null default '[]',
      created_at timestamptz(3) not null,
      completed_at timestamptz(3)
    );
    create index on accounting_exports (company_id, sequence_number);
    create index on accounting_exports (resume_at) where resume_at is not null;

    -- The primary key is what exports an item once: only a failed item moves to another export.
    create table export_items (
      -- A transaction or a cashback credit.
      id uuid primary key,
      company_id uuid not null references companies,
      export_id uuid not null references accounting_exports,
      posted_at timestamptz(3) not null,
      -- An admin exported it without a receipt, which also holds for a retry.
      is_receipt_waived boolean not null,
      status export_item_status not null,
      failure jsonb,
      check ((status = 'failed') = (failure is not null))
    );
    create index on export_items (export_id, status, posted_at, id) where status <> 'exported';
    create index on export_items (company_id, posted_at) where status = 'failed';

    -- A failed purchase that loses its last receipt is incomplete again: no retry could export it.
    create function delete_failed_export_item() returns trigger language plpgsql as $$
    begin
      delete from export_items where id = new.id and status = 'failed' and not is_receipt_waived;
      return null;
    end $$;

    create trigger delete_failed_export_item after update of receipt_count on transactions for each row
      when (new.is_receipt_missing) execute function delete_failed_export_item();

    create index on transactions (company_id, settled_at, id)
      include (amount_minor, exported_at, is_receipt_missing) where settled_at is not null;
    -- A page of one status reads only that status, however few of the month's transactions have it.
    create index on transactions (company_id, is_receipt_missing, settled_at, id)
      where settled_at is not null and exported_at is null;
    create index on transactions (company_id, settled_at, id) where exported_at is not null;

    -- id is a name-based UUID (version 3), so that credits and transactions share one id space.
    create view cashback_credits as
    select overlay(overlay(md5(company_id::text || reference) placing '3' from 13) placing '8' from 17)::uuid as id,
           company_id, reference as credited_month, amount_minor, posted_at
    from ledger_entries where type = 'cashback_credit' and reference is not null;

    create table xero_authorizations (
      user_id uuid primary key references users on delete cascade,
      state_hash bytea not null,
      expires_at timestamptz not null
    );

    create table xero_connections (
      company_id uuid primary key references companies,
      encrypted_tokens text not null,
      refreshed_at timestamptz not null,
      access_token_expires_at timestamptz not null,
      is_expired boolean not null,
      organisations jsonb not null,
      organisation_id text
    );
  `.execute(database);
}
