import { ADD_RECEIPT_CATEGORY_ID, NOTIFICATION_KINDS } from '@corporate-card/core/notifications';
import type { PushTokenInput } from '@corporate-card/core/schemas/devices';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushPermission, PushService, PushTexts } from '../services/push';

const ADD_RECEIPT_ACTION_ID = 'add_receipt';

// Without a handler, a notification that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

async function configureNotifications({ addReceiptLabel, channelNames }: PushTexts): Promise<void> {
  await Notifications.setNotificationCategoryAsync(ADD_RECEIPT_CATEGORY_ID, [
    {
      identifier: ADD_RECEIPT_ACTION_ID,
      buttonTitle: addReceiptLabel,
      options: { opensAppToForeground: true },
    },
  ]);
  if (Platform.OS !== 'android') return;
  for (const kind of NOTIFICATION_KINDS) {
    await Notifications.setNotificationChannelAsync(kind, {
      name: channelNames[kind],
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** Android reports `denied` before the first request too, so `canAskAgain` decides. */
function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function getToken(): Promise<PushTokenInput> {
  const token = String((await Notifications.getDevicePushTokenAsync()).data);
  if (Platform.OS === 'android') return { platform: 'android', token };
  // An App Store build has no embedded provisioning profile, so its environment is null.
  const environment = (await getIosPushNotificationServiceEnvironmentAsync()) ?? 'production';
  return { platform: 'ios', token, environment };
}

export const push: PushService = {
  configure: configureNotifications,
  getPermission: () => Notifications.getPermissionsAsync().then(convertPermission),
  requestPermission: () => Notifications.requestPermissionsAsync().then(convertPermission),
  getToken,
  subscribeToResponses(listener) {
    function deliverResponse({ actionIdentifier, notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      // Android keeps a notification after one of its actions was pressed.
      void Notifications.dismissNotificationAsync(notification.request.identifier);
      listener({
        action: actionIdentifier === ADD_RECEIPT_ACTION_ID ? 'add_receipt' : 'open',
        data: notification.request.content.data ?? {},
      });
    }

    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) deliverResponse(lastResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
    return () => subscription.remove();
  },
  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
};
