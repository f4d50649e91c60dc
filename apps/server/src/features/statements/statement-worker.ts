import type { Locale } from '@corporate-card/core/locales';
import type { StatementFormat } from '@corporate-card/core/schemas/statements';
import { createDatabase, createPool } from '../../database/connection.ts';
import { createLogger } from '../../logger.ts';
import { formatStatementCsv } from './statement-csv.ts';
import { getStatementDetails, type StatementDetails } from './statement-details.ts';
import { renderStatementPdf } from './statement-pdf.ts';

export interface StatementTask {
  databaseUrl: string;
  companyId: string;
  month: string;
  format: StatementFormat;
  locale: Locale;
  now: Date;
}

/** The worker reads the entries itself: parsing tens of thousands of rows would block the API's event loop. */
async function loadDetails({ databaseUrl, companyId, month, now }: StatementTask): Promise<StatementDetails> {
  await using database = createDatabase(createPool({ connectionString: databaseUrl }, createLogger('warn')));
  return await getStatementDetails(database, companyId, month, now);
}

export default async function runStatementTask(task: StatementTask): Promise<Uint8Array> {
  const details = await loadDetails(task);
  return task.format === 'csv'
    ? formatStatementCsv(details, task.locale)
    : renderStatementPdf(details, task.locale);
}
