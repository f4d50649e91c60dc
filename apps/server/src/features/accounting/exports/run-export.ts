import type { Readable } from 'node:stream';
import type { ExportFailure, ExportFile } from '@corporate-card/core/schemas/accounting';
import type { ServerContext } from '../../../context.ts';
import {
  XeroAuthorizationError,
  XeroRateLimitError,
  XeroUnavailableError,
} from '../../../integrations/xero/errors.ts';
import { csvExporter } from '../exporters/csv-exporter.ts';
import { datevExporter } from '../exporters/datev/datev-exporter.ts';
import type { AccountingExporter } from '../exporters/exporter.ts';
import { createXeroExporter } from '../exporters/xero-exporter.ts';
import { openXeroApi } from '../xero/access.ts';
import { getExportFilePath, type ExportRow } from './export-queries.ts';
import { commitBatch, failExport, postponeExport, startAttempt, updateProgress } from './export-state.ts';
import { loadNextBookings } from './load-bookings.ts';
import { loadReceipts } from './load-receipts.ts';

/** With the queue's backoff, the attempts at one batch span about three hours. */
const MAX_ATTEMPT_COUNT = 12;
const PROGRESS_INTERVAL_MS = 300;

async function getExporter(
  context: ServerContext,
  { settings, companyId }: ExportRow,
): Promise<AccountingExporter> {
  switch (settings.exportTarget) {
    case 'datev':
      return datevExporter;
    case 'csv':
      return csvExporter;
    case 'xero':
      return createXeroExporter(await openXeroApi(context, companyId));
  }
}

async function storeFile(
  context: ServerContext,
  row: ExportRow,
  name: string,
  content: Readable,
): Promise<ExportFile> {
  let sizeBytes = 0;
  async function* countBytes(): AsyncIterable<Buffer> {
    for await (const chunk of content as AsyncIterable<Buffer>) {
      sizeBytes += chunk.length;
      yield chunk;
    }
  }
  await context.fileStorage.writeFile(getExportFilePath(row, name), countBytes());
  return { name, sizeBytes };
}

async function exportNextBatch(context: ServerContext, row: ExportRow): Promise<void> {
  const { database } = context;
  const company = await database
    .selectFrom('companies')
    .select(['currency', 'timeZone'])
    .where('id', '=', row.companyId)
    .executeTakeFirstOrThrow();
  const exporter = await getExporter(context, row);
  const next = await loadNextBookings(database, row, company, exporter.maxBookingCount);
  if (!next) return;

  const batchNumber = row.committedBatchCount + 1;
  const files: ExportFile[] = [];
  let reportedAtMs = performance.now();
  const failures = await exporter.exportBatch({
    ...next,
    id: `${row.id}-${batchNumber}`,
    name: `${next.month}_${row.id.slice(0, 8)}-${batchNumber}`,
    createdAt: row.createdAt,
    timeZone: company.timeZone,
    locale: row.locale,
    settings: row.settings,
    loadReceipts: (booking) => loadReceipts(context, booking.id),
    async saveFile(name, content) {
      files.push(await storeFile(context, row, name, content));
    },
    async reportProgress(processedCount) {
      if (performance.now() - reportedAtMs < PROGRESS_INTERVAL_MS) return;
      reportedAtMs = performance.now();
      await updateProgress(database, row, row.processedCount + processedCount);
    },
  });
  await commitBatch(context, row, { itemIds: next.bookings.map((booking) => booking.id), failures, files });
}

function toFailure(error: unknown): ExportFailure {
  if (error instanceof XeroAuthorizationError) return { code: 'xero_disconnected', detail: null };
  if (error instanceof XeroUnavailableError) return { code: 'xero_unavailable', detail: null };
  return { code: 'export_interrupted', detail: null };
}

/** Exports one batch. Committing it queues the next, so a long export does not block other companies' exports. */
export async function runExport(context: ServerContext, exportId: string): Promise<void> {
  const row = await startAttempt(context.database, exportId);
  if (!row) return;
  if (row.attemptCount > MAX_ATTEMPT_COUNT) {
    await failExport(context, row, row.failure ?? { code: 'export_interrupted', detail: null });
    return;
  }

  try {
    await exportNextBatch(context, row);
  } catch (error) {
    const failure = toFailure(error);
    if (error instanceof XeroAuthorizationError) {
      await failExport(context, row, failure);
    } else if (error instanceof XeroRateLimitError) {
      const resumeAt = new Date(context.clock.now().getTime() + error.retryAfterSeconds * 1000);
      await postponeExport(context.database, row, failure, resumeAt);
    } else {
      await postponeExport(context.database, row, failure, null);
      throw error;
    }
  }
}
