import type { PushToken } from '@corporate-card/core/schemas/devices';
import { notificationDataSchema, notificationKindSchema } from '@corporate-card/core/schemas/notifications';
import { z } from 'zod';

export const pushMessageSchema = z.object({
  /** The same in each retry, so that the device replaces a duplicate instead of showing it twice. */
  id: z.uuid(),
  kind: notificationKindSchema,
  title: z.string(),
  body: z.string(),
  categoryId: z.string().optional(),
  data: notificationDataSchema,
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

/** `unregistered`: the token is permanently invalid. `rejected`: a retry of this message would fail too. */
export type PushResult = { status: 'sent' | 'unregistered' } | { status: 'rejected'; reason: string };

export interface PushSender {
  /** Throws if a retry can succeed. */
  sendPush: (pushToken: PushToken, message: PushMessage) => Promise<PushResult>;
}

export function combinePushSenders(senders: Record<PushToken['platform'], PushSender>): PushSender {
  return { sendPush: (pushToken, message) => senders[pushToken.platform].sendPush(pushToken, message) };
}
