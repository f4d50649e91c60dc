import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createPool } from '../../database/connection.ts';

// Below the issuer's two-second deadline for an authorization.
const LOCK_TIMEOUT_MS = 1_500;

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
    },
    logger,
  );
}
