import type { Statement } from '@corporate-card/core/schemas/statements';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { DetailList } from '../../ui/DetailList';
import styles from './StatementSummary.module.css';

export function StatementSummary({ statement }: { statement: Statement }) {
  const { t } = useTranslation('statements');
  const { formatAmount, formatDate } = useFormatters();
  const { month, isFinal, amountDueMinor, dueOn } = statement;
  return (
    <section className={styles.summary}>
      <div className={styles.balance}>
        <h2>{t(isFinal ? 'finalTitle' : 'provisionalTitle', { month: formatDate(month, 'monthYear') })}</h2>
        <p className={styles.amount}>{formatAmount(amountDueMinor)}</p>
        <p>{amountDueMinor > 0 ? t('dueOn', { date: formatDate(dueOn, 'date') }) : t('nothingDue')}</p>
      </div>
      <div className={styles.breakdown}>
        <DetailList
          details={[
            [t('openingBalance'), formatAmount(statement.openingBalanceMinor)],
            [t('purchases'), formatAmount(statement.purchasesMinor)],
            [t('refunds'), formatAmount(-statement.refundsMinor)],
            [t('cashback'), formatAmount(-statement.cashbackMinor)],
            [t('repayments'), formatAmount(-statement.repaymentsMinor)],
          ]}
        />
      </div>
    </section>
  );
}
