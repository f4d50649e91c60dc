import { WEB_PATHS } from '@corporate-card/core/web-paths';
import type { Locale } from '@corporate-card/core/locales';
import { getCalendarMonth } from '@corporate-card/core/periods';
import type { ServerContext } from '../../../context.ts';
import type { EmailBlock, EmailContent } from '../../../emails/email-content.ts';
import { renderEmail } from '../../../emails/render-email.ts';
import { countMissingReceipts } from '../../transactions/count-missing-receipts.ts';
import { type ExportRow, selectFirstFailureTime } from './export-queries.ts';

const TARGET_NAMES = { datev: 'DATEV', xero: 'Xero', csv: 'CSV' };

const TEXTS = {
  en: {
    readySubject: (target: string) => `Your ${target} export is ready`,
    failedSubject: (target: string) => `Your ${target} export needs attention`,
    ready: 'The bookings and their receipts are ready to download.',
    failed: 'Not everything could be exported. Open month end to see why and try again.',
    disconnected: 'The connection to Xero has ended. Connect again, and the next export will catch up.',
    company: 'Company',
    exportedCount: 'Exported',
    failedCount: 'Not exported',
    missingCount: 'Receipts missing, all months',
    download: 'Download export',
    review: 'Open month end',
    connect: 'Connect Xero',
  },
  de: {
    readySubject: (target: string) => `Dein ${target}-Export ist fertig`,
    failedSubject: (target: string) => `Bitte prüfe deinen ${target}-Export`,
    ready: 'Die Buchungen und ihre Belege stehen zum Download bereit.',
    failed:
      'Nicht alles konnte exportiert werden. Im Monatsabschluss siehst du den Grund und kannst es erneut versuchen.',
    disconnected:
      'Die Verbindung zu Xero ist beendet. Verbinde Xero erneut, dann holt der nächste Export alles nach.',
    company: 'Unternehmen',
    exportedCount: 'Exportiert',
    failedCount: 'Nicht exportiert',
    missingCount: 'Fehlende Belege, alle Monate',
    download: 'Export herunterladen',
    review: 'Monatsabschluss öffnen',
    connect: 'Xero verbinden',
  },
};

type ExportSummary = ExportRow & {
  companyName: string;
  timeZone: string;
  missingReceiptCount: number;
  firstFailedPostedAt: Date | null;
};

function getReviewPath({ firstFailedPostedAt, timeZone }: ExportSummary): string {
  if (!firstFailedPostedAt) return WEB_PATHS.monthEnd;
  return `${WEB_PATHS.monthEnd}?month=${getCalendarMonth(firstFailedPostedAt, timeZone)}&status=failed`;
}

function createContent(summary: ExportSummary, locale: Locale, webUrl: string): EmailContent {
  const texts = TEXTS[locale];
  const target = TARGET_NAMES[summary.settings.exportTarget];
  const fields: [string, string][] = [
    [texts.company, summary.companyName],
    [texts.exportedCount, String(summary.itemCount - summary.failedCount)],
  ];
  if (summary.failedCount > 0) fields.push([texts.failedCount, String(summary.failedCount)]);
  if (summary.missingReceiptCount > 0) fields.push([texts.missingCount, String(summary.missingReceiptCount)]);

  function createBlocks(text: string, label: string, path: string): EmailBlock[] {
    return [
      { type: 'paragraph', text },
      { type: 'fields', fields },
      { type: 'button', label, url: webUrl + path },
    ];
  }

  if (summary.failedCount === 0) {
    return {
      subject: texts.readySubject(target),
      blocks: createBlocks(texts.ready, texts.download, WEB_PATHS.exports),
    };
  }
  const blocks =
    summary.failure?.code === 'xero_disconnected'
      ? createBlocks(texts.disconnected, texts.connect, WEB_PATHS.accountingSetup)
      : createBlocks(texts.failed, texts.review, getReviewPath(summary));
  return { subject: texts.failedSubject(target), blocks };
}

export async function sendExportEmail(
  { database, mailer, settings }: ServerContext,
  { exportId, userId }: { exportId: string; userId: string },
): Promise<void> {
  const recipient = await database
    .selectFrom('users')
    .select(['email', 'locale'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const row = await database
    .selectFrom('accountingExports')
    .select(selectFirstFailureTime)
    .innerJoin('companies', 'companies.id', 'accountingExports.companyId')
    .selectAll('accountingExports')
    .select(['companies.name as companyName', 'companies.timeZone'])
    .where('accountingExports.id', '=', exportId)
    .executeTakeFirstOrThrow();
  const summary = { ...row, missingReceiptCount: await countMissingReceipts(database, row.companyId) };
  await mailer.sendEmail(renderEmail(recipient, createContent(summary, recipient.locale, settings.webUrl)));
}
