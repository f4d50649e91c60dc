import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users
      add search_text text not null,
      -- The ICU collation sorts Özlem beside Olaf, whatever the database's locale.
      add display_name text collate "und-x-icu" not null generated always as (
        coalesce(nullif(btrim(first_name || ' ' || last_name), ''), email)
      ) stored,
      add status_rank integer not null generated always as (
        case status when 'active' then 0 when 'invited' then 1 else 2 end
      ) stored;
    create index on users (company_id, status_rank, display_name, id);
    create index on users (company_id) where role = 'admin' and status = 'active';
    create index on users using gin (company_id, search_text gin_trgm_ops);

    -- The latest reminder that an admin sent to each employee.
    create table admin_reminders (
      user_id uuid primary key references users,
      reminded_at timestamptz not null
    );
  `.execute(database);
}
