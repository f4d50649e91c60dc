import type { EnrollDeviceSecretInput, EnrolledDeviceSecret } from '@corporate-card/core/schemas/devices';
import type { ServerContext } from '../../context.ts';
import { MINUTE_MS } from '../../durations.ts';
import { DomainError } from '../../errors.ts';
import type { Actor } from '../access/actor.ts';
import { verifyCurrentPassword } from '../profile/password.ts';
import { createSecretToken, hashSecretToken } from '../sessions/secret-tokens.ts';

const ENROLLMENT_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

async function consumeEnrollmentToken(
  { database, clock }: ServerContext,
  actor: Actor,
  enrollmentToken: string,
): Promise<void> {
  const { numUpdatedRows } = await database
    .updateTable('sessions')
    .set({ enrollmentTokenHash: null })
    .where('id', '=', actor.sessionId)
    .where('enrollmentTokenHash', '=', hashSecretToken(enrollmentToken))
    .where('createdAt', '>', new Date(clock.now().getTime() - ENROLLMENT_TOKEN_LIFETIME_MS))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) {
    throw new DomainError(
      'invalid_enrollment_token',
      'enrollmentToken: Expired, used or not of this session',
    );
  }
}

/** Replaces the session's previous device secret. */
export async function enrollDeviceSecret(
  context: ServerContext,
  actor: Actor,
  input: EnrollDeviceSecretInput,
): Promise<EnrolledDeviceSecret> {
  if ('password' in input) await verifyCurrentPassword(context, actor, input.password);
  else await consumeEnrollmentToken(context, actor, input.enrollmentToken);

  const deviceSecret = createSecretToken();
  await context.database
    .updateTable('sessions')
    .set({ deviceSecretHash: hashSecretToken(deviceSecret), enrollmentTokenHash: null })
    .where('id', '=', actor.sessionId)
    .execute();
  return { deviceSecret };
}

/** Throws `invalid_device_secret` unless the secret was enrolled by the actor's current session. */
export async function verifyDeviceSecret(
  context: ServerContext,
  actor: Actor,
  deviceSecret: string,
): Promise<void> {
  const session = await context.database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', actor.sessionId)
    .where('deviceSecretHash', '=', hashSecretToken(deviceSecret))
    .executeTakeFirst();
  if (!session) throw new DomainError('invalid_device_secret', 'deviceSecret: Not enrolled for this session');
}
