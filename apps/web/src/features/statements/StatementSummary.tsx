import type { Statement } from '@corporate-card/core/schemas/statements';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { DetailList } from '../../ui/DetailList';
import { SkeletonText } from '../../ui/Skeleton';
import styles from './StatementSummary.module.css';

const BREAKDOWN_LABELS = ['openingBalance', 'purchases', 'refunds', 'cashback', 'repayments'] as const;

export function StatementSummarySkeleton() {
  const { t } = useTranslation('statements');
  return (
    <div className={styles.summary}>
      <div className={styles.balance}>
        <SkeletonText width="12em" />
        <p className={styles.amount}>
          <SkeletonText />
        </p>
        <SkeletonText width="9em" />
      </div>
      <div className={styles.breakdown}>
        <DetailList details={BREAKDOWN_LABELS.map((label) => [t(label), <SkeletonText key={label} />])} />
      </div>
    </div>
  );
}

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
