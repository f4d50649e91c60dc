import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type email_link_purpose as enum ('registration', 'invitation', 'password_reset');

    -- subject_id is a registration id or a user id, depending on the purpose.
    create table email_links (
      purpose email_link_purpose not null,
      subject_id uuid not null,
      token_hash bytea not null unique,
      expires_at timestamptz not null,
      primary key (purpose, subject_id)
    );

    -- email is not unique: an unconfirmed registration reserves nothing.
    create table registrations (
      id uuid primary key default gen_random_uuid(),
      company_name text not null,
      address jsonb not null,
      currency company_currency not null,
      time_zone text not null,
      email text not null,
      first_name text not null,
      last_name text not null,
      phone_number text not null,
      locale user_locale not null,
      created_at timestamptz not null
    );
    create index on registrations (email);
  `.execute(database);
}
