import type { InboxItem } from '@corporate-card/core/schemas/inbox';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';

/** What was read from a receipt, with a fallback for each missing field. */
export function useItemTexts({ fields, receipt }: InboxItem) {
  const { t } = useTranslation('inbox');
  const { formatAmount, formatDate } = useFormatters();
  const totalMinor = fields?.totalMinor ?? null;
  return {
    title: fields?.merchantName ?? t('receipt'),
    date: fields?.date
      ? formatDate(fields.date, 'date')
      : t('added', { date: formatDate(receipt.createdAt, 'dayMonthShort') }),
    total: fields && totalMinor !== null ? formatAmount(totalMinor, fields.currency) : null,
  };
}
