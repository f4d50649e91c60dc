import {
  addDays,
  addMonths,
  getCalendarDate,
  getFirstDateOfMonth,
  getLastDateOfMonth,
  getMonthOfDate,
} from '@corporate-card/core/periods';
import type { AdminOverview, MonthSpend } from '@corporate-card/core/schemas/admin-overview';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import type { Actor } from '../access/actor.ts';
import { countOpenRequests } from '../card-requests/request-queries.ts';
import { calculateAvailableCredit, getCompanyCredit } from '../ledger/company-balance.ts';
import { countMissingReceipts } from '../transactions/count-missing-receipts.ts';

/** Returns the spend from the 1st of lastDate's month up to lastDate. */
async function getMonthSpend(database: Database, companyId: string, lastDate: string): Promise<MonthSpend> {
  const month = getMonthOfDate(lastDate);
  const firstDate = getFirstDateOfMonth(month);
  const rows = await database
    .selectFrom('companyDailySpend')
    .select(['spendDate', 'spentMinor'])
    .where('companyId', '=', companyId)
    .where((where) => where.between('spendDate', firstDate, lastDate))
    .execute();

  const spendByDate = new Map(rows.map((row) => [row.spendDate, row.spentMinor]));
  const dailySpendMinor: number[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    dailySpendMinor.push(spendByDate.get(date) ?? 0);
  }
  return { month, spentMinor: rows.reduce((sum, row) => sum + row.spentMinor, 0), dailySpendMinor };
}

export async function getAdminOverview(
  { database, clock }: ServerContext,
  { companyId, currency, timeZone }: Actor,
): Promise<AdminOverview> {
  const today = getCalendarDate(clock.now(), timeZone);
  const previousMonthEnd = getLastDateOfMonth(addMonths(getMonthOfDate(today), -1));
  const [currentMonth, previousMonth, credit, missingReceiptCount, openRequestCount] = await Promise.all([
    getMonthSpend(database, companyId, today),
    getMonthSpend(database, companyId, previousMonthEnd),
    getCompanyCredit(database, companyId),
    countMissingReceipts(database, companyId),
    countOpenRequests(database, companyId),
  ]);
  return {
    currency,
    currentMonth,
    previousMonth,
    creditLimitMinor: credit.creditLimitMinor,
    availableCreditMinor: calculateAvailableCredit(credit),
    missingReceiptCount,
    openRequestCount,
  };
}
