import type { ServerContext } from '../../context.ts';
import { DomainError } from '../../errors.ts';
import type { Api } from '../../http/api.ts';
import { verifyAccessToken } from './access-token.ts';
import { assertAdmin, findActors, type Actor } from './actor.ts';

interface RouteAccess {
  /** `METHOD /path` */
  route: string;
  access: 'public' | 'user' | 'admin';
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Default: `user`. */
    access?: RouteAccess['access'];
  }
  interface FastifyRequest {
    /** Not set on public routes. */
    actor: Actor;
  }
  interface FastifyInstance {
    routeAccessList: RouteAccess[];
  }
}

/** Requires an access token on every route that is not declared public. */
export function registerAccessControl(api: Api, context: ServerContext): void {
  api.decorateRequest('actor');
  api.decorate('routeAccessList', []);

  api.addHook('onRoute', (route) => {
    const access = route.config?.access ?? 'user';
    if (access !== 'public') route.schema = { ...route.schema, security: [{ accessToken: [] }] };
    for (const method of [route.method].flat()) {
      if (method !== 'HEAD') api.routeAccessList.push({ route: `${method} ${route.url}`, access });
    }
  });

  api.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    const { access, url } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const accessToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!accessToken)
      throw new DomainError('unauthenticated', 'Authorization: Expected a Bearer access token');

    const [actor] = await findActors(context, [verifyAccessToken(api.jwt, accessToken, context.clock.now())]);
    if (!actor) throw new DomainError('unauthenticated', 'The session has ended');
    if (access === 'admin') assertAdmin(actor, `${request.method} ${url}`);
    request.actor = actor;
  });
}
