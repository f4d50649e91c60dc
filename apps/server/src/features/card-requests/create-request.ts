import type { CardRequest, CreateCardRequestInput } from '@corporate-card/core/schemas/card-requests';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { isUniqueViolation } from '../../database/errors.ts';
import { DAY_MS } from '../../durations.ts';
import { DomainError } from '../../errors.ts';
import type { Actor } from '../access/actor.ts';
import { assertHolder, assertNotTerminated } from '../cards/card-guards.ts';
import { getCard } from '../cards/card-queries.ts';
import { lockCardRow } from '../cards/change-card.ts';
import { getTransaction } from '../transactions/transaction-queries.ts';
import { assertLimitIsHigher } from './request-guards.ts';
import { notifyAdminsOfRequest, publishRequestChange } from './request-notifications.ts';
import { findRequest, loadRequest } from './request-queries.ts';

const MAX_REQUESTS_PER_DAY = 20;

/** Validates what the request refers to, and returns the columns that depend on its kind. */
async function getCardColumns(context: ServerContext, actor: Actor, input: CreateCardRequestInput) {
  if (input.kind === 'new_card') {
    const { cardType, cardLabel, shippingAddress } = input;
    return { cardType, cardLabel, shippingAddress: cardType === 'physical' ? shippingAddress : null };
  }

  const { cardId, transactionId } = input;
  const card = await getCard(context, actor, cardId);
  assertHolder(actor, card);
  assertLimitIsHigher('requestedLimitMinor', input.requestedLimitMinor, card.effectiveLimitMinor);
  if (transactionId) {
    const { holderId } = await getTransaction(context, actor, transactionId);
    if (holderId !== actor.userId) {
      throw new DomainError(
        'validation_failed',
        `transactionId: Transaction ${transactionId} belongs to another holder`,
      );
    }
  }
  return { cardId, transactionId, cardType: card.type, cardLabel: card.label };
}

/** Call it after the insert: the count includes the new request. */
async function assertWithinQuota(transaction: Database, holderId: string, now: Date): Promise<void> {
  const { requestCount } = await transaction
    .selectFrom('cardRequests')
    .select((select) => select.fn.countAll<number>().as('requestCount'))
    .where('holderId', '=', holderId)
    .where('createdAt', '>', new Date(now.getTime() - DAY_MS))
    .executeTakeFirstOrThrow();
  if (requestCount > MAX_REQUESTS_PER_DAY) {
    throw new DomainError(
      'request_quota_reached',
      `A user can create ${MAX_REQUESTS_PER_DAY} requests in 24 hours`,
    );
  }
}

async function insertRequest(
  context: ServerContext,
  actor: Actor,
  input: CreateCardRequestInput,
): Promise<void> {
  const { companyId, userId: holderId } = actor;
  const { id, kind, requestedLimitMinor, reason } = input;
  const cardColumns = await getCardColumns(context, actor, input);
  const createdAt = context.clock.now();

  await context.database.transaction().execute(async (transaction) => {
    // Serializes the holder's requests, so that the quota holds under concurrency.
    await transaction.selectFrom('users').where('id', '=', holderId).forNoKeyUpdate().execute();
    // The lock makes a concurrent termination wait, and then withdraw this request.
    if (input.kind === 'higher_limit')
      assertNotTerminated(await lockCardRow(transaction, input.cardId, createdAt));
    const inserted = await transaction
      .insertInto('cardRequests')
      .values({ id, companyId, holderId, kind, requestedLimitMinor, reason, createdAt, ...cardColumns })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted) return;

    await assertWithinQuota(transaction, holderId, createdAt);
    await notifyAdminsOfRequest(transaction, companyId, await loadRequest(transaction, id));
  });
  publishRequestChange(context, companyId, holderId);
}

/** Repeating a call with the same id returns the request that it created. */
export async function createRequest(
  context: ServerContext,
  actor: Actor,
  input: CreateCardRequestInput,
): Promise<CardRequest> {
  try {
    if (!(await findRequest(context.database, actor, input.id))) await insertRequest(context, actor, input);
  } catch (cause) {
    if (!isUniqueViolation(cause, 'card_requests_open_card_key')) throw cause;
    throw new DomainError('request_already_open', 'cardId: The card already has an open request', { cause });
  }

  const request = await findRequest(context.database, actor, input.id);
  if (request?.holderId !== actor.userId || request.kind !== input.kind) {
    throw new DomainError('conflict', `id: Request ${input.id} exists with another holder or kind`);
  }
  return request;
}
