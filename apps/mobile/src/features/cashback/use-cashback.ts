import { getCashback } from '@corporate-card/core/client/cashback';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { refetchQueries } from '../../cache/query-client';
import { useLiveEvent } from '../../live-events/use-live-event';
import { useApi } from '../../session/SessionContext';

const CASHBACK_KEY = ['cashback'];

export function useCashback() {
  const api = useApi();
  return useQuery({ queryKey: CASHBACK_KEY, queryFn: () => getCashback(api) });
}

/** Only a settlement or a refund changes cashback. */
export function useLiveCashback(): void {
  const queryClient = useQueryClient();
  useLiveEvent('transaction', ({ transaction }) => {
    if (transaction.settledAt !== null) void refetchQueries(queryClient, CASHBACK_KEY);
  });
}
