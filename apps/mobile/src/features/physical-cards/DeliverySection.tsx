import { formatLocality } from '@corporate-card/core/format-address';
import type { Card } from '@corporate-card/core/schemas/cards';
import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { useSession } from '../../session/SessionContext';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { useIsLargeText } from '../../ui/theme';
import { useCardActionBlock } from '../cards/use-card-action';
import { ShipmentSteps } from './ShipmentSteps';

function hasShipped({ shipment }: Card): boolean {
  return shipment?.status === 'shipped' || shipment?.status === 'delivered';
}

function useShipmentSteps(card: Card) {
  const { t } = useTranslation('physicalCards');
  const { formatDate } = useFormatters();
  const isLargeText = useIsLargeText();
  const { shipment, shippingAddress: address } = card;
  const isDelivered = shipment?.status === 'delivered';
  // With large text, each part of the tracking line and of the address takes its own line.
  const tracking = [shipment?.carrier, shipment?.trackingNumber]
    .filter(Boolean)
    .join(isLargeText ? '\n' : ' ');
  const deliveryTitle = shipment?.estimatedDeliveryAt
    ? t('delivery.expected', { date: formatDate(shipment.estimatedDeliveryAt, 'dayMonth') })
    : t('delivery.delivery');

  return [
    { title: t('delivery.ordered'), detail: formatDate(card.createdAt, 'dayMonth'), isDone: true },
    hasShipped(card)
      ? { title: t('delivery.shipped'), detail: tracking || t('delivery.byPost'), isDone: true }
      : { title: t('delivery.printing'), detail: t('delivery.trackingFollows'), isDone: false },
    {
      title: isDelivered ? t('delivery.delivered') : deliveryTitle,
      detail: address ? [address.line1, formatLocality(address)].join(isLargeText ? ',\n' : ', ') : '',
      isDone: isDelivered,
    },
  ];
}

/** Where a requested physical card is, and its activation. */
export function DeliverySection({ card }: { card: Card }) {
  const { t } = useTranslation('physicalCards');
  const navigation = useNavigation();
  const { userId, services } = useSession();
  const disabledReason = useCardActionBlock();
  const steps = useShipmentSteps(card);
  const trackingUrl = card.shipment?.trackingUrl;
  const hasFailed = card.shipment?.status === 'failed';

  return (
    <>
      {hasFailed ? (
        <>
          <Notice tone="warning" title={t('delivery.failedTitle')} message={t('delivery.failedMessage')} />
          <Button
            label={t('delivery.reportLost')}
            disabledReason={disabledReason}
            onPress={() => navigation.navigate('ReportCard', { cardId: card.id })}
          />
        </>
      ) : (
        <Panel style={styles.panel}>
          <ShipmentSteps steps={steps} />
          {trackingUrl ? (
            <Button
              label={t('delivery.track')}
              icon={ExternalLink}
              variant="secondary"
              size="small"
              onPress={() => services.links.openUrl(trackingUrl)}
            />
          ) : null}
        </Panel>
      )}
      {card.holderId === userId && (
        <Button
          label={t('activation.title')}
          variant={hasShipped(card) ? 'primary' : 'secondary'}
          disabledReason={disabledReason}
          onPress={() => navigation.navigate('ActivateCard', { cardId: card.id })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ panel: { gap: 16 } });
