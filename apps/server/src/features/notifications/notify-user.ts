import { randomUUID } from 'node:crypto';
import type { Locale } from '@corporate-card/core/locales';
import { ADD_RECEIPT_CATEGORY_ID, type NotificationKind } from '@corporate-card/core/notifications';
import type { NotificationTarget } from '@corporate-card/core/schemas/notifications';
import { z } from 'zod';
import type { Database } from '../../database/connection.ts';
import { pushMessageSchema } from '../../integrations/push-sender.ts';
import { defineTopic } from '../../jobs/definitions.ts';
import { enqueueMessage } from '../../jobs/outbox.ts';

// At four bytes a character, both texts stay within the 4,096 bytes that APNs and FCM accept.
const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 300;

export interface NotificationText {
  title: string;
  body: string;
}

export interface UserNotification {
  userId: string;
  /** Nothing is sent if the user has turned this kind off. */
  kind: NotificationKind;
  target: NotificationTarget;
  getText: (locale: Locale) => NotificationText;
  /** Requires a transaction target. */
  hasAddReceiptAction?: boolean;
}

const pushRequestSchema = z.object({ sessionId: z.uuid(), message: pushMessageSchema });
export type PushRequest = z.infer<typeof pushRequestSchema>;

export const pushRequestedTopic = defineTopic('push-requested', pushRequestSchema);

function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : text;
}

/**
 * Queues one push for each of the user's devices, so that a retry for one device repeats nothing on the others.
 * Pass the transaction that makes the change. Returns the ids of the devices' sessions. deliverPush drops the
 * push of a session that has expired.
 */
export async function notifyUser(database: Database, notification: UserNotification): Promise<string[]> {
  const { userId, kind, target, getText, hasAddReceiptAction } = notification;
  const devices = await database
    .selectFrom('users')
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .innerJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
    .select(['sessionId', 'locale'])
    .where('users.id', '=', userId)
    .where('sessions.revokedAt', 'is', null)
    .where((row) => row.not(row('mutedNotificationKinds', '@>', row.val([kind]))))
    .execute();

  for (const { sessionId, locale } of devices) {
    const { title, body } = getText(locale);
    const message = {
      id: randomUUID(),
      kind,
      title: truncateText(title, MAX_TITLE_LENGTH),
      body: truncateText(body, MAX_BODY_LENGTH),
      categoryId: hasAddReceiptAction ? ADD_RECEIPT_CATEGORY_ID : undefined,
      data: { userId, target },
    };
    await enqueueMessage(database, pushRequestedTopic, { sessionId, message });
  }
  return devices.map(({ sessionId }) => sessionId);
}
