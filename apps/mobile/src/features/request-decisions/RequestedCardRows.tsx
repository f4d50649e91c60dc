import { formatAddressLines } from '@corporate-card/core/format-address';
import type { CardRequest } from '@corporate-card/core/schemas/card-requests';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { DetailRow } from '../../ui/DetailRow';
import { useIsLargeText } from '../../ui/theme';
import { useSeparator } from '../../ui/use-separator';

export function RequestedCardRows({
  request: { kind, cardType, cardLabel, cardLast4, shippingAddress },
}: {
  request: CardRequest;
}) {
  const { t } = useTranslation(['requestDecisions', 'ui']);
  const locale = useLocale();
  const separator = useSeparator();
  const addressSeparator = useIsLargeText() ? '\n' : ', ';
  const cardName = [t(`ui:cardTypes.${cardType}`), cardLabel].filter(Boolean).join(separator);
  // The last four digits of a new physical card activate it, so they stay hidden.
  const isNumberVisible = kind === 'higher_limit' && cardLast4 !== null;
  return (
    <>
      <DetailRow
        label={t('card')}
        value={isNumberVisible ? `${cardName} ••••\u00A0${cardLast4}` : cardName}
      />
      {shippingAddress && (
        <DetailRow
          label={t('address')}
          value={formatAddressLines(shippingAddress, locale).join(addressSeparator)}
        />
      )}
    </>
  );
}
