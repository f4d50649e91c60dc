import { isDeepStrictEqual } from 'node:util';
import type { CardAuditAction } from '@corporate-card/core/schemas/audit-events';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { enqueueMessage } from '../../jobs/outbox.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { notifyCardChange } from '../notifications/card-notifications.ts';
import { selectCardRows, type CardRow } from './card-queries.ts';
import { cardSyncTopic } from './topics.ts';

type CardValues = Partial<Omit<CardRow, 'issuerAccountId'>>;

export interface CardChange {
  action: CardAuditAction;
  /** null for the issuer. */
  actorId: string | null;
  /** Receives the locked row. Returns null to leave it unchanged. */
  getValues: (card: CardRow) => CardValues | null;
}

const UNAUDITED_FIELDS = ['isStatusConfirmed', 'isAdminTermination', 'temporaryLimitMonth'];
const FIELDS_KNOWN_TO_ISSUER = ['status', 'monthlyLimitMinor', 'temporaryLimitMinor'];

function pickFields(values: CardValues, fields: (keyof CardValues)[]): object {
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

export function publishCardChange(
  { liveEvents }: ServerContext,
  { id, companyId, holderId }: Pick<CardRow, 'id' | 'companyId' | 'holderId'>,
): void {
  liveEvents.publishChange({ type: 'card', id, companyId, holderId });
}

/** Updates the card, audits the difference and queues the issuer's update. The caller publishes the change. */
export async function writeCardChange(
  transaction: Database,
  cardId: string,
  { action, actorId, getValues }: CardChange,
  at: Date,
): Promise<CardRow> {
  const card = await selectCardRows(transaction)
    .where('cards.id', '=', cardId)
    .forNoKeyUpdate('cards')
    .executeTakeFirstOrThrow();
  const values = getValues(card);
  if (!values) return card;

  const statusVersion = card.statusVersion + (values.status ? 1 : 0);
  await transaction
    .updateTable('cards')
    .set({ ...values, statusVersion })
    .where('id', '=', cardId)
    .execute();

  const fields = Object.keys(values) as (keyof CardValues)[];
  const changedFields = fields.filter(
    (field) => !UNAUDITED_FIELDS.includes(field) && !isDeepStrictEqual(card[field], values[field]),
  );
  if (changedFields.length > 0) {
    const [oldValues, newValues] = [pickFields(card, changedFields), pickFields(values, changedFields)];
    await recordAuditEvent(transaction, {
      companyId: card.companyId,
      actorId,
      cardId,
      action,
      oldValues,
      newValues,
      at,
    });
  }
  if (fields.some((field) => FIELDS_KNOWN_TO_ISSUER.includes(field))) {
    await enqueueMessage(transaction, cardSyncTopic, { cardId });
  }
  const newCard = { ...card, ...values, statusVersion };
  await notifyCardChange(transaction, { action, actorId, oldCard: card, newCard });
  return newCard;
}

export async function changeCard(
  context: ServerContext,
  cardId: string,
  change: CardChange,
): Promise<CardRow> {
  const card = await context.database
    .transaction()
    .execute((transaction) => writeCardChange(transaction, cardId, change, context.clock.now()));
  publishCardChange(context, card);
  return card;
}
