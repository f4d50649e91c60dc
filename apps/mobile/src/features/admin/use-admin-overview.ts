import { getAdminOverview } from '@corporate-card/core/client/admin-overview';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../session/SessionContext';

export const OVERVIEW_QUERY_KEY = ['admin-overview'];

export function useAdminOverview() {
  const api = useApi();
  return useQuery({ queryKey: OVERVIEW_QUERY_KEY, queryFn: () => getAdminOverview(api) });
}
