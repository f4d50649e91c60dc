import type { NotificationTarget } from '@corporate-card/core/schemas/notifications';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { NotificationResponse } from '../../services/push';
import { useServices } from '../../services/ServicesContext';
import { useProfile } from '../../session/use-profile';
import { useIsAppVisible } from '../app-lock/AppLockContext';

/** Opens what a tapped notification points to. The response waits in the service until the app is unlocked. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation();
  const { push } = useServices();
  const { user } = useProfile();
  const isAppVisible = useIsAppVisible();

  function openTarget(target: NotificationTarget) {
    switch (target.type) {
      case 'transaction':
        return navigation.navigate('TransactionDetail', { transactionId: target.transactionId });
      case 'card':
        return navigation.navigate('CardDetail', { cardId: target.cardId });
      case 'request':
        return navigation.navigate('RequestDecision', { requestId: target.requestId });
    }
  }

  const handleResponse = useEffectEvent(({ data: { userId, target } }: NotificationResponse) => {
    if (userId !== user.id || !target) return;
    openTarget(target);
  });

  useEffect(() => {
    if (isAppVisible) return push.subscribeToResponses((response) => handleResponse(response));
  }, [push, isAppVisible]);
}
