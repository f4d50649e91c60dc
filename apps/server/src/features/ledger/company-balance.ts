import { getCalendarDate } from '@corporate-card/core/periods';
import type { Database } from '../../database/connection.ts';

export interface CompanyCredit {
  creditLimitMinor: number;
  heldMinor: number;
  owedMinor: number;
}

export interface CompanyEntry {
  companyId: string;
  type: 'repayment' | 'cashback_credit';
  /** Reduces what the company owes. Negative for a debited cashback month. */
  creditedMinor: number;
  /** Unique for the company and type. */
  reference: string | null;
  postedAt: Date;
}

export function calculateAvailableCredit({ creditLimitMinor, heldMinor, owedMinor }: CompanyCredit): number {
  return creditLimitMinor - heldMinor - owedMinor;
}

export async function openCompanyBalance(database: Database, companyId: string): Promise<void> {
  await database.insertInto('companyBalances').values({ companyId }).execute();
}

export async function getCompanyCredit(database: Database, companyId: string): Promise<CompanyCredit> {
  return database
    .selectFrom('companies')
    .innerJoin('companyBalances', 'companyBalances.companyId', 'companies.id')
    .select(['creditLimitMinor', 'heldMinor', 'owedMinor'])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
}

/** Blocks the company's payments until the transaction ends. Take it before any other ledger row lock. */
export async function lockCompanyBalance(transaction: Database, companyId: string): Promise<void> {
  await transaction
    .selectFrom('companyBalances')
    .where('companyId', '=', companyId)
    .forNoKeyUpdate()
    .execute();
}

/** Returns false, and posts nothing, if an entry with the same reference exists. */
export async function postCompanyEntry(
  database: Database,
  { creditedMinor, ...entry }: CompanyEntry,
): Promise<boolean> {
  const { timeZone } = await database
    .selectFrom('companies')
    .select('timeZone')
    .where('id', '=', entry.companyId)
    .executeTakeFirstOrThrow();
  const row = await database
    .insertInto('ledgerEntries')
    .values({ ...entry, amountMinor: -creditedMinor, postedDate: getCalendarDate(entry.postedAt, timeZone) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}
