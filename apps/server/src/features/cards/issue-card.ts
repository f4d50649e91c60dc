import type { Card, IssueCardInput } from '@corporate-card/core/schemas/cards';
import type { ServerContext } from '../../context.ts';
import { DomainError } from '../../errors.ts';
import type { Actor } from '../access/actor.ts';
import { notifyCardIssued } from '../notifications/card-notifications.ts';
import { getCard } from './card-queries.ts';
import { createCard } from './create-card.ts';

/** Repeating a request with the same id returns the card that it created. */
export async function issueCard(context: ServerContext, actor: Actor, input: IssueCardInput): Promise<Card> {
  const existing = await context.database
    .selectFrom('cards')
    .select('id')
    .where('id', '=', input.id)
    .executeTakeFirst();
  if (!existing) {
    const shippingAddress = input.type === 'physical' ? (input.shippingAddress ?? null) : null;
    const newCard = { ...input, rootCardId: input.id, shippingAddress };
    await createCard(context, actor, newCard, {
      beforeCommit: (transaction) => notifyCardIssued(transaction, actor.userId, newCard),
    });
  }

  const card = await getCard(context, actor, input.id);
  if (card.holderId !== input.holderId || card.type !== input.type || card.nameOnCard !== input.nameOnCard) {
    throw new DomainError(
      'conflict',
      `id: Card ${input.id} exists with another holderId, type or nameOnCard`,
    );
  }
  return card;
}
