import { randomInt } from 'node:crypto';
import type { Locale } from '@corporate-card/core/locales';
import type { ForwardingAddress } from '@corporate-card/core/schemas/forwarding-address';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import type { Actor } from '../access/actor.ts';
import { publishInboxChange } from '../receipts/receipt-changes.ts';

// 16 of these 32 characters are 80 bits. The alphabet omits l, o, 0 and 1, which are easy to mistype.
const ALPHABET = 'abcdefghijkmnpqrstuvwxyz23456789';
const LOCAL_PART_LENGTH = 16;

export interface Recipient {
  userId: string;
  locale: Locale;
  timeZone: string;
}

function createLocalPart(): string {
  return Array.from({ length: LOCAL_PART_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

function selectLocalPart(database: Database, userId: string) {
  return database.selectFrom('forwardingAddresses').select('localPart').where('userId', '=', userId);
}

function insertAddress(database: Database, userId: string) {
  return database.insertInto('forwardingAddresses').values({ userId, localPart: createLocalPart() });
}

/** Creates the address on first use. */
export async function getForwardingAddress(
  { database, settings }: ServerContext,
  userId: string,
): Promise<ForwardingAddress> {
  if (!settings.inboundEmailDomain) return { address: null };
  await insertAddress(database, userId)
    .onConflict((conflict) => conflict.column('userId').doNothing())
    .execute();
  const { localPart } = await selectLocalPart(database, userId).executeTakeFirstOrThrow();
  return { address: `${localPart}@${settings.inboundEmailDomain}` };
}

export async function replaceForwardingAddress(
  context: ServerContext,
  { userId, companyId }: Actor,
): Promise<ForwardingAddress> {
  await insertAddress(context.database, userId)
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet((row) => ({ localPart: row.ref('excluded.localPart') })),
    )
    .execute();
  publishInboxChange(context, { companyId, ownerId: userId });
  return getForwardingAddress(context, userId);
}

/** Finds the active user whose current forwarding address is `address`. */
export async function findRecipient(
  { database, settings }: ServerContext,
  address: string,
): Promise<Recipient | undefined> {
  const [, localPart, domain] = /^(\w+)@(.+)$/.exec(address.toLowerCase()) ?? [];
  if (!localPart || domain !== settings.inboundEmailDomain) return undefined;
  return database
    .selectFrom('forwardingAddresses')
    .innerJoin('users', 'users.id', 'forwardingAddresses.userId')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .select(['userId', 'locale', 'timeZone'])
    .where('localPart', '=', localPart)
    .where('users.status', '=', 'active')
    .executeTakeFirst();
}
