import { useQuery } from '@tanstack/react-query';
import { FolderDown } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { NoticeList } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { ErrorState } from '../../ui/QueryContent';
import { ExportCard } from '../exports/ExportCard';
import { accountingSettingsQuery, isInProgress, useExports } from '../exports/queries';
import { ExportDialog } from './ExportDialog';
import { MonthItems } from './MonthItems';
import { MonthSwitcher } from './MonthSwitcher';
import { FailedItemsTask, MissingReceiptsTask, PreviousMonthTask, SetupTask } from './MonthTasks';
import { countItems, useAccountingMonth } from './queries';
import { StatusFilter } from './StatusFilter';
import { useMonthFilter } from './use-month-filter';

export function MonthEndPage() {
  const { t } = useTranslation(['monthEnd', 'general']);
  const { month, currentMonth, status, setMonth, setStatus } = useMonthFilter();
  const [isExportDialogOpen, setIsExportDialogOpen] = useState(false);
  const settingsQuery = useQuery(accountingSettingsQuery);
  const summaryQuery = useAccountingMonth(month);
  const { data: settings } = settingsQuery;
  const { data: summary } = summaryQuery;
  const loadingError = [summaryQuery, settingsQuery].find((query) => query.isLoadingError)?.error;
  const latestExport = useExports().data?.find((item) => item.month === month || isInProgress(item));

  const isExporting = latestExport !== undefined && isInProgress(latestExport);
  const hasOpenItems = summary !== undefined && countItems(summary, 'ready', 'failed', 'missing_receipt') > 0;
  const actions = (
    <>
      <MonthSwitcher month={month} lastMonth={currentMonth} onChange={setMonth} />
      <Button
        icon={FolderDown}
        disabled={!settings?.isConfigured || !hasOpenItems || isExporting}
        onClick={() => setIsExportDialogOpen(true)}
      >
        {t('export.open')}
      </Button>
    </>
  );
  const header = { title: t('general:navigation.monthEnd'), description: t('description'), actions };

  if (loadingError) {
    return (
      <Page {...header}>
        <ErrorState error={loadingError} />
      </Page>
    );
  }
  return (
    <Page {...header}>
      <StatusFilter summary={summary} selectedStatus={status} onChange={setStatus} />
      <NoticeList>
        {settings?.isConfigured === false && <SetupTask />}
        {summary && !isExporting && (
          <FailedItemsTask summary={summary} onRetry={() => setIsExportDialogOpen(true)} />
        )}
        {summary && <MissingReceiptsTask count={summary.totals.missing_receipt.count} />}
        {settings?.isConfigured && month === currentMonth && (
          <PreviousMonthTask month={month} onOpen={setMonth} />
        )}
      </NoticeList>
      {latestExport && (
        <ExportCard key={latestExport.id} accountingExport={latestExport} showsFailedCount={false} />
      )}
      <MonthItems month={month} status={status} onClearStatus={() => setStatus(undefined)} />
      {isExportDialogOpen && summary && settings && (
        <ExportDialog
          summary={summary}
          exportTarget={settings.exportTarget}
          onClose={() => setIsExportDialogOpen(false)}
        />
      )}
    </Page>
  );
}
