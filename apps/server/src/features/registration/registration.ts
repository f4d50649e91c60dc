import type { PasswordLinkInput, RegistrationInput } from '@corporate-card/core/schemas/onboarding';
import type { ServerContext } from '../../context.ts';
import { DAY_MS, HOUR_MS } from '../../durations.ts';
import { enqueueMessage } from '../../jobs/outbox.ts';
import { hashPassword } from '../access/passwords.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { createCompany } from '../companies/create-company.ts';
import { createUser } from '../companies/create-user.ts';
import { consumeEmailLink, createInvalidLinkError, getLinkSubjectId } from '../email-links/email-links.ts';
import { discardInvitation } from '../invitations/manage-invitations.ts';
import { normalizePhoneNumber } from '../profile/phone-number.ts';
import { consumeRateLimit } from '../rate-limits/rate-limit.ts';
import { registrationSubmittedTopic } from './confirmation-email.ts';

const EMAIL_LIMIT = { name: 'registration', maxCount: 5, windowMs: HOUR_MS };
const DEFAULT_CASHBACK_BASIS_POINTS = 100;
// Longer than a link's lifetime, which starts only when the email is sent.
const UNCONFIRMED_RETENTION_MS = 7 * DAY_MS;

/** Creates no company or user, and responds the same whether or not the address has an account. */
export async function submitRegistration(
  context: ServerContext,
  { company, admin, locale }: RegistrationInput,
): Promise<void> {
  const { name: companyName, address, currency, timeZone } = company;
  const phoneNumber = normalizePhoneNumber(admin.phoneNumber, address.country);
  await consumeRateLimit(context, EMAIL_LIMIT, admin.email);

  await context.database.transaction().execute(async (transaction) => {
    const { id } = await transaction
      .insertInto('registrations')
      .values({
        ...admin,
        phoneNumber,
        companyName,
        address,
        currency,
        timeZone,
        locale,
        createdAt: context.clock.now(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await enqueueMessage(transaction, registrationSubmittedTopic, { registrationId: id });
  });
}

export async function getRegistration(context: ServerContext, token: string) {
  const registrationId = await getLinkSubjectId(context, 'registration', token);
  return context.database
    .selectFrom('registrations')
    .selectAll()
    .where('id', '=', registrationId)
    .executeTakeFirstOrThrow(createInvalidLinkError);
}

/** The password is chosen here, so whoever registers another person's address never knows it. */
export async function confirmRegistration(
  context: ServerContext,
  { token, password }: PasswordLinkInput,
): Promise<void> {
  const registration = await getRegistration(context, token);
  const { email, firstName, lastName, phoneNumber, locale } = registration;
  const passwordHash = await hashPassword(password);
  const createdAt = context.clock.now();

  await context.database.transaction().execute(async (transaction) => {
    await consumeEmailLink(transaction, token);
    await transaction.deleteFrom('registrations').where('email', '=', email).execute();
    await discardInvitation(transaction, email);

    const companyId = await createCompany(transaction, {
      name: registration.companyName,
      address: registration.address,
      currency: registration.currency,
      timeZone: registration.timeZone,
      status: 'under_review',
      cashbackBasisPoints: DEFAULT_CASHBACK_BASIS_POINTS,
      creditLimitMinor: 0,
      createdAt,
    });
    const userId = await createUser(transaction, {
      companyId,
      email,
      firstName,
      lastName,
      phoneNumber,
      locale,
      passwordHash,
      role: 'admin',
      status: 'active',
      createdAt,
    });
    await recordAuditEvent(transaction, {
      companyId,
      actorId: userId,
      action: 'company.registered',
      at: createdAt,
    });
  });
}

export async function deleteUnconfirmedRegistrations({ database, clock }: ServerContext): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - UNCONFIRMED_RETENTION_MS);
  await database.deleteFrom('registrations').where('createdAt', '<', cutoff).execute();
}
