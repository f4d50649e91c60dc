import type { Locale } from '@corporate-card/core/locales';
import type { StatementFormat } from '@corporate-card/core/schemas/statements';
import type { ServerContext } from '../../context.ts';
import type { Actor } from '../access/actor.ts';
import { formatStatementCsv } from './statement-csv.ts';
import { getStatementDetails } from './statement-details.ts';
import { renderStatementPdf } from './statement-pdf.ts';
import { STATEMENT_TEXTS } from './statement-texts.ts';

export async function createStatementFile(
  context: ServerContext,
  actor: Actor,
  request: { month: string; format: StatementFormat; locale?: Locale },
): Promise<{ name: string; contentType: string; content: Buffer }> {
  const user = await context.database
    .selectFrom('users')
    .select('locale')
    .where('id', '=', actor.userId)
    .executeTakeFirstOrThrow();
  const { month, format, locale = user.locale } = request;
  const details = await getStatementDetails(context, actor.companyId, month);
  const name = `${STATEMENT_TEXTS[locale].title}_${month}.${format}`;
  if (format === 'csv')
    return { name, contentType: 'text/csv; charset=utf-8', content: formatStatementCsv(details, locale) };
  return { name, contentType: 'application/pdf', content: await renderStatementPdf(details, locale) };
}
