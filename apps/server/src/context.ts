import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import { createDatabase, createPool, type Database } from './database/connection.ts';
import { createLedgerPool } from './features/ledger/ledger-pool.ts';
import { createLiveEventPublisher, type LiveEventPublisher } from './features/live-events/publisher.ts';
import type { CardIssuer } from './integrations/card-issuer.ts';
import type { FileStorage } from './integrations/file-storage/file-storage.ts';
import type { Mailer } from './integrations/mailer.ts';
import type { XeroSettings } from './integrations/xero/settings.ts';
import type { PushSender } from './integrations/push-sender.ts';

export interface ServerSettings {
  databaseUrl: string;
  jwtSecret: string;
  /** Public origin of the web app, used for links in emails. */
  webUrl: string;
  corsOrigins: string[];
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  /** Without it, Xero is not offered as an export target. */
  xero?: XeroSettings;
  /** Lower-case domain of the forwarding addresses. Without it, users have none. */
  inboundEmailDomain?: string;
}

/** Everything external. An entry point passes real adapters or fakes. */
export interface ServerDependencies {
  settings: ServerSettings;
  logger: Logger;
  clock: Clock;
  cardIssuer: CardIssuer;
  mailer: Mailer;
  pushSender: PushSender;
  fileStorage: FileStorage;
}

export interface ServerContext extends ServerDependencies {
  database: Database;
  ledgerPool: Pool;
  liveEvents: LiveEventPublisher;
}

export function createContext(dependencies: ServerDependencies): ServerContext {
  const { settings, logger } = dependencies;
  const database = createDatabase(createPool({ connectionString: settings.databaseUrl }, logger));
  return {
    ...dependencies,
    database,
    ledgerPool: createLedgerPool(settings.databaseUrl, logger),
    liveEvents: createLiveEventPublisher(database, logger),
  };
}

export async function closeContext(context: ServerContext): Promise<void> {
  await context.ledgerPool.end();
  await context.liveEvents.flush();
  await context.database.destroy();
}
