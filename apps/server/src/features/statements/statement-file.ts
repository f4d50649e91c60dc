import { hash } from 'node:crypto';
import type { Locale } from '@corporate-card/core/locales';
import type { StatementFormat } from '@corporate-card/core/schemas/statements';
import type { ServerContext } from '../../context.ts';
import { findFile, getCachedFile } from '../../integrations/file-storage/cached-file.ts';
import { createKeyedLimiter } from '../../keyed-limiter.ts';
import { createWorkerPool } from '../../worker-pool.ts';
import type { Actor } from '../access/actor.ts';
import { getStatement } from './statement-summaries.ts';
import { STATEMENT_TEXTS } from './statement-texts.ts';
import type { StatementTask } from './statement-worker.ts';

const RENDERING_TIMEOUT_MS = 5 * 60_000;
const MAX_WAITING_RENDERING_COUNT = 10;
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
const limitByCompany = createKeyedLimiter(1, MAX_WAITING_RENDERING_COUNT);

/** A closed month is rendered once and stored. The current month is rendered on each call. */
export async function getStatementContent(
  context: ServerContext,
  request: Pick<StatementTask, 'companyId' | 'month' | 'format' | 'locale'>,
): Promise<Uint8Array> {
  const { companyId, month, format, locale } = request;
  const now = context.clock.now();
  const statement = await getStatement(context.database, companyId, month, now);
  const task = { ...request, databaseUrl: context.settings.databaseUrl, now };
  const renderFile = () => runInWorker(task, RENDERING_TIMEOUT_MS);
  if (!statement.isFinal) return limitByCompany(companyId, renderFile);

  // An entry of the month's last instant can commit after midnight, so the path depends on the totals.
  const totalsHash = hash('sha256', JSON.stringify(statement)).slice(0, 16);
  const path = `${companyId}/statements/${month}-${locale}-${totalsHash}.${format}`;
  const storedContent = await findFile(context.fileStorage, path);
  return storedContent ?? limitByCompany(companyId, () => getCachedFile(context, path, renderFile));
}

export async function getStatementFile(
  context: ServerContext,
  { userId, companyId }: Actor,
  request: { month: string; format: StatementFormat; locale?: Locale },
): Promise<{ name: string; contentType: string; content: Uint8Array }> {
  const user = await context.database
    .selectFrom('users')
    .select('locale')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const { month, format, locale = user.locale } = request;
  return {
    name: `${STATEMENT_TEXTS[locale].title}_${month}.${format}`,
    contentType: CONTENT_TYPES[format],
    content: await getStatementContent(context, { companyId, month, format, locale }),
  };
}
