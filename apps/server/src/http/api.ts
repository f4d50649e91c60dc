import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { MINUTE_MS } from '../durations.ts';
import { closeConnectionsOnShutdown } from './close-connections.ts';
import { handleError, handleUnknownRoute } from './error-handler.ts';

const MAX_JSON_BODY_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Creates a Fastify instance with zod validation and the `{ code, message }` error format. */
export function createApi(logger: FastifyBaseLogger, trustedProxies: string[] = []): Api {
  const api = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(handleError);
  api.setNotFoundHandler(handleUnknownRoute);
  // Many clients send Content-Type with every request, and Fastify would reject an empty JSON body.
  api.addHook('onRequest', ({ headers }, _reply, done) => {
    const hasBody = headers['transfer-encoding'] !== undefined || Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];
    done();
  });
  // One line a request, without the URL: its query string may hold a search term or an OAuth code.
  api.addHook('onResponse', ({ log, method, routeOptions, ip }, { statusCode, elapsedTime }, done) => {
    log.info(
      {
        method,
        route: routeOptions.url,
        status: statusCode,
        durationMs: Math.round(elapsedTime),
        address: ip,
      },
      'Request',
    );
    done();
  });
  closeConnectionsOnShutdown(api);
  return api;
}
