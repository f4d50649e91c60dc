import type { Statement } from '@corporate-card/core/schemas/statements';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { DetailList } from '../../ui/DetailList';
import { SkeletonText } from '../../ui/Skeleton';
import styles from './StatementSummary.module.css';
import { useStatementTexts } from './use-statement-texts';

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
  const { formatAmount } = useFormatters();
  const { title, dueText, breakdown } = useStatementTexts(statement);
  return (
    <section className={styles.summary}>
      <div className={styles.balance}>
        <h2>{title}</h2>
        <p className={styles.amount}>{formatAmount(statement.amountDueMinor)}</p>
        <p>{dueText}</p>
      </div>
      <div className={styles.breakdown}>
        <DetailList details={breakdown} />
      </div>
    </section>
  );
}
