import type { AccountingMonth, AccountingStatus } from '@corporate-card/core/schemas/accounting';
import { CircleAlert, CircleCheck, FolderCheck, ReceiptText } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { SkeletonText } from '../../ui/Skeleton';
import { countItems, sumAmounts } from './month-totals';
import { STATUS_TONES } from './StatusBadge';
import styles from './StatusFilter.module.css';

const FILTERS = [
  { status: 'ready', Icon: CircleCheck },
  { status: 'missing_receipt', Icon: ReceiptText },
  { status: 'failed', Icon: CircleAlert },
  { status: 'exported', Icon: FolderCheck },
] as const;

interface StatusFilterProps {
  summary: AccountingMonth | undefined;
  selectedStatus: AccountingStatus | undefined;
  onChange: (status: AccountingStatus | undefined) => void;
}

/** The month's totals by status. Each one toggles the list's filter. */
export function StatusFilter({ summary, selectedStatus, onChange }: StatusFilterProps) {
  const { t } = useTranslation('monthEnd');
  const { formatAmount } = useFormatters();
  return (
    <div role="group" aria-label={t('filterLabel')} className={styles.filter}>
      {FILTERS.map(({ status, Icon }) => {
        const count = summary && countItems(summary, status);
        const isSelected = status === selectedStatus;
        return (
          <button
            key={status}
            type="button"
            aria-pressed={isSelected}
            data-tone={count ? STATUS_TONES[status] : undefined}
            onClick={() => onChange(isSelected ? undefined : status)}
          >
            <span className={styles.label}>
              {t(`statuses.${status}`)}
              <Icon />
            </span>
            <strong>{count ?? <SkeletonText width="1.5em" />}</strong>
            <small>{summary ? formatAmount(sumAmounts(summary, status)) : <SkeletonText />}</small>
          </button>
        );
      })}
    </div>
  );
}
