import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';

const MAX_MISMATCHES_PER_CHECK = 100;

export interface LedgerMismatch {
  check: string;
  key: string;
  stored: number;
  expected: number;
}

interface LedgerCheck {
  name: string;
  /** Both queries select (key, amount). A missing key counts as 0. */
  storedQuery: string;
  expectedQuery: string;
}

function sumEntries(key: string, condition: string): string {
  return `select ${key}, sum(amount_minor) from ledger_entries where ${condition} group by 1`;
}

const CARD_MONTH = `concat_ws(' ', root_card_id, to_char(spend_date, 'YYYY-MM'))`;
const POSTED_MONTH = `to_char(posted_date, 'YYYY-MM')`;
const CHANGES_AMOUNT_OWED = `type in ('capture', 'refund', 'cashback_credit', 'repayment')`;

const CHECKS: LedgerCheck[] = [
  {
    name: 'company_balances.held_minor',
    storedQuery: 'select company_id, held_minor from company_balances',
    expectedQuery: sumEntries('company_id', `type = 'hold'`),
  },
  {
    name: 'company_balances.owed_minor',
    storedQuery: 'select company_id, owed_minor from company_balances',
    expectedQuery: sumEntries('company_id', CHANGES_AMOUNT_OWED),
  },
  {
    name: 'card_spend.spent_minor',
    storedQuery: `select concat_ws(' ', root_card_id, month), spent_minor from card_spend`,
    expectedQuery: sumEntries(CARD_MONTH, 'spend_date is not null'),
  },
  {
    name: 'card_spend.held_minor',
    storedQuery: `select concat_ws(' ', root_card_id, month), held_minor from card_spend`,
    expectedQuery: sumEntries(CARD_MONTH, `type = 'hold'`),
  },
  {
    name: 'company_daily_spend.spent_minor',
    storedQuery: `select concat_ws(' ', company_id, spend_date), spent_minor from company_daily_spend`,
    expectedQuery: sumEntries(`concat_ws(' ', company_id, spend_date)`, 'spend_date is not null'),
  },
  {
    name: 'company_cashback.amount_minor',
    storedQuery: `select concat_ws(' ', company_id, month), amount_minor from company_cashback`,
    expectedQuery: sumEntries(`concat_ws(' ', company_id, ${POSTED_MONTH})`, `type = 'cashback'`),
  },
  {
    name: 'credited company_cashback.amount_minor',
    storedQuery: `select concat_ws(' ', company_id, month), -amount_minor from company_cashback where credited_at is not null`,
    expectedQuery: sumEntries(`concat_ws(' ', company_id, reference)`, `type = 'cashback_credit'`),
  },
  {
    name: 'holder_cashback.amount_minor',
    storedQuery: `select concat_ws(' ', holder_id, month), amount_minor from holder_cashback`,
    expectedQuery: sumEntries(`concat_ws(' ', holder_id, ${POSTED_MONTH})`, `type = 'cashback'`),
  },
  {
    name: 'statement_totals.amount_minor',
    storedQuery: `select concat_ws(' ', company_id, month, type), amount_minor from statement_totals`,
    expectedQuery: sumEntries(`concat_ws(' ', company_id, ${POSTED_MONTH}, type)`, CHANGES_AMOUNT_OWED),
  },
  {
    name: 'transactions.held_minor',
    storedQuery: 'select id, held_minor from transactions where held_minor <> 0',
    expectedQuery: sumEntries('transaction_id', `type = 'hold'`),
  },
  {
    name: 'transactions.amount_minor',
    storedQuery: 'select id, amount_minor from transactions where settled_at is not null',
    expectedQuery: sumEntries('transaction_id', `type in ('capture', 'refund')`),
  },
  {
    name: 'transactions.refunded_minor',
    storedQuery: 'select id, -refunded_minor from transactions where refunded_minor <> 0',
    expectedQuery: sumEntries('transaction_id', `type = 'spend_adjustment'`),
  },
  {
    name: 'transactions.cashback_minor',
    storedQuery: 'select id, cashback_minor from transactions',
    expectedQuery: sumEntries('transaction_id', `type = 'cashback'`),
  },
  {
    name: 'missing_receipt_counts.missing_count',
    storedQuery: 'select holder_id, missing_count from missing_receipt_counts',
    expectedQuery: 'select holder_id, count(*) from transactions where is_receipt_missing group by 1',
  },
];

/** Compares each stored total with its entries. Each check reads one snapshot, so it can run during traffic. */
export async function findLedgerMismatches(database: Database): Promise<LedgerMismatch[]> {
  const mismatches: LedgerMismatch[] = [];
  for (const { name, storedQuery, expectedQuery } of CHECKS) {
    const { rows } = await sql<Omit<LedgerMismatch, 'check'>>`
      select key::text, coalesce(stored, 0) as stored, coalesce(expected, 0) as expected
      from (${sql.raw(storedQuery)}) as stored_totals (key, stored)
      full join (${sql.raw(expectedQuery)}) as expected_totals (key, expected) using (key)
      where coalesce(stored, 0) <> coalesce(expected, 0)
      limit ${MAX_MISMATCHES_PER_CHECK}
    `.execute(database);
    mismatches.push(...rows.map((row) => ({ check: name, ...row })));
  }
  return mismatches;
}
