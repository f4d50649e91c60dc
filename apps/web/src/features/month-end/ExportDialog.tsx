import type { ExportTarget } from '@corporate-card/core/ledger-accounts';
import type { AccountingMonth } from '@corporate-card/core/schemas/accounting';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/Button';
import { Dialog, DialogActions } from '../../ui/Dialog';
import { ErrorNotice, Notice } from '../../ui/Notice';
import styles from './ExportDialog.module.css';
import { countItems } from './month-totals';
import { useCreateExport } from './queries';

interface ExportDialogProps {
  summary: AccountingMonth;
  exportTarget: ExportTarget;
  onClose: () => void;
}

export function ExportDialog({ summary, exportTarget, onClose }: ExportDialogProps) {
  const { t } = useTranslation(['monthEnd', 'exports', 'general']);
  const { formatDate } = useFormatters();
  const [includeIncomplete, setIncludeIncomplete] = useState(false);
  const creation = useCreateExport();
  const { month } = summary;
  const missingCount = countItems(summary, 'missing_receipt');
  const count = countItems(summary, 'ready', 'failed') + (includeIncomplete ? missingCount : 0);

  return (
    <Dialog
      title={t('exports:monthTitle', {
        target: t(`exports:targets.${exportTarget}`),
        month: formatDate(month, 'monthYear'),
      })}
      description={t('export.description')}
      onClose={onClose}
    >
      {missingCount > 0 && (
        <label className={styles.checkbox}>
          <input
            type="checkbox"
            checked={includeIncomplete}
            onChange={(event) => setIncludeIncomplete(event.target.checked)}
          />
          {t('export.includeIncomplete', { count: missingCount })}
        </label>
      )}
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
