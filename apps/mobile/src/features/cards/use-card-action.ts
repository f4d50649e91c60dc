import { ApiError } from '@corporate-card/core/client/api-error';
import { getIssuerStatus } from '@corporate-card/core/client/cards';
import type { Card } from '@corporate-card/core/schemas/cards';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConnectionStatus } from '../../connectivity/use-connectivity';
import { useApi, useSession } from '../../session/SessionContext';
import { CARDS_QUERY_KEY, useSaveCard } from './use-cards';

const ISSUER_POLL_INTERVAL_MS = 10_000;

/** The reason why card actions are disabled while the issuer is slow or unreachable, otherwise null. */
export function useIssuerUnavailableReason(): string | null {
  const { t } = useTranslation('cards');
  const api = useApi();
  const isOffline = useConnectionStatus() === 'offline';
  const { data: status } = useQuery({
    queryKey: [...CARDS_QUERY_KEY, 'issuer-status'],
    queryFn: () => getIssuerStatus(api),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.isAvailable === false && !isOffline && ISSUER_POLL_INTERVAL_MS,
    meta: { persist: false },
  });
  return status?.isAvailable === false && !isOffline ? t('issuerUnavailable.title') : null;
}

/** The reason why no card action can succeed now (offline, or issuer unavailable), otherwise null. */
export function useCardActionBlock(): string | null {
  const { t } = useTranslation('errors');
  const issuerReason = useIssuerUnavailableReason();
  return useConnectionStatus() === 'offline' ? t('network_error') : issuerReason;
}

/**
 * A mutation that stores the card which the server returns. It is never optimistic and never queued.
 * `reportError` replaces the error haptic, and runs even after the user has left the screen.
 */
export function useCardAction<Input = void>(
  request: (input: Input) => Promise<Card>,
  reportError?: (error: Error, input: Input) => void,
) {
  const { queryClient, services } = useSession();
  const saveCard = useSaveCard();
  const isOffline = useConnectionStatus() === 'offline';
  return useMutation({
    mutationFn: async (input: Input) => {
      if (isOffline) throw new ApiError('network_error', 'The device has no connection');
      return request(input);
    },
    onSuccess: saveCard,
    onError: (error, input) => {
      if (reportError) reportError(error, input);
      else services.haptics.play('error');
      // A lock or termination is stored even when the issuer did not confirm it.
      if (!isOffline) void queryClient.invalidateQueries({ queryKey: CARDS_QUERY_KEY });
    },
  });
}
