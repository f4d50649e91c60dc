import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { DataLocation } from './temporary-data.ts';

export interface ServerProcess {
  apiUrl: string;
  consoleUrl: string;
  pid: number;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Runs `npm run dev:server` in its own process, on free ports unless `environment` names some. */
export async function startServerProcess(
  { databaseUrl, storageDirectory }: DataLocation,
  environment: NodeJS.ProcessEnv = {},
): Promise<ServerProcess> {
  const defaults = { PORT: '0', DEV_CONSOLE_PORT: '0', LOG_LEVEL: 'error' };
  const child = spawn(process.execPath, [path.join(import.meta.dirname, 'server-main.ts')], {
    env: {
      ...process.env,
      ...defaults,
      DATABASE_URL: databaseUrl,
      STORAGE_DIRECTORY: storageDirectory,
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  const [apiUrl = '', consoleUrl = ''] = await new Promise<string[]>((resolve, reject) => {
    const urls: string[] = [];
    createInterface(child.stdout).on('line', (line) => {
      const url = /^(?:API|Dev console) +(\S+)/.exec(line)?.[1];
      if (url) urls.push(url);
      else console.error(line);
      if (urls.length === 2) resolve(urls);
    });
    child.once('exit', (code) => reject(new Error(`The dev server exited with code ${String(code)}`)));
  });

  return {
    apiUrl,
    consoleUrl,
    pid: child.pid ?? 0,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
    },
  };
}
