import { getEmployee, listEmployees } from '@corporate-card/core/client/employees';
import type { Employee, ListEmployeesQuery } from '@corporate-card/core/schemas/employees';
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { CURSOR_PAGING, findListedItem } from '../../cache/paging';
import { useApi, useSession } from '../../session/SessionContext';
import { showToast } from '../../ui/toast-store';
import { useErrorToast } from '../../ui/use-error-toast';

export const EMPLOYEES_QUERY_KEY = ['employees'];
const LIST_QUERY_KEY = [...EMPLOYEES_QUERY_KEY, 'list'];

export function useEmployeeList(filter: Pick<ListEmployeesQuery, 'search' | 'status'>) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...LIST_QUERY_KEY, filter],
    queryFn: ({ pageParam }) => listEmployees(api, { ...filter, cursor: pageParam }),
    placeholderData: keepPreviousData,
    meta: { persist: !filter.search },
  });
}

/** Starts from the employee's row in a loaded list. */
export function useEmployee(employeeId: string, { isEnabled = true } = {}) {
  const { api, queryClient } = useSession();
  return useQuery({
    queryKey: [...EMPLOYEES_QUERY_KEY, 'detail', employeeId],
    queryFn: () => getEmployee(api, employeeId),
    initialData: () => findListedItem<Employee>(queryClient, LIST_QUERY_KEY, employeeId),
    initialDataUpdatedAt: 0,
    enabled: isEnabled,
    meta: { persist: false },
  });
}

/** A mutation that reports its outcome in a toast. It stays pending until the employees are refetched. */
export function useEmployeeAction<Input = void>(
  request: (input: Input) => Promise<unknown>,
  successMessage: string,
) {
  const { queryClient } = useSession();
  const showErrorToast = useErrorToast();
  return useMutation({
    mutationFn: request,
    onSuccess() {
      showToast({ tone: 'success', message: successMessage });
      return queryClient.invalidateQueries({ queryKey: EMPLOYEES_QUERY_KEY });
    },
    onError(error) {
      void queryClient.invalidateQueries({ queryKey: EMPLOYEES_QUERY_KEY });
      showErrorToast(error);
    },
  });
}
