import type { AdminOverview } from '../schemas/admin-overview.ts';
import type { ApiClient } from './api-client.ts';

export async function getAdminOverview(api: ApiClient): Promise<AdminOverview> {
  const response = await api.get<AdminOverview>('/admin/overview');
  return response.data;
}
