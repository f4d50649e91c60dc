import type { ServerContext } from '../../../context.ts';
import { DAY_MS } from '../../../durations.ts';
import { createAccountingApi, type XeroAccountingApi } from '../../../integrations/xero/accounting-api.ts';
import { XeroAuthorizationError } from '../../../integrations/xero/errors.ts';
import { refreshTokens, type XeroTokens } from '../../../integrations/xero/identity-api.ts';
import type { XeroSettings } from '../../../integrations/xero/settings.ts';
import { decryptTokens, encryptTokens } from './token-encryption.ts';

const EXPIRY_MARGIN_SECONDS = 120;
// Xero expires a refresh token that is unused for 60 days.
const MAX_IDLE_MS = 30 * DAY_MS;

export function getXeroSettings({ settings }: ServerContext): XeroSettings {
  if (!settings.xero) throw new XeroAuthorizationError('The server has no Xero credentials');
  return settings.xero;
}

export function createTokenColumns(context: ServerContext, companyId: string, tokens: XeroTokens) {
  const now = context.clock.now();
  return {
    encryptedTokens: encryptTokens(getXeroSettings(context).tokenEncryptionSecret, companyId, tokens),
    refreshedAt: now,
    accessTokenExpiresAt: new Date(now.getTime() + (tokens.expiresInSeconds - EXPIRY_MARGIN_SECONDS) * 1000),
    isExpired: false,
  };
}

async function markConnectionExpired({ database }: ServerContext, companyId: string): Promise<void> {
  await database
    .updateTable('xeroConnections')
    .set({ isExpired: true })
    .where('companyId', '=', companyId)
    .execute();
}

/** Xero rotates the refresh token, so the row stays locked until its successor is stored. */
async function loadOrRefreshAccessToken(
  context: ServerContext,
  companyId: string,
  rejectedToken?: string,
): Promise<string> {
  const settings = getXeroSettings(context);
  return context.database.transaction().execute(async (database) => {
    const connection = await database
      .selectFrom('xeroConnections')
      .select(['encryptedTokens', 'accessTokenExpiresAt'])
      .where('companyId', '=', companyId)
      .where('isExpired', '=', false)
      .forUpdate()
      .executeTakeFirst();
    const tokens =
      connection && decryptTokens(settings.tokenEncryptionSecret, companyId, connection.encryptedTokens);
    if (!tokens) throw new XeroAuthorizationError(`Company ${companyId} has no usable Xero tokens`);
    const isValid =
      tokens.accessToken !== rejectedToken && context.clock.now() < connection.accessTokenExpiresAt;
    if (isValid) return tokens.accessToken;

    const newTokens = await refreshTokens(settings, tokens.refreshToken);
    await database
      .updateTable('xeroConnections')
      .set(createTokenColumns(context, companyId, newTokens))
      .where('companyId', '=', companyId)
      .execute();
    return newTokens.accessToken;
  });
}

export async function getAccessToken(
  context: ServerContext,
  companyId: string,
  rejectedToken?: string,
): Promise<string> {
  try {
    return await loadOrRefreshAccessToken(context, companyId, rejectedToken);
  } catch (error) {
    if (error instanceof XeroAuthorizationError) await markConnectionExpired(context, companyId);
    throw error;
  }
}

/** Throws XeroAuthorizationError if the company is not connected to an organisation. */
export async function openXeroApi(context: ServerContext, companyId: string): Promise<XeroAccountingApi> {
  const connection = await context.database
    .selectFrom('xeroConnections')
    .select('organisationId')
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  if (!connection?.organisationId)
    throw new XeroAuthorizationError(`Company ${companyId} has no Xero organisation`);
  return createAccountingApi(getXeroSettings(context), connection.organisationId, {
    getAccessToken: (rejectedToken) => getAccessToken(context, companyId, rejectedToken),
    onAccessDenied: () => markConnectionExpired(context, companyId),
  });
}

export async function refreshIdleConnections(context: ServerContext): Promise<void> {
  if (!context.settings.xero) return;
  const connections = await context.database
    .selectFrom('xeroConnections')
    .select('companyId')
    .where('isExpired', '=', false)
    .where('refreshedAt', '<', new Date(context.clock.now().getTime() - MAX_IDLE_MS))
    .execute();
  for (const { companyId } of connections) {
    await getAccessToken(context, companyId).catch((error: unknown) => {
      context.logger.warn({ err: error, companyId }, 'Refreshing an idle Xero connection failed');
    });
  }
}
