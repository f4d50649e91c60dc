import { DomainError } from '@corporate-card/server/errors';
import { createApi } from '@corporate-card/server/http/api';
import { listenOrFail } from '@corporate-card/server/http/listen';
import type { FastifyRequest } from 'fastify';
import type { DevServer } from '../dev-server.ts';
import { registerControlRoutes } from './control-routes.ts';
import { registerInboundEmailRoutes } from './inbound-email-routes.ts';
import { registerIssuerRoutes } from './issuer-routes.ts';
import { registerPageRoutes } from './page-routes.ts';
import { registerPerkRoutes } from './perk-routes.ts';
import { registerPushRoutes } from './push-routes.ts';
import { registerReviewRoutes } from './review-routes.ts';
import { registerXeroRoutes } from './xero-routes.ts';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** The console signs in as anyone, so no other site may reach it, by DNS rebinding or a cross-origin request. */
function assertLocalRequest({ hostname, host, headers }: FastifyRequest): void {
  if (!LOOPBACK_HOSTNAMES.includes(hostname))
    throw new DomainError('forbidden', `Host: ${host} is not loopback`);
  if (headers.origin !== undefined && headers.origin !== `http://${host}`) {
    throw new DomainError('forbidden', `Origin: ${headers.origin} is not the dev console`);
  }
}

export async function startDevConsole(server: DevServer, port: number) {
  const api = createApi(server.context.logger);
  api.addHook('onRequest', (request, _reply, done) => {
    assertLocalRequest(request);
    done();
  });
  registerControlRoutes(api, server);
  registerInboundEmailRoutes(api, server);
  registerIssuerRoutes(api, server);
  registerPageRoutes(api, server);
  registerPerkRoutes(api, server);
  registerPushRoutes(api, server);
  registerReviewRoutes(api, server);
  registerXeroRoutes(api, server);

  return { url: `http://127.0.0.1:${await listenOrFail(api, '127.0.0.1', port)}`, close: () => api.close() };
}
