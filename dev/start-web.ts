import path from 'node:path';
import { createServer } from 'vite';
import type { DevServer } from './dev-server.ts';

const WEB_DIRECTORY = path.join(import.meta.dirname, '../apps/web');

/** Matches the paths whose first segment is that of an API route. */
function createApiPathPattern({ api }: DevServer): string {
  const firstSegments = api.routeAccessList.flatMap(({ route }) => route.split('/')[1] ?? []);
  return `^/(${[...new Set(firstSegments)].join('|')})([/?]|$)`;
}

/** Starts Vite for the web app. It forwards API requests, so that app and API share an origin as in production. */
export async function startWebApp(server: DevServer, port: number): Promise<{ close: () => Promise<void> }> {
  const vite = await createServer({
    root: WEB_DIRECTORY,
    logLevel: 'warn',
    clearScreen: false,
    server: { port, strictPort: true, proxy: { [createApiPathPattern(server)]: server.apiUrl } },
  });
  return vite.listen();
}
