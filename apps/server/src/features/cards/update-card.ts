import { getCalendarMonth } from '@corporate-card/core/periods';
import type { Card, UpdateCardInput } from '@corporate-card/core/schemas/cards';
import type { ServerContext } from '../../context.ts';
import { assertAdmin, type Actor } from '../access/actor.ts';
import { assertNotTerminated } from './card-guards.ts';
import { getCard, getCardRow } from './card-queries.ts';
import { changeCard, type CardChange } from './change-card.ts';

const NO_TEMPORARY_LIMIT = { temporaryLimitMinor: null, temporaryLimitMonth: null };

function getTemporaryLimitValues({ monthlyLimitMinor, temporaryLimitMinor }: UpdateCardInput, month: string) {
  if (temporaryLimitMinor) return { temporaryLimitMinor, temporaryLimitMonth: month };
  // A new monthly limit applies at once; a remaining temporary limit would override it.
  const isRemoved = temporaryLimitMinor === null || monthlyLimitMinor !== undefined;
  return isRemoved ? NO_TEMPORARY_LIMIT : {};
}

/** For writeCardChange, to update a card inside another feature's transaction. */
export function createCardUpdate(actor: Actor, input: UpdateCardInput, now: Date): CardChange {
  return {
    action: 'card.updated',
    actorId: actor.userId,
    getValues(card) {
      assertNotTerminated(card);
      return { ...input, ...getTemporaryLimitValues(input, getCalendarMonth(now, actor.timeZone)) };
    },
  };
}

export async function updateCard(
  context: ServerContext,
  actor: Actor,
  id: string,
  input: UpdateCardInput,
): Promise<Card> {
  await getCardRow(context.database, actor, id);
  assertAdmin(actor, 'Updating a card');
  await changeCard(context, id, createCardUpdate(actor, input, context.clock.now()));
  return getCard(context, actor, id);
}
