import Stripe from 'stripe';
import type { ServerContext } from '../../context.ts';
import { listUnconfirmedAuthorizations } from '../../features/ledger/unconfirmed-authorizations.ts';
import {
  PROCESSED_EVENT_TYPES,
  processAuthorization,
  processEvent,
  type StripeIntegration,
} from './process-event.ts';

// An event can appear in the list some time after its `created`.
const OVERLAP_MS = 5 * 60_000;
const CONFIRMATION_TIMEOUT_MS = 15 * 60_000;
const PLATFORM_ACCOUNT = 'platform';

async function replayEvents(
  { database, clock }: ServerContext,
  integration: StripeIntegration,
  accountId: string,
) {
  const cursor = await database
    .selectFrom('stripeEventCursors')
    .select('replayedUntil')
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  const replayedUntil = clock.now();
  const created = cursor && { gte: Math.floor((cursor.replayedUntil.getTime() - OVERLAP_MS) / 1000) };
  const stripeAccount = accountId === PLATFORM_ACCOUNT ? undefined : accountId;

  const events = integration.stripe.events.list(
    { types: PROCESSED_EVENT_TYPES, created, limit: 100 },
    { stripeAccount },
  );
  for await (const event of events) await processEvent(integration, { ...event, account: stripeAccount });

  await database
    .insertInto('stripeEventCursors')
    .values({ accountId, replayedUntil })
    .onConflict((conflict) => conflict.column('accountId').doUpdateSet({ replayedUntil }))
    .execute();
}

async function findAuthorization(stripe: Stripe, id: string, issuerAccountId: string | null) {
  try {
    return await stripe.issuing.authorizations.retrieve(
      id,
      {},
      { stripeAccount: issuerAccountId ?? undefined },
    );
  } catch (error) {
    if (error instanceof Stripe.errors.StripeError && error.code === 'resource_missing') return null;
    throw error;
  }
}

/** Releases amounts that the server approved but Stripe never recorded. */
async function resolveUnconfirmedHolds(
  context: ServerContext,
  integration: StripeIntegration,
): Promise<void> {
  const authorizedBefore = new Date(context.clock.now().getTime() - CONFIRMATION_TIMEOUT_MS);
  for (const { issuerAccountId, releaseEvent } of await listUnconfirmedAuthorizations(
    context.database,
    authorizedBefore,
  )) {
    const authorization = await findAuthorization(
      integration.stripe,
      releaseEvent.authorizationRef,
      issuerAccountId,
    );
    if (authorization) await processAuthorization(integration, authorization);
    else await integration.handlers.onPaymentEvent(releaseEvent);
  }
}

/** Applies the events that no webhook delivered. A failing account does not stop the others. */
export async function reconcileWithStripe(
  context: ServerContext,
  integration: StripeIntegration,
): Promise<void> {
  const companies = await context.database
    .selectFrom('companies')
    .select('issuerAccountId')
    .distinct()
    .where('issuerAccountId', 'is not', null)
    .execute();

  for (const accountId of [
    PLATFORM_ACCOUNT,
    ...companies.flatMap((company) => company.issuerAccountId ?? []),
  ]) {
    try {
      await replayEvents(context, integration, accountId);
    } catch (error) {
      context.logger.error({ err: error, accountId }, 'Replaying Stripe events failed');
    }
  }
  await resolveUnconfirmedHolds(context, integration);
}
