import { z } from 'zod';
import { NOTIFICATION_KINDS } from '../notifications.ts';

export const notificationKindSchema = z.enum(NOTIFICATION_KINDS);

export const notificationSettingsSchema = z.record(notificationKindSchema, z.boolean());
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

/** What a tap on the notification opens. */
const notificationTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('transaction'), transactionId: z.uuid() }),
  z.object({ type: z.literal('missing_receipts') }),
  z.object({ type: z.literal('request'), requestId: z.uuid() }),
  z.object({ type: z.literal('inbox') }),
  z.object({ type: z.literal('card'), cardId: z.uuid() }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** `content.data` of a notification on the phone. `userId` is its recipient. */
export const notificationDataSchema = z.object({ userId: z.uuid(), target: notificationTargetSchema });
export type NotificationData = z.infer<typeof notificationDataSchema>;
