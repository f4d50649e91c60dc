import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Totals of ledger_entries by posting month, so that a balance needs no scan of a company's history.
    create table statement_totals (
      company_id uuid not null references companies,
      month text not null,
      type ledger_entry_type not null,
      amount_minor bigint not null,
      primary key (company_id, month, type)
    ) with (fillfactor = 70);

    create function update_statement_total() returns trigger language plpgsql as $$
    begin
      insert into statement_totals as total
      values (new.company_id, to_char(new.posted_date, 'YYYY-MM'), new.type, new.amount_minor)
      on conflict (company_id, month, type) do update set amount_minor = total.amount_minor + new.amount_minor;
      return null;
    end $$;

    create trigger update_statement_total after insert on ledger_entries for each row
      when (new.type in ('capture', 'refund', 'cashback_credit', 'repayment'))
      execute function update_statement_total();

    -- The months whose end was announced to the jobs.
    create table closed_statements (
      company_id uuid not null references companies,
      month text not null,
      primary key (company_id, month)
    );
  `.execute(database);
}
