import pg from 'pg';
import { StartupError } from '../errors.ts';

/** Opens a single connection, or throws a StartupError that names the address and the cause. */
export async function connectOrFail(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5_000 });
  try {
    await client.connect();
    return client;
  } catch (cause) {
    await client.end();
    // Node reports a host with several addresses as an AggregateError with an empty message.
    const error: unknown = cause instanceof AggregateError ? cause.errors[0] : cause;
    const reason = error instanceof Error ? error.message : String(error);
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason}). Check DATABASE_URL.`,
      { cause },
    );
  }
}
