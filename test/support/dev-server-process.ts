import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { createTemporaryDatabaseUrl, dropDatabase } from '@corporate-card/dev/database';

const SERVER_MAIN_PATH = path.join(import.meta.dirname, '../../dev/server-main.ts');
const POLL_INTERVAL_MS = 100;

export async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

async function isListening(url) {
  // A kept-alive socket would expire unnoticed while Babel blocks the event loop, and fail the first test.
  const response = await fetch(url, { headers: { Connection: 'close' } }).catch(() => null);
  await response?.arrayBuffer();
  return response !== null;
}

/** Runs `npm run dev:server` as a child process, with a temporary database and storage directory. */
export async function spawnDevServer({ port = undefined } = {}) {
  const apiPort = port ?? (await findFreePort());
  const consolePort = await findFreePort();
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const consoleUrl = `http://127.0.0.1:${consolePort}`;
  const databaseUrl = createTemporaryDatabaseUrl('app_test');
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'corporate-card-storage-'));

  const child = spawn(process.execPath, [SERVER_MAIN_PATH], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      PORT: String(apiPort),
      DEV_CONSOLE_PORT: String(consolePort),
      DATABASE_URL: databaseUrl,
      STORAGE_DIRECTORY: storageDirectory,
    },
  });
  const exit = once(child, 'exit');

  async function stop() {
    child.kill();
    await exit;
    await dropDatabase(databaseUrl);
    await rm(storageDirectory, { recursive: true, force: true });
  }

  while (!((await isListening(`${apiUrl}/health`)) && (await isListening(`${consoleUrl}/emails`)))) {
    if (child.exitCode !== null) {
      await stop();
      throw new Error(`The dev server exited with code ${child.exitCode} before it listened`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return { apiUrl, consoleUrl, stop };
}
