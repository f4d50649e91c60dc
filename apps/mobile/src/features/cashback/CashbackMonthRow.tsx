import type { CashbackMonth } from '@corporate-card/core/schemas/cashback';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Amount } from '../../ui/Amount';
import { Row } from '../../ui/Row';
import { useIsLargeText, useIsNarrowScreen } from '../../ui/theme';

interface CashbackMonthRowProps {
  entry: CashbackMonth;
  currentMonth: string;
  currency: string;
}

function getStatusKey({ month, status, amountMinor }: CashbackMonth, currentMonth: string) {
  if (status === 'credited') return amountMinor < 0 ? 'debited' : 'credited';
  return month === currentMonth ? 'accruing' : 'scheduled';
}

export function CashbackMonthRow({ entry, currentMonth, currency }: CashbackMonthRowProps) {
  const { t } = useTranslation('cashback');
  const { formatDate, formatAmount } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const dateStyle = isNarrowScreen || isLargeText ? 'dayMonthShort' : 'dayMonth';
  const { amountMinor } = entry;
  const title = formatDate(entry.month, 'monthYear');
  const statusKey = getStatusKey(entry, currentMonth);
  const subtitle = t(`statuses.${statusKey}`, { date: formatDate(entry.creditDate, dateStyle) });
  const spokenSubtitle = t(`statuses.${statusKey}`, { date: formatDate(entry.creditDate, 'dayMonth') });

  return (
    <Row
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`${title}, ${formatAmount(amountMinor, currency)}, ${spokenSubtitle}`}
      trailing={
        <Amount
          amountMinor={amountMinor}
          currency={currency}
          showPlusSign
          color={amountMinor > 0 ? 'positive' : 'text'}
        />
      }
    />
  );
}
