import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type ledger_entry_type as enum (
      'hold', 'capture', 'refund', 'spend_adjustment', 'cashback', 'cashback_credit', 'repayment'
    );

    -- A positive amount is owed by the company, except for 'cashback', where it is earned.
    create table ledger_entries (
      id bigint primary key generated always as identity,
      company_id uuid not null,
      type ledger_entry_type not null,
      amount_minor bigint not null check (amount_minor <> 0),
      transaction_id uuid references transactions,
      holder_id uuid,
      root_card_id uuid,
      -- The date whose limit period the entry counts towards.
      spend_date date,
      -- The credited month of a 'cashback_credit', or the bank reference of a 'repayment'.
      reference text,
      posted_at timestamptz not null,
      -- posted_at as a date in the company's time zone.
      posted_date date not null,
      check ((type in ('cashback_credit', 'repayment')) = (transaction_id is null)),
      check ((type in ('hold', 'capture', 'spend_adjustment')) = (spend_date is not null))
    );
    create index on ledger_entries (company_id, posted_date) where type <> 'hold';
    create unique index ledger_entries_reference_key on ledger_entries (company_id, type, reference)
      where reference is not null;

    -- The tables below are totals of ledger_entries. Only apply_ledger_entry changes their amounts.

    create table company_balances (
      company_id uuid primary key references companies,
      held_minor bigint not null default 0,
      owed_minor bigint not null default 0
    ) with (fillfactor = 50);

    create table card_spend (
      root_card_id uuid not null references cards,
      month text not null,
      company_id uuid not null,
      holder_id uuid not null,
      held_minor bigint not null,
      spent_minor bigint not null,
      primary key (root_card_id, month)
    ) with (fillfactor = 70);
    create index on card_spend (company_id, month, holder_id);

    create table company_daily_spend (
      company_id uuid not null references companies,
      spend_date date not null,
      spent_minor bigint not null,
      primary key (company_id, spend_date)
    ) with (fillfactor = 70);

    create table company_cashback (
      company_id uuid not null references companies,
      month text not null,
      amount_minor bigint not null,
      credited_at timestamptz,
      primary key (company_id, month)
    );

    create table holder_cashback (
      holder_id uuid not null references users,
      month text not null,
      amount_minor bigint not null,
      primary key (holder_id, month)
    );

    create function apply_ledger_entry() returns trigger language plpgsql as $$
    declare
      held_change bigint := case when new.type = 'hold' then new.amount_minor else 0 end;
    begin
      if new.type in ('hold', 'capture', 'refund', 'cashback_credit', 'repayment') then
        update company_balances
        set held_minor = held_minor + held_change, owed_minor = owed_minor + new.amount_minor - held_change
        where company_id = new.company_id;
      end if;

      if new.spend_date is not null then
        insert into card_spend as total
        values (new.root_card_id, to_char(new.spend_date, 'YYYY-MM'), new.company_id, new.holder_id,
                held_change, new.amount_minor)
        on conflict (root_card_id, month) do update
        set held_minor = total.held_minor + held_change, spent_minor = total.spent_minor + new.amount_minor;

        insert into company_daily_spend as total values (new.company_id, new.spend_date, new.amount_minor)
        on conflict (company_id, spend_date) do update set spent_minor = total.spent_minor + new.amount_minor;
      end if;

      if new.type = 'cashback' then
        insert into company_cashback as total
        values (new.company_id, to_char(new.posted_date, 'YYYY-MM'), new.amount_minor)
        on conflict (company_id, month) do update set amount_minor = total.amount_minor + new.amount_minor;

        insert into holder_cashback as total
        values (new.holder_id, to_char(new.posted_date, 'YYYY-MM'), new.amount_minor)
        on conflict (holder_id, month) do update set amount_minor = total.amount_minor + new.amount_minor;
      end if;
      return null;
    end $$;

    create trigger apply_entry after insert on ledger_entries for each row execute function apply_ledger_entry();

    create function reject_modification() returns trigger language plpgsql as $$
    begin
      raise exception '% is append-only', tg_table_name;
    end $$;

    create trigger append_only before update or delete on ledger_entries
      for each statement execute function reject_modification();
    create trigger append_only before update or delete on audit_events
      for each statement execute function reject_modification();
  `.execute(database);
}
