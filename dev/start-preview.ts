import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, 'preview');
const EXPO_CLI_PATH = fileURLToPath(import.meta.resolve('expo/bin/cli'));
const POLL_INTERVAL_MS = 200;

interface PreviewOptions {
  port: number;
  apiUrl: string;
  pushRelayUrl: string;
}

export interface Preview {
  url: string;
  stop: () => Promise<void>;
}

async function isMetroRunning(url: string): Promise<boolean> {
  const response = await fetch(`${url}/status`).catch(() => null);
  return (await response?.text()) === 'packager-status:running';
}

/** Starts Metro for the browser preview, on loopback. It bundles the app on the first page load. */
export async function startPreview({ port, apiUrl, pushRelayUrl }: PreviewOptions): Promise<Preview> {
  const url = `http://localhost:${port}`;
  const metro = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--localhost', '--port', String(port)], {
    cwd: PREVIEW_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_PUSH_RELAY_URL: pushRelayUrl,
    },
  });
  const exit = once(metro, 'exit');

  while (!(await isMetroRunning(url))) {
    if (metro.exitCode !== null) {
      throw new Error(`Metro exited with code ${metro.exitCode} before it listened on port ${port}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }

  return {
    url,
    async stop() {
      metro.kill();
      await exit;
    },
  };
}
