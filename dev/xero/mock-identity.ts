import { randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createMockOrganisation, type MockOrganisation } from './mock-organisation.ts';

export const MOCK_CLIENT = { clientId: 'mock-client', clientSecret: 'mock-secret' };
const ACCESS_TOKEN_LIFETIME_SECONDS = 1800;

/** One user's consent. Each token is replaced on every refresh. */
export interface MockGrant {
  code: string | null;
  redirectUri: string;
  accessToken: string | null;
  refreshToken: string | null;
  organisations: MockOrganisation[];
}

export function findGrant(grants: MockGrant[], request: FastifyRequest): MockGrant | undefined {
  return grants.find(
    ({ accessToken }) => accessToken && request.headers.authorization === `Bearer ${accessToken}`,
  );
}

function isRedeemable(grant: MockGrant, form: URLSearchParams): boolean {
  if (form.get('grant_type') === 'refresh_token')
    return grant.refreshToken === (form.get('refresh_token') ?? '');
  return grant.code === (form.get('code') ?? '') && grant.redirectUri === form.get('redirect_uri');
}

/** The authorization page consents at once, for a new organisation. */
export function registerIdentityRoutes(server: FastifyInstance, grants: MockGrant[]): void {
  server.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_, body, done) =>
    done(null, new URLSearchParams(body as string)),
  );

  server.get<{ Querystring: { redirect_uri: string; state: string } }>(
    '/identity/connect/authorize',
    (request, reply) => {
      const { redirect_uri: redirectUri, state } = request.query;
      const code = randomUUID();
      const organisations = [createMockOrganisation('Demo Company')];
      grants.push({ code, redirectUri, accessToken: null, refreshToken: null, organisations });
      return reply.redirect(`${redirectUri}?${new URLSearchParams({ code, state }).toString()}`);
    },
  );

  server.post<{ Body: URLSearchParams }>('/connect/token', (request, reply) => {
    const credentials = btoa(`${MOCK_CLIENT.clientId}:${MOCK_CLIENT.clientSecret}`);
    if (request.headers.authorization !== `Basic ${credentials}`)
      return reply.code(400).send({ error: 'invalid_client' });
    const grant = grants.find((candidate) => isRedeemable(candidate, request.body));
    if (!grant) return reply.code(400).send({ error: 'invalid_grant' });

    Object.assign(grant, { code: null, accessToken: randomUUID(), refreshToken: randomUUID() });
    return {
      token_type: 'Bearer',
      access_token: grant.accessToken,
      refresh_token: grant.refreshToken,
      expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
    };
  });

  server.get('/connections', (request, reply) => {
    const grant = findGrant(grants, request);
    if (!grant) return reply.code(401).send();
    return grant.organisations.map(({ connectionId, tenantId, name }) => ({
      id: connectionId,
      tenantId,
      tenantType: 'ORGANISATION',
      tenantName: name,
    }));
  });

  server.delete<{ Params: { id: string } }>('/connections/:id', (request, reply) => {
    const grant = findGrant(grants, request);
    if (!grant) return reply.code(401).send();
    grant.organisations = grant.organisations.filter(
      ({ connectionId }) => connectionId !== request.params.id,
    );
    return reply.code(204).send();
  });
}
