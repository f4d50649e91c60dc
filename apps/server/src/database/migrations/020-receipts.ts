import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type receipt_kind as enum ('upload', 'lost_receipt_declaration', 'business_meal_record');
    create type receipt_mime_type as enum (
      'image/jpeg', 'image/png', 'image/heic', 'application/pdf', 'application/xml'
    );

    create table receipts (
      id uuid primary key,
      company_id uuid not null,
      -- The user who supplied the file. Without a transaction, the receipt is in this user's inbox.
      owner_id uuid not null,
      transaction_id uuid references transactions,
      kind receipt_kind not null,
      storage_path text not null,
      mime_type receipt_mime_type not null,
      size_bytes integer not null check (size_bytes > 0),
      sha256 text not null check (sha256 ~ '^[0-9a-f]{64}$'),
      page_count integer not null check (page_count > 0),
      -- The owner's language at the time of the upload, in which an XML e-invoice is rendered.
      locale user_locale not null,
      -- Orders receipts that have the same created_at.
      sequence_number bigint not null generated always as identity,
      created_at timestamptz(3) not null,
      deleted_at timestamptz,
      foreign key (company_id, owner_id) references users (company_id, id)
    );
    create index on receipts (transaction_id) where deleted_at is null;
    create index on receipts (owner_id, created_at, id) where transaction_id is null and deleted_at is null;
    create index on receipts (owner_id, sha256) where deleted_at is null;
  `.execute(database);
}
