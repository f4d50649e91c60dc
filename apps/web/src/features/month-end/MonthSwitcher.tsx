import { addMonths } from '@corporate-card/core/periods';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/Button';
import styles from './MonthSwitcher.module.css';

interface MonthSwitcherProps {
  month: string;
  lastMonth: string;
  onChange: (month: string) => void;
}

export function MonthSwitcher({ month, lastMonth, onChange }: MonthSwitcherProps) {
  const { t } = useTranslation('monthEnd');
  const { formatDate } = useFormatters();
  return (
    <div className={styles.switcher}>
      <Button
        variant="plain"
        icon={ChevronLeft}
        aria-label={t('previousMonth')}
        onClick={() => onChange(addMonths(month, -1))}
      />
      <strong aria-live="polite">{formatDate(month, 'monthYear')}</strong>
      <Button
        variant="plain"
        icon={ChevronRight}
        aria-label={t('nextMonth')}
        isDisabled={month >= lastMonth}
        onClick={() => onChange(addMonths(month, 1))}
      />
    </div>
  );
}
