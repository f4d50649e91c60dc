import { emailSchema, type User } from '@corporate-card/core/schemas/accounts';
import type { Database } from '../../database/connection.ts';
import { DomainError } from '../../errors.ts';
import { getUserSearchText } from './user-search-text.ts';

export interface NewUser extends Omit<User, 'id' | 'fullName' | 'formattedPhoneNumber' | 'biometricEnabled'> {
  /** null for an invited user. */
  passwordHash: string | null;
  createdAt: Date;
}

/** Returns the user id. */
export async function createUser(database: Database, user: NewUser): Promise<string> {
  const email = emailSchema.parse(user.email);
  const row = await database
    .insertInto('users')
    .values({ ...user, email, searchText: getUserSearchText(user) })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!row) throw new DomainError('email_taken', `email: ${email} already has an account`);
  return row.id;
}
