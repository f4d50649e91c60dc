import { adminOverviewSchema } from '@corporate-card/core/schemas/admin-overview';
import type { Feature } from '../../feature.ts';
import { getAdminOverview } from './get-admin-overview.ts';

export const adminOverviewFeature: Feature = {
  registerRoutes(api, context) {
    api.get(
      '/admin/overview',
      { config: { access: 'admin' }, schema: { response: { 200: adminOverviewSchema } } },
      (request) => getAdminOverview(context, request.actor),
    );
  },
};
