import type { AccountingExport } from '@corporate-card/core/schemas/accounting';
import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { CircleAlert, FolderCheck, FolderSync } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { LinkButton } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { InlineList } from '../../ui/InlineList';
import { Notice } from '../../ui/Notice';
import styles from './ExportCard.module.css';
import { ExportFiles } from './ExportFiles';
import { isInProgress } from './queries';
import { useFailureText } from './use-failure-text';

interface ExportProps {
  accountingExport: AccountingExport;
}

function StatusTile({ accountingExport }: ExportProps) {
  if (isInProgress(accountingExport)) return <IconTile icon={FolderSync} tone="progress" />;
  if (accountingExport.failedCount > 0) return <IconTile icon={CircleAlert} tone="danger" />;
  return <IconTile icon={FolderCheck} tone="positive" />;
}

/** Disappears once a later export includes the failed items. */
function FailedItemsNotice({ accountingExport: { failedCount, firstFailedMonth, failure } }: ExportProps) {
  const { t } = useTranslation('exports');
  const getFailureText = useFailureText();
  if (firstFailedMonth === null) return null;

  const links = (
    <>
      {failure?.code === 'xero_disconnected' && (
        <LinkButton variant="secondary" size="small" to={WEB_PATHS.accountingSetup}>
          {t('reconnect')}
        </LinkButton>
      )}
      <LinkButton
        variant="secondary"
        size="small"
        to={{ pathname: WEB_PATHS.monthEnd, search: `month=${firstFailedMonth}&status=failed` }}
      >
        {t('review')}
      </LinkButton>
    </>
  );
  return (
    <Notice tone="danger" action={links}>
      {t('failedCount', { count: failedCount })} {failure && getFailureText(failure)}
    </Notice>
  );
}

interface ExportCardProps extends ExportProps {
  /** False on the month-end page, which lists the failed items itself. */
  showsFailedItems?: boolean;
}

/** An export with its progress, its outcome and its files. */
export function ExportCard({ accountingExport, showsFailedItems = true }: ExportCardProps) {
  const { t } = useTranslation('exports');
  const { formatDate } = useFormatters();
  const { status, month, itemCount, processedCount, failedCount, failure, createdAt } = accountingExport;
  const target = t(`targets.${accountingExport.exportTarget}`);
  const isRunning = isInProgress(accountingExport);
  const isDelayed = isRunning && failure !== null;

  function getStatusText(): string {
    if (isDelayed) return t('delayed');
    const count = processedCount - failedCount;
    const isPartial = status === 'completed' && count > 0 && failedCount > 0;
    return t(`statuses.${isPartial ? 'partial' : status}`, { count, processedCount, itemCount });
  }

  return (
    <article className={styles.card}>
      <div className={styles.title}>
        <StatusTile accountingExport={accountingExport} />
        <div>
          <h2>
            {month
              ? t('monthTitle', { target, month: formatDate(month, 'monthYear') })
              : t('scheduledTitle', { target })}
          </h2>
          <small>
            <InlineList>
              <span role="status">{getStatusText()}</span>
              <span>{`${formatDate(createdAt, 'dateShort')}, ${formatDate(createdAt, 'time')}`}</span>
              <span>{accountingExport.createdByName ?? t('automatic')}</span>
            </InlineList>
          </small>
        </div>
      </div>
      {isRunning ? (
        // Without a value, the bar is indeterminate.
        <progress aria-label={t('progress')} max={itemCount} value={processedCount || undefined} />
      ) : (
        <div className={styles.files}>
          <ExportFiles files={accountingExport.files} />
        </div>
      )}
      <div className={styles.notices}>
        {isDelayed && <Notice>{t('waiting')}</Notice>}
        {!isRunning && showsFailedItems && <FailedItemsNotice accountingExport={accountingExport} />}
      </div>
    </article>
  );
}
