import { CARD_FACES, RADII, type CardFaceName } from '@corporate-card/core/design-tokens';
import type { Card } from '@corporate-card/core/schemas/cards';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardSurface } from './CardSurface';
import { Text } from './Text';
import { useIsNarrowScreen } from './theme';

// The face has a fixed aspect ratio, so its text cannot grow far. Screen readers get the whole label.
const MAX_FACE_FONT_SCALE = 1.2;
const MASK = '••••';

/** A stored card, or a draft without `last4`. */
type FaceCard = Pick<Card, 'type' | 'status' | 'nameOnCard' | 'label'> &
  Partial<Pick<Card, 'last4' | 'isAdminLock' | 'shipment'>>;

type DisplayStatus = Card['status'] | 'new' | 'shipped' | 'delivered' | 'undelivered' | 'adminLocked';

const STATUS_ICONS: Partial<Record<DisplayStatus, LucideIcon>> = {
  requested: Clock,
  shipped: Truck,
  delivered: MailCheck,
  undelivered: CircleAlert,
  locked: Lock,
  adminLocked: Lock,
  terminated: Ban,
};

export function getDisplayStatus({ status, last4, isAdminLock, shipment }: FaceCard): DisplayStatus {
  if (last4 === undefined) return 'new';
  if (status === 'locked' && isAdminLock) return 'adminLocked';
  if (status !== 'requested') return status;
  if (shipment?.status === 'shipped' || shipment?.status === 'delivered') return shipment.status;
  return shipment?.status === 'failed' ? 'undelivered' : status;
}

export function getFaceName(card: Pick<Card, 'type' | 'status'>): CardFaceName {
  return card.status === 'active' ? card.type : card.status;
}

/** Activation proves possession with the last four digits, so they stay hidden until then. */
export function getVisibleLast4(card: Pick<FaceCard, 'status' | 'last4'>): string | undefined {
  return card.status === 'requested' ? undefined : card.last4;
}

export function useCardFaceLabel(card: FaceCard): string {
  const { t } = useTranslation('ui');
  const last4 = getVisibleLast4(card);
  const status = t(`cardStatuses.${getDisplayStatus(card)}`);
  return [t(`cardTitles.${card.type}`), card.label, last4 && t('endingIn', { last4 }), status]
    .filter(Boolean)
    .join(', ');
}

export function CardFace({ card, companyName }: { card: FaceCard; companyName: string }) {
  const { t } = useTranslation('ui');
  const isLocked = card.status === 'locked';
  const face = CARD_FACES[getFaceName(card)];
  const displayStatus = getDisplayStatus(card);
  const StatusIcon = STATUS_ICONS[displayStatus];
  const statusText = t(`cardStatuses.${displayStatus}`);
  const last4 = getVisibleLast4(card);
  const caption = [t(`cardTypes.${card.type}`), card.label].filter(Boolean).join(' · ');
  const label = useCardFaceLabel(card);
  const isNarrowScreen = useIsNarrowScreen();
  const nameVariant = isNarrowScreen ? 'secondary' : 'body';
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FACE_FONT_SCALE };

  return (
    <View accessible role="img" aria-label={label}>
      <CardSurface face={isLocked ? card.type : getFaceName(card)} isLocked={isLocked}>
        <View style={styles.top}>
          <Text
            {...textProps}
            numberOfLines={2}
            variant={nameVariant}
            weight={600}
            style={[styles.companyName, { color: face.text }]}
          >
            {companyName}
          </Text>
          <View style={[styles.badge, { backgroundColor: face.overlay }]}>
            {StatusIcon && !isNarrowScreen && <StatusIcon size={12} color={face.text} />}
            <Text {...textProps} variant="label" weight={600} style={{ color: face.text }}>
              {statusText}
            </Text>
          </View>
        </View>
        <View style={styles.bottom}>
          <Text {...textProps} variant="label" weight={400} style={{ color: face.secondary }}>
            {caption}
          </Text>
          <View style={styles.nameAndNumber}>
            <Text
              {...textProps}
              variant={nameVariant}
              weight={500}
              style={[styles.name, { color: face.text }]}
            >
              {card.nameOnCard}
            </Text>
            <Text
              {...textProps}
              variant={isNarrowScreen ? 'body' : 'heading'}
              weight={500}
              isTabular
              style={[styles.number, { color: face.text }]}
            >
              {`${MASK} ${last4 ?? MASK}`}
            </Text>
          </View>
        </View>
      </CardSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  companyName: { flex: 1, paddingTop: 2 },
  // The number wraps below a name that needs the whole line.
  nameAndNumber: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  name: { flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingVertical: 4,
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
  },
  bottom: { gap: 2 },
  number: { letterSpacing: 1 },
});
