import { createTestDatabaseUrl } from '@corporate-card/dev/database';
import { startServerProcess } from '@corporate-card/dev/server-process';
import { createTemporaryData, deleteTemporaryData } from '@corporate-card/dev/temporary-data';

/** Runs the dev server as a child process, with a temporary database and storage directory. */
export async function spawnDevServer() {
  const dataLocation = await createTemporaryData(createTestDatabaseUrl());
  const server = await startServerProcess(dataLocation);

  async function stopServer() {
    await server.stop();
    await deleteTemporaryData(dataLocation);
  }

  return { apiUrl: server.apiUrl, consoleUrl: server.consoleUrl, stop: stopServer };
}
