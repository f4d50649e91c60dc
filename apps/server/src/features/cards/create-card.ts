import { createHash } from 'node:crypto';
import type { Shipment } from '@corporate-card/core/schemas/cards';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { createNotFoundError, DomainError } from '../../errors.ts';
import { enqueueMessage } from '../../jobs/outbox.ts';
import type { Actor } from '../access/actor.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { callIssuer } from './call-issuer.ts';
import type { CardRow } from './card-queries.ts';
import { publishCardChange } from './change-card.ts';
import { cardSyncTopic } from './topics.ts';

const PENDING_SHIPMENT: Shipment = {
  status: 'pending',
  carrier: null,
  trackingNumber: null,
  trackingUrl: null,
  estimatedDeliveryAt: null,
};

type NewCard = Pick<
  CardRow,
  'id' | 'rootCardId' | 'holderId' | 'type' | 'nameOnCard' | 'monthlyLimitMinor' | 'shippingAddress'
> &
  Partial<Omit<CardRow, 'issuerAccountId'>>;

interface CreateCardOptions {
  replacedCard?: CardRow;
  /** Runs in the transaction that stores the card. If it throws, the card is not stored. */
  beforeCommit?: (transaction: Database) => Promise<void>;
}

async function getEligibleHolder({ database }: ServerContext, companyId: string, holderId: string) {
  const holder = await database
    .selectFrom('users')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .select(['firstName', 'lastName', 'email', 'phoneNumber', 'locale', 'users.status', 'issuerAccountId'])
    .select(['companies.status as companyStatus', 'companies.address as billingAddress'])
    .where('users.id', '=', holderId)
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  if (!holder) throw createNotFoundError('holderId: Employee', holderId);

  const { status, companyStatus, ...details } = holder;
  if (companyStatus !== 'approved') {
    throw new DomainError('company_not_approved', `Company ${companyId} is not approved yet`);
  }
  if (status !== 'active')
    throw new DomainError('holder_not_active', `holderId: Employee ${holderId} is ${status}`);
  return details;
}

type Holder = Awaited<ReturnType<typeof getEligibleHolder>>;

async function ensureIssuerCardholder(
  { database, cardIssuer }: ServerContext,
  card: NewCard,
  holder: Holder,
) {
  const key = { userId: card.holderId, nameOnCard: card.nameOnCard };
  const stored = await database
    .selectFrom('issuerCardholders')
    .select('issuerCardholderId')
    .where((expression) => expression.and(key))
    .executeTakeFirst();
  if (stored) return stored.issuerCardholderId;

  const cardholder = { ...holder, nameOnCard: card.nameOnCard };
  // An issuer rejects a key that is reused with other parameters, such as a corrected phone number.
  const idempotencyKey = createHash('sha256')
    .update(JSON.stringify([card.holderId, cardholder]))
    .digest('hex');
  const { issuerCardholderId } = await callIssuer(
    cardIssuer.createCardholder({ ...cardholder, idempotencyKey }),
  );
  await database
    .insertInto('issuerCardholders')
    .values({ ...key, issuerCardholderId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return issuerCardholderId;
}

function getInitialStatus(card: NewCard) {
  if (card.type === 'physical') return { status: 'requested', shipment: PENDING_SHIPMENT } as const;
  return card.isAdminLock
    ? ({ status: 'locked', isStatusConfirmed: false } as const)
    : ({ status: 'active' } as const);
}

/** Creates the card at the issuer, then stores it. Both steps are idempotent for the card's id. */
export async function createCard(
  context: ServerContext,
  actor: Actor,
  card: NewCard,
  { replacedCard, beforeCommit }: CreateCardOptions = {},
) {
  const { companyId, currency, userId: actorId } = actor;
  const { id: cardId, type, monthlyLimitMinor, shippingAddress } = card;
  const holder = await getEligibleHolder(context, companyId, card.holderId);
  const issuerCardholderId = await ensureIssuerCardholder(context, card, holder);
  const issuerCard = await callIssuer(
    context.cardIssuer.createCard({
      cardId,
      issuerAccountId: holder.issuerAccountId,
      issuerCardholderId,
      type,
      currency,
      monthlyLimitMinor,
      shipping: shippingAddress && {
        name: `${holder.firstName} ${holder.lastName}`,
        address: shippingAddress,
      },
      replacesIssuerCardId: replacedCard?.terminatedReason === 'lost' ? replacedCard.issuerCardId : null,
    }),
  );

  const at = context.clock.now();
  await context.database.transaction().execute(async (transaction) => {
    const inserted = await transaction
      .insertInto('cards')
      .values({ ...card, ...issuerCard, ...getInitialStatus(card), companyId, createdAt: at })
      .onConflict((conflict) => conflict.doNothing())
      .returning(['type', 'status', 'nameOnCard', 'monthlyLimitMinor', 'replacesCardId'])
      .executeTakeFirst();
    if (!inserted) return;

    await beforeCommit?.(transaction);
    const auditFields = { companyId, actorId, at };
    await recordAuditEvent(transaction, {
      ...auditFields,
      cardId,
      action: 'card.issued',
      newValues: inserted,
    });
    if (!replacedCard) return;

    const newValues = { replacementCardId: cardId };
    await recordAuditEvent(transaction, {
      ...auditFields,
      cardId: replacedCard.id,
      action: 'card.replaced',
      newValues,
    });
    // The issuer does not know the inherited lock and temporary limit yet.
    await enqueueMessage(transaction, cardSyncTopic, { cardId });
  });
  publishCardChange(context, { ...card, companyId });
  if (replacedCard) publishCardChange(context, replacedCard);
}
