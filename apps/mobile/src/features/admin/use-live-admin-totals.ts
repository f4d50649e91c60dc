import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { refetchQueries } from '../../cache/query-client';
import { useLiveEvent } from '../../live-events/use-live-event';
import { useProfile } from '../../session/use-profile';
import { EMPLOYEES_QUERY_KEY } from '../employees/use-employees';
import { OVERVIEW_QUERY_KEY } from './use-admin-overview';

// An admin receives every event of the company, so a burst must cause one refetch.
const REFETCH_DELAY_MS = 1_000;
const TOTALS_QUERY_KEYS = [OVERVIEW_QUERY_KEY, EMPLOYEES_QUERY_KEY];

/** Keeps the overview and the employees' totals current. */
export function useLiveAdminTotals(): void {
  const queryClient = useQueryClient();
  const isAdmin = useProfile().user.role === 'admin';
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function scheduleRefetch() {
    if (!isAdmin || timerRef.current !== undefined) return;
    timerRef.current = setTimeout(() => {
      timerRef.current = undefined;
      for (const queryKey of TOTALS_QUERY_KEYS) void refetchQueries(queryClient, queryKey);
    }, REFETCH_DELAY_MS);
  }

  useLiveEvent('transaction', scheduleRefetch);
  useLiveEvent('card', scheduleRefetch);
  useLiveEvent('invalidation', ({ topic }) => {
    if (topic === 'requests' || topic === 'cashback') void refetchQueries(queryClient, OVERVIEW_QUERY_KEY);
  });

  useEffect(() => () => clearTimeout(timerRef.current), []);
}
