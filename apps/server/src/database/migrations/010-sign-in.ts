import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type session_platform as enum ('ios', 'android', 'web');

    alter table sessions
      add column device_name text,
      add column platform session_platform,
      add column refreshed_at timestamptz,
      add column enrollment_token_hash bytea,
      add column device_secret_hash bytea;
    create index on sessions (expires_at);

    -- Rotated tokens stay until their session is deleted, so that their reuse is detected.
    create table refresh_tokens (
      token_hash bytea primary key,
      session_id uuid not null references sessions on delete cascade,
      is_rotated boolean not null default false
    );
    create index on refresh_tokens (session_id);

    create table sign_in_challenges (
      id uuid primary key,
      user_id uuid not null references users,
      code_hash bytea not null,
      attempt_count integer not null default 0,
      expires_at timestamptz not null
    );
    create index on sign_in_challenges (user_id);

    create table rate_limit_counters (
      key text primary key,
      request_count integer not null,
      expires_at timestamptz not null
    );
  `.execute(database);
}
