import type { XeroSettings } from '@corporate-card/server/integrations/xero/settings';
import Fastify, { type FastifyRequest } from 'fastify';
import { registerAccountingRoutes } from './mock-accounting.ts';
import { MOCK_CLIENT, type MockGrant, registerIdentityRoutes } from './mock-identity.ts';

const MAX_BODY_BYTES = 11 * 1024 * 1024;

/** Replaces the response to the next request whose `METHOD /url` matches the pattern. */
type MockFault = { pattern: RegExp } & (
  | { type: 'error'; status: number; headers?: Record<string, string>; body?: object }
  // The request takes effect, and its response never arrives.
  | { type: 'timeout'; onProcessed?: (request: FastifyRequest) => void }
);

export interface MockXeroServer {
  settings: XeroSettings;
  grants: MockGrant[];
  /** Each fault applies once. */
  faults: MockFault[];
  /** Called for each request to the accounting API, before the response is sent. */
  exchangeListeners: ((request: FastifyRequest, responseBody: unknown) => void)[];
  close: () => Promise<void>;
}

/** Serves the part of Xero's identity and accounting APIs that the exporter uses, on a free loopback port. */
export async function startMockXeroServer(): Promise<MockXeroServer> {
  const grants: MockGrant[] = [];
  const faults: MockFault[] = [];
  const exchangeListeners: MockXeroServer['exchangeListeners'] = [];
  const server = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    forceCloseConnections: true,
    routerOptions: { maxParamLength: 255 },
  });

  function takeFault(request: FastifyRequest, type: MockFault['type']): MockFault | undefined {
    const index = faults.findIndex(
      (fault) => fault.type === type && fault.pattern.test(`${request.method} ${request.url}`),
    );
    return index === -1 ? undefined : faults.splice(index, 1)[0];
  }

  server.addHook('preHandler', async (request, reply) => {
    const fault = takeFault(request, 'error');
    if (fault?.type === 'error')
      return reply
        .code(fault.status)
        .headers(fault.headers ?? {})
        .send(fault.body);
  });
  server.addHook('onSend', (request, _reply, payload, done) => {
    const fault = takeFault(request, 'timeout');
    if (fault?.type === 'timeout') fault.onProcessed?.(request);
    else done(null, payload);
  });

  registerIdentityRoutes(server, grants);
  await server.register(
    (scope, _options, done) => {
      scope.addHook('preSerialization', (request, _reply, payload, next) => {
        for (const listener of exchangeListeners) listener(request, payload);
        next(null, payload);
      });
      registerAccountingRoutes(scope, grants);
      done();
    },
    { prefix: '/api.xro/2.0' },
  );

  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    settings: {
      ...MOCK_CLIENT,
      tokenEncryptionSecret: 'mock-token-encryption-secret',
      origins: { login: origin, identity: origin, api: origin },
    },
    grants,
    faults,
    exchangeListeners,
    close: () => server.close(),
  };
}
