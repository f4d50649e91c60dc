import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { connectOrFail } from '@corporate-card/server/database/check-connection';
import { StartupError } from '@corporate-card/server/errors';
import pg from 'pg';

const DEFAULT_DATABASE_NAME = 'corporate_card_dev';
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const MARKER_SCHEMA = 'dev';

/** Returns DATABASE_URL, or a URL that leaves the remaining settings to the PG* variables, as psql does. */
export function getDatabaseUrl(): string {
  const { DATABASE_URL, PGDATABASE, PGHOST, PGUSER } = process.env;
  if (DATABASE_URL) {
    if (!/^postgres(ql)?:\/\//.test(DATABASE_URL) || !URL.canParse(DATABASE_URL)) {
      throw new StartupError('DATABASE_URL must have the form postgres://user:password@host:port/database.');
    }
    return DATABASE_URL;
  }
  const url = new URL(`postgres:///${PGDATABASE ?? DEFAULT_DATABASE_NAME}`);
  url.searchParams.set('user', PGUSER ?? userInfo().username);
  if (!PGHOST && existsSync(DEBIAN_SOCKET_DIRECTORY)) url.searchParams.set('host', DEBIAN_SOCKET_DIRECTORY);
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runWithClient<Result>(
  databaseUrl: string,
  runQueries: (client: pg.Client) => Promise<Result>,
) {
  const client = await connectOrFail(databaseUrl);
  try {
    return await runQueries(client);
  } finally {
    await client.end();
  }
}

async function hasDatabase(client: pg.Client, databaseName: string): Promise<boolean> {
  const { rows } = await client.query('select from pg_database where datname = $1', [databaseName]);
  return rows.length > 0;
}

async function createMissingDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  if (!databaseName) throw new StartupError('DATABASE_URL must name a database.');

  await runWithClient(replaceDatabaseName(databaseUrl, 'postgres'), async (client) => {
    if (await hasDatabase(client, databaseName)) return;
    const source = templateUrl
      ? pg.escapeIdentifier(getDatabaseName(templateUrl))
      : "template0 encoding 'UTF8'";
    try {
      await client.query(`create database ${pg.escapeIdentifier(databaseName)} template ${source}`);
    } catch (cause) {
      throw new StartupError(`Cannot create database ${databaseName}: ${(cause as Error).message}.`, {
        cause,
      });
    }
  });
}

/** Creates the database if needed, and rejects one that holds data of anything but the dev server. */
export async function prepareDevDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  await createMissingDatabase(databaseUrl, templateUrl);
  await runWithClient(databaseUrl, async (client) => {
    const { rows } = await client.query<{ name: string }>(
      `select nspname || '.' || relname as name from pg_class join pg_namespace on pg_namespace.oid = relnamespace
       where relkind in ('r', 'p') and nspname not in ('pg_catalog', 'information_schema')`,
    );
    if (rows.some((table) => table.name === `${MARKER_SCHEMA}.corporate_card_state`)) return;
    if (rows.length > 0) {
      throw new StartupError(
        `Database ${getDatabaseName(databaseUrl)} is not empty and was not initialized by the dev server. Name another one in DATABASE_URL.`,
      );
    }
    await client.query(`
      create schema if not exists ${MARKER_SCHEMA};
      create table ${MARKER_SCHEMA}.corporate_card_state (key text primary key, value json not null)`);
  });
}

/** `drop database with (force)` fails for a role that is no superuser while autovacuum is connected. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  await runWithClient(replaceDatabaseName(databaseUrl, 'postgres'), async (client) => {
    if (!(await hasDatabase(client, databaseName))) return;
    await client.query(`alter database ${pg.escapeIdentifier(databaseName)} allow_connections false`);
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
      [databaseName],
    );
    await client.query(`drop database ${pg.escapeIdentifier(databaseName)}`);
  });
}

/** Returns the URL of a database with a unique name on the configured server. It is not created yet. */
export function createTemporaryDatabaseUrl(purpose: string): string {
  return replaceDatabaseName(
    getDatabaseUrl(),
    `corporate_card_${purpose}_${crypto.randomUUID().slice(0, 8)}`,
  );
}

/** A temporary database whose commits do not wait for the disk. Not for benchmarks. */
export function createTestDatabaseUrl(): string {
  const url = new URL(createTemporaryDatabaseUrl('test'));
  url.searchParams.set('options', '--synchronous_commit=off');
  return url.href;
}
