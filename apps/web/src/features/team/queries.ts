import { queryClient } from '../../app/query-client';

export const EMPLOYEES_QUERY_KEY = ['employees'];

export function refetchEmployees(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: EMPLOYEES_QUERY_KEY });
}
