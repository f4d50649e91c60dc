import type { Statement } from '@corporate-card/core/schemas/statements';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { ActionsCell, NarrowTableDetail, Table, TitleCell, type Column } from '../../ui/Table';
import { StatementDownloads } from './StatementDownloads';

export function StatementTable({ statements }: { statements: Statement[] }) {
  const { t } = useTranslation(['statements', 'general']);
  const { formatAmount, formatDate } = useFormatters();
  const columns: Column<Statement>[] = [
    {
      title: t('month'),
      renderCell: ({ month, isFinal, dueOn, amountDueMinor }) => (
        <TitleCell
          title={formatDate(month, 'monthYear')}
          subtitle={
            <>
              {isFinal ? t('dueOn', { date: formatDate(dueOn, 'dateShort') }) : t('provisional')}
              <NarrowTableDetail columnMinTableWidth="medium">
                <strong>{formatAmount(amountDueMinor)}</strong>
              </NarrowTableDetail>
            </>
          }
        />
      ),
    },
    {
      title: t('openingBalance'),
      isAlignedRight: true,
      minTableWidth: 'extra-wide',
      renderCell: (row) => formatAmount(row.openingBalanceMinor),
    },
    {
      title: t('spend'),
      isAlignedRight: true,
      minTableWidth: 'medium',
      renderCell: (row) => formatAmount(row.purchasesMinor - row.refundsMinor),
    },
    {
      title: t('cashback'),
      isAlignedRight: true,
      minTableWidth: 'wide',
      renderCell: (row) => formatAmount(-row.cashbackMinor),
    },
    {
      title: t('repayments'),
      isAlignedRight: true,
      minTableWidth: 'wide',
      renderCell: (row) => formatAmount(-row.repaymentsMinor),
    },
    {
      title: t('amountDue'),
      isAlignedRight: true,
      minTableWidth: 'medium',
      renderCell: (row) => <strong>{formatAmount(row.amountDueMinor)}</strong>,
    },
    {
      title: t('downloads'),
      isTitleHidden: true,
      renderCell: ({ month }) => (
        <ActionsCell>
          <StatementDownloads month={month} />
        </ActionsCell>
      ),
    },
  ];
  return (
    <Table
      label={t('general:navigation.statements')}
      columns={columns}
      rows={statements}
      getRowKey={({ month }) => month}
    />
  );
}
