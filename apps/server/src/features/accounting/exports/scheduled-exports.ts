import { addDays, getCalendarDate, getMonthOfDate } from '@corporate-card/core/periods';
import type { ServerContext } from '../../../context.ts';
import { DAY_MS } from '../../../durations.ts';
import { enqueueMessage } from '../../../jobs/outbox.ts';
import { publishTransactionChanges } from '../../transactions/publish-transaction-change.ts';
import { getNextExportDate } from '../export-schedule.ts';
import { getMonthStart } from '../posting-period.ts';
import { getXeroConnection } from '../xero/connection.ts';
import { claimItems, lockAccountingSettings } from './claim-items.ts';
import { exportBatchDueTopic } from './topics.ts';

/** Leaves time to correct a comment or replace a receipt before the export locks them. */
const EDIT_GRACE_PERIOD_MS = 3 * DAY_MS;

async function startExportIfDue(context: ServerContext, companyId: string, timeZone: string): Promise<void> {
  const now = context.clock.now();
  const today = getCalendarDate(now, timeZone);
  const xero = await getXeroConnection(context, companyId);

  const claim = await context.database.transaction().execute(async (database) => {
    const row = await lockAccountingSettings(database, companyId);
    if (!row?.nextExportOn || row.nextExportOn > today) return null;
    const { schedule, exportTarget, xeroBankAccountId } = row.settings;
    await database
      .updateTable('accountingSettings')
      .set({ nextExportOn: getNextExportDate(schedule, today) })
      .where('companyId', '=', companyId)
      .execute();

    // An expired connection still starts the export, whose failure tells the admins.
    if (exportTarget === 'xero' && !(xero.organisationId && xeroBankAccountId)) return null;
    const end = schedule === 'monthly' ? getMonthStart(getMonthOfDate(today), timeZone) : now;
    const selection = {
      period: { start: new Date(0), end },
      editedBefore: new Date(now.getTime() - EDIT_GRACE_PERIOD_MS),
    };
    return claimItems(database, row, selection, { createdBy: null, month: null, createdAt: now });
  });
  publishTransactionChanges(context, claim?.lockedTransactions ?? []);
}

export async function startScheduledExports(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  const candidates = await context.database
    .selectFrom('accountingSettings')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select(['companyId', 'timeZone'])
    // No time zone is more than one date ahead of UTC.
    .where('nextExportOn', '<=', addDays(getCalendarDate(now, 'UTC'), 1))
    .execute();
  for (const { companyId, timeZone } of candidates) {
    await startExportIfDue(context, companyId, timeZone).catch((error: unknown) => {
      context.logger.error({ err: error, companyId }, 'Starting a scheduled export failed');
    });
  }
}

export async function resumeRateLimitedExports(context: ServerContext): Promise<void> {
  await context.database.transaction().execute(async (database) => {
    const exports = await database
      .updateTable('accountingExports')
      .set({ resumeAt: null })
      .where('resumeAt', '<=', context.clock.now())
      .returning('id')
      .execute();
    for (const { id } of exports) await enqueueMessage(database, exportBatchDueTopic, { exportId: id });
  });
}
