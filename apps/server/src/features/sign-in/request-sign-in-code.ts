import type { Challenge, LoginInput } from '@corporate-card/core/schemas/sign-in';
import type { ServerContext } from '../../context.ts';
import { DomainError } from '../../errors.ts';
import { verifyPassword } from '../access/passwords.ts';
import { consumeRateLimit, refundRateLimit } from '../rate-limits/rate-limit.ts';
import { createChallenge } from './challenges.ts';
import { renderSignInCodeEmail } from './sign-in-code-email.ts';
import { UNUSED_CODE_LIMIT, WRONG_PASSWORD_LIMIT } from './sign-in-limits.ts';

async function authenticateUser(context: ServerContext, { email, password }: LoginInput) {
  const user = await context.database
    .selectFrom('users')
    .select(['id', 'email', 'locale', 'status', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user) throw new DomainError('account_not_found', 'email: No account has this address');

  await consumeRateLimit(context, WRONG_PASSWORD_LIMIT, user.id);
  if (user.passwordHash !== null && !(await verifyPassword(user.passwordHash, password))) {
    throw new DomainError('invalid_credentials', 'password: Does not match the account');
  }
  await refundRateLimit(context, WRONG_PASSWORD_LIMIT, user.id);

  if (user.status === 'invited') {
    throw new DomainError('account_not_activated', 'The invitation has not been accepted');
  }
  if (user.status === 'disabled') throw new DomainError('account_disabled', 'The account is disabled');
  return user;
}

export async function requestSignInCode(context: ServerContext, input: LoginInput): Promise<Challenge> {
  const user = await authenticateUser(context, input);
  await consumeRateLimit(context, UNUSED_CODE_LIMIT, user.id);
  const { challengeId, code } = await createChallenge(context, user.id);

  // Not sent by a job, whose payload would store the code in clear text.
  try {
    await context.mailer.sendEmail(renderSignInCodeEmail(user, code));
  } catch (cause) {
    await refundRateLimit(context, UNUSED_CODE_LIMIT, user.id);
    throw new DomainError('email_unavailable', 'Sending the sign-in code failed; retry the request', {
      cause,
    });
  }
  return { challengeId };
}
