import { sql } from 'kysely';
import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';

export async function checkDatabase({ database }: ServerContext): Promise<{ status: 'ok' }> {
  await sql`select 1`.execute(database);
  return { status: 'ok' };
}

export const healthFeature: Feature = {
  registerRoutes(api, context) {
    api.get('/health', { config: { access: 'public' } }, () => checkDatabase(context));
    api.get('/openapi.json', { config: { access: 'public' } }, () => api.swagger());
  },
};
