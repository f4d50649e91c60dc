import { getCountryName } from '@corporate-card/core/countries';
import type { Locale } from '@corporate-card/core/locales';
import type { CardRequest } from '@corporate-card/core/schemas/card-requests';
import type { Address } from '@corporate-card/core/schemas/primitives';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { DetailRow } from '../../ui/DetailRow';

function formatAddress({ line1, line2, postalCode, city, country }: Address, locale: Locale): string {
  return [line1, line2, `${postalCode} ${city}`, getCountryName(country, locale)].filter(Boolean).join(', ');
}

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
      {shippingAddress && <DetailRow label={t('address')} value={formatAddress(shippingAddress, locale)} />}
    </>
  );
}
