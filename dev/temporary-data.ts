import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dropDatabase, prepareDevDatabase } from './database.ts';

/** Where a dev server stores its data. */
export interface DataLocation {
  databaseUrl: string;
  storageDirectory: string;
}

/** Creates the database, as a copy of `templateDatabaseUrl` if given, and an empty storage directory. */
export async function createTemporaryData(
  databaseUrl: string,
  templateDatabaseUrl?: string,
): Promise<DataLocation> {
  await prepareDevDatabase(databaseUrl, templateDatabaseUrl);
  return { databaseUrl, storageDirectory: await mkdtemp(path.join(tmpdir(), 'corporate-card-')) };
}

export async function deleteTemporaryData({ databaseUrl, storageDirectory }: DataLocation): Promise<void> {
  await dropDatabase(databaseUrl);
  await rm(storageDirectory, { recursive: true });
}
