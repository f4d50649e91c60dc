import Stripe from 'stripe';
import type { ServerContext } from '../../context.ts';
import { MINUTE_MS } from '../../durations.ts';
import {
  listUnconfirmedAuthorizations,
  type UnconfirmedAuthorization,
} from '../../features/ledger/unconfirmed-authorizations.ts';
import {
  PROCESSED_EVENT_TYPES,
  processAuthorization,
  processEvent,
  type StripeIntegration,
} from './process-event.ts';

// An event can appear in the list some time after its `created`.
const OVERLAP_MS = 5 * MINUTE_MS;
const CONFIRMATION_TIMEOUT_MS = 15 * MINUTE_MS;
const PLATFORM_ACCOUNT = 'platform';

/** Logs a failure instead of throwing it, so that it does not stop the other steps. Returns false if it failed. */
async function attemptStep(
  { logger }: StripeIntegration,
  subjectId: string,
  runStep: () => Promise<void>,
): Promise<boolean> {
  try {
    await runStep();
    return true;
  } catch (error) {
    logger.error({ err: error, subjectId }, 'Reconciling with Stripe failed');
    return false;
  }
}

/** The cursor advances only if every event was applied, so the next run retries a failed one. */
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
  let isComplete = true;
  for await (const event of events) {
    const isApplied = await attemptStep(integration, event.id, () =>
      processEvent(integration, { ...event, account: stripeAccount }),
    );
    if (!isApplied) isComplete = false;
  }
  if (!isComplete) return;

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

/** Releases an amount that the server approved but Stripe never recorded. */
async function resolveUnconfirmedHold(
  integration: StripeIntegration,
  { issuerAccountId, releaseEvent }: UnconfirmedAuthorization,
): Promise<void> {
  const authorization = await findAuthorization(
    integration.stripe,
    releaseEvent.authorizationRef,
    issuerAccountId,
  );
  if (authorization) await processAuthorization(integration, authorization);
  else await integration.handlers.onPaymentEvent(releaseEvent);
}

async function listAccountIds({ database }: ServerContext): Promise<string[]> {
  const companies = await database.selectFrom('companies').select('issuerAccountId').distinct().execute();
  return [PLATFORM_ACCOUNT, ...companies.flatMap((company) => company.issuerAccountId ?? [])];
}

/** Applies the events that no webhook delivered, then checks the holds that no event confirmed. */
export async function reconcileWithStripe(
  context: ServerContext,
  integration: StripeIntegration,
): Promise<void> {
  for (const accountId of await listAccountIds(context)) {
    await attemptStep(integration, accountId, () => replayEvents(context, integration, accountId));
  }

  const authorizedBefore = new Date(context.clock.now().getTime() - CONFIRMATION_TIMEOUT_MS);
  for (const hold of await listUnconfirmedAuthorizations(context.database, authorizedBefore)) {
    await attemptStep(integration, hold.releaseEvent.authorizationRef, () =>
      resolveUnconfirmedHold(integration, hold),
    );
  }
}
