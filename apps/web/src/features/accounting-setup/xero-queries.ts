import { getXeroAccounts, getXeroConnection } from '@corporate-card/core/client/xero';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../session/session';
import { ACCOUNTING_QUERY_KEY } from '../exports/queries';

// Xero limits the requests of each organisation.
const ACCOUNTS_STALE_TIME_MS = 60_000;

export function useXeroConnection() {
  return useQuery({
    queryKey: [ACCOUNTING_QUERY_KEY, 'xero-connection'],
    queryFn: () => getXeroConnection(api),
  });
}

/** Loads nothing unless `isNeeded` and an organisation is connected. */
export function useXeroAccounts(isNeeded: boolean) {
  const { data: connection } = useXeroConnection();
  const organisationId = isNeeded && connection?.status === 'connected' ? connection.organisationId : null;
  return useQuery({
    queryKey: ['xero-accounts', organisationId],
    queryFn: () => getXeroAccounts(api),
    enabled: organisationId !== null,
    staleTime: ACCOUNTS_STALE_TIME_MS,
  });
}
