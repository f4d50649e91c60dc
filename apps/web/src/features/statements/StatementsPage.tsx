import { listStatements } from '@corporate-card/core/client/statements';
import type { Statement } from '@corporate-card/core/schemas/statements';
import { FileText } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../app/use-paged-query';
import { useFormatters } from '../../i18n/use-formatters';
import { api } from '../../session/session';
import { EmptyState } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';
import { PagedList } from '../../ui/QueryContent';
import { ActionsCell, NarrowTableDetail, Table, TitleCell, type Column } from '../../ui/Table';
import { StatementDownloads } from './StatementDownloads';
import { StatementSummary } from './StatementSummary';

function StatementTable({ statements }: { statements: Statement[] }) {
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
              <NarrowTableDetail>
                <strong>{formatAmount(amountDueMinor)}</strong>
              </NarrowTableDetail>
            </>
          }
        />
      ),
    },
    {
      title: t('purchasesLessRefunds'),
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

export function StatementsPage() {
  const { t } = useTranslation(['statements', 'general']);
  const query = usePagedQuery(['statements'], (cursor) => listStatements(api, { cursor }));
  const latestStatement = query.data?.find(({ isFinal }) => isFinal) ?? query.data?.[0];
  return (
    <Page title={t('general:navigation.statements')} description={t('description')}>
      {latestStatement && <StatementSummary statement={latestStatement} />}
      <PagedList
        query={query}
        emptyState={
          <EmptyState icon={FileText} title={t('empty.title')} description={t('empty.description')} />
        }
      >
        {(statements) => <StatementTable statements={statements} />}
      </PagedList>
    </Page>
  );
}
