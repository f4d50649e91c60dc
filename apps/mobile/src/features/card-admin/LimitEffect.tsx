import type { LimitDuration } from '@corporate-card/core/schemas/card-requests';
import type { Card } from '@corporate-card/core/schemas/cards';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Notice } from '../../ui/Notice';

interface LimitEffectProps {
  card: Card;
  /** null while the typed limit is not valid. */
  limitMinor: number | null;
  duration: LimitDuration;
}

/** Says what saving a new limit will do to the card. */
export function LimitEffect({ card, limitMinor, duration }: LimitEffectProps) {
  const { t } = useTranslation('cardAdmin');
  const { formatAmount, formatLimit, formatDate } = useFormatters();
  const { currency, spentThisPeriodMinor, monthlyLimitMinor, temporaryLimitMinor } = card;
  const date = formatDate(card.renewsOn, 'dayMonth');

  return (
    <>
      {limitMinor !== null && limitMinor <= spentThisPeriodMinor && (
        <Notice
          tone="warning"
          title={t('limit.belowSpend.title')}
          message={t('limit.belowSpend.message', {
            spent: formatAmount(spentThisPeriodMinor, currency),
            date,
          })}
        />
      )}
      {duration === 'this_month' && (
        <Notice message={t('limit.reverts', { date, limit: formatLimit(monthlyLimitMinor, currency) })} />
      )}
      {duration === 'permanent' && temporaryLimitMinor !== null && (
        <Notice message={t('limit.endsTemporary', { limit: formatLimit(temporaryLimitMinor, currency) })} />
      )}
    </>
  );
}
