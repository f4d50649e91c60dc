import type { Company } from '@corporate-card/core/schemas/accounts';
import type { Database } from '../../database/connection.ts';
import { openCompanyBalance } from '../ledger/company-balance.ts';

export interface NewCompany extends Omit<Company, 'id'> {
  creditLimitMinor: number;
  createdAt: Date;
}

/** Call it inside a transaction. Returns the company id. */
export async function createCompany(transaction: Database, company: NewCompany): Promise<string> {
  const { id } = await transaction
    .insertInto('companies')
    .values(company)
    .returning('id')
    .executeTakeFirstOrThrow();
  await openCompanyBalance(transaction, id);
  return id;
}
