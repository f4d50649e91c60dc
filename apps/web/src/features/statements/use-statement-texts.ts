import type { Statement } from '@corporate-card/core/schemas/statements';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';

interface StatementTexts {
  title: string;
  dueText: string;
  /** The terms whose sum is the amount due. */
  breakdown: [label: string, amount: string][];
}

export function useStatementTexts(statement: Statement): StatementTexts {
  const { t } = useTranslation('statements');
  const { formatAmount, formatDate } = useFormatters();
  const { month, isFinal, amountDueMinor, dueOn } = statement;
  // The no-break space prevents a line break between the month and the year.
  const monthText = formatDate(month, 'monthYear').replace(' ', '\u00a0');
  return {
    title: t(isFinal ? 'finalTitle' : 'provisionalTitle', { month: monthText }),
    dueText: amountDueMinor > 0 ? t('dueOn', { date: formatDate(dueOn, 'date') }) : t('nothingDue'),
    breakdown: [
      [t('openingBalance'), formatAmount(statement.openingBalanceMinor)],
      [t('purchases'), formatAmount(statement.purchasesMinor)],
      [t('refunds'), formatAmount(-statement.refundsMinor)],
      [t('cashback'), formatAmount(-statement.cashbackMinor)],
      [t('repayments'), formatAmount(-statement.repaymentsMinor)],
    ],
  };
}
