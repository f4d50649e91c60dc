import { getAccountingSettings, getExport, listExports } from '@corporate-card/core/client/accounting';
import type { AccountingExport } from '@corporate-card/core/schemas/accounting';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { queryClient } from '../../app/query-client';
import { usePagedQuery } from '../../app/use-paged-query';
import { api } from '../../session/session';

const PROGRESS_POLL_INTERVAL_MS = 1000;

/** The prefix of the queries that an export, a booking or the setup changes. */
export const ACCOUNTING_QUERY_KEY = 'accounting';

export const accountingSettingsQuery = queryOptions({
  queryKey: [ACCOUNTING_QUERY_KEY, 'settings'],
  queryFn: () => getAccountingSettings(api),
});

export function refetchAccounting(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [ACCOUNTING_QUERY_KEY] });
}

export function useExports() {
  return usePagedQuery([ACCOUNTING_QUERY_KEY, 'exports'], (cursor) => listExports(api, { cursor }));
}

export function isInProgress({ status }: AccountingExport): boolean {
  return status === 'queued' || status === 'running';
}

/** Polls an export until it ends, and then refetches what it changed. */
export function useExportProgress(initialExport: AccountingExport) {
  return useQuery({
    queryKey: ['export-progress', initialExport.id],
    async queryFn() {
      const accountingExport = await getExport(api, initialExport.id);
      if (!isInProgress(accountingExport)) await refetchAccounting();
      return accountingExport;
    },
    initialData: initialExport,
    enabled: ({ state }) => isInProgress(state.data ?? initialExport),
    refetchInterval: PROGRESS_POLL_INTERVAL_MS,
  });
}
