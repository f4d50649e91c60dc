import type { ServerContext } from '../../context.ts';
import type { CardIssuer } from '../../integrations/card-issuer.ts';
import { defineJob } from '../../jobs/definitions.ts';
import { callIssuer } from './call-issuer.ts';
import { selectCardRows, type CardRow } from './card-queries.ts';
import { publishCardChange } from './change-card.ts';
import { cardSyncTopic } from './topics.ts';

function loadCard({ database }: ServerContext, cardId: string): Promise<CardRow> {
  return selectCardRows(database).where('cards.id', '=', cardId).executeTakeFirstOrThrow();
}

function sendStatus(cardIssuer: CardIssuer, card: CardRow): Promise<void> {
  if (card.terminatedReason) return cardIssuer.terminateCard(card, card.terminatedReason);
  return cardIssuer.setStatus(card, card.status === 'active' ? 'active' : 'locked');
}

/** Sends the stored status to the issuer, and repeats if the status changed during the call. */
export async function syncCardStatus(context: ServerContext, cardId: string): Promise<void> {
  const card = await loadCard(context, cardId);
  await callIssuer(sendStatus(context.cardIssuer, card));

  const { numUpdatedRows } = await context.database
    .updateTable('cards')
    .set({ isStatusConfirmed: true })
    .where('id', '=', cardId)
    .where('statusVersion', '=', card.statusVersion)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) await syncCardStatus(context, cardId);
  else if (!card.isStatusConfirmed) publishCardChange(context, card);
}

function getHighestLimit(card: CardRow): number {
  return Math.max(card.monthlyLimitMinor, card.temporaryLimitMinor ?? 0);
}

async function syncCardLimit(context: ServerContext, cardId: string): Promise<void> {
  const card = await loadCard(context, cardId);
  if (card.status === 'terminated') return;
  await callIssuer(context.cardIssuer.setMonthlyLimit(card, getHighestLimit(card)));
  if (getHighestLimit(await loadCard(context, cardId)) !== getHighestLimit(card))
    await syncCardLimit(context, cardId);
}

export const syncCardJob = defineJob({
  name: 'sync-card',
  topic: cardSyncTopic,
  // Retries every minute for two days.
  queueOptions: { retryLimit: 3000, retryDelayMax: 60 },
  async run(context, { cardId, mustResendStatus }) {
    const { isStatusConfirmed } = await loadCard(context, cardId);
    if (mustResendStatus || !isStatusConfirmed) await syncCardStatus(context, cardId);
    await syncCardLimit(context, cardId);
  },
});
