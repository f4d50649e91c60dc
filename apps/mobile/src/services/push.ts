import type { NotificationKind } from '@corporate-card/core/notifications';
import type { PushTokenInput } from '@corporate-card/core/schemas/devices';
import type { NotificationData } from '@corporate-card/core/schemas/notifications';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** The user tapped a notification, or its "Add receipt" action. */
export interface NotificationResponse {
  action: 'open' | 'add_receipt';
  /** Partial, because a notification that this server did not send can lack any field. */
  data: Partial<NotificationData>;
}

export interface PushTexts {
  addReceiptLabel: string;
  channelNames: Record<NotificationKind, string>;
}

export interface PushService {
  /** Creates the "Add receipt" action and Android's channels. Call it before `requestPermission`. */
  configure: (texts: PushTexts) => Promise<void>;
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  getToken: () => Promise<PushTokenInput>;
  /** Delivers each response once, starting with the last one that arrived without a subscriber. */
  subscribeToResponses: (listener: (response: NotificationResponse) => void) => () => void;
  /** Invalidates the token and removes the delivered notifications. */
  unregister: () => Promise<void>;
}
