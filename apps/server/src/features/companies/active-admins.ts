import type { Database } from '../../database/connection.ts';

export function selectActiveAdmins(database: Database, companyId: string) {
  return database
    .selectFrom('users')
    .where((where) => where.and({ companyId, role: 'admin', status: 'active' }));
}
