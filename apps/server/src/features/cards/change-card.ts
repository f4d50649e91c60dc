import { isDeepStrictEqual } from 'node:util';
import { getCalendarMonth } from '@corporate-card/core/periods';
import type { CardAuditAction } from '@corporate-card/core/schemas/audit-events';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { enqueueMessage } from '../../jobs/outbox.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { withdrawOpenRequests } from '../card-requests/close-request.ts';
import { publishRequestChange } from '../card-requests/request-notifications.ts';
import { notifyCardChange } from '../notifications/card-notifications.ts';
import { getTemporaryLimit } from './card-limit.ts';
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

/** Locks the card until the transaction ends. An expired temporary limit is returned as null. */
export async function lockCardRow(transaction: Database, cardId: string, now: Date): Promise<CardRow> {
  const { timeZone, ...card } = await selectCardRows(transaction)
    .select('companies.timeZone')
    .where('cards.id', '=', cardId)
    .forNoKeyUpdate('cards')
    .executeTakeFirstOrThrow();
  return { ...card, temporaryLimitMinor: getTemporaryLimit(card, getCalendarMonth(now, timeZone)) };
}

/** Returns null if no audited field changes. */
function getAuditedDifference(card: CardRow, values: CardValues) {
  const changedFields = (Object.keys(values) as (keyof CardValues)[]).filter(
    (field) => !UNAUDITED_FIELDS.includes(field) && !isDeepStrictEqual(card[field], values[field]),
  );
  if (changedFields.length === 0) return null;
  return { oldValues: pickFields(card, changedFields), newValues: pickFields(values, changedFields) };
}

/** Updates the card, audits the difference and queues the issuer's update. The caller publishes the change. */
export async function writeCardChange(
  transaction: Database,
  cardId: string,
  { action, actorId, getValues }: CardChange,
  at: Date,
): Promise<CardRow> {
  const card = await lockCardRow(transaction, cardId, at);
  const values = getValues(card);
  if (!values) return card;

  const statusVersion = card.statusVersion + (values.status ? 1 : 0);
  await transaction
    .updateTable('cards')
    .set({ ...values, statusVersion })
    .where('id', '=', cardId)
    .execute();

  const difference = getAuditedDifference(card, values);
  if (difference) {
    await recordAuditEvent(transaction, {
      companyId: card.companyId,
      actorId,
      cardId,
      action,
      ...difference,
      at,
    });
  }
  if (FIELDS_KNOWN_TO_ISSUER.some((field) => field in values)) {
    // The call that confirmed an earlier lock may have reached the issuer after the call that enabled the card.
    await enqueueMessage(transaction, cardSyncTopic, {
      cardId,
      mustResendStatus: values.status === 'active',
    });
  }
  if (values.status === 'terminated') await withdrawOpenRequests(transaction, { cardId }, at);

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
  if (card.status === 'terminated') publishRequestChange(context, card.companyId, card.holderId);
  return card;
}
