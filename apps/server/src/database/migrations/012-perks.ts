import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table perks (
      id text primary key,
      sort_index integer not null,
      partner_name text not null,
      category text not null,
      texts jsonb not null,
      url text,
      promo_code text,
      valid_until date
    );

    create index on company_cashback (month) where credited_at is null;
  `.execute(database);
}
