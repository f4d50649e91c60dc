import { randomUUID } from 'node:crypto';
import { createUser } from '@corporate-card/server/features/companies/create-user';

/** Inserts a user without a session, and returns the user id. */
export function addEmployee({ server, companyId }, fields) {
  return createUser(server.context.database, {
    companyId,
    email: `${randomUUID()}@company.example`,
    firstName: '',
    lastName: '',
    phoneNumber: null,
    role: 'cardholder',
    status: 'active',
    locale: 'en',
    passwordHash: 'unused',
    createdAt: server.clock.now(),
    ...fields,
  });
}
