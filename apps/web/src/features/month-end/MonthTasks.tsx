import { remindAllEmployees } from '@corporate-card/core/client/reminders';
import { addMonths } from '@corporate-card/core/periods';
import type { AccountingMonth } from '@corporate-card/core/schemas/accounting';
import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { useMutation } from '@tanstack/react-query';
import { BellRing, RotateCw } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useErrorCause } from '../../i18n/use-error-text';
import { useFormatters } from '../../i18n/use-formatters';
import { api } from '../../session/session';
import { Button, LinkButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { countItems, countOpenItems } from './month-totals';
import { useAccountingMonth } from './queries';

export function SetupTask() {
  const { t } = useTranslation('monthEnd');
  const action = (
    <LinkButton to={WEB_PATHS.accountingSetup} size="small">
      {t('tasks.setUp')}
    </LinkButton>
  );
  return <Notice action={action}>{t('tasks.notConfigured')}</Notice>;
}

export function PreviousMonthTask({ month, onOpen }: { month: string; onOpen: (month: string) => void }) {
  const { t } = useTranslation('monthEnd');
  const { formatDate } = useFormatters();
  const previousMonth = addMonths(month, -1);
  const { data: summary } = useAccountingMonth(previousMonth);
  const count = summary ? countOpenItems(summary) : 0;
  if (count === 0) return null;

  const monthName = formatDate(previousMonth, 'month');
  const action = (
    <Button variant="secondary" size="small" onClick={() => onOpen(previousMonth)}>
      {t('tasks.openMonth', { month: monthName })}
    </Button>
  );
  return <Notice action={action}>{t('tasks.previousMonth', { count, month: monthName })}</Notice>;
}

export function FailedItemsTask({ summary, onRetry }: { summary: AccountingMonth; onRetry: () => void }) {
  const { t } = useTranslation(['monthEnd', 'exports']);
  const count = countItems(summary, 'failed');
  if (count === 0) return null;

  const action = (
    <Button variant="secondary" size="small" icon={RotateCw} onClick={onRetry}>
      {t('tasks.exportAgain')}
    </Button>
  );
  return (
    <Notice tone="danger" action={action}>
      {t('exports:failedCount', { count })}
    </Notice>
  );
}

export function MissingReceiptsTask({ count }: { count: number }) {
  const { t } = useTranslation('monthEnd');
  const getErrorCause = useErrorCause();
  const reminder = useMutation({ mutationFn: () => remindAllEmployees(api) });
  if (count === 0) return null;

  if (reminder.isSuccess) {
    const { remindedCount, skippedCount } = reminder.data;
    if (remindedCount + skippedCount === 0) return <Notice>{t('tasks.nobodyToRemind')}</Notice>;
    return (
      <Notice tone={remindedCount > 0 ? 'positive' : 'neutral'}>
        {t('tasks.reminded', { count: remindedCount })}{' '}
        {skippedCount > 0 && t('tasks.skipped', { count: skippedCount })}
      </Notice>
    );
  }
  const action = (
    <Button
      variant="secondary"
      size="small"
      icon={BellRing}
      isLoading={reminder.isPending}
      onClick={() => reminder.mutate()}
    >
      {t('tasks.remindAll')}
    </Button>
  );
  if (reminder.isError) {
    return (
      <Notice tone="danger" action={action}>
        {t('tasks.reminded', { count: 0 })} {getErrorCause(reminder.error)}
      </Notice>
    );
  }
  return (
    <Notice tone="warning" action={action}>
      {t('tasks.missingReceipts', { count })}
    </Notice>
  );
}
