import { createTestDatabaseUrl } from '@corporate-card/dev/database';
import { startDevServer, type DevServer, type DevServerOptions } from '@corporate-card/dev/dev-server';
import { createTemporaryData, deleteTemporaryData } from '@corporate-card/dev/temporary-data';
import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import { createHttpClient } from './http-client.ts';

export interface TestServer extends DevServer {
  options: DevServerOptions;
  /** A client without an access token. */
  anonymous: ReturnType<typeof createHttpClient>;
  runJobs: () => Promise<void>;
}

/** Starts a server on its own database for the tests of one file. Its jobs run only in `runJobs`. */
export function useTestServer(overrides: Partial<DevServerOptions> = {}): TestServer {
  const server = {} as TestServer;

  beforeAll(async () => {
    const options: DevServerOptions = {
      ...(await createTemporaryData(createTestDatabaseUrl(), inject('templateDatabaseUrl'))),
      logLevel: process.env.LOG_LEVEL ?? 'error',
      ...overrides,
    };
    const devServer = await startDevServer(options);
    Object.assign(server, devServer, {
      options,
      anonymous: createHttpClient(devServer.apiUrl),
      runJobs: devServer.jobs.runPendingJobs,
    });
  });

  afterEach(() => {
    server.clock.reset();
    server.cardIssuer.availability = 'available';
    server.smtpSink.setAvailable(true);
    server.pushSender.isAvailable = true;
  });

  afterAll(async () => {
    await server.close();
    await deleteTemporaryData(server.options);
  });

  return server;
}
