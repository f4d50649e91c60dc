import { listEmployees } from '@corporate-card/core/client/employees';
import { MAX_PAGE_SIZE } from '@corporate-card/core/limits';
import { queryClient } from '../../app/query-client';
import { usePagedQuery } from '../../app/use-paged-query';
import { api } from '../../session/session';

const EMPLOYEES_QUERY_KEY = ['employees'];

export function useEmployees() {
  return usePagedQuery(EMPLOYEES_QUERY_KEY, (cursor) =>
    listEmployees(api, { cursor, pageSize: MAX_PAGE_SIZE }),
  );
}

export function refetchEmployees(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: EMPLOYEES_QUERY_KEY });
}
