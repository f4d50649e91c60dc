import type { Shipment } from '@corporate-card/core/schemas/cards';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { createNotFoundError, DomainError } from '../../errors.ts';
import type { Actor } from '../access/actor.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { callIssuer } from './call-issuer.ts';
import type { CardRow } from './card-queries.ts';
import { publishCardChange } from './change-card.ts';
import { ensureIssuerCardholder, loadHolderDetails } from './issuer-cardholders.ts';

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

async function assertCanHoldCard(
  { database }: ServerContext,
  companyId: string,
  holderId: string,
): Promise<void> {
  const { status, companyStatus } = await database
    .selectFrom('users')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .select(['users.status', 'companies.status as companyStatus'])
    .where('users.id', '=', holderId)
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('holderId: Employee', holderId));
  if (companyStatus !== 'approved') {
    throw new DomainError('company_not_approved', `Company ${companyId} is not approved yet`);
  }
  if (status !== 'active')
    throw new DomainError('holder_not_active', `holderId: Employee ${holderId} is ${status}`);
}

function getInitialStatus(card: NewCard) {
  if (card.type === 'physical') return { status: 'requested', shipment: PENDING_SHIPMENT } as const;
  return card.isAdminLock
    ? ({ status: 'locked', isStatusConfirmed: false } as const)
    : ({ status: 'active' } as const);
}

async function createIssuerCard(
  context: ServerContext,
  { currency }: Actor,
  card: NewCard,
  replacedCard?: CardRow,
) {
  const { id: cardId, type, monthlyLimitMinor, shippingAddress } = card;
  const { issuerAccountId, firstName, lastName } = await loadHolderDetails(context.database, card.holderId);
  const issuerCardholderId = await ensureIssuerCardholder(context, card.holderId, card.nameOnCard);
  return callIssuer(
    context.cardIssuer.createCard({
      cardId,
      issuerAccountId,
      issuerCardholderId,
      type,
      currency,
      monthlyLimitMinor,
      shipping: shippingAddress && { name: `${firstName} ${lastName}`, address: shippingAddress },
      replacesIssuerCardId: replacedCard?.terminatedReason === 'lost' ? replacedCard.issuerCardId : null,
    }),
  );
}

/** Creates the card at the issuer, then stores it. Both steps are idempotent. */
export async function createCard(
  context: ServerContext,
  actor: Actor,
  card: NewCard,
  { replacedCard, beforeCommit }: CreateCardOptions = {},
): Promise<void> {
  const { companyId, userId: actorId } = actor;
  await assertCanHoldCard(context, companyId, card.holderId);
  const issuerCard = await createIssuerCard(context, actor, card, replacedCard);

  const at = context.clock.now();
  await context.database.transaction().execute(async (transaction) => {
    const inserted = await transaction
      .insertInto('cards')
      .values({ ...card, ...issuerCard, ...getInitialStatus(card), companyId, createdAt: at })
      .onConflict((conflict) => conflict.doNothing())
      .returning(['type', 'status', 'nameOnCard', 'monthlyLimitMinor', 'replacesCardId'])
      .executeTakeFirst();
    if (!inserted) return;

    await recordAuditEvent(transaction, {
      companyId,
      actorId,
      cardId: card.id,
      action: 'card.issued',
      newValues: inserted,
      at,
    });
    await beforeCommit?.(transaction);
  });
  publishCardChange(context, { ...card, companyId });
}
