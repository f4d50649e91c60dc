import { WEB_PATHS } from '@corporate-card/core/web-paths';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import type { EmailLinkPurpose } from '../../database/types.ts';
import { HOUR_MS } from '../../durations.ts';
import { DomainError } from '../../errors.ts';
import { createSecretToken, hashSecretToken } from '../sessions/secret-tokens.ts';

export const LINK_LIFETIME_HOURS: Record<EmailLinkPurpose, number> = {
  registration: 24,
  invitation: 7 * 24,
  password_reset: 1,
};

const LINK_PATHS: Record<EmailLinkPurpose, string> = {
  registration: WEB_PATHS.confirmRegistration,
  invitation: WEB_PATHS.acceptInvitation,
  password_reset: WEB_PATHS.newPassword,
};

export function createInvalidLinkError(): DomainError {
  return new DomainError('link_invalid', 'token: Unknown, expired, replaced or already used');
}

/**
 * Returns a URL that replaces the subject's earlier link. Call it in the job that sends the email,
 * so that no queue ever holds the token.
 */
export async function createEmailLink(
  { database, clock, settings }: ServerContext,
  purpose: EmailLinkPurpose,
  subjectId: string,
): Promise<string> {
  const token = createSecretToken();
  const tokenHash = hashSecretToken(token);
  const expiresAt = new Date(clock.now().getTime() + LINK_LIFETIME_HOURS[purpose] * HOUR_MS);
  await database
    .insertInto('emailLinks')
    .values({ purpose, subjectId, tokenHash, expiresAt })
    .onConflict((conflict) =>
      conflict.columns(['purpose', 'subjectId']).doUpdateSet({ tokenHash, expiresAt }),
    )
    .execute();
  // A browser sends the fragment to no server, so the token appears in no access log or Referer header.
  return `${settings.webUrl}${LINK_PATHS[purpose]}#${token}`;
}

/** Throws `link_invalid` unless the link can still be used. */
export async function getLinkSubjectId(
  { database, clock }: ServerContext,
  purpose: EmailLinkPurpose,
  token: string,
): Promise<string> {
  const { subjectId } = await database
    .selectFrom('emailLinks')
    .select('subjectId')
    .where('purpose', '=', purpose)
    .where('tokenHash', '=', hashSecretToken(token))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirstOrThrow(createInvalidLinkError);
  return subjectId;
}

/** Call it in the transaction that acts on the link. Of two concurrent uses, the second throws `link_invalid`. */
export async function consumeEmailLink(transaction: Database, token: string): Promise<void> {
  await transaction
    .deleteFrom('emailLinks')
    .where('tokenHash', '=', hashSecretToken(token))
    .returning('subjectId')
    .executeTakeFirstOrThrow(createInvalidLinkError);
}

export async function deleteEmailLink(
  database: Database,
  purpose: EmailLinkPurpose,
  subjectId: string,
): Promise<void> {
  await database
    .deleteFrom('emailLinks')
    .where((where) => where.and({ purpose, subjectId }))
    .execute();
}

/** Keeps the link of a user who is still invited: it marks their invitation as expired. */
export async function deleteExpiredLinks({ database, clock }: ServerContext): Promise<void> {
  await database
    .deleteFrom('emailLinks')
    .where('expiresAt', '<=', clock.now())
    .where('subjectId', 'not in', database.selectFrom('users').select('id').where('status', '=', 'invited'))
    .execute();
}
