import type { Statement } from '@corporate-card/core/schemas/statements';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { ActionsCell, NarrowTableDetail, Table, TitleCell, type Column } from '../../ui/Table';
import { StatementDownloads } from './StatementDownloads';

/** The terms of the amount due appear together or not at all, so that a row adds up at every width. */
const BALANCE_TERMS = [
  { name: 'openingBalance', getAmountMinor: (row: Statement) => row.openingBalanceMinor },
  { name: 'spend', getAmountMinor: (row: Statement) => row.purchasesMinor - row.refundsMinor },
  { name: 'cashback', getAmountMinor: (row: Statement) => -row.cashbackMinor },
  { name: 'repayments', getAmountMinor: (row: Statement) => -row.repaymentsMinor },
] as const;

interface StatementTableProps {
  statements: Statement[];
  onOpen: (month: string) => void;
}

export function StatementTable({ statements, onOpen }: StatementTableProps) {
  const { t } = useTranslation(['statements', 'general']);
  const { formatAmount, formatDate } = useFormatters();

  function getStatusText({ isFinal, amountDueMinor, dueOn }: Statement): string {
    if (!isFinal) return t('provisional');
    return amountDueMinor > 0 ? t('dueOn', { date: formatDate(dueOn, 'dateShort') }) : t('nothingDue');
  }

  const columns: Column<Statement>[] = [
    {
      title: t('month'),
      renderCell: (row) => (
        <TitleCell
          title={formatDate(row.month, 'monthYear')}
          onClick={() => onOpen(row.month)}
          subtitle={
            <>
              {getStatusText(row)}
              <NarrowTableDetail columnMinTableWidth="medium">
                {t('amountDue')} <strong>{formatAmount(row.amountDueMinor)}</strong>
              </NarrowTableDetail>
            </>
          }
        />
      ),
    },
    ...BALANCE_TERMS.map(({ name, getAmountMinor }): Column<Statement> => ({
      title: t(name),
      isAlignedRight: true,
      minTableWidth: 'extra-wide',
      renderCell: (row) => formatAmount(getAmountMinor(row)),
    })),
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
