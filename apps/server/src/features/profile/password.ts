import type { ChangePasswordInput } from '@corporate-card/core/schemas/profile';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { DomainError } from '../../errors.ts';
import type { Actor } from '../access/actor.ts';
import { hashPassword, verifyPassword } from '../access/passwords.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { deleteEmailLink } from '../email-links/email-links.ts';
import { consumeRateLimit, refundRateLimit, resetRateLimits } from '../rate-limits/rate-limit.ts';
import { revokeUserSessions } from '../sessions/revoke-sessions.ts';
import { ACCOUNT_LIMITS, WRONG_CURRENT_PASSWORD_LIMIT } from '../sign-in/sign-in-limits.ts';
import { publishProfileChange } from './publish-profile-change.ts';

interface PasswordReplacement {
  userId: string;
  passwordHash: string;
  changedAt: Date;
  exceptSessionId?: string;
}

export async function verifyCurrentPassword(
  context: ServerContext,
  actor: Actor,
  password: string,
): Promise<void> {
  await consumeRateLimit(context, WRONG_CURRENT_PASSWORD_LIMIT, actor.userId);
  const { passwordHash } = await context.database
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', actor.userId)
    .executeTakeFirstOrThrow();
  if (passwordHash === null || !(await verifyPassword(passwordHash, password))) {
    throw new DomainError('wrong_password', 'The password does not match the current password');
  }
  await refundRateLimit(context, WRONG_CURRENT_PASSWORD_LIMIT, actor.userId);
}

/** Ends the user's sessions and reset link, and clears their sign-in limits. Call publishProfileChange after the commit. */
export async function replacePassword(
  transaction: Database,
  { userId, passwordHash, changedAt, exceptSessionId }: PasswordReplacement,
): Promise<{ userId: string; companyId: string }> {
  const { companyId } = await transaction
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', userId)
    .returning('companyId')
    .executeTakeFirstOrThrow();
  await revokeUserSessions(transaction, { userId, revokedAt: changedAt, exceptSessionId });
  await deleteEmailLink(transaction, 'password_reset', userId);
  await resetRateLimits(transaction, ACCOUNT_LIMITS, userId);
  await recordAuditEvent(transaction, {
    companyId,
    actorId: userId,
    action: 'user.password_changed',
    at: changedAt,
  });
  return { userId, companyId };
}

export async function changePassword(
  context: ServerContext,
  actor: Actor,
  { currentPassword, newPassword }: ChangePasswordInput,
): Promise<void> {
  await verifyCurrentPassword(context, actor, currentPassword);
  const replacement = {
    userId: actor.userId,
    passwordHash: await hashPassword(newPassword),
    changedAt: context.clock.now(),
    exceptSessionId: actor.sessionId,
  };
  await context.database.transaction().execute((transaction) => replacePassword(transaction, replacement));
  publishProfileChange(context, actor);
}
