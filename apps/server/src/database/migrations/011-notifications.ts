import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type push_platform as enum ('ios', 'android');
    create type push_environment as enum ('production', 'development');

    alter table users add column muted_notification_kinds text[] not null default '{}';

    create table push_tokens (
      token text primary key,
      session_id uuid not null unique references sessions on delete cascade,
      platform push_platform not null,
      environment push_environment not null
    );

    -- The date, in the company's time zone, of a user's latest automatic missing receipt reminder.
    create table missing_receipt_notifications (
      user_id uuid primary key references users,
      notified_date date not null
    );
  `.execute(database);
}
