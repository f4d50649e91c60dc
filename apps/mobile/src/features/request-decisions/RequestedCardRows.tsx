import { formatAddressLines } from '@corporate-card/core/format-address';
import type { CardRequest } from '@corporate-card/core/schemas/card-requests';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { DetailRow } from '../../ui/DetailRow';

export function RequestedCardRows({
  request: { cardType, cardLabel, shippingAddress },
}: {
  request: CardRequest;
}) {
  const { t } = useTranslation(['requestDecisions', 'ui']);
  const locale = useLocale();
  return (
    <>
      <DetailRow
        label={t('card')}
        value={[t(`ui:cardTypes.${cardType}`), cardLabel].filter(Boolean).join(' · ')}
      />
      {shippingAddress && (
        <DetailRow label={t('address')} value={formatAddressLines(shippingAddress, locale).join(', ')} />
      )}
    </>
  );
}
