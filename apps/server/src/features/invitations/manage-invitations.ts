import type { InvitationResult, NewInvitations } from '@corporate-card/core/schemas/onboarding';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { HOUR_MS } from '../../durations.ts';
import { createNotFoundError, DomainError } from '../../errors.ts';
import { enqueueMessage } from '../../jobs/outbox.ts';
import type { Actor } from '../access/actor.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { createUser, type NewUser } from '../companies/create-user.ts';
import { deleteEmailLink } from '../email-links/email-links.ts';
import { publishEmployeeChange } from '../employees/publish-employee-change.ts';
import { consumeRateLimit } from '../rate-limits/rate-limit.ts';
import { invitationRequestedTopic } from './invitation-email.ts';

const COMPANY_REQUEST_LIMIT = { name: 'invitation-requests', maxCount: 60, windowMs: HOUR_MS };
const RESEND_LIMIT = { name: 'invitation-resends', maxCount: 5, windowMs: HOUR_MS };

type Inviter = Pick<Actor, 'userId' | 'companyId'>;

async function inviteUser(
  transaction: Database,
  inviter: Inviter,
  user: NewUser,
): Promise<InvitationResult['outcome']> {
  const { email, role, companyId, createdAt } = user;
  const existingUser = await transaction
    .selectFrom('users')
    .select(['companyId', 'status'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (existingUser) {
    if (existingUser.companyId !== companyId) return 'email_taken';
    return existingUser.status === 'invited' ? 'already_invited' : 'already_member';
  }

  const userId = await createUser(transaction, user);
  await enqueueMessage(transaction, invitationRequestedTopic, { userId, inviterId: inviter.userId });
  await recordAuditEvent(transaction, {
    companyId,
    actorId: inviter.userId,
    action: 'user.invited',
    newValues: { userId, email, role },
    at: createdAt,
  });
  return 'invited';
}

/** An invitee gets the inviter's language until they accept. */
export async function createInvitations(
  context: ServerContext,
  inviter: Inviter,
  { invitees, role }: NewInvitations,
): Promise<InvitationResult[]> {
  const { companyId } = inviter;
  await consumeRateLimit(context, COMPANY_REQUEST_LIMIT, companyId);

  const results = await context.database.transaction().execute(async (transaction) => {
    // Without this lock, concurrent invitations of one address would fail with email_taken.
    const { locale, companyStatus } = await transaction
      .selectFrom('users')
      .innerJoin('companies', 'companies.id', 'users.companyId')
      .select(['locale', 'companies.status as companyStatus'])
      .where('users.id', '=', inviter.userId)
      .forNoKeyUpdate('companies')
      .executeTakeFirstOrThrow();
    if (companyStatus !== 'approved') {
      throw new DomainError('company_not_approved', `Company ${companyId} is under review and cannot invite`);
    }

    const outcomes: InvitationResult[] = [];
    for (const invitee of invitees) {
      const outcome = await inviteUser(transaction, inviter, {
        ...invitee,
        companyId,
        role,
        locale,
        status: 'invited',
        phoneNumber: null,
        passwordHash: null,
        createdAt: context.clock.now(),
      });
      outcomes.push({ email: invitee.email, outcome });
    }
    return outcomes;
  });
  publishEmployeeChange(context, companyId);
  return results;
}

export async function resendInvitation(context: ServerContext, actor: Actor, userId: string): Promise<void> {
  await context.database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('companyId', '=', actor.companyId)
    .where('status', '=', 'invited')
    .executeTakeFirstOrThrow(() => createNotFoundError('Invitation', userId));
  await consumeRateLimit(context, RESEND_LIMIT, userId);
  await context.database.transaction().execute(async (transaction) => {
    await deleteEmailLink(transaction, 'invitation', userId);
    await enqueueMessage(transaction, invitationRequestedTopic, { userId, inviterId: actor.userId });
  });
  publishEmployeeChange(context, actor.companyId);
}

/** Deleting the invited user invalidates the link and frees the address. */
export async function revokeInvitation(context: ServerContext, actor: Actor, userId: string): Promise<void> {
  const { companyId } = actor;
  await context.database.transaction().execute(async (transaction) => {
    const { email } = await transaction
      .deleteFrom('users')
      .where('id', '=', userId)
      .where('companyId', '=', companyId)
      .where('status', '=', 'invited')
      .returning('email')
      .executeTakeFirstOrThrow(() => createNotFoundError('Invitation', userId));
    await recordAuditEvent(transaction, {
      companyId,
      actorId: actor.userId,
      action: 'invitation.revoked',
      oldValues: { userId, email },
      at: context.clock.now(),
    });
  });
  publishEmployeeChange(context, companyId);
}

/** Deletes an open invitation of `email`, whose owner has chosen to register a company instead. */
export async function discardInvitation(transaction: Database, email: string): Promise<void> {
  await transaction.deleteFrom('users').where('email', '=', email).where('status', '=', 'invited').execute();
}
