import { getFirstDateOfMonth, getLastDateOfMonth } from '@corporate-card/core/periods';
import type { Address } from '@corporate-card/core/schemas/primitives';
import type { Statement } from '@corporate-card/core/schemas/statements';
import type { Database } from '../../database/connection.ts';
import { getStatement } from './statement-summaries.ts';

const ENTRY_TYPES = ['capture', 'refund', 'cashback_credit', 'repayment'] as const;

export type StatementEntry = Awaited<ReturnType<typeof listEntries>>[number];

export interface StatementDetails {
  statement: Statement;
  company: { name: string; address: Address };
  entries: StatementEntry[];
  createdAt: Date;
}

export function selectMonthEntries(database: Database, companyId: string, month: string) {
  return database
    .selectFrom('ledgerEntries as entries')
    .where('entries.companyId', '=', companyId)
    .where('entries.postedDate', '>=', getFirstDateOfMonth(month))
    .where('entries.postedDate', '<=', getLastDateOfMonth(month))
    .where('entries.type', 'in', ENTRY_TYPES);
}

async function listEntries(database: Database, companyId: string, month: string) {
  return selectMonthEntries(database, companyId, month)
    .leftJoin('transactions', 'transactions.id', 'entries.transactionId')
    .leftJoin('cards', 'cards.id', 'transactions.cardId')
    .leftJoin('users', 'users.id', 'transactions.holderId')
    .select([
      'entries.type',
      'entries.postedDate',
      'entries.amountMinor',
      'entries.reference',
      'entries.transactionId',
    ])
    .select(['merchantName', 'originalAmountMinor', 'originalCurrency'])
    .select(['cards.last4 as cardLast4', 'users.fullName as holderName'])
    .orderBy('entries.postedDate')
    .orderBy('entries.id')
    .$narrowType<{ type: (typeof ENTRY_TYPES)[number] }>()
    .execute();
}

export async function getStatementDetails(
  database: Database,
  companyId: string,
  month: string,
  createdAt: Date,
): Promise<StatementDetails> {
  // One snapshot keeps the totals equal to the entries while the current month receives payments.
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      const statement = await getStatement(snapshot, companyId, month, createdAt);
      const company = await snapshot
        .selectFrom('companies')
        .select(['name', 'address'])
        .where('id', '=', companyId)
        .executeTakeFirstOrThrow();
      return { statement, company, entries: await listEntries(snapshot, companyId, month), createdAt };
    });
}
