import { tmpdir } from 'node:os';
import { createTemporaryDatabaseUrl, dropDatabase } from '@corporate-card/dev/database';
import { startDevServer } from '@corporate-card/dev/dev-server';

/** Migrates one template database. Each test file works on its own copy. */
export default async function createTemplateDatabase(project) {
  const databaseUrl = createTemporaryDatabaseUrl('template');
  const server = await startDevServer({ databaseUrl, storageDirectory: tmpdir() });
  await server.close();
  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
