import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import jwt from '@fastify/jwt';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { ServerContext } from './context.ts';
import { FEATURES } from './feature-list.ts';
import { registerAccessControl } from './features/access/access-control.ts';
import { registerRateLimits } from './features/rate-limits/rate-limit-plugin.ts';
import { createApi, type Api } from './http/api.ts';

export async function createServer(context: ServerContext, features = FEATURES): Promise<Api> {
  const { settings } = context;
  const api = createApi(context.logger, settings.trustedProxies);

  await api.register(helmet);
  await api.register(cors, {
    origin: settings.corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 7200,
  });
  // verifyAccessToken compares the expiry with the injected clock.
  await api.register(jwt, { secret: settings.jwtSecret, verify: { ignoreExpiration: true } });
  await api.register(swagger, {
    openapi: {
      info: { title: 'Corporate Card API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  registerAccessControl(api, context);
  await registerRateLimits(api, context);

  for (const feature of features) {
    // Each feature has its own scope, so its hooks and body parsers do not affect other routes.
    await api.register(async (scope: Api) => feature.registerRoutes?.(scope, context));
  }
  return api;
}
