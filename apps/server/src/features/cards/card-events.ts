import type { Shipment } from '@corporate-card/core/schemas/cards';
import type { ServerContext } from '../../context.ts';
import { createNotFoundError } from '../../errors.ts';
import type { CardEvent } from '../../integrations/issuer-events.ts';
import { enqueueMessage } from '../../jobs/outbox.ts';
import { selectCardRows } from './card-queries.ts';
import { changeCard, type CardChange } from './change-card.ts';
import { cardSyncTopic } from './topics.ts';

const SHIPMENT_STATUS_ORDER: Shipment['status'][] = ['pending', 'shipped', 'delivered', 'failed'];

function isOutdatedShipment(stored: Shipment, reported: Shipment): boolean {
  return SHIPMENT_STATUS_ORDER.indexOf(reported.status) < SHIPMENT_STATUS_ORDER.indexOf(stored.status);
}

/** A status event only ever restricts the card. */
function toCardChange(event: CardEvent): Omit<CardChange, 'actorId'> {
  if (event.type === 'wallet') {
    return { action: 'card.wallet_updated', getValues: () => ({ walletAdded: event.walletAdded }) };
  }
  if (event.type === 'shipment') {
    const { shipment } = event;
    return {
      action: 'card.shipment_updated',
      getValues: (card) =>
        card.shipment && !isOutdatedShipment(card.shipment, shipment) ? { shipment } : null,
    };
  }
  if (event.status === 'terminated') {
    const values = { status: 'terminated', terminatedReason: 'admin', isAdminTermination: true } as const;
    return { action: 'card.terminated', getValues: (card) => (card.status === 'terminated' ? null : values) };
  }
  return {
    action: 'card.locked',
    getValues: (card) => (card.status === 'active' ? { status: 'locked' } : null),
  };
}

export async function applyCardEvent(context: ServerContext, event: CardEvent): Promise<void> {
  const { database } = context;
  const card = await selectCardRows(database)
    .where('issuerCardId', '=', event.issuerCardId)
    .executeTakeFirst();
  if (!card) throw createNotFoundError('Issuer card', event.issuerCardId);

  if (event.type === 'status' && event.status === 'active') {
    if (card.status !== 'active') {
      await enqueueMessage(database, cardSyncTopic, { cardId: card.id, mustResendStatus: true });
    }
    return;
  }
  await changeCard(context, card.id, { ...toCardChange(event), actorId: null });
}
