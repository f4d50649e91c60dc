import type { Employee, ListEmployeesQuery, UpdateEmployeeInput } from '../schemas/employees.ts';
import type { Page } from '../schemas/primitives.ts';
import type { ApiClient } from './api-client.ts';

export async function listEmployees(
  api: ApiClient,
  query: Partial<ListEmployeesQuery> = {},
): Promise<Page<Employee>> {
  const response = await api.get<Page<Employee>>('/employees', { params: query });
  return response.data;
}

export async function getEmployee(api: ApiClient, id: string): Promise<Employee> {
  const response = await api.get<Employee>(`/employees/${id}`);
  return response.data;
}

export async function updateEmployee(
  api: ApiClient,
  id: string,
  input: UpdateEmployeeInput,
): Promise<Employee> {
  const response = await api.patch<Employee>(`/employees/${id}`, input);
  return response.data;
}
