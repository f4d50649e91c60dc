import { randomUUID } from 'node:crypto';
import type { CompanyCurrency } from '@corporate-card/core/currencies';
import type { Role } from '@corporate-card/core/schemas/accounts';
import type { ServerContext } from '@corporate-card/server/context';
import { createNotFoundError } from '@corporate-card/server/errors';
import { signAccessToken } from '@corporate-card/server/features/access/access-token';
import { findActors, type Actor } from '@corporate-card/server/features/access/actor';
import { hashPassword } from '@corporate-card/server/features/access/passwords';
import { createCompany } from '@corporate-card/server/features/companies/create-company';
import { createUser } from '@corporate-card/server/features/companies/create-user';
import { createSecretToken, hashSecretToken } from '@corporate-card/server/features/sessions/secret-tokens';
import type { DevServer } from './dev-server.ts';

export const FIXTURE_PASSWORD = 'corporate-card-demo';
export const FIXTURE_COMPANY = {
  name: 'Nordlicht GmbH',
  status: 'approved',
  currency: 'EUR',
  timeZone: 'Europe/Berlin',
  cashbackBasisPoints: 100,
  creditLimitMinor: 1_000_000_00,
  address: { line1: 'Hafenweg 12', postalCode: '20457', city: 'Hamburg', country: 'DE' },
} as const;

const DISTANT_FUTURE = new Date('2999-01-01');
const FIRST_NAMES = [
  'Lena',
  'Jonas',
  'Aylin',
  'Tom',
  'Sofia',
  'Felix',
  'Nora',
  'David',
  'Clara',
  'Emil',
  'Priya',
];
const LAST_NAMES = [
  'Brandt',
  'Keller',
  'Demir',
  'Neumann',
  'Rossi',
  'Wagner',
  'Lindqvist',
  'Okafor',
  'Vogel',
  'Hahn',
];

const passwordHash = await hashPassword(FIXTURE_PASSWORD);

export interface FixtureCompanyOptions {
  cashbackBasisPoints?: number;
  creditLimitMinor?: number;
  currency?: CompanyCurrency;
  timeZone?: string;
  cardholderCount?: number;
}

export interface FixtureUser {
  id: string;
  email: string;
  password: string;
}

/** Creates an approved company without cards. Its admin is Mara Albers and its first cardholder Lena Brandt. */
export async function createFixtureCompany(
  { database, clock }: ServerContext,
  options: FixtureCompanyOptions = {},
) {
  const { cardholderCount = 1, ...companyOptions } = options;
  const createdAt = clock.now();

  return database.transaction().execute(async (transaction) => {
    const companyId = await createCompany(transaction, {
      ...FIXTURE_COMPANY,
      createdAt,
      ...companyOptions,
    });

    async function addUser(role: Role, firstName: string, lastName: string): Promise<FixtureUser> {
      const email = `${firstName}.${randomUUID().slice(-12)}@company.example`.toLowerCase();
      const profile = {
        firstName,
        lastName,
        email,
        role,
        phoneNumber: '+4915123456789',
        locale: 'en',
      } as const;
      const id = await createUser(transaction, {
        ...profile,
        companyId,
        passwordHash,
        status: 'active',
        createdAt,
      });
      return { id, email, password: FIXTURE_PASSWORD };
    }

    const admin = await addUser('admin', 'Mara', 'Albers');
    const cardholders: FixtureUser[] = [];
    for (let index = 0; index < cardholderCount; index++) {
      const firstName = FIRST_NAMES[index % FIRST_NAMES.length] ?? '';
      cardholders.push(await addUser('cardholder', firstName, LAST_NAMES[index % LAST_NAMES.length] ?? ''));
    }
    return { companyId, admin, cardholders };
  });
}

/** Opens a session without sign-in. It and its access token stay valid when the clock changes. */
export async function createFixtureSession(
  { context, api }: Pick<DevServer, 'context' | 'api'>,
  userId: string,
): Promise<{ actor: Actor; accessToken: string; refreshToken: string }> {
  const { database, clock } = context;
  const user = await database
    .selectFrom('users')
    .select('status')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (user?.status !== 'active') throw createNotFoundError('userId: Active user', userId);

  const session = await database
    .insertInto('sessions')
    .values({ userId, createdAt: clock.now(), expiresAt: DISTANT_FUTURE })
    .returning('id')
    .executeTakeFirstOrThrow();
  const refreshToken = createSecretToken();
  await database
    .insertInto('refreshTokens')
    .values({ sessionId: session.id, tokenHash: hashSecretToken(refreshToken) })
    .execute();
  const [actor] = await findActors(context, [session.id]);
  if (!actor) throw createNotFoundError('Session', session.id);
  return { actor, accessToken: signAccessToken(api.jwt, actor, DISTANT_FUTURE), refreshToken };
}
