import type { AccountingStatus } from '@corporate-card/core/schemas/accounting';
import { useQuery } from '@tanstack/react-query';
import { CalendarCheck, ListFilter } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Skeleton, SkeletonRows } from '../../ui/Skeleton';
import { accountingSettingsQuery } from '../accounting-setup/queries';
import { useRefetchAfterExport } from '../exports/queries';
import { BookingDialog } from './BookingDialog';
import { ItemTable } from './ItemTable';
import { useAccountingMonth, useAccountingTransactions } from './queries';

interface MonthItemsProps {
  month: string;
  status: AccountingStatus | undefined;
  onClearStatus: () => void;
}

export function MonthItems({ month, status, onClearStatus }: MonthItemsProps) {
  const { t } = useTranslation('monthEnd');
  const { formatDate } = useFormatters();
  const [openTransactionId, setOpenTransactionId] = useState<string | null>(null);
  const query = useAccountingTransactions(month, status);
  const { data: settings } = useQuery(accountingSettingsQuery);
  const { data: summary } = useAccountingMonth(month);
  const credits = summary?.cashbackCredits.filter((credit) => !status || credit.status === status) ?? [];
  const openItem = query.data?.find(({ transaction }) => transaction.id === openTransactionId);
  // The dialog closes when its item leaves the filtered list, and must not reopen when the item returns.
  if (openTransactionId !== null && !openItem) setOpenTransactionId(null);
  useRefetchAfterExport(query.data?.some((item) => item.status === 'exporting') ?? false);

  const skeleton = (
    <Skeleton>
      <SkeletonRows rowCount={5} leading="icon" hasHeader />
    </Skeleton>
  );
  const table = (
    <ItemTable
      items={query.data ?? []}
      credits={credits}
      cashbackAccount={settings?.cashbackAccount}
      onOpen={setOpenTransactionId}
    />
  );
  const emptyState = status ? (
    <EmptyState
      icon={ListFilter}
      title={t(`emptyFilter.${status}`)}
      description={t('emptyFilter.description')}
      action={
        <Button variant="secondary" onClick={onClearStatus}>
          {t('emptyFilter.action')}
        </Button>
      }
    />
  ) : (
    <EmptyState
      icon={CalendarCheck}
      title={t('empty.title', { month: formatDate(month, 'month') })}
      description={t('empty.description')}
    />
  );

  return (
    <>
      <PagedList query={query} skeleton={skeleton} emptyState={credits.length > 0 ? table : emptyState}>
        {() => table}
      </PagedList>
      {openItem && settings && (
        <BookingDialog item={openItem} settings={settings} onClose={() => setOpenTransactionId(null)} />
      )}
    </>
  );
}
