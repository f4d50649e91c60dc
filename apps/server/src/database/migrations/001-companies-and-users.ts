import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists pg_trgm;
    create extension if not exists btree_gin;

    create type company_status as enum ('under_review', 'approved');
    create type company_currency as enum ('EUR', 'GBP', 'USD');
    create type user_role as enum ('cardholder', 'admin');
    create type user_status as enum ('invited', 'active', 'disabled');
    create type user_locale as enum ('en', 'de');

    create table companies (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      status company_status not null,
      currency company_currency not null,
      time_zone text not null,
      address jsonb not null,
      cashback_basis_points integer not null check (cashback_basis_points between 0 and 10000),
      credit_limit_minor bigint not null check (credit_limit_minor >= 0),
      issuer_account_id text,
      created_at timestamptz not null
    );

    create table users (
      id uuid primary key default gen_random_uuid(),
      company_id uuid not null references companies,
      email text not null unique,
      first_name text not null,
      last_name text not null,
      full_name text not null generated always as (btrim(first_name || ' ' || last_name)) stored,
      phone_number text check (phone_number ~ '^\\+[1-9][0-9]{5,14}$'),
      password_hash text,
      role user_role not null,
      status user_status not null,
      locale user_locale not null,
      biometric_enabled boolean not null default false,
      created_at timestamptz not null,
      unique (company_id, id),
      check (status <> 'active' or password_hash is not null)
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      created_at timestamptz not null,
      expires_at timestamptz not null,
      revoked_at timestamptz
    );
    create index on sessions (user_id);

    create table outbox (
      id bigint primary key generated always as identity,
      topic text not null,
      payload jsonb not null
    );
  `.execute(database);
}
