import type { ExportTarget } from '@corporate-card/core/ledger-accounts';
import type { AccountingMonth, AccountingStatus } from '@corporate-card/core/schemas/accounting';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/Button';
import { DetailList } from '../../ui/DetailList';
import { Dialog, DialogActions } from '../../ui/Dialog';
import { ErrorNotice, Notice } from '../../ui/Notice';
import styles from './ExportDialog.module.css';
import { countItems, sumAmounts } from './month-totals';
import { useCreateExport } from './queries';

interface ExportDialogProps {
  summary: AccountingMonth;
  exportTarget: ExportTarget;
  onClose: () => void;
}

export function ExportDialog({ summary, exportTarget, onClose }: ExportDialogProps) {
  const { t } = useTranslation(['monthEnd', 'exports', 'general']);
  const { formatAmount, formatDate } = useFormatters();
  const [isChecked, setIsChecked] = useState(false);
  const creation = useCreateExport();
  const { month } = summary;
  const missingCount = countItems(summary, 'missing_receipt');
  const includeIncomplete = isChecked && missingCount > 0;
  const statuses: AccountingStatus[] = includeIncomplete
    ? ['ready', 'failed', 'missing_receipt']
    : ['ready', 'failed'];
  const count = countItems(summary, ...statuses);

  return (
    <Dialog
      title={t('exports:monthTitle', {
        target: t(`exports:targets.${exportTarget}`),
        month: formatDate(month, 'monthYear'),
      })}
      description={t('export.description')}
      onClose={onClose}
    >
      <DetailList
        details={[
          [t('export.bookingCount'), count],
          [t('export.total'), formatAmount(sumAmounts(summary, ...statuses))],
        ]}
      />
      {missingCount > 0 && (
        <label className={styles.checkbox}>
          <input
            type="checkbox"
            checked={includeIncomplete}
            onChange={(event) => setIsChecked(event.target.checked)}
          />
          {t('export.includeIncomplete', { count: missingCount })}
        </label>
      )}
      {count === 0 && <Notice>{t('export.nothingReady')}</Notice>}
      {includeIncomplete && <Notice tone="warning">{t('export.incompleteWarning')}</Notice>}
      <ErrorNotice error={creation.error} />
      <DialogActions>
        <Button variant="secondary" onClick={onClose}>
          {t('general:cancel')}
        </Button>
        <Button
          isDisabled={count === 0}
          isLoading={creation.isPending}
          onClick={() => creation.mutate({ month, includeIncomplete }, { onSuccess: onClose })}
        >
          {t('export.submit', { count })}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
