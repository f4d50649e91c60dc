import type { Api } from '@corporate-card/server/http/api';
import { importDemoPerks } from '../demo/perks.ts';
import type { DevServer } from '../dev-server.ts';

/** Simulates the operator, who imports the perks catalogue on the command line. */
export function registerPerkRoutes(api: Api, server: DevServer): void {
  api.post('/perks/import', async () => {
    await importDemoPerks(server);
    return { imported: true };
  });
}
