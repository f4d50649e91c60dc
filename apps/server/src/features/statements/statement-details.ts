import { getFirstDateOfMonth, getLastDateOfMonth } from '@corporate-card/core/periods';
import type { Address } from '@corporate-card/core/schemas/primitives';
import type { Statement } from '@corporate-card/core/schemas/statements';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { createNotFoundError } from '../../errors.ts';
import { calculateStatements } from './statement-summaries.ts';

const ENTRY_TYPES = ['capture', 'refund', 'cashback_credit', 'repayment'] as const;

export type StatementEntry = Awaited<ReturnType<typeof listEntries>>[number];

export interface StatementDetails {
  statement: Statement;
  company: { name: string; address: Address };
  entries: StatementEntry[];
  createdAt: Date;
}

async function listEntries(database: Database, companyId: string, month: string) {
  return database
    .selectFrom('ledgerEntries as entries')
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
    .where('entries.companyId', '=', companyId)
    .where('entries.postedDate', '>=', getFirstDateOfMonth(month))
    .where('entries.postedDate', '<=', getLastDateOfMonth(month))
    .where('entries.type', 'in', ENTRY_TYPES)
    .orderBy('entries.postedDate')
    .orderBy('entries.id')
    .$narrowType<{ type: (typeof ENTRY_TYPES)[number] }>()
    .execute();
}

export async function getStatementDetails(
  context: ServerContext,
  companyId: string,
  month: string,
): Promise<StatementDetails> {
  const createdAt = context.clock.now();
  // One snapshot keeps the totals equal to the entries while the current month receives payments.
  const snapshot = context.database.transaction().setIsolationLevel('repeatable read');
  return snapshot.execute(async (database) => {
    const statements = await calculateStatements(database, companyId, createdAt);
    const statement = statements.find((candidate) => candidate.month === month);
    if (!statement) throw createNotFoundError('Statement', month);
    const company = await database
      .selectFrom('companies')
      .select(['name', 'address'])
      .where('id', '=', companyId)
      .executeTakeFirstOrThrow();
    return { statement, company, entries: await listEntries(database, companyId, month), createdAt };
  });
}
