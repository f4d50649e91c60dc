import { listCardRequests } from '@corporate-card/core/client/card-requests';
import type { CardRequest } from '@corporate-card/core/schemas/card-requests';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../session/SessionContext';

const OWN_REQUESTS_KEY = ['requests', 'own'];
const DECISION_VISIBILITY_MS = 7 * 24 * 60 * 60 * 1000;

function isCurrent({ status, closedAt }: CardRequest): boolean {
  if (status === 'withdrawn') return false;
  return closedAt === null || Date.now() - Date.parse(closedAt) < DECISION_VISIBILITY_MS;
}

/** The user's open and recently decided requests, newest first. */
export function useOwnRequests(): CardRequest[] {
  const api = useApi();
  const { data } = useQuery({
    queryKey: OWN_REQUESTS_KEY,
    queryFn: () => listCardRequests(api),
    select: (page) => page.items.filter(isCurrent),
  });
  return data ?? [];
}

export function useLimitRequest(cardId: string): CardRequest | undefined {
  return useOwnRequests().find((request) => request.kind === 'higher_limit' && request.cardId === cardId);
}

/** A mutation that stays pending until the user's requests show its result. */
export function useRequestMutation<Input = void>(request: (input: Input) => Promise<CardRequest>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: request,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: OWN_REQUESTS_KEY }),
  });
}
