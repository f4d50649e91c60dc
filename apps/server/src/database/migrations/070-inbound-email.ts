import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table forwarding_addresses (
      user_id uuid primary key references users on delete cascade,
      local_part text not null unique
    );

    -- The emails whose rejected files were reported, so that a redelivery reports nothing twice.
    create table reported_emails (
      user_id uuid not null references users on delete cascade,
      fingerprint text not null,
      primary key (user_id, fingerprint)
    );
  `.execute(database);
}
