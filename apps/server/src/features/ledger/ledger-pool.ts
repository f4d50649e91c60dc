import { Socket } from 'node:net';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createPool } from '../../database/connection.ts';

// Below the issuer's two-second deadline for an authorization.
const LOCK_TIMEOUT_MS = 1_500;

/** Sends the statements that were queued in one tick with one system call, instead of one call each. */
class BatchingSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}

/** Payments have their own pool, so that slow API requests cannot delay an authorization. */
export function createLedgerPool(databaseUrl: string, logger: Logger): Pool {
  return createPool(
    {
      connectionString: databaseUrl,
      lock_timeout: LOCK_TIMEOUT_MS,
      // Releases a company's lock if a server instance stops responding while it holds it.
      idle_in_transaction_session_timeout: 10_000,
      // Prepared statements belong to their connection.
      idleTimeoutMillis: 0,
      pipeline: true,
      stream: () => new BatchingSocket(),
    },
    logger,
  );
}
