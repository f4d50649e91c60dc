import { DomainError } from '../../errors.ts';
import type { Actor } from '../access/actor.ts';
import type { CardRow } from './card-queries.ts';

export function assertNotTerminated(card: Pick<CardRow, 'id' | 'status'>): void {
  if (card.status === 'terminated') throw new DomainError('card_terminated', `Card ${card.id} is terminated`);
}

/** Passes for an active or a locked card. */
export function assertInService(card: CardRow): void {
  assertNotTerminated(card);
  if (card.status === 'requested')
    throw new DomainError('card_not_activated', `Card ${card.id} is not activated`);
}

export function assertPhysical(card: CardRow): void {
  if (card.type !== 'physical')
    throw new DomainError('card_not_physical', `Card ${card.id} is not a physical card`);
}

export function assertHolder(actor: Actor, card: Pick<CardRow, 'id' | 'holderId'>): void {
  if (card.holderId !== actor.userId) {
    throw new DomainError('forbidden', `Only the holder of card ${card.id} can perform this action`);
  }
}
