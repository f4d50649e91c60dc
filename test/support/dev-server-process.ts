import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTestDatabaseUrl, dropDatabase } from '@corporate-card/dev/database';
import { startServerProcess } from '@corporate-card/dev/server-process';

/** Runs the dev server as a child process, with a temporary database and storage directory. */
export async function spawnDevServer() {
  const databaseUrl = createTestDatabaseUrl();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'corporate-card-storage-'));
  const server = await startServerProcess({ databaseUrl, storageDirectory });

  async function stopServer() {
    await server.stop();
    await dropDatabase(databaseUrl);
    await rm(storageDirectory, { recursive: true, force: true });
  }

  return { apiUrl: server.apiUrl, consoleUrl: server.consoleUrl, stop: stopServer };
}
