import { NOTIFICATION_KINDS } from '@corporate-card/core/notifications';
import type { Profile } from '@corporate-card/core/schemas/accounts';
import type { NotificationSettings } from '@corporate-card/core/schemas/notifications';
import type { UpdateProfileInput } from '@corporate-card/core/schemas/profile';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { enqueueMessage } from '../../jobs/outbox.ts';
import type { Actor } from '../access/actor.ts';
import { cardholderSyncTopic } from '../cards/topics.ts';
import { getUserSearchText } from '../companies/user-search-text.ts';
import { publishEmployeeChange } from '../employees/publish-employee-change.ts';
import { formatPhoneNumber, normalizePhoneNumber } from './phone-number.ts';
import { publishProfileChange } from './publish-profile-change.ts';

const FIELDS_KNOWN_TO_ISSUER = ['firstName', 'lastName', 'phoneNumber', 'locale'] as const;

function toNotificationSettings(mutedKinds: string[]): NotificationSettings {
  const entries = NOTIFICATION_KINDS.map((kind) => [kind, !mutedKinds.includes(kind)]);
  return Object.fromEntries(entries) as NotificationSettings;
}

export async function getProfile(database: Database, actor: Actor): Promise<Profile> {
  const { mutedNotificationKinds, ...user } = await database
    .selectFrom('users')
    .select(['id', 'companyId', 'email', 'fullName', 'firstName', 'lastName', 'phoneNumber'])
    .select(['role', 'status', 'locale', 'biometricEnabled', 'mutedNotificationKinds'])
    .where('id', '=', actor.userId)
    .executeTakeFirstOrThrow();
  const company = await database
    .selectFrom('companies')
    .select(['id', 'name', 'status', 'currency', 'timeZone', 'cashbackBasisPoints', 'address'])
    .where('id', '=', actor.companyId)
    .executeTakeFirstOrThrow();
  return {
    user: { ...user, formattedPhoneNumber: user.phoneNumber && formatPhoneNumber(user.phoneNumber) },
    company,
    notificationSettings: toNotificationSettings(mutedNotificationKinds),
  };
}

export async function updateProfile(
  context: ServerContext,
  actor: Actor,
  { phoneNumber, notificationSettings, ...changes }: UpdateProfileInput,
): Promise<Profile> {
  const updatedProfile = await context.database.transaction().execute(async (transaction) => {
    // The lock keeps concurrent changes of different toggles from overwriting each other.
    await transaction.selectFrom('users').where('id', '=', actor.userId).forNoKeyUpdate().execute();
    const profile = await getProfile(transaction, actor);
    const settings = { ...profile.notificationSettings, ...notificationSettings };
    await transaction
      .updateTable('users')
      .set({
        ...changes,
        searchText: getUserSearchText({ ...profile.user, ...changes }),
        phoneNumber: phoneNumber && normalizePhoneNumber(phoneNumber, profile.company.address.country),
        mutedNotificationKinds: NOTIFICATION_KINDS.filter((kind) => !settings[kind]),
      })
      .where('id', '=', actor.userId)
      .execute();

    const newProfile = await getProfile(transaction, actor);
    if (FIELDS_KNOWN_TO_ISSUER.some((field) => newProfile.user[field] !== profile.user[field])) {
      await enqueueMessage(transaction, cardholderSyncTopic, { userId: actor.userId });
    }
    return newProfile;
  });
  publishProfileChange(context, actor);
  if (changes.firstName ?? changes.lastName) publishEmployeeChange(context, actor.companyId);
  return updatedProfile;
}
