import { hash } from 'node:crypto';
import type { Readable } from 'node:stream';
import type { Locale } from '@corporate-card/core/locales';
import type { StatementFormat } from '@corporate-card/core/schemas/statements';
import type { ServerContext } from '../../context.ts';
import { MINUTE_MS } from '../../durations.ts';
import { getCachedFile } from '../../integrations/file-storage/cached-file.ts';
import { ignoreMissingFile } from '../../integrations/file-storage/file-storage.ts';
import { createKeyedLimiter } from '../../keyed-limiter.ts';
import { createWorkerPool } from '../../worker-pool.ts';
import type { Actor } from '../access/actor.ts';
import { getStatement } from './statement-summaries.ts';
import { STATEMENT_TEXTS } from './statement-texts.ts';
import type { StatementTask } from './statement-worker.ts';

const RENDERING_TIMEOUT_MS = 5 * MINUTE_MS;
const MAX_QUEUED_RENDERING_COUNT = 10;
const CONTENT_TYPES: Record<StatementFormat, string> = {
  pdf: 'application/pdf',
  csv: 'text/csv; charset=utf-8',
};

const runInWorker = createWorkerPool<StatementTask, Uint8Array>({
  workerUrl: new URL('./statement-worker.ts', import.meta.url),
  processCount: 2,
  idleTimeoutMs: 30_000,
});
// One company occupies at most one process, and its repeated request finds the file that the first one stored.
const limitByCompany = createKeyedLimiter(1, MAX_QUEUED_RENDERING_COUNT);

type StatementRequest = Pick<StatementTask, 'companyId' | 'month' | 'format' | 'locale'>;

function renderStatement(
  { settings }: ServerContext,
  request: StatementRequest,
  now: Date,
): Promise<Uint8Array> {
  return runInWorker({ ...request, databaseUrl: settings.databaseUrl, now }, RENDERING_TIMEOUT_MS);
}

/** Returns null for the current month, which is rendered on each download. A closed month is stored. */
async function getStoragePath(
  { database }: ServerContext,
  { companyId, month, format, locale }: StatementRequest,
  now: Date,
): Promise<string | null> {
  const statement = await getStatement(database, companyId, month, now);
  if (!statement.isFinal) return null;
  // An entry of the month's last instant can commit after midnight, so the path depends on the totals.
  const totalsHash = hash('sha256', JSON.stringify(statement)).slice(0, 16);
  return `${companyId}/statements/${month}-${locale}-${totalsHash}.${format}`;
}

/** Renders and stores the file of a closed month, unless it is stored already. */
export async function storeStatementFile(context: ServerContext, request: StatementRequest): Promise<void> {
  const now = context.clock.now();
  const path = await getStoragePath(context, request, now);
  if (path) await getCachedFile(context, path, () => renderStatement(context, request, now));
}

async function openStatementContent(
  context: ServerContext,
  request: StatementRequest,
): Promise<Readable | Uint8Array> {
  const now = context.clock.now();
  const path = await getStoragePath(context, request, now);
  const renderFile = () => renderStatement(context, request, now);
  if (!path) return limitByCompany(request.companyId, renderFile);

  const stream = await context.fileStorage.openReadStream(path).catch(ignoreMissingFile);
  return stream ?? limitByCompany(request.companyId, () => getCachedFile(context, path, renderFile));
}

export async function openStatementFile(
  context: ServerContext,
  { userId, companyId }: Actor,
  request: { month: string; format: StatementFormat; locale?: Locale },
): Promise<{ name: string; contentType: string; content: Readable | Uint8Array }> {
  const user = await context.database
    .selectFrom('users')
    .select('locale')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const { month, format, locale = user.locale } = request;
  return {
    name: `${STATEMENT_TEXTS[locale].title}_${month}.${format}`,
    contentType: CONTENT_TYPES[format],
    content: await openStatementContent(context, { companyId, month, format, locale }),
  };
}
