import { getAccountingSettings } from '@corporate-card/core/client/accounting';
import { queryOptions } from '@tanstack/react-query';
import { queryClient } from '../../app/query-client';
import { api } from '../../session/session';

/** The prefix of the queries that an export, a booking or the setup changes. */
export const ACCOUNTING_QUERY_KEY = 'accounting';

export const accountingSettingsQuery = queryOptions({
  queryKey: [ACCOUNTING_QUERY_KEY, 'settings'],
  queryFn: () => getAccountingSettings(api),
});

export function refetchAccounting(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [ACCOUNTING_QUERY_KEY] });
}
