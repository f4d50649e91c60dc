import { act } from '@testing-library/react-native';

/** Taps a notification for `user`, or its `action`. An app that is not running receives the tap at its start. */
export function tapNotification(services, { user, target, action = 'open' }) {
  return act(() => services.push.emitResponse({ action, data: { userId: user.id, target } }));
}

export function createTransactionTarget(transaction) {
  return { type: 'transaction', transactionId: transaction.id };
}
