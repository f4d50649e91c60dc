import type { ExportFailure, ExportFile } from '@corporate-card/core/schemas/accounting';
import { sql } from 'kysely';
import type { ServerContext } from '../../../context.ts';
import type { Database } from '../../../database/connection.ts';
import { enqueueMessage } from '../../../jobs/outbox.ts';
import { selectActiveAdmins } from '../../companies/active-admins.ts';
import { unmarkTransactionsExported } from '../../receipts/transaction-edits.ts';
import { publishTransactionChanges } from '../../transactions/publish-transaction-change.ts';
import type { BookingFailures } from '../exporters/exporter.ts';
import type { ExportRow } from './export-queries.ts';
import { selectPendingItems } from './load-bookings.ts';
import { exportBatchDueTopic, exportEmailDueTopic } from './topics.ts';

/** After these failures the target certainly has no booking, so the transaction can be edited again. */
const UNBOOKED_FAILURE_CODES: ExportFailure['code'][] = [
  'account_invalid',
  'tax_rate_missing',
  'receipt_unreadable',
  'booking_rejected',
];

interface BatchResult {
  itemIds: string[];
  failures: BookingFailures;
  files: ExportFile[];
}

function updateUnfinishedExport(database: Database, id: string) {
  return database.updateTable('accountingExports').where('id', '=', id).where('completedAt', 'is', null);
}

/** Matches no row once another worker has committed the batch, so a worker whose job expired changes nothing. */
function updateAtBatch(database: Database, { id, committedBatchCount }: ExportRow) {
  return updateUnfinishedExport(database, id).where('committedBatchCount', '=', committedBatchCount);
}

/** Returns undefined if the export is finished or waits for a rate limit. */
export async function startAttempt(database: Database, exportId: string): Promise<ExportRow | undefined> {
  const pendingCount = selectPendingItems(database, exportId).select(({ fn }) =>
    fn.countAll<number>().as('count'),
  );
  return updateUnfinishedExport(database, exportId)
    .set((builder) => ({
      status: 'running',
      attemptCount: builder('attemptCount', '+', 1),
      processedCount: builder('itemCount', '-', pendingCount),
    }))
    .where('resumeAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
}

export async function updateProgress(
  database: Database,
  row: ExportRow,
  processedCount: number,
): Promise<void> {
  await updateAtBatch(database, row).set({ processedCount, failure: null }).execute();
}

/** Without resumeAt, the job queue repeats the batch. */
export async function postponeExport(
  database: Database,
  row: ExportRow,
  failure: ExportFailure,
  resumeAt: Date | null,
): Promise<void> {
  await updateAtBatch(database, row).set({ status: 'queued', failure, resumeAt }).execute();
}

/** An admin who exports by hand sees the result on screen, unless the export fails after its retries. */
async function notifyAdmins(database: Database, row: ExportRow): Promise<void> {
  const isScheduled = row.createdBy === null;
  const hasFilesOrFailures = row.files.length > 0 || row.failedCount > 0;
  const shouldNotify = row.status === 'failed' || (isScheduled && hasFilesOrFailures);
  if (!shouldNotify) return;
  const admins = await selectActiveAdmins(database, row.companyId).select('id').execute();
  for (const admin of admins)
    await enqueueMessage(database, exportEmailDueTopic, { exportId: row.id, userId: admin.id });
}

function publishExportChange({ liveEvents }: ServerContext, { companyId }: ExportRow): void {
  liveEvents.publishChange({
    type: 'invalidation',
    topic: 'exports',
    companyId,
    audience: 'user_and_admins',
  });
}

export async function commitBatch(
  context: ServerContext,
  row: ExportRow,
  result: BatchResult,
): Promise<void> {
  const { itemIds, failures, files } = result;
  const processedCount = row.processedCount + itemIds.length;
  const isLastBatch = processedCount === row.itemCount;
  const unbookedIds = [...failures]
    .filter(([, { code }]) => UNBOOKED_FAILURE_CODES.includes(code))
    .map(([id]) => id);

  const unlockedTransactions = await context.database.transaction().execute(async (database) => {
    const updatedRow = await updateAtBatch(database, row)
      .set({
        status: isLastBatch ? 'completed' : 'running',
        completedAt: isLastBatch ? context.clock.now() : null,
        committedBatchCount: row.committedBatchCount + 1,
        attemptCount: 0,
        processedCount,
        failedCount: row.failedCount + failures.size,
        failure: null,
        files: JSON.stringify([...row.files, ...files]),
      })
      .returningAll()
      .executeTakeFirst();
    if (!updatedRow) return [];

    await database
      .updateTable('exportItems')
      .set({ status: 'exported' })
      .where('id', '=', sql<string>`any(${itemIds})`)
      .execute();
    for (const [id, failure] of failures) {
      await database
        .updateTable('exportItems')
        .set({ status: 'failed', failure })
        .where('id', '=', id)
        .execute();
    }
    if (isLastBatch) await notifyAdmins(database, updatedRow);
    else await enqueueMessage(database, exportBatchDueTopic, { exportId: row.id });
    return unmarkTransactionsExported(database, unbookedIds);
  });
  publishTransactionChanges(context, unlockedTransactions);
  publishExportChange(context, row);
}

/** The pending items stay locked, because the target may have received them. */
export async function failExport(
  context: ServerContext,
  row: ExportRow,
  failure: ExportFailure,
): Promise<void> {
  await context.database.transaction().execute(async (database) => {
    const updatedRow = await updateAtBatch(database, row)
      .set({
        status: 'failed',
        completedAt: context.clock.now(),
        processedCount: row.itemCount,
        failedCount: row.failedCount + row.itemCount - row.processedCount,
        failure,
      })
      .returningAll()
      .executeTakeFirst();
    if (!updatedRow) return;

    await database
      .updateTable('exportItems')
      .set({ status: 'failed', failure })
      .where('exportId', '=', row.id)
      .where('status', '=', 'pending')
      .execute();
    await notifyAdmins(database, updatedRow);
  });
  publishExportChange(context, row);
}
