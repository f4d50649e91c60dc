import { useEffect, useEffectEvent } from 'react';
import { useIsAppVisible } from '../../app/use-is-app-visible';
import { useOpenTarget } from '../../navigation/use-open-target';
import type { NotificationResponse } from '../../services/push';
import { useServices } from '../../services/ServicesContext';
import { useProfile } from '../../session/use-profile';
import { useCaptureReceipt } from '../receipts/use-capture-receipt';

/** Opens what a tapped notification points to. The response waits in the service until the app is unlocked. */
export function useNotificationNavigation(): void {
  const openTarget = useOpenTarget();
  const { push } = useServices();
  const { user } = useProfile();
  const isAppVisible = useIsAppVisible();
  const captureReceipt = useCaptureReceipt();

  const handleResponse = useEffectEvent(
    async ({ action, data: { userId, target } }: NotificationResponse) => {
      if (userId !== user.id || !target) return;
      // The camera comes first: on iOS, a modal that closes would also close a camera above it.
      if (action === 'add_receipt' && target.type === 'transaction') {
        const { hasProblem } = await captureReceipt(target.transactionId);
        if (hasProblem) return;
      }
      openTarget(target);
    },
  );

  useEffect(() => {
    if (isAppVisible) return push.subscribeToResponses((response) => void handleResponse(response));
  }, [push, isAppVisible]);
}
