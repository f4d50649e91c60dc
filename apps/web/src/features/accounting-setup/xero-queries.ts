import { getXeroAccounts, getXeroConnection } from '@corporate-card/core/client/xero';
import { hasErrorCode } from '@corporate-card/core/client/api-error';
import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../../app/query-client';
import { api } from '../../session/session';
import { ACCOUNTING_QUERY_KEY } from './queries';

// Xero limits the requests of each organisation.
const ACCOUNTS_STALE_TIME_MS = 60_000;
const CONNECTION_QUERY_KEY = [ACCOUNTING_QUERY_KEY, 'xero-connection'];

/** The server learns only from such a request that Xero has ended the connection. */
async function loadAccounts() {
  try {
    return await getXeroAccounts(api);
  } catch (error) {
    if (hasErrorCode(error, 'xero_not_connected')) {
      await queryClient.invalidateQueries({ queryKey: CONNECTION_QUERY_KEY });
    }
    throw error;
  }
}

export function useXeroConnection() {
  return useQuery({
    queryKey: CONNECTION_QUERY_KEY,
    queryFn: () => getXeroConnection(api),
  });
}

/** Loads nothing unless `isNeeded` and an organisation is connected. */
export function useXeroAccounts(isNeeded: boolean) {
  const { data: connection } = useXeroConnection();
  const organisationId = isNeeded && connection?.status === 'connected' ? connection.organisationId : null;
  return useQuery({
    queryKey: ['xero-accounts', organisationId],
    queryFn: loadAccounts,
    enabled: organisationId !== null,
    staleTime: ACCOUNTS_STALE_TIME_MS,
  });
}
