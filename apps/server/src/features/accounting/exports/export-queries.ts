import type { Readable } from 'node:stream';
import { getCalendarMonth } from '@corporate-card/core/periods';
import type { AccountingExport } from '@corporate-card/core/schemas/accounting';
import type { Page, PageQuery } from '@corporate-card/core/schemas/primitives';
import type { ExpressionBuilder, InferResult, Selectable } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../../../context.ts';
import type { Database } from '../../../database/connection.ts';
import type { AccountingExports, DB } from '../../../database/types.ts';
import { createNotFoundError } from '../../../errors.ts';
import { createPage, decodeCursor } from '../../../http/pagination.ts';
import type { Actor } from '../../access/actor.ts';

export type ExportRow = Selectable<AccountingExports>;

export function getExportFilePath(
  { companyId, id }: Pick<ExportRow, 'companyId' | 'id'>,
  name: string,
): string {
  return `${companyId}/exports/${id}/${name}`;
}

/** When the oldest item was posted that is still failed in this export. */
export function selectFirstFailureTime(builder: ExpressionBuilder<DB, 'accountingExports'>) {
  return builder
    .selectFrom('exportItems')
    .select('exportItems.postedAt')
    .whereRef('exportItems.exportId', '=', 'accountingExports.id')
    .where('exportItems.status', '=', 'failed')
    .orderBy('exportItems.postedAt')
    .limit(1)
    .as('firstFailedPostedAt');
}

function selectExports(database: Database, companyId: string) {
  return database
    .selectFrom('accountingExports')
    .select(selectFirstFailureTime)
    .leftJoin('users', 'users.id', 'createdBy')
    .selectAll('accountingExports')
    .select('users.fullName as createdByName')
    .where('accountingExports.companyId', '=', companyId);
}

function toAccountingExport(
  row: InferResult<ReturnType<typeof selectExports>>[number],
  timeZone: string,
): AccountingExport {
  return {
    id: row.id,
    status: row.status,
    exportTarget: row.settings.exportTarget,
    month: row.month,
    createdByName: row.createdByName,
    itemCount: row.itemCount,
    processedCount: row.processedCount,
    failedCount: row.failedCount,
    firstFailedMonth: row.firstFailedPostedAt && getCalendarMonth(row.firstFailedPostedAt, timeZone),
    failure: row.failure,
    files: row.files.map((file) => ({
      ...file,
      downloadPath: `/accounting/exports/${row.id}/files/${file.name}`,
    })),
    createdAt: row.createdAt.toISOString(),
    completedAt: row.completedAt?.toISOString() ?? null,
  };
}

export async function getExport(
  { database }: ServerContext,
  actor: Actor,
  id: string,
): Promise<AccountingExport> {
  const row = await selectExports(database, actor.companyId)
    .where('accountingExports.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Export', id));
  return toAccountingExport(row, actor.timeZone);
}

export async function listExports(
  { database }: ServerContext,
  actor: Actor,
  { cursor, pageSize }: PageQuery,
): Promise<Page<AccountingExport>> {
  let query = selectExports(database, actor.companyId);
  if (cursor) query = query.where('sequenceNumber', '<', decodeCursor(cursor, z.int()));
  const rows = await query
    .orderBy('sequenceNumber', 'desc')
    .limit(pageSize + 1)
    .execute();
  const { items, nextCursor } = createPage(rows, pageSize, (row) => row.sequenceNumber);
  return { items: items.map((row) => toAccountingExport(row, actor.timeZone)), nextCursor };
}

export async function openExportFile(
  context: ServerContext,
  actor: Actor,
  { id, name }: { id: string; name: string },
): Promise<{ content: Readable; sizeBytes: number }> {
  const { files } = await getExport(context, actor, id);
  const file = files.find((candidate) => candidate.name === name);
  if (!file) throw createNotFoundError('File', name);
  const content = await context.fileStorage.openReadStream(
    getExportFilePath({ companyId: actor.companyId, id }, name),
  );
  return { content, sizeBytes: file.sizeBytes };
}
