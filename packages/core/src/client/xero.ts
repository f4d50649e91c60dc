import type { ConnectXeroInput, XeroAccounts, XeroAuthorization, XeroConnection } from '../schemas/xero.ts';
import type { ApiClient } from './api-client.ts';

export async function getXeroConnection(api: ApiClient): Promise<XeroConnection> {
  const response = await api.get<XeroConnection>('/accounting/xero');
  return response.data;
}

export async function startXeroAuthorization(api: ApiClient): Promise<XeroAuthorization> {
  const response = await api.post<XeroAuthorization>('/accounting/xero/authorization', {});
  return response.data;
}

export async function connectXero(api: ApiClient, input: ConnectXeroInput): Promise<XeroConnection> {
  const response = await api.post<XeroConnection>('/accounting/xero/connection', input);
  return response.data;
}

export async function selectXeroOrganisation(
  api: ApiClient,
  organisationId: string,
): Promise<XeroConnection> {
  const response = await api.put<XeroConnection>('/accounting/xero/organisation', { organisationId });
  return response.data;
}

export async function disconnectXero(api: ApiClient): Promise<XeroConnection> {
  const response = await api.delete<XeroConnection>('/accounting/xero/connection');
  return response.data;
}

export async function getXeroAccounts(api: ApiClient): Promise<XeroAccounts> {
  const response = await api.get<XeroAccounts>('/accounting/xero/accounts');
  return response.data;
}
