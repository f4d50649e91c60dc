import type { LinkPreview, PasswordLinkInput } from '@corporate-card/core/schemas/onboarding';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import { HOUR_MS } from '../../durations.ts';
import { defineJob, defineTopic } from '../../jobs/definitions.ts';
import { enqueueMessage } from '../../jobs/outbox.ts';
import { hashPassword } from '../access/passwords.ts';
import {
  consumeEmailLink,
  createEmailLink,
  createInvalidLinkError,
  getLinkSubjectId,
} from '../email-links/email-links.ts';
import { selectRecipients } from '../email-links/link-recipient.ts';
import { replacePassword } from '../profile/password.ts';
import { publishProfileChange } from '../profile/publish-profile-change.ts';
import { consumeRateLimit } from '../rate-limits/rate-limit.ts';
import { renderPasswordResetEmail } from './password-reset-email.ts';

const EMAIL_LIMIT = { name: 'password-reset', maxCount: 5, windowMs: HOUR_MS };

const resetRequestedTopic = defineTopic('password-reset-requested', z.object({ email: z.string() }));

/** Only the job looks the account up, so neither the response nor its timing discloses whether one exists. */
export async function requestPasswordReset(context: ServerContext, email: string): Promise<void> {
  await consumeRateLimit(context, EMAIL_LIMIT, email);
  await enqueueMessage(context.database, resetRequestedTopic, { email });
}

export const sendPasswordResetEmailJob = defineJob({
  name: 'send-password-reset-email',
  topic: resetRequestedTopic,
  async run(context, { email }) {
    const user = await selectRecipients(context.database, 'active')
      .where('email', '=', email)
      .executeTakeFirst();
    if (!user) return;
    const url = await createEmailLink(context, 'password_reset', user.id);
    await context.mailer.sendEmail(renderPasswordResetEmail(user, url));
  },
});

export async function getPasswordResetUser(
  context: ServerContext,
  token: string,
): Promise<LinkPreview & { id: string }> {
  const userId = await getLinkSubjectId(context, 'password_reset', token);
  return selectRecipients(context.database, 'active')
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(createInvalidLinkError);
}

export async function resetPassword(
  context: ServerContext,
  { token, password }: PasswordLinkInput,
): Promise<void> {
  const { id: userId } = await getPasswordResetUser(context, token);
  const passwordHash = await hashPassword(password);
  const user = await context.database.transaction().execute(async (transaction) => {
    await consumeEmailLink(transaction, token);
    return replacePassword(transaction, { userId, passwordHash, changedAt: context.clock.now() });
  });
  publishProfileChange(context, user);
}
