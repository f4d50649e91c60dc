import { idSchema } from '@corporate-card/core/schemas/primitives';
import type { Api } from '@corporate-card/server/http/api';
import { z } from 'zod';
import type { DevServer } from '../dev-server.ts';

export function registerPushRoutes(api: Api, { pushSender }: DevServer): void {
  api.get('/pushes', { schema: { querystring: z.object({ userId: idSchema.optional() }) } }, ({ query }) => ({
    items: pushSender.listPushes(query.userId),
    nextCursor: null,
  }));
}
