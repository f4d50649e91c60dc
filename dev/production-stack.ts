import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createTemporaryDatabaseUrl, dropDatabase, prepareDevDatabase } from './database.ts';
import { startSmtpSink } from './smtp-sink.ts';
import { startMockStripeServer } from './stripe/mock-stripe-server.ts';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../apps/server/src');
// As in `npm start` and `npm run worker`.
const NODE_FLAGS = {
  'main.ts': ['--max-semi-space-size=8', '--max-old-space-size=1024'],
  'worker-main.ts': [],
};
const MAX_LOG_LINE_COUNT = 1000;

export interface ProductionProcess {
  /** Empty for a worker. */
  apiUrl: string;
  monitoringUrl: string;
  /** Set for a worker that receives email. */
  smtpPort: number | undefined;
  pid: number;
  /** The first lines of the log. */
  logLines: string[];
  /** Resolves with the exit code, or null after SIGKILL. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

async function startProcess(
  fileName: keyof typeof NODE_FLAGS,
  environment: NodeJS.ProcessEnv,
): Promise<ProductionProcess> {
  const child = spawn(process.execPath, [...NODE_FLAGS[fileName], path.join(SERVER_DIRECTORY, fileName)], {
    env: environment,
  });
  const closed = once(child, 'close');
  const logLines: string[] = [];
  const errorLines: string[] = [];
  createInterface(child.stderr).on('line', (line) => errorLines.push(line));

  const ports = await new Promise<{ port?: number; smtpPort?: number; monitoringPort: number }>(
    (resolve, reject) => {
      createInterface(child.stdout).on('line', (line) => {
        if (logLines.length >= MAX_LOG_LINE_COUNT) return;
        logLines.push(line);
        if (line.includes('"msg":"Started"')) resolve(JSON.parse(line) as { monitoringPort: number });
      });
      child.once('close', () => reject(new Error(errorLines.join('\n'))));
    },
  );

  return {
    apiUrl: ports.port ? `http://127.0.0.1:${ports.port}` : '',
    monitoringUrl: `http://127.0.0.1:${ports.monitoringPort}`,
    smtpPort: ports.smtpPort,
    pid: child.pid ?? 0,
    logLines,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}

export type ProductionStack = Awaited<ReturnType<typeof createProductionStack>>;

/** A temporary database and loopback mocks, on which tests and benchmarks run the production entry points. */
export async function createProductionStack(templateDatabaseUrl?: string) {
  const databaseUrl = createTemporaryDatabaseUrl('production');
  await prepareDevDatabase(databaseUrl, templateDatabaseUrl);
  const directory = await mkdtemp(path.join(tmpdir(), 'corporate-card-'));
  await mkdir(path.join(directory, 'web'));
  await writeFile(path.join(directory, 'web/index.html'), '<!doctype html><title>Corporate Card</title>');
  const [stripe, smtpSink] = await Promise.all([startMockStripeServer(), startSmtpSink()]);
  const processes: ProductionProcess[] = [];

  const environment = {
    ...stripe.environment,
    DATABASE_URL: databaseUrl,
    JWT_SECRET: crypto.randomUUID(),
    PUBLIC_URL: 'http://localhost',
    TRUSTED_PROXIES: 'none',
    SMTP_URL: smtpSink.url,
    EMAIL_FROM: 'no-reply@corporate-card.example',
    STORAGE_DIRECTORY: path.join(directory, 'storage'),
    WEB_DIRECTORY: path.join(directory, 'web'),
    PORT: '0',
    MONITORING_PORT: '0',
    SHUTDOWN_DELAY_SECONDS: '0',
  };

  async function startTrackedProcess(fileName: keyof typeof NODE_FLAGS, overrides: NodeJS.ProcessEnv = {}) {
    // Only PostgreSQL's variables are inherited, so that no real credential reaches the process.
    const inherited = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
    const productionProcess = await startProcess(fileName, {
      ...Object.fromEntries(inherited),
      ...environment,
      ...overrides,
    });
    processes.push(productionProcess);
    return productionProcess;
  }

  return {
    environment,
    stripe,
    smtpSink,
    startApi: (overrides?: NodeJS.ProcessEnv) => startTrackedProcess('main.ts', overrides),
    startWorker: (overrides?: NodeJS.ProcessEnv) => startTrackedProcess('worker-main.ts', overrides),
    async close() {
      await Promise.all(processes.map(({ stop }) => stop('SIGKILL')));
      await Promise.all([
        stripe.close(),
        smtpSink.close(),
        dropDatabase(databaseUrl),
        rm(directory, { recursive: true }),
      ]);
    },
  };
}
