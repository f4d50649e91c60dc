import type { CardAuditAction } from '@corporate-card/core/schemas/audit-events';
import type { CardDetails, WalletProvisioning, WalletRequest } from '@corporate-card/core/schemas/cards';
import type { ServerContext } from '../../context.ts';
import { DomainError } from '../../errors.ts';
import type { Actor } from '../access/actor.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { verifyDeviceSecret } from '../devices/device-secret.ts';
import { callIssuer } from './call-issuer.ts';
import { assertHolder, assertInService, assertPhysical } from './card-guards.ts';
import { getCardRow, type CardRow } from './card-queries.ts';

async function getOwnCard({ database }: ServerContext, actor: Actor, id: string): Promise<CardRow> {
  const card = await getCardRow(database, actor, id);
  assertHolder(actor, card);
  return card;
}

async function auditAccess(
  { database, clock }: ServerContext,
  actor: Actor,
  cardId: string,
  action: CardAuditAction,
) {
  await recordAuditEvent(database, {
    companyId: actor.companyId,
    actorId: actor.userId,
    cardId,
    action,
    at: clock.now(),
  });
}

export async function revealDetails(
  context: ServerContext,
  actor: Actor,
  id: string,
  deviceSecret: string,
): Promise<CardDetails> {
  const card = await getOwnCard(context, actor, id);
  await verifyDeviceSecret(context, actor, deviceSecret);
  if (card.type !== 'virtual') throw new DomainError('card_not_virtual', `Card ${id} is not a virtual card`);
  assertInService(card);

  const details = await callIssuer(context.cardIssuer.revealDetails(card));
  await auditAccess(context, actor, id, 'card.details_revealed');
  return details;
}

export async function setPin(
  context: ServerContext,
  actor: Actor,
  id: string,
  { deviceSecret, pin }: { deviceSecret: string; pin: string },
): Promise<void> {
  const card = await getOwnCard(context, actor, id);
  await verifyDeviceSecret(context, actor, deviceSecret);
  assertPhysical(card);
  assertInService(card);

  await callIssuer(context.cardIssuer.setPin(card, pin));
  await auditAccess(context, actor, id, 'card.pin_set');
}

export async function createWalletProvisioning(
  context: ServerContext,
  actor: Actor,
  id: string,
  request: WalletRequest,
): Promise<WalletProvisioning> {
  const card = await getOwnCard(context, actor, id);
  if (card.status !== 'active') return { status: 'unavailable', reason: 'card_not_active' };
  return callIssuer(context.cardIssuer.createWalletProvisioning(card, request));
}
