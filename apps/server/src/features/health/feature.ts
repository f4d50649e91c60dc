import { sql } from 'kysely';
import type { Feature } from '../../feature.ts';

export const healthFeature: Feature = {
  registerRoutes(api, { database }) {
    api.get('/health', { config: { access: 'public' } }, async () => {
      await sql`select 1`.execute(database);
      return { status: 'ok' };
    });

    api.get('/openapi.json', { config: { access: 'public' } }, () => api.swagger());
  },
};
