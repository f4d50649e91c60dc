import { downloadExportFile } from '@corporate-card/core/client/accounting';
import type { AccountingExport } from '@corporate-card/core/schemas/accounting';
import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { CircleAlert, FolderCheck, FolderSync } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { api } from '../../session/session';
import { LinkButton } from '../../ui/Button';
import { DownloadButton } from '../../ui/DownloadButton';
import { IconTile } from '../../ui/IconTile';
import { ErrorNotice, Notice } from '../../ui/Notice';
import styles from './ExportCard.module.css';
import { isInProgress, useExportProgress } from './queries';
import { useFailureText } from './use-failure-text';

const STATUS_TILES = {
  queued: { icon: FolderSync, tint: 'blue' },
  running: { icon: FolderSync, tint: 'blue' },
  completed: { icon: FolderCheck, tint: 'green' },
  failed: { icon: CircleAlert, tint: 'orange' },
} as const;

function ExportFiles({ files }: Pick<AccountingExport, 'files'>) {
  const { t } = useTranslation('exports');
  return (
    <div className={styles.files}>
      {files.map(({ name, downloadPath }) => {
        const isArchive = name.endsWith('.zip');
        const sameKindFiles = files.filter((file) => file.name.endsWith('.zip') === isArchive);
        const partNumber = sameKindFiles.findIndex((file) => file.name === name) + 1;
        const label = t(isArchive ? 'files.receipts' : 'files.bookings');
        return (
          <DownloadButton
            key={name}
            label={sameKindFiles.length > 1 ? `${label} ${partNumber}` : label}
            fileName={name}
            getContent={() => downloadExportFile(api, downloadPath)}
          />
        );
      })}
    </div>
  );
}

interface ExportCardProps {
  accountingExport: AccountingExport;
  /** Off on the month-end page, which lists the failed items itself. */
  showsFailedCount?: boolean;
}

/** An export with its progress, its outcome and its files. */
export function ExportCard({ accountingExport, showsFailedCount = true }: ExportCardProps) {
  const { t } = useTranslation('exports');
  const { formatDate } = useFormatters();
  const getFailureText = useFailureText();
  const { data, error } = useExportProgress(accountingExport);
  const { status, month, itemCount, processedCount, failedCount, firstFailedMonth, failure, createdAt } =
    data;
  const target = t(`targets.${data.exportTarget}`);
  const summary = [
    t(`statuses.${status}`, { count: processedCount - failedCount, processedCount, itemCount }),
    `${formatDate(createdAt, 'dateShort')}, ${formatDate(createdAt, 'time')}`,
    data.createdByName ?? t('automatic'),
  ];
  const reviewLink = firstFailedMonth && (
    <LinkButton
      variant="secondary"
      size="small"
      to={{ pathname: WEB_PATHS.monthEnd, search: `month=${firstFailedMonth}&status=failed` }}
    >
      {t('review')}
    </LinkButton>
  );

  return (
    <article className={styles.card}>
      <div className={styles.title}>
        <IconTile {...STATUS_TILES[status]} />
        <div>
          <h2>
            {month
              ? t('monthTitle', { target, month: formatDate(month, 'monthYear') })
              : t('scheduledTitle', { target })}
          </h2>
          <small role="status">{summary.join(' · ')}</small>
        </div>
      </div>
      {isInProgress(data) ? (
        <progress aria-label={t('progress')} max={itemCount} value={processedCount} />
      ) : (
        <ExportFiles files={data.files} />
      )}
      <div className={styles.notices}>
        <ErrorNotice error={error} />
        {failure && (
          <Notice tone="warning">{isInProgress(data) ? t('waiting') : getFailureText(failure)}</Notice>
        )}
        {showsFailedCount && failedCount > 0 && (
          <Notice tone="warning" action={reviewLink}>
            {t('failedCount', { count: failedCount })}
          </Notice>
        )}
      </div>
    </article>
  );
}
