import type { Card, ReplaceCardInput } from '@corporate-card/core/schemas/cards';
import type { ServerContext } from '../../context.ts';
import { deriveUuid } from '../../derive-uuid.ts';
import { DomainError } from '../../errors.ts';
import { enqueueMessage } from '../../jobs/outbox.ts';
import { assertAdmin, type Actor } from '../access/actor.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { notifyCardIssued } from '../notifications/card-notifications.ts';
import { getCard, getCardRow } from './card-queries.ts';
import { publishCardChange } from './change-card.ts';
import { createCard } from './create-card.ts';
import { syncCardStatus } from './sync-card.ts';
import { cardSyncTopic } from './topics.ts';

/** Returns the replacement. A card has at most one. */
export async function replaceCard(
  context: ServerContext,
  actor: Actor,
  id: string,
  input: ReplaceCardInput,
): Promise<Card> {
  const card = await getCardRow(context.database, actor, id);
  if (card.status !== 'terminated') {
    throw new DomainError(
      'card_not_terminated',
      `Card ${id} is ${card.status}; only a terminated card is replaced`,
    );
  }
  if (card.isAdminTermination) assertAdmin(actor, 'Replacing a card that an admin terminated');

  const { replacementCardId } = await getCard(context, actor, id);
  if (replacementCardId) return getCard(context, actor, replacementCardId);

  // An issuer replaces only a card that it has terminated.
  if (!card.isStatusConfirmed) await syncCardStatus(context, id);
  const replacement = {
    // Concurrent and repeated requests create the same card.
    id: deriveUuid(`replacement ${id}`),
    replacesCardId: id,
    rootCardId: card.rootCardId,
    holderId: card.holderId,
    type: card.type,
    nameOnCard: card.nameOnCard,
    label: card.label,
    isAdminLock: card.isAdminLock,
    monthlyLimitMinor: card.monthlyLimitMinor,
    temporaryLimitMinor: card.temporaryLimitMinor,
    temporaryLimitMonth: card.temporaryLimitMonth,
    maxTransactionMinor: card.maxTransactionMinor,
    allowedCategories: card.allowedCategories,
    shippingAddress: card.shippingAddress && (input.shippingAddress ?? card.shippingAddress),
  };
  await createCard(context, actor, replacement, {
    replacedCard: card,
    async beforeCommit(transaction) {
      await recordAuditEvent(transaction, {
        companyId: actor.companyId,
        actorId: actor.userId,
        cardId: id,
        action: 'card.replaced',
        newValues: { replacementCardId: replacement.id },
        at: context.clock.now(),
      });
      // The issuer does not know the inherited lock and temporary limit yet.
      await enqueueMessage(transaction, cardSyncTopic, { cardId: replacement.id, mustResendStatus: false });
      await notifyCardIssued(transaction, actor.userId, replacement);
    },
  });
  publishCardChange(context, card);
  return getCard(context, actor, replacement.id);
}
