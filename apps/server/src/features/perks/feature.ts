import { perkListSchema } from '@corporate-card/core/schemas/perks';
import type { Feature } from '../../feature.ts';
import { listPerks } from './perks.ts';

export const perksFeature: Feature = {
  registerRoutes(api, context) {
    api.get('/perks', { schema: { response: { 200: perkListSchema } } }, async (request) => ({
      items: await listPerks(context, request.actor),
      nextCursor: null,
    }));
  },
};
