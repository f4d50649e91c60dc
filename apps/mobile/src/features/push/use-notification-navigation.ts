import type { NotificationTarget } from '@corporate-card/core/schemas/notifications';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useIsAppVisible } from '../../app/use-is-app-visible';
import type { RootStackParamList } from '../../navigation/routes';
import type { NotificationResponse } from '../../services/push';
import { useServices } from '../../services/ServicesContext';
import { useProfile } from '../../session/use-profile';
import { useCaptureReceipt } from '../receipts/use-capture-receipt';

/** Returns undefined for a target that a newer server has added. */
function getTargetRoute(
  target: NotificationTarget,
): { name: keyof RootStackParamList; params?: object } | undefined {
  switch (target.type) {
    case 'transaction':
      return { name: 'TransactionDetail', params: { transactionId: target.transactionId } };
    case 'missing_receipts':
      return { name: 'MissingReceipts' };
    case 'inbox':
      return { name: 'Inbox' };
    case 'card':
      return { name: 'CardDetail', params: { cardId: target.cardId } };
    case 'request':
      return { name: 'RequestDecision', params: { requestId: target.requestId } };
  }
}

/** Opens what a tapped notification points to. The response waits in the service until the app is unlocked. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation();
  const { push } = useServices();
  const { user } = useProfile();
  const isAppVisible = useIsAppVisible();
  const captureReceipt = useCaptureReceipt();

  // The target replaces the screens above the tabs. Above an iOS modal, it would have no back button.
  function openTarget(target: NotificationTarget) {
    const route = getTargetRoute(target);
    if (!route) return;
    navigation.dispatch((state) =>
      CommonActions.reset({ ...state, index: 1, routes: [...state.routes.slice(0, 1), route] }),
    );
  }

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
