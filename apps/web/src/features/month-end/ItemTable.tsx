import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { InlineList } from '../../ui/InlineList';
import { NarrowTableDetail, Table, TitleCell, type Column } from '../../ui/Table';
import { useFailureText } from '../exports/use-failure-text';
import styles from './ItemTable.module.css';
import { StatusBadge } from './StatusBadge';
import { useItemRows, type ItemRow, type ItemRowSources } from './use-item-rows';

export function ItemTable(props: ItemRowSources) {
  const { t } = useTranslation('monthEnd');
  const { formatAmount, formatDate } = useFormatters();
  const getFailureText = useFailureText();
  const rows = useItemRows(props);

  const columns: Column<ItemRow>[] = [
    {
      title: t('columns.transaction'),
      renderCell: (row) => (
        <TitleCell
          leading={row.icon}
          title={row.title}
          onClick={row.onClick}
          subtitle={
            <>
              <InlineList>
                {row.labels.map((label) => (
                  <span key={label}>{label}</span>
                ))}
                <NarrowTableDetail columnMinTableWidth="medium">
                  {formatDate(row.postedOn, 'dayMonthShort')}
                </NarrowTableDetail>
                <NarrowTableDetail columnMinTableWidth="wide">
                  {row.account && t('accountLabel', { account: row.account })}
                </NarrowTableDetail>
              </InlineList>
              {row.failure && <span className={styles.failure}>{getFailureText(row.failure)}</span>}
            </>
          }
        />
      ),
    },
    {
      title: t('columns.date'),
      minTableWidth: 'medium',
      renderCell: (row) => formatDate(row.postedOn, 'dayMonthShort'),
    },
    {
      title: t('booking.account'),
      minTableWidth: 'wide',
      renderCell: (row) => (
        <>
          {row.account}
          <small className={styles.codingSummary}>{row.codingSummary}</small>
        </>
      ),
    },
    {
      title: t('columns.status'),
      minTableWidth: 'medium',
      renderCell: (row) => <StatusBadge status={row.status} />,
    },
    {
      title: t('columns.amount'),
      isAlignedRight: true,
      renderCell: ({ amountMinor, status }) => (
        <>
          <strong className={amountMinor < 0 ? styles.credit : undefined}>{formatAmount(amountMinor)}</strong>
          <NarrowTableDetail columnMinTableWidth="medium">
            <StatusBadge status={status} />
          </NarrowTableDetail>
        </>
      ),
    },
  ];
  return <Table label={t('tableLabel')} columns={columns} rows={rows} getRowKey={({ id }) => id} />;
}
