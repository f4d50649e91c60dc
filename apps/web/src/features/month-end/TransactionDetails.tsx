import { formatMoney } from '@corporate-card/core/money';
import type { AccountingTransaction } from '@corporate-card/core/schemas/accounting';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useLocale } from '../../i18n/use-locale';
import { DetailList } from '../../ui/DetailList';
import { formatRateInput } from './vat-lines';

/** An exported transaction has no form, so its booking is listed here too. */
export function TransactionDetails({ item }: { item: AccountingTransaction }) {
  const { t } = useTranslation(['monthEnd', 'categories']);
  const { formatAmount, formatDate } = useFormatters();
  const locale = useLocale();
  const { transaction } = item;
  const { originalAmountMinor, originalCurrency } = transaction;
  const isExported = transaction.exportedAt !== null;
  const isForeign = originalAmountMinor !== null && originalCurrency !== null;
  const vatTexts = item.vatLines.map((line) =>
    t('vat.line', {
      rate: formatRateInput(line.rateBasisPoints, locale),
      amount: formatAmount(line.grossMinor),
    }),
  );

  return (
    <DetailList
      details={[
        [
          t('details.card'),
          t('details.cardValue', { name: transaction.holderName, last4: transaction.cardLast4 }),
        ],
        [t('details.paidOn'), formatDate(transaction.occurredAt, 'date')],
        [
          t('details.originalAmount'),
          isForeign ? formatMoney(originalAmountMinor, originalCurrency, locale) : null,
        ],
        [t('details.category'), t(`categories:${transaction.merchantCategory}`)],
        [t('details.comment'), transaction.comment],
        [t('booking.account'), isExported ? item.account : null],
        [t('booking.costCentre'), isExported ? item.costCentre : null],
        [t('vat.title'), isExported && vatTexts.length > 0 ? vatTexts.join('\n') : null],
      ]}
    />
  );
}
