import type { ConnectXeroInput, XeroAuthorization, XeroConnection } from '@corporate-card/core/schemas/xero';
import { WEB_PATHS } from '@corporate-card/core/web-paths';
import type { ServerContext } from '../../../context.ts';
import { MINUTE_MS } from '../../../durations.ts';
import { DomainError } from '../../../errors.ts';
import {
  createAuthorizationUrl,
  exchangeCode,
  listOrganisations,
} from '../../../integrations/xero/identity-api.ts';
import type { Actor } from '../../access/actor.ts';
import { createSecretToken, hashSecretToken } from '../../sessions/secret-tokens.ts';
import { createTokenColumns, getXeroSettings } from './access.ts';
import { findConnection, recordConnectionChange } from './connection.ts';
import { translateXeroErrors } from './translate-errors.ts';

const AUTHORIZATION_LIFETIME_MS = 30 * MINUTE_MS;

function getRedirectUri({ settings }: ServerContext): string {
  return settings.webUrl + WEB_PATHS.xeroCallback;
}

/** The state is bound to the admin, so a link from someone else cannot connect their organisation. */
export async function startXeroAuthorization(
  context: ServerContext,
  { userId }: Actor,
): Promise<XeroAuthorization> {
  const settings = await translateXeroErrors('xero_not_connected', () => getXeroSettings(context));
  const state = createSecretToken();
  const expiresAt = new Date(context.clock.now().getTime() + AUTHORIZATION_LIFETIME_MS);
  const values = { stateHash: hashSecretToken(state), expiresAt };
  await context.database
    .insertInto('xeroAuthorizations')
    .values({ userId, ...values })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(values))
    .execute();
  return { url: createAuthorizationUrl(settings, getRedirectUri(context), state) };
}

async function consumeState(
  { database, clock }: ServerContext,
  userId: string,
  state: string,
): Promise<void> {
  await database
    .deleteFrom('xeroAuthorizations')
    .where('userId', '=', userId)
    .where('stateHash', '=', hashSecretToken(state))
    .where('expiresAt', '>', clock.now())
    .returning('userId')
    .executeTakeFirstOrThrow(
      () => new DomainError('xero_authorization_invalid', 'state is unknown, used or expired'),
    );
}

export async function connectXero(
  context: ServerContext,
  actor: Actor,
  { code, state }: ConnectXeroInput,
): Promise<XeroConnection> {
  const { companyId } = actor;
  await consumeState(context, actor.userId, state);
  const { tokens, organisations } = await translateXeroErrors('xero_authorization_invalid', async () => {
    const settings = getXeroSettings(context);
    const tokens = await exchangeCode(settings, code, getRedirectUri(context));
    return { tokens, organisations: await listOrganisations(settings, tokens.accessToken) };
  });
  if (organisations.length === 0)
    throw new DomainError('xero_authorization_invalid', 'Xero granted access to no organisation');

  // An accountant's Xero user can reach several clients' books, so an organisation is never guessed.
  const previous = await findConnection(context, companyId);
  const organisation =
    organisations.length === 1
      ? organisations[0]
      : organisations.find(({ id }) => id === previous?.organisationId);
  const values = {
    ...createTokenColumns(context, companyId, tokens),
    organisations: JSON.stringify(organisations),
    organisationId: organisation?.id ?? null,
  };
  await context.database
    .insertInto('xeroConnections')
    .values({ companyId, ...values })
    .onConflict((conflict) => conflict.column('companyId').doUpdateSet(values))
    .execute();
  return recordConnectionChange(context, actor, 'xero.connected');
}
