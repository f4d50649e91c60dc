import type {
  ConnectXeroInput,
  XeroAccounts,
  XeroAuthorization,
  XeroConnection,
} from '@corporate-card/core/schemas/xero';
import { WEB_PATHS } from '@corporate-card/core/web-paths';
import type { ServerContext } from '../../../context.ts';
import { MINUTE_MS } from '../../../durations.ts';
import { createNotFoundError, DomainError } from '../../../errors.ts';
import { XeroAuthorizationError, XeroUnavailableError } from '../../../integrations/xero/errors.ts';
import {
  createAuthorizationUrl,
  deleteConnection,
  exchangeCode,
  listOrganisations,
} from '../../../integrations/xero/identity-api.ts';
import type { Actor } from '../../access/actor.ts';
import { recordAuditEvent } from '../../audit/record-audit-event.ts';
import { createSecretToken, hashSecretToken } from '../../sessions/secret-tokens.ts';
import { createTokenColumns, getAccessToken, getXeroSettings, openXeroApi } from './access.ts';

const AUTHORIZATION_LIFETIME_MS = 30 * MINUTE_MS;

async function translateXeroErrors<Result>(
  authorizationErrorCode: 'xero_authorization_invalid' | 'xero_not_connected',
  callXero: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await callXero();
  } catch (cause) {
    if (cause instanceof XeroAuthorizationError)
      throw new DomainError(authorizationErrorCode, cause.message, { cause });
    if (cause instanceof XeroUnavailableError)
      throw new DomainError('xero_unavailable', cause.message, { cause });
    throw cause;
  }
}

function getRedirectUri({ settings }: ServerContext): string {
  return settings.webUrl + WEB_PATHS.xeroCallback;
}

async function findConnection({ database }: ServerContext, companyId: string) {
  return database
    .selectFrom('xeroConnections')
    .select(['isExpired', 'organisations', 'organisationId'])
    .where('companyId', '=', companyId)
    .executeTakeFirst();
}

async function recordChange(context: ServerContext, actor: Actor, action: string): Promise<XeroConnection> {
  const { companyId, userId: actorId } = actor;
  const connection = await getXeroConnection(context, companyId);
  await recordAuditEvent(context.database, {
    companyId,
    actorId,
    action,
    newValues: connection,
    at: context.clock.now(),
  });
  return connection;
}

export async function getXeroConnection(context: ServerContext, companyId: string): Promise<XeroConnection> {
  if (!context.settings.xero) return { status: 'unavailable', organisations: [], organisationId: null };
  const connection = await findConnection(context, companyId);
  if (!connection) return { status: 'disconnected', organisations: [], organisationId: null };
  return {
    status: connection.isExpired ? 'expired' : 'connected',
    organisations: connection.organisations.map(({ id, name }) => ({ id, name })),
    organisationId: connection.organisationId,
  };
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
  return recordChange(context, actor, 'xero.connected');
}

export async function selectXeroOrganisation(
  context: ServerContext,
  actor: Actor,
  organisationId: string,
): Promise<XeroConnection> {
  const connection = await findConnection(context, actor.companyId);
  const organisation = connection?.organisations.find(({ id }) => id === organisationId);
  if (!connection || !organisation) throw createNotFoundError('Organisation', organisationId);
  // The other organisations are dropped, so that the company's other admins cannot switch to their books.
  await context.database
    .updateTable('xeroConnections')
    .set({ organisationId, organisations: JSON.stringify([organisation]) })
    .where('companyId', '=', actor.companyId)
    .execute();
  return recordChange(context, actor, 'xero.organisation_selected');
}

/** The stored tokens are deleted even if Xero cannot be told. */
export async function disconnectXero(context: ServerContext, actor: Actor): Promise<XeroConnection> {
  const { companyId } = actor;
  const connection = await findConnection(context, companyId);
  if (!connection) return getXeroConnection(context, companyId);

  const organisation = connection.organisations.find(({ id }) => id === connection.organisationId);
  try {
    if (organisation) {
      await deleteConnection(
        getXeroSettings(context),
        await getAccessToken(context, companyId),
        organisation.connectionId,
      );
    }
  } catch (error) {
    context.logger.warn({ err: error, companyId }, 'Deleting the connection at Xero failed');
  }
  await context.database.deleteFrom('xeroConnections').where('companyId', '=', companyId).execute();
  return recordChange(context, actor, 'xero.disconnected');
}

export async function getXeroAccounts(
  context: ServerContext,
  { companyId, currency }: Actor,
): Promise<XeroAccounts> {
  const accounts = await translateXeroErrors('xero_not_connected', async () => {
    const xero = await openXeroApi(context, companyId);
    return xero.listActiveAccounts();
  });
  return {
    bankAccounts: accounts
      .filter(({ Type, CurrencyCode }) => Type === 'BANK' && CurrencyCode === currency)
      .map(({ AccountID, Name, BankAccountType }) => ({
        id: AccountID,
        name: Name,
        isCreditCard: BankAccountType === 'CREDITCARD',
      })),
    ledgerAccounts: accounts.flatMap(({ Type, Code, Name, SystemAccount }) =>
      Type !== 'BANK' && Code && !SystemAccount ? { code: Code, name: Name } : [],
    ),
  };
}
