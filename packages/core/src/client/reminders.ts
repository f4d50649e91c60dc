import type { Employee } from '../schemas/employees.ts';
import type { ReminderResult } from '../schemas/reminders.ts';
import type { ApiClient } from './api-client.ts';

export async function remindEmployee(api: ApiClient, employeeId: string): Promise<Employee> {
  const response = await api.post<Employee>(`/employees/${employeeId}/reminders`, {});
  return response.data;
}

export async function remindAllEmployees(api: ApiClient): Promise<ReminderResult> {
  const response = await api.post<ReminderResult>('/reminders', {});
  return response.data;
}
