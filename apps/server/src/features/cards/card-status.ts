import type { Card, LockCardInput, TerminatedReason } from '@corporate-card/core/schemas/cards';
import type { ServerContext } from '../../context.ts';
import { DomainError } from '../../errors.ts';
import { enqueueMessage } from '../../jobs/outbox.ts';
import { assertAdmin, type Actor } from '../access/actor.ts';
import { callIssuer } from './call-issuer.ts';
import { assertHolder, assertInService, assertNotTerminated, assertPhysical } from './card-guards.ts';
import { getCard, getCardRow, type CardRow } from './card-queries.ts';
import { changeCard, type CardChange } from './change-card.ts';
import { syncCardStatus } from './sync-card.ts';
import { cardSyncTopic } from './topics.ts';

/** Commits first, so that authorizations decline even while the issuer is unavailable. */
async function restrictCard(
  context: ServerContext,
  actor: Actor,
  id: string,
  change: Omit<CardChange, 'actorId'>,
) {
  await getCardRow(context.database, actor, id);
  const card = await changeCard(context, id, { ...change, actorId: actor.userId });
  if (!card.isStatusConfirmed) await syncCardStatus(context, id);
  return getCard(context, actor, id);
}

/** Calls the issuer first. A lock or termination that overlaps the call takes precedence. */
async function enableCard(
  context: ServerContext,
  card: CardRow,
  issuerCall: Promise<void>,
  change: CardChange,
) {
  try {
    await callIssuer(issuerCall);
    await changeCard(context, card.id, {
      ...change,
      getValues(current) {
        if (current.statusVersion === card.statusVersion) return change.getValues(current);
        if (current.status === 'active') return null;
        throw new DomainError(
          'conflict',
          `The status of card ${card.id} changed to ${current.status} during the request`,
        );
      },
    });
  } catch (error) {
    // The issuer may have enabled the card.
    await enqueueMessage(context.database, cardSyncTopic, { cardId: card.id, mustResendStatus: true });
    throw error;
  }
}

export async function lockCard(
  context: ServerContext,
  actor: Actor,
  id: string,
  input: LockCardInput,
): Promise<Card> {
  return restrictCard(context, actor, id, {
    action: 'card.locked',
    getValues(card) {
      if (input.isAdminLock) assertAdmin(actor, 'isAdminLock');
      assertInService(card);
      const isAdminLock = actor.role === 'admin' ? (input.isAdminLock ?? card.isAdminLock) : card.isAdminLock;
      return { status: 'locked', isStatusConfirmed: false, isAdminLock };
    },
  });
}

export async function terminateCard(
  context: ServerContext,
  actor: Actor,
  id: string,
  reason: TerminatedReason,
): Promise<Card> {
  return restrictCard(context, actor, id, {
    action: 'card.terminated',
    getValues(card) {
      if (reason === 'admin') assertAdmin(actor, 'reason=admin');
      if (card.status === 'terminated') return null;
      const isAdminTermination = reason === 'admin' || card.holderId !== actor.userId;
      return { status: 'terminated', isStatusConfirmed: false, terminatedReason: reason, isAdminTermination };
    },
  });
}

export async function unlockCard(context: ServerContext, actor: Actor, id: string): Promise<Card> {
  const card = await getCardRow(context.database, actor, id);
  assertInService(card);
  if (card.isAdminLock && actor.role !== 'admin') {
    throw new DomainError('admin_lock', `Only an admin can unlock card ${id}`);
  }
  if (card.status === 'locked') {
    await enableCard(context, card, context.cardIssuer.setStatus(card, 'active'), {
      action: 'card.unlocked',
      actorId: actor.userId,
      getValues: () => ({ status: 'active', isStatusConfirmed: true, isAdminLock: false }),
    });
  }
  return getCard(context, actor, id);
}

export async function activateCard(
  context: ServerContext,
  actor: Actor,
  id: string,
  last4: string,
): Promise<Card> {
  const card = await getCardRow(context.database, actor, id);
  assertHolder(actor, card);
  assertPhysical(card);
  assertNotTerminated(card);
  if (last4 !== card.last4)
    throw new DomainError('last4_mismatch', `last4: ${last4} does not match card ${id}`);

  if (card.status === 'requested') {
    await enableCard(context, card, context.cardIssuer.activateCard(card), {
      action: 'card.activated',
      actorId: actor.userId,
      // A replacement inherits an admin-only lock.
      getValues: () => ({
        status: card.isAdminLock ? 'locked' : 'active',
        isStatusConfirmed: !card.isAdminLock,
      }),
    });
  }
  return getCard(context, actor, id);
}
