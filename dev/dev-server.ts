import { randomBytes } from 'node:crypto';
import { closeContext, createContext, type ServerContext } from '@corporate-card/server/context';
import { createServer } from '@corporate-card/server/create-server';
import { createPool } from '@corporate-card/server/database/connection';
import { migrateDatabase } from '@corporate-card/server/database/migrate';
import {
  startSmtpListener,
  type SmtpListener,
} from '@corporate-card/server/features/inbound-email/smtp-listener';
import type { Api } from '@corporate-card/server/http/api';
import { listenOrFail } from '@corporate-card/server/http/listen';
import { serveWebApp } from '@corporate-card/server/http/serve-web-app';
import { createLocalFileStorage } from '@corporate-card/server/integrations/file-storage/local-file-storage';
import type { IssuerEventHandlers } from '@corporate-card/server/integrations/issuer-events';
import { createSmtpMailer } from '@corporate-card/server/integrations/smtp/smtp-mailer';
import { createIssuerEventHandlers } from '@corporate-card/server/issuer-event-handlers';
import { createJobRunner, type JobRunner } from '@corporate-card/server/jobs/job-runner';
import { createLogger } from '@corporate-card/server/logger';
import type { LevelWithSilent } from 'pino';
import { createAdjustableClock, type AdjustableClock } from './adjustable-clock.ts';
import { prepareDevDatabase } from './database.ts';
import { FakeCardIssuer } from './issuer/fake-card-issuer.ts';
import { IssuerSimulator } from './issuer/issuer-simulator.ts';
import { FakePushSender } from './push/fake-push-sender.ts';
import { startSmtpSink, type SmtpSink } from './smtp-sink.ts';
import { createStateStore, type StateStore } from './state-store.ts';
import { startMockXeroServer, type MockXeroServer } from './xero/mock-xero-server.ts';

export interface DevServerOptions {
  databaseUrl: string;
  storageDirectory: string;
  /** Default: any free port. */
  port?: number;
  host?: string;
  webUrl?: string;
  /** Serves the built web app, as in production. */
  servesWebApp?: boolean;
  corsOrigins?: string[];
  logLevel?: LevelWithSilent;
}

/** The real server with fake external services. Its job workers are not started yet. */
export interface DevServer {
  apiUrl: string;
  api: Api;
  context: ServerContext;
  jobs: JobRunner;
  clock: AdjustableClock;
  stateStore: StateStore;
  smtpSink: SmtpSink;
  smtpListener: SmtpListener;
  xero: MockXeroServer;
  pushSender: FakePushSender;
  cardIssuer: FakeCardIssuer;
  issuerEventHandlers: IssuerEventHandlers;
  issuer: IssuerSimulator;
  close: () => Promise<void>;
}

export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const {
    databaseUrl,
    port = 0,
    host = '127.0.0.1',
    webUrl = 'http://localhost:4003',
    corsOrigins = [],
  } = options;
  await prepareDevDatabase(databaseUrl);

  const logger = createLogger(options.logLevel ?? 'warn');
  const clock = createAdjustableClock();
  const statePool = createPool({ connectionString: databaseUrl, max: 5 }, logger);
  const stateStore = createStateStore(statePool);
  const jwtSecret = await stateStore.initializeValue('jwtSecret', randomBytes(32).toString('hex'));
  const smtpSink = await startSmtpSink();
  const xero = await startMockXeroServer();
  const pushSender = new FakePushSender();
  const cardIssuer = new FakeCardIssuer(stateStore, clock);

  const context = createContext({
    settings: {
      databaseUrl,
      jwtSecret,
      webUrl,
      corsOrigins,
      trustedProxies: [],
      xero: xero.settings,
      inboundEmailDomain: 'receipts.corporate-card.example',
    },
    logger,
    clock,
    cardIssuer,
    mailer: createSmtpMailer(smtpSink.url, 'Corporate Card <no-reply@corporate-card.example>'),
    pushSender,
    fileStorage: createLocalFileStorage(options.storageDirectory),
  });
  await migrateDatabase(context.database);

  const issuerEventHandlers = createIssuerEventHandlers(context);
  const jobs = await createJobRunner(context);
  const api = await createServer(context);
  if (options.servesWebApp) await serveWebApp(api);
  const apiUrl = `http://127.0.0.1:${await listenOrFail(api, host, port)}`;
  const smtpListener = await startSmtpListener(context, { host: '127.0.0.1', port: 0 });

  return {
    apiUrl,
    api,
    context,
    jobs,
    clock,
    stateStore,
    smtpSink,
    smtpListener,
    xero,
    pushSender,
    cardIssuer,
    issuerEventHandlers,
    issuer: new IssuerSimulator(cardIssuer, issuerEventHandlers, stateStore, clock),
    async close() {
      await smtpListener.close();
      await api.close();
      await jobs.close();
      await closeContext(context);
      await smtpSink.close();
      await xero.close();
      await statePool.end();
    },
  };
}
