import { useQuery } from '@tanstack/react-query';
import { FolderDown } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { ErrorState } from '../../ui/ErrorState';
import { NoticeList } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { accountingSettingsQuery } from '../accounting-setup/queries';
import { ExportCard } from '../exports/ExportCard';
import { isInProgress, useExports, useRefetchAfterExport } from '../exports/queries';
import { ExportDialog } from './ExportDialog';
import { countItems, countOpenItems } from './month-totals';
import { MonthItems } from './MonthItems';
import { MonthSwitcher } from './MonthSwitcher';
import { FailedItemsTask, MissingReceiptsTask, PreviousMonthTask, SetupTask } from './MonthTasks';
import { useAccountingMonth } from './queries';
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
  useRefetchAfterExport(summary !== undefined && countItems(summary, 'exporting') > 0);

  function getExportDisabledReason(): string | undefined {
    if (settings?.isConfigured === false) return t('export.disabled.notConfigured');
    if (isExporting) return t('export.disabled.running', { count: latestExport.itemCount });
    if (summary && countOpenItems(summary) === 0) return t('export.disabled.nothingOpen');
    return undefined;
  }

  const exportDisabledReason = getExportDisabledReason();
  const actions = (
    <>
      <MonthSwitcher month={month} lastMonth={currentMonth} onChange={setMonth} />
      <Button
        icon={FolderDown}
        isDisabled={!settings || !summary || exportDisabledReason !== undefined}
        title={exportDisabledReason}
        onClick={() => setIsExportDialogOpen(true)}
      >
        {t('export.open')}
      </Button>
    </>
  );
  const header = {
    title: t('general:navigation.monthEnd'),
    description: exportDisabledReason ?? t('description'),
    actions,
  };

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
        {summary && <MissingReceiptsTask key={month} count={summary.totals.missing_receipt.count} />}
        {settings?.isConfigured && month === currentMonth && (
          <PreviousMonthTask month={month} onOpen={setMonth} />
        )}
      </NoticeList>
      {latestExport && (
        <ExportCard key={latestExport.id} accountingExport={latestExport} showsFailedItems={false} />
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
