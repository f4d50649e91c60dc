import fs from 'node:fs/promises';
import path from 'node:path';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import type { Database } from './connection.ts';

/** Safe to run concurrently: Kysely holds an advisory lock and applies all migrations in one transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrationDirectory = path.join(import.meta.dirname, 'migrations');
  const migrator = new Migrator({
    db: database.withoutPlugins(),
    provider: new FileMigrationProvider({ fs, path, migrationFolder: migrationDirectory }),
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
