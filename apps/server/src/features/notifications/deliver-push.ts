import type { ServerContext } from '../../context.ts';
import { findActors } from '../access/actor.ts';
import { deletePushToken, findPushToken } from '../devices/push-tokens.ts';
import type { PushRequest } from './notify-user.ts';

export async function deliverPush(
  context: ServerContext,
  { sessionId, message }: PushRequest,
): Promise<void> {
  // The session can end between queueing and delivery.
  const [recipient] = await findActors(context, [sessionId]);
  const pushToken = recipient && (await findPushToken(context.database, sessionId));
  if (!pushToken) return;

  const result = await context.pushSender.sendPush(pushToken, message);
  if (result.status === 'unregistered') await deletePushToken(context.database, pushToken.token);
  if (result.status === 'rejected') {
    context.logger.warn({ sessionId, platform: pushToken.platform, reason: result.reason }, 'Push rejected');
  }
}
