import type { NotificationTarget } from '@corporate-card/core/schemas/notifications';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useIsAppVisible } from '../../app/use-is-app-visible';
import type { NotificationResponse } from '../../services/push';
import { useServices } from '../../services/ServicesContext';
import { useProfile } from '../../session/use-profile';
import { useCaptureReceipt } from '../receipts/use-capture-receipt';

/** Opens what a tapped notification points to. The response waits in the service until the app is unlocked. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation();
  const { push } = useServices();
  const { user } = useProfile();
  const isAppVisible = useIsAppVisible();
  const captureReceipt = useCaptureReceipt();

  function openTarget(target: NotificationTarget) {
    switch (target.type) {
      case 'transaction':
        navigation.navigate('TransactionDetail', { transactionId: target.transactionId });
        break;
      case 'missing_receipts':
        navigation.navigate('MissingReceipts');
        break;
      case 'inbox':
        return navigation.navigate('Inbox');
      case 'card':
        navigation.navigate('CardDetail', { cardId: target.cardId });
        break;
      case 'request':
        navigation.navigate('RequestDecision', { requestId: target.requestId });
        break;
    }
  }

  const handleResponse = useEffectEvent(({ action, data: { userId, target } }: NotificationResponse) => {
    if (userId !== user.id || !target) return;
    openTarget(target);
    if (action === 'add_receipt' && target.type === 'transaction') void captureReceipt(target.transactionId);
  });

  useEffect(() => {
    if (isAppVisible) return push.subscribeToResponses((response) => handleResponse(response));
  }, [push, isAppVisible]);
}
