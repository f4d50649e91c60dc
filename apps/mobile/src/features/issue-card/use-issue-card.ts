import { ApiError, hasErrorCode } from '@corporate-card/core/client/api-error';
import { issueCard } from '@corporate-card/core/client/cards';
import type { Card, IssueCardInput } from '@corporate-card/core/schemas/cards';
import { useState } from 'react';
import { useSession } from '../../session/SessionContext';
import { useCardAction } from '../cards/use-card-action';
import { EMPLOYEES_QUERY_KEY } from '../employees/use-employees';

export type CardDraft = Omit<IssueCardInput, 'id'>;

function matchesDraft(card: Card, { label, monthlyLimitMinor, shippingAddress }: CardDraft): boolean {
  const addressFields = ['line1', 'line2', 'postalCode', 'city', 'state', 'country'] as const;
  return (
    card.label === label &&
    card.monthlyLimitMinor === monthlyLimitMinor &&
    addressFields.every((field) => card.shippingAddress?.[field] === shippingAddress?.[field])
  );
}

/**
 * All attempts share one card id, so a double tap or a retry after a lost response issues one card.
 * Fails with `conflict` if an earlier attempt issued the card with other values.
 */
export function useIssueCard() {
  const { api, queryClient, services } = useSession();
  const [id, setId] = useState(() => services.device.createUuid());

  return useCardAction(async (draft: CardDraft) => {
    const card = await issueCard(api, { ...draft, id }).catch((error: unknown) => {
      // No card exists, and an issuer rejects an id that it has seen with other values.
      if (hasErrorCode(error, 'issuer_rejected')) setId(services.device.createUuid());
      throw error;
    });
    void queryClient.invalidateQueries({ queryKey: EMPLOYEES_QUERY_KEY });
    if (!matchesDraft(card, draft)) throw new ApiError('conflict', `Card ${id} exists with other values`);
    return card;
  });
}
