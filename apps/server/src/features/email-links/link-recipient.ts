import type { UserStatus } from '@corporate-card/core/schemas/accounts';
import type { Database } from '../../database/connection.ts';

/** Selects the users with `status`, with what an email or a link preview says about them. */
export function selectRecipients(database: Database, status: UserStatus) {
  return database
    .selectFrom('users')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .select([
      'users.id',
      'companyId',
      'email',
      'firstName',
      'lastName',
      'locale',
      'companies.name as companyName',
      'companies.address as companyAddress',
    ])
    .where('users.status', '=', status);
}
