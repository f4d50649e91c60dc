import type { Locale } from '@corporate-card/core/locales';
import type { CardAuditAction } from '@corporate-card/core/schemas/audit-events';
import type { Database } from '../../database/connection.ts';
import type { CardRow } from '../cards/card-queries.ts';
import { notifyUser, type NotificationText } from './notify-user.ts';

type NotifiedCardEvent =
  | 'issued'
  | 'issuedLocked'
  | 'ordered'
  | 'shipped'
  | 'delivered'
  | 'failed'
  | 'locked'
  | 'unlocked'
  | 'terminated';

const TEXTS: Record<Locale, Record<NotifiedCardEvent, NotificationText>> = {
  en: {
    issued: { title: 'You have a new card', body: 'Your virtual card is ready to use.' },
    issuedLocked: { title: 'You have a new card', body: 'It’s locked until an admin unlocks it.' },
    ordered: { title: 'You have a new card', body: 'Your physical card is ordered and will arrive by post.' },
    shipped: { title: 'Your card is on its way', body: 'Activate it in the app when it arrives.' },
    delivered: { title: 'Your card has arrived', body: 'Activate it with its last four digits.' },
    failed: { title: 'Your card couldn’t be delivered', body: 'Ask your admin for a new one.' },
    locked: { title: 'Your card was locked', body: 'Payments are declined until it’s unlocked.' },
    unlocked: { title: 'Your card was unlocked', body: 'You can pay with it again.' },
    terminated: { title: 'Your card was terminated', body: 'You can no longer pay with it.' },
  },
  de: {
    issued: { title: 'Du hast eine neue Karte', body: 'Deine virtuelle Karte ist sofort einsatzbereit.' },
    issuedLocked: {
      title: 'Du hast eine neue Karte',
      body: 'Sie ist gesperrt, bis ein Admin sie entsperrt.',
    },
    ordered: {
      title: 'Du hast eine neue Karte',
      body: 'Deine physische Karte ist bestellt und kommt per Post.',
    },
    shipped: { title: 'Deine Karte ist unterwegs', body: 'Aktiviere sie in der App, sobald sie ankommt.' },
    delivered: { title: 'Deine Karte ist angekommen', body: 'Aktiviere sie mit den letzten vier Ziffern.' },
    failed: {
      title: 'Deine Karte konnte nicht zugestellt werden',
      body: 'Frag deinen Admin nach einer neuen.',
    },
    locked: {
      title: 'Deine Karte wurde gesperrt',
      body: 'Zahlungen werden abgelehnt, bis sie entsperrt ist.',
    },
    unlocked: { title: 'Deine Karte wurde entsperrt', body: 'Du kannst wieder damit bezahlen.' },
    terminated: { title: 'Deine Karte wurde gekündigt', body: 'Du kannst nicht mehr damit bezahlen.' },
  },
};

const EVENTS_BY_ACTION: Partial<Record<CardAuditAction, NotifiedCardEvent>> = {
  'card.locked': 'locked',
  'card.unlocked': 'unlocked',
  'card.terminated': 'terminated',
};

type IssuedCard = Pick<CardRow, 'id' | 'holderId' | 'type'> & { isAdminLock?: boolean };

interface CardTransition {
  action: CardAuditAction;
  /** null for the issuer. */
  actorId: string | null;
  oldCard: CardRow;
  newCard: CardRow;
}

async function notifyHolder(
  transaction: Database,
  card: Pick<CardRow, 'id' | 'holderId'>,
  event: NotifiedCardEvent,
): Promise<void> {
  await notifyUser(transaction, {
    userId: card.holderId,
    kind: 'cards',
    target: { type: 'card', cardId: card.id },
    getText: (locale) => TEXTS[locale][event],
  });
}

function detectEvent({ action, oldCard, newCard }: CardTransition): NotifiedCardEvent | undefined {
  if (newCard.status !== oldCard.status) return EVENTS_BY_ACTION[action];
  const shipmentStatus = newCard.shipment?.status;
  if (newCard.status !== 'requested' || shipmentStatus === 'pending') return undefined;
  return shipmentStatus === oldCard.shipment?.status ? undefined : shipmentStatus;
}

/** Announces a change of the status or the shipment, unless the holder made it. */
export async function notifyCardChange(transaction: Database, transition: CardTransition): Promise<void> {
  const { actorId, newCard } = transition;
  const event = detectEvent(transition);
  if (event && actorId !== newCard.holderId) await notifyHolder(transaction, newCard, event);
}

function getIssueEvent({ type, isAdminLock }: IssuedCard): NotifiedCardEvent {
  if (type === 'physical') return 'ordered';
  // A replacement inherits an admin-only lock.
  return isAdminLock ? 'issuedLocked' : 'issued';
}

export async function notifyCardIssued(
  transaction: Database,
  actorId: string,
  card: IssuedCard,
): Promise<void> {
  if (actorId === card.holderId) return;
  await notifyHolder(transaction, card, getIssueEvent(card));
}
