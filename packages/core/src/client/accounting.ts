import type {
  AccountingExport,
  AccountingMonth,
  AccountingSettings,
  AccountingTransaction,
  CreateExportInput,
  ListAccountingTransactionsQuery,
  UpdateAccountingSettingsInput,
  UpdateCodingInput,
} from '../schemas/accounting.ts';
import type { Page, PageQuery } from '../schemas/primitives.ts';
import type { ApiClient } from './api-client.ts';

export async function getAccountingSettings(api: ApiClient): Promise<AccountingSettings> {
  const response = await api.get<AccountingSettings>('/accounting/settings');
  return response.data;
}

export async function updateAccountingSettings(
  api: ApiClient,
  input: UpdateAccountingSettingsInput,
): Promise<AccountingSettings> {
  const response = await api.put<AccountingSettings>('/accounting/settings', input);
  return response.data;
}

export async function getAccountingMonth(api: ApiClient, month: string): Promise<AccountingMonth> {
  const response = await api.get<AccountingMonth>(`/accounting/months/${month}`);
  return response.data;
}

export async function listAccountingTransactions(
  api: ApiClient,
  query: Partial<ListAccountingTransactionsQuery> & { month: string },
): Promise<Page<AccountingTransaction>> {
  const response = await api.get<Page<AccountingTransaction>>('/accounting/transactions', { params: query });
  return response.data;
}

export async function updateCoding(
  api: ApiClient,
  transactionId: string,
  input: UpdateCodingInput,
): Promise<AccountingTransaction> {
  const response = await api.put<AccountingTransaction>(
    `/accounting/transactions/${transactionId}/coding`,
    input,
  );
  return response.data;
}

export async function createExport(api: ApiClient, input: CreateExportInput): Promise<AccountingExport> {
  const response = await api.post<AccountingExport>('/accounting/exports', input);
  return response.data;
}

export async function getExport(api: ApiClient, exportId: string): Promise<AccountingExport> {
  const response = await api.get<AccountingExport>(`/accounting/exports/${exportId}`);
  return response.data;
}

export async function listExports(
  api: ApiClient,
  query: Partial<PageQuery> = {},
): Promise<Page<AccountingExport>> {
  const response = await api.get<Page<AccountingExport>>('/accounting/exports', { params: query });
  return response.data;
}

export async function downloadExportFile(api: ApiClient, downloadPath: string): Promise<Blob> {
  // A document package can take minutes to download, so the default timeout does not apply.
  const response = await api.get<Blob>(downloadPath, { responseType: 'blob', timeout: 0 });
  return response.data;
}
