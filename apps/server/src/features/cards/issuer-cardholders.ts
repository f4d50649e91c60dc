import { isDeepStrictEqual } from 'node:util';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { defineJob } from '../../jobs/definitions.ts';
import { enqueueMessage } from '../../jobs/outbox.ts';
import { callIssuer } from './call-issuer.ts';
import { cardholderSyncTopic } from './topics.ts';

/** Returns what the issuer stores about a user. */
export function loadHolderDetails(database: Database, userId: string) {
  return database
    .selectFrom('users')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .select(['users.id as userId', 'firstName', 'lastName', 'email', 'phoneNumber', 'locale'])
    .select(['issuerAccountId', 'companies.address as billingAddress'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** Queues an update if the user's details changed while `sentDetails` were being sent to the issuer. */
async function resendOutdatedDetails(database: Database, sentDetails: { userId: string }): Promise<void> {
  const { userId } = sentDetails;
  if (isDeepStrictEqual(await loadHolderDetails(database, userId), sentDetails)) return;
  await enqueueMessage(database, cardholderSyncTopic, { userId });
}

function listIssuerCardholders(database: Database, userId: string) {
  return database
    .selectFrom('issuerCardholders')
    .select(['issuerCardholderId', 'nameOnCard'])
    .where('userId', '=', userId)
    .execute();
}

/** Returns the id of the issuer's cardholder for this user and printed name, and creates it if there is none. */
export async function ensureIssuerCardholder(
  { database, cardIssuer }: ServerContext,
  userId: string,
  nameOnCard: string,
): Promise<string> {
  const cardholders = await listIssuerCardholders(database, userId);
  const stored = cardholders.find((cardholder) => cardholder.nameOnCard === nameOnCard);
  if (stored) return stored.issuerCardholderId;

  const details = await loadHolderDetails(database, userId);
  const { issuerCardholderId } = await callIssuer(cardIssuer.createCardholder({ ...details, nameOnCard }));
  await database
    .insertInto('issuerCardholders')
    .values({ userId, nameOnCard, issuerCardholderId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await resendOutdatedDetails(database, details);
  return issuerCardholderId;
}

export const syncCardholderJob = defineJob({
  name: 'sync-cardholder',
  topic: cardholderSyncTopic,
  async run({ database, cardIssuer }, { userId }) {
    const details = await loadHolderDetails(database, userId);
    for (const { issuerCardholderId, nameOnCard } of await listIssuerCardholders(database, userId)) {
      await callIssuer(cardIssuer.updateCardholder(issuerCardholderId, { ...details, nameOnCard }));
    }
    await resendOutdatedDetails(database, details);
  },
});
