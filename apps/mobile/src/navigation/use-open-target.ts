import type { NotificationTarget } from '@corporate-card/core/schemas/notifications';
import { CommonActions, useNavigation } from '@react-navigation/native';
import type { RootStackParamList } from './routes';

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

/** Returns the callback that opens the target of a notification or a deep link. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const navigation = useNavigation();

  // The target replaces the screens above the tabs. Above an iOS modal, it would have no back button.
  return function openTarget(target) {
    const route = getTargetRoute(target);
    if (!route) return;
    navigation.dispatch((state) =>
      CommonActions.reset({ ...state, index: 1, routes: [...state.routes.slice(0, 1), route] }),
    );
  };
}
