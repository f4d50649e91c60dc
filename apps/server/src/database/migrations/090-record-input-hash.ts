import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- For a declaration or a meal record: the hash of the input from which its PDF was rendered.
    alter table receipts add column input_sha256 text;
  `.execute(database);
}
