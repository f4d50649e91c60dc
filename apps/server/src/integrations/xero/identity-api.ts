import { z } from 'zod';
import { XeroAuthorizationError } from './errors.ts';
import { assertSuccess, sendRequest } from './send-request.ts';
import { createXeroUrl, type XeroSettings } from './settings.ts';

const SCOPES = [
  'offline_access',
  'accounting.banktransactions',
  'accounting.attachments',
  'accounting.contacts',
  'accounting.settings.read',
];

export interface XeroTokens {
  accessToken: string;
  /** Valid for one refresh, which returns its successor. */
  refreshToken: string;
  expiresInSeconds: number;
}

export interface XeroOrganisation {
  /** Xero's tenant id. */
  id: string;
  name: string;
  connectionId: string;
}

const tokenResponseSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_in: z.number(),
});
const invalidGrantSchema = z.object({ error: z.literal('invalid_grant') });
const connectionsSchema = z.array(
  z.object({
    id: z.string(),
    tenantId: z.string(),
    tenantType: z.string(),
    tenantName: z.string().nullish(),
  }),
);

export function createAuthorizationUrl(settings: XeroSettings, redirectUri: string, state: string): string {
  const url = createXeroUrl(settings, 'login', '/identity/connect/authorize');
  url.search = new URLSearchParams({
    response_type: 'code',
    client_id: settings.clientId,
    redirect_uri: redirectUri,
    scope: SCOPES.join(' '),
    state,
  }).toString();
  return url.href;
}

async function requestTokens(settings: XeroSettings, grant: Record<string, string>): Promise<XeroTokens> {
  const url = createXeroUrl(settings, 'identity', '/connect/token');
  const credentials = Buffer.from(`${settings.clientId}:${settings.clientSecret}`).toString('base64');
  const response = await sendRequest(settings, url, {
    method: 'POST',
    headers: { authorization: `Basic ${credentials}` },
    body: new URLSearchParams(grant),
  });
  if (invalidGrantSchema.safeParse(response.body).success) {
    throw new XeroAuthorizationError('Xero rejected the authorization code or refresh token');
  }
  assertSuccess(response, url);
  const tokens = tokenResponseSchema.parse(response.body);
  return {
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token,
    expiresInSeconds: tokens.expires_in,
  };
}

export async function exchangeCode(
  settings: XeroSettings,
  code: string,
  redirectUri: string,
): Promise<XeroTokens> {
  return requestTokens(settings, { grant_type: 'authorization_code', code, redirect_uri: redirectUri });
}

export async function refreshTokens(settings: XeroSettings, refreshToken: string): Promise<XeroTokens> {
  return requestTokens(settings, { grant_type: 'refresh_token', refresh_token: refreshToken });
}

export async function listOrganisations(
  settings: XeroSettings,
  accessToken: string,
): Promise<XeroOrganisation[]> {
  const url = createXeroUrl(settings, 'api', '/connections');
  const response = await sendRequest(settings, url, { headers: { authorization: `Bearer ${accessToken}` } });
  assertSuccess(response, url);
  return connectionsSchema
    .parse(response.body)
    .filter(({ tenantType }) => tenantType === 'ORGANISATION')
    .map(({ id, tenantId, tenantName }) => ({
      id: tenantId,
      name: tenantName ?? tenantId,
      connectionId: id,
    }));
}

export async function deleteConnection(
  settings: XeroSettings,
  accessToken: string,
  connectionId: string,
): Promise<void> {
  const url = createXeroUrl(settings, 'api', `/connections/${connectionId}`);
  const headers = { authorization: `Bearer ${accessToken}` };
  assertSuccess(await sendRequest(settings, url, { method: 'DELETE', headers }), url);
}
