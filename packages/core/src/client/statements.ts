import type { Locale } from '../locales.ts';
import type { Page, PageQuery } from '../schemas/primitives.ts';
import type { Statement, StatementFormat } from '../schemas/statements.ts';
import type { ApiClient } from './api-client.ts';

const DOWNLOAD_TIMEOUT_MS = 120_000;

export async function listStatements(
  api: ApiClient,
  query: Partial<PageQuery> = {},
): Promise<Page<Statement>> {
  const response = await api.get<Page<Statement>>('/statements', { params: query });
  return response.data;
}

export async function downloadStatement(
  api: ApiClient,
  month: string,
  format: StatementFormat,
  locale?: Locale,
): Promise<Blob> {
  const response = await api.get<Blob>(`/statements/${month}/${format}`, {
    params: { locale },
    responseType: 'blob',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  return response.data;
}
