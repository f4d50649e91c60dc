import { createWalletProvisioning } from '@corporate-card/core/client/wallet';
import type { Card } from '@corporate-card/core/schemas/cards';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { Session } from '../../session/session';
import { useSession } from '../../session/SessionContext';

async function loadWalletOffer({ api, services: { wallet } }: Session, card: Card) {
  const provisioning = await createWalletProvisioning(api, card.id, wallet.provisioningRequest);
  if (provisioning.status === 'unavailable') return provisioning;

  const { status, pendingToken } = await wallet.getEligibility({ card, provisioning });
  if (status === 'available') return { status, provisioning, pendingToken };
  if (status === 'already_added') return { status };
  return { status: 'unavailable' as const, reason: status };
}

/** Queries the issuer, then the device. The result holds a short-lived key, so it is never stored or reused. */
export function useWalletOffer(card: Card | undefined) {
  const session = useSession();
  return useQuery({
    queryKey: ['wallet-offer', card?.id],
    queryFn: card ? () => loadWalletOffer(session, card) : skipToken,
    gcTime: 0,
    // A refetch on return from the system's flow would remove the button before it reports its result.
    staleTime: 'static',
    meta: { persist: false },
  });
}
