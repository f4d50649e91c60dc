import { getCalendarMonth } from '@corporate-card/core/periods';
import type { ApproveCardRequestInput, CardRequest } from '@corporate-card/core/schemas/card-requests';
import { nameOnCardSchema } from '@corporate-card/core/schemas/cards';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { DomainError } from '../../errors.ts';
import type { Actor } from '../access/actor.ts';
import { getEffectiveLimit } from '../cards/card-limit.ts';
import { lockCardRow, publishCardChange, writeCardChange } from '../cards/change-card.ts';
import { createCard } from '../cards/create-card.ts';
import { createCardUpdate } from '../cards/update-card.ts';
import { lockOpenRequest, writeDecision } from './close-request.ts';
import { assertLimitIsHigher } from './request-guards.ts';
import { publishRequestChange } from './request-notifications.ts';
import { getRequest, loadRequest } from './request-queries.ts';

// Longer than the issuer calls that create a card. It expires by itself if the server stops in between.
const LEASE_DURATION_MS = 30_000;

type Approval = ApproveCardRequestInput & { limitMinor: number };

async function approveHigherLimit(
  context: ServerContext,
  actor: Actor,
  { id, cardId }: CardRequest,
  { limitMinor, duration, note }: Approval,
): Promise<void> {
  if (!cardId) throw new Error(`Request ${id} of kind higher_limit has no cardId`);
  if (!duration) throw new DomainError('validation_failed', 'duration: Required for a higher limit');

  const now = context.clock.now();
  const limits =
    duration === 'permanent' ? { monthlyLimitMinor: limitMinor } : { temporaryLimitMinor: limitMinor };
  const decision = {
    status: 'approved',
    approvedLimitMinor: limitMinor,
    approvedDuration: duration,
    cardId,
    decisionNote: note,
  } as const;

  const card = await context.database.transaction().execute(async (transaction) => {
    // A termination also locks the card before its request.
    const oldCard = await lockCardRow(transaction, cardId, now);
    await writeDecision(transaction, actor, id, decision, now);
    // An approval must not lower a limit that has been raised since the request.
    assertLimitIsHigher(
      'limitMinor',
      limitMinor,
      getEffectiveLimit(oldCard, getCalendarMonth(now, actor.timeZone)),
    );
    return writeCardChange(transaction, cardId, createCardUpdate(actor, limits, now), now);
  });
  publishCardChange(context, card);
}

/** Returns the id that the request's card gets, which is the same for every attempt. */
async function setLease(database: Database, id: string, leaseExpiresAt: Date | null): Promise<string> {
  const { reservedCardId } = await database
    .updateTable('cardRequests')
    .set({ leaseExpiresAt })
    .where('id', '=', id)
    .returning('reservedCardId')
    .executeTakeFirstOrThrow();
  return reservedCardId;
}

/** A lease, not a row lock, excludes other decisions during the issuer calls: a lock would hold a connection. */
async function approveNewCard(
  context: ServerContext,
  actor: Actor,
  request: CardRequest,
  { limitMinor, note, ...approval }: Approval,
): Promise<void> {
  const { database, clock } = context;
  const nameOnCard = approval.nameOnCard ?? nameOnCardSchema.safeParse(request.holderName).data;
  if (!nameOnCard)
    throw new DomainError(
      'validation_failed',
      "nameOnCard: Required, because the holder's name cannot be printed",
    );

  const cardId = await database.transaction().execute(async (transaction) => {
    await lockOpenRequest(transaction, request.id, clock.now());
    return setLease(transaction, request.id, new Date(clock.now().getTime() + LEASE_DURATION_MS));
  });
  const { holderId, cardType: type, cardLabel: label, shippingAddress } = request;
  const card = {
    id: cardId,
    rootCardId: cardId,
    holderId,
    type,
    label,
    nameOnCard,
    shippingAddress,
    monthlyLimitMinor: limitMinor,
  };
  const decision = {
    status: 'approved',
    approvedLimitMinor: limitMinor,
    approvedDuration: 'permanent',
    cardId,
    decisionNote: note,
  } as const;
  try {
    await createCard(context, actor, card, {
      beforeCommit: (transaction) => writeDecision(transaction, actor, request.id, decision, clock.now()),
    });
  } finally {
    await setLease(database, request.id, null);
  }
}

/** The decision and its effect on the card commit together. */
export async function approveRequest(
  context: ServerContext,
  actor: Actor,
  id: string,
  input: ApproveCardRequestInput,
): Promise<CardRequest> {
  const request = await getRequest(context.database, actor, id);
  const approval = { ...input, limitMinor: input.limitMinor ?? request.requestedLimitMinor };
  if (request.kind === 'higher_limit') await approveHigherLimit(context, actor, request, approval);
  else await approveNewCard(context, actor, request, approval);

  publishRequestChange(context, actor.companyId, request.holderId);
  return loadRequest(context.database, id);
}
