import { useEffect, useRef } from 'react';
import { useSession } from '../../session/SessionContext';
import { useProfile } from '../../session/use-profile';
import { createCardsStore } from '../cards/cards-store';
import { deleteDownloadedImages } from '../receipts/use-receipt-image';

/**
 * Deletes the data that was loaded with the user's previous role. The navigator has closed each screen
 * that can show another employee's data by then, so the queries of those screens are inactive.
 */
export function useRoleChangeCleanup(): void {
  const session = useSession();
  const { role } = useProfile().user;
  const previousRole = useRef(role);

  useEffect(() => {
    if (role === previousRole.current) return;
    previousRole.current = role;
    session.getInstance(createCardsStore).removeOtherHoldersCards();
    deleteDownloadedImages(session);
    session.queryClient.removeQueries({ type: 'inactive' });
    session.refetchAll();
  }, [session, role]);
}
