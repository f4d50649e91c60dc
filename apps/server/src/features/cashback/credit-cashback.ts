import { getCalendarDate, getCalendarMonth, getCashbackCreditDate } from '@corporate-card/core/periods';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { lockCompanyBalance, postCompanyEntry } from '../ledger/company-balance.ts';

interface CompanyMonth {
  companyId: string;
  month: string;
}

async function listDueMonths(database: Database, now: Date): Promise<CompanyMonth[]> {
  const uncreditedMonths = await database
    .selectFrom('companyCashback')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select(['companyId', 'month', 'timeZone'])
    .where('creditedAt', 'is', null)
    .where('month', '<', getCalendarMonth(now, 'UTC'))
    .orderBy('month')
    .execute();
  return uncreditedMonths.filter(
    ({ month, timeZone }) => getCalendarDate(now, timeZone) >= getCashbackCreditDate(month),
  );
}

async function creditMonth(
  transaction: Database,
  { companyId, month }: CompanyMonth,
  now: Date,
): Promise<void> {
  await lockCompanyBalance(transaction, companyId);
  const total = await transaction
    .updateTable('companyCashback')
    .set({ creditedAt: now })
    .where('companyId', '=', companyId)
    .where('month', '=', month)
    .where('creditedAt', 'is', null)
    .returning('amountMinor')
    .executeTakeFirst();
  // No row: a concurrent worker has credited the month.
  if (!total || total.amountMinor === 0) return;

  await postCompanyEntry(transaction, {
    companyId,
    type: 'cashback_credit',
    creditedMinor: total.amountMinor,
    reference: month,
    postedAt: now,
  });
}

/** Credits each month whose credit date has been reached, and debits it if its total is negative. */
export async function creditDueCashback({ database, clock, liveEvents }: ServerContext): Promise<void> {
  for (const dueMonth of await listDueMonths(database, clock.now())) {
    await database.transaction().execute((transaction) => creditMonth(transaction, dueMonth, clock.now()));
    liveEvents.publishChange({
      type: 'invalidation',
      topic: 'cashback',
      audience: 'company',
      companyId: dueMonth.companyId,
    });
  }
}
