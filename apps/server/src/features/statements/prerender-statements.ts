import { addMonths, getCalendarMonth } from '@corporate-card/core/periods';
import { monthSchema } from '@corporate-card/core/schemas/primitives';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { defineTopic } from '../../jobs/definitions.ts';
import { enqueueMessage } from '../../jobs/outbox.ts';
import { selectActiveAdmins } from '../companies/active-admins.ts';
import { selectMonthEntries } from './statement-details.ts';
import { storeStatementFile } from './statement-file.ts';

/** A shorter statement renders in about a second, which its first download can wait for. */
export const MIN_PRERENDERED_ENTRY_COUNT = 500;

export const statementClosedTopic = defineTopic(
  'statement-closed',
  z.object({ companyId: z.uuid(), month: monthSchema }),
);

async function enqueueMonthStatements(database: Database, timeZone: string, month: string): Promise<void> {
  const activeMonths = database
    .selectFrom('statementTotals')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select(['companyId', 'month'])
    .where('timeZone', '=', timeZone)
    .where('month', '=', month)
    .where('type', '=', 'capture');
  const closedStatements = await database
    .insertInto('closedStatements')
    .columns(['companyId', 'month'])
    .expression(activeMonths)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .execute();
  for (const statement of closedStatements) await enqueueMessage(database, statementClosedTopic, statement);
}

/** Enqueues the previous month once for each company that had purchases in it. */
export async function enqueueClosedStatements({ database, clock }: ServerContext): Promise<void> {
  const timeZoneRows = await database.selectFrom('companies').select('timeZone').distinct().execute();
  for (const { timeZone } of timeZoneRows) {
    const month = addMonths(getCalendarMonth(clock.now(), timeZone), -1);
    await database
      .transaction()
      .execute((transaction) => enqueueMonthStatements(transaction, timeZone, month));
  }
}

/** Stores a long statement in the languages of the company's admins, so that their download does not wait. */
export async function prerenderStatement(
  context: ServerContext,
  { companyId, month }: { companyId: string; month: string },
): Promise<void> {
  const { entryCount } = await selectMonthEntries(context.database, companyId, month)
    .select(({ fn }) => fn.countAll<number>().as('entryCount'))
    .executeTakeFirstOrThrow();
  if (entryCount < MIN_PRERENDERED_ENTRY_COUNT) return;

  const admins = await selectActiveAdmins(context.database, companyId).select('locale').distinct().execute();
  for (const { locale } of admins) {
    await storeStatementFile(context, { companyId, month, locale, format: 'pdf' });
    await storeStatementFile(context, { companyId, month, locale, format: 'csv' });
  }
}
