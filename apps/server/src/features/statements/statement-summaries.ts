import { addMonths, getCalendarMonth, getStatementDueDate } from '@corporate-card/core/periods';
import { monthSchema, type Page, type PageQuery } from '@corporate-card/core/schemas/primitives';
import type { Statement } from '@corporate-card/core/schemas/statements';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import type { LedgerEntryType } from '../../database/types.ts';
import { createNotFoundError } from '../../errors.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import type { Actor } from '../access/actor.ts';

interface MonthTotal {
  month: string;
  type: LedgerEntryType;
  amountMinor: number;
}

/** Ledger amounts are signed by what the company owes. A statement lists its three credits as positive. */
function summarizeMonth(totals: MonthTotal[], month: string, openingBalanceMinor: number) {
  function getTotal(type: LedgerEntryType, sign: 1 | -1): number {
    const total = totals.find((candidate) => candidate.month === month && candidate.type === type);
    return total ? sign * total.amountMinor : 0;
  }
  const purchasesMinor = getTotal('capture', 1);
  const refundsMinor = getTotal('refund', -1);
  const cashbackMinor = getTotal('cashback_credit', -1);
  const repaymentsMinor = getTotal('repayment', -1);
  const amountDueMinor =
    openingBalanceMinor + purchasesMinor - refundsMinor - cashbackMinor - repaymentsMinor;
  return {
    openingBalanceMinor,
    purchasesMinor,
    refundsMinor,
    cashbackMinor,
    repaymentsMinor,
    amountDueMinor,
  };
}

/** Returns a statement for each month since the company's registration, newest first. */
export async function calculateStatements(
  database: Database,
  companyId: string,
  now: Date,
): Promise<Statement[]> {
  const { currency, timeZone, createdAt } = await database
    .selectFrom('companies')
    .select(['currency', 'timeZone', 'createdAt'])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  const totals = await database
    .selectFrom('statementTotals')
    .select(['month', 'type', 'amountMinor'])
    .where('companyId', '=', companyId)
    .execute();

  const currentMonth = getCalendarMonth(now, timeZone);
  const firstMonth = totals.reduce(
    (earliest, { month }) => (month < earliest ? month : earliest),
    getCalendarMonth(createdAt, timeZone),
  );
  const statements: Statement[] = [];
  for (let month = firstMonth; month <= currentMonth; month = addMonths(month, 1)) {
    const summary = summarizeMonth(totals, month, statements.at(-1)?.amountDueMinor ?? 0);
    statements.push({
      month,
      currency,
      isFinal: month < currentMonth,
      dueOn: getStatementDueDate(month),
      ...summary,
    });
  }
  return statements.reverse();
}

export async function getStatement(
  database: Database,
  companyId: string,
  month: string,
  now: Date,
): Promise<Statement> {
  const statements = await calculateStatements(database, companyId, now);
  const statement = statements.find((candidate) => candidate.month === month);
  if (!statement) throw createNotFoundError('Statement', month);
  return statement;
}

export async function listStatements(
  { database, clock }: ServerContext,
  actor: Actor,
  { cursor, pageSize }: PageQuery,
): Promise<Page<Statement>> {
  const previousMonth = cursor && decodeCursor(cursor, monthSchema);
  const statements = await calculateStatements(database, actor.companyId, clock.now());
  const remaining = statements.filter(({ month }) => !previousMonth || month < previousMonth);
  return createPage(remaining, pageSize, ({ month }) => month);
}
