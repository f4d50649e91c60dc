import type { NotNull } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { PostingPeriod } from './posting-period.ts';

export type CashbackCredit = Awaited<ReturnType<typeof listCashbackCredits>>[number];

/** amountMinor has the ledger's sign: it is negative when credited to the company. */
export async function listCashbackCredits(
  database: Database,
  companyId: string,
  { start, end }: PostingPeriod,
) {
  return database
    .selectFrom('cashbackCredits as credits')
    .leftJoin('exportItems', 'exportItems.id', 'credits.id')
    .select(['credits.id', 'credits.creditedMonth', 'credits.amountMinor', 'credits.postedAt'])
    .select(['exportItems.status as itemStatus', 'exportItems.failure'])
    .where('credits.companyId', '=', companyId)
    .where('credits.postedAt', '>=', start)
    .where('credits.postedAt', '<', end)
    .orderBy('credits.creditedMonth')
    .$narrowType<{ id: NotNull; creditedMonth: NotNull; amountMinor: NotNull; postedAt: NotNull }>()
    .execute();
}
