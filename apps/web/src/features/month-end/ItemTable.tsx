import type { AccountingMonth, AccountingTransaction } from '@corporate-card/core/schemas/accounting';
import { Coins } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useLocale } from '../../i18n/use-locale';
import { CategoryIcon } from '../../ui/CategoryIcon';
import { IconTile } from '../../ui/IconTile';
import { NarrowTableDetail, Table, TitleCell, type Column } from '../../ui/Table';
import { useFailureText } from '../exports/use-failure-text';
import styles from './ItemTable.module.css';
import { StatusBadge } from './StatusBadge';
import { formatRateInput } from './vat-lines';

/** What the table shows of a transaction or of a cashback credit. */
interface Row extends Pick<AccountingTransaction, 'status' | 'failure' | 'postedOn'> {
  id: string;
  icon: ReactNode;
  title: string;
  subtitle: string;
  account?: string;
  codingSummary?: string;
  amountMinor: number;
  onClick?: () => void;
}

interface ItemTableProps {
  items: AccountingTransaction[];
  credits: AccountingMonth['cashbackCredits'];
  cashbackAccount: string | undefined;
  onOpen: (transactionId: string) => void;
}

function useRows({ items, credits, cashbackAccount, onOpen }: ItemTableProps): Row[] {
  const { t } = useTranslation('monthEnd');
  const locale = useLocale();

  function summarizeCoding({ vatLines, costCentre }: AccountingTransaction): string {
    const rates = vatLines.map((line) => t('rate', { rate: formatRateInput(line.rateBasisPoints, locale) }));
    return [rates.join(' + '), costCentre].filter(Boolean).join(' · ');
  }
  function describeTransaction({ transaction, hasBusinessMealRecord }: AccountingTransaction): string {
    const labels = [transaction.holderName];
    if (transaction.kind === 'refund') labels.push(t('refund'));
    if (transaction.hasLostReceiptDeclaration) labels.push(t('declaration'));
    if (hasBusinessMealRecord) labels.push(t('businessMeal'));
    return labels.join(' · ');
  }

  const creditRows = credits.map((credit) => ({
    ...credit,
    icon: <IconTile icon={Coins} />,
    title: t('cashback.title'),
    subtitle: t('cashback.subtitle'),
    account: cashbackAccount,
    amountMinor: -credit.amountMinor,
  }));
  const transactionRows = items.map((item) => ({
    ...item,
    id: item.transaction.id,
    icon: <CategoryIcon category={item.transaction.merchantCategory} />,
    title: item.transaction.merchantName,
    subtitle: describeTransaction(item),
    codingSummary: summarizeCoding(item),
    amountMinor: item.transaction.amountMinor,
    onClick: () => onOpen(item.transaction.id),
  }));
  return [...transactionRows, ...creditRows].toSorted((first, second) =>
    second.postedOn.localeCompare(first.postedOn),
  );
}

export function ItemTable(props: ItemTableProps) {
  const { t } = useTranslation('monthEnd');
  const { formatAmount, formatDate } = useFormatters();
  const getFailureText = useFailureText();
  const rows = useRows(props);

  const columns: Column<Row>[] = [
    {
      title: t('columns.transaction'),
      renderCell: (row) => (
        <TitleCell
          leading={row.icon}
          title={row.title}
          onClick={row.onClick}
          subtitle={
            <>
              {row.subtitle}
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
          <NarrowTableDetail>
            <StatusBadge status={status} />
          </NarrowTableDetail>
        </>
      ),
    },
  ];
  return <Table label={t('tableLabel')} columns={columns} rows={rows} getRowKey={({ id }) => id} />;
}
