import { getCalendarDate, getCalendarMonth, getCashbackCreditDate } from '@corporate-card/core/periods';
import type { Cashback, CashbackMonth } from '@corporate-card/core/schemas/cashback';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import type { Actor } from '../access/actor.ts';

interface MonthTotal {
  month: string;
  amountMinor: number;
  creditedAt: Date | null;
}

async function listCompanyTotals(database: Database, actor: Actor): Promise<MonthTotal[]> {
  return database
    .selectFrom('companyCashback')
    .select(['month', 'amountMinor', 'creditedAt'])
    .where('companyId', '=', actor.companyId)
    .execute();
}

async function listHolderTotals(database: Database, actor: Actor): Promise<MonthTotal[]> {
  return database
    .selectFrom('holderCashback')
    .innerJoin('companyCashback', 'companyCashback.month', 'holderCashback.month')
    .select(['holderCashback.month', 'holderCashback.amountMinor', 'creditedAt'])
    .where('holderId', '=', actor.userId)
    .where('companyId', '=', actor.companyId)
    .execute();
}

function toCashbackMonth({ month, amountMinor, creditedAt }: MonthTotal, timeZone: string): CashbackMonth {
  return creditedAt
    ? { month, amountMinor, status: 'credited', creditDate: getCalendarDate(creditedAt, timeZone) }
    : { month, amountMinor, status: 'accruing', creditDate: getCashbackCreditDate(month) };
}

export async function getCashback({ database, clock }: ServerContext, actor: Actor): Promise<Cashback> {
  const scope = actor.role === 'admin' ? 'company' : 'own';
  const [totals, { cashbackBasisPoints }] = await Promise.all([
    scope === 'company' ? listCompanyTotals(database, actor) : listHolderTotals(database, actor),
    database
      .selectFrom('companies')
      .select('cashbackBasisPoints')
      .where('id', '=', actor.companyId)
      .executeTakeFirstOrThrow(),
  ]);

  const currentMonth = getCalendarMonth(clock.now(), actor.timeZone);
  const currentTotal = totals.find(({ month }) => month === currentMonth);
  if (!currentTotal) totals.push({ month: currentMonth, amountMinor: 0, creditedAt: null });

  return {
    scope,
    currency: actor.currency,
    cashbackBasisPoints,
    currentMonth,
    monthTotalMinor: currentTotal?.amountMinor ?? 0,
    lifetimeTotalMinor: totals.reduce((sum, { amountMinor }) => sum + amountMinor, 0),
    months: totals
      .toSorted((first, second) => second.month.localeCompare(first.month))
      .map((total) => toCashbackMonth(total, actor.timeZone)),
  };
}
