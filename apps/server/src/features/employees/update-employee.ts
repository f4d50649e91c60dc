import type { Employee, UpdateEmployeeInput } from '@corporate-card/core/schemas/employees';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { createNotFoundError, DomainError } from '../../errors.ts';
import type { Actor } from '../access/actor.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { withdrawOpenRequests } from '../card-requests/close-request.ts';
import { publishRequestChange } from '../card-requests/request-notifications.ts';
import { selectActiveAdmins } from '../companies/active-admins.ts';
import { publishProfileChange } from '../profile/publish-profile-change.ts';
import { revokeUserSessions } from '../sessions/revoke-sessions.ts';
import { getEmployee } from './employee-queries.ts';
import { publishEmployeeChange } from './publish-employee-change.ts';

async function assertActiveAdminExists(transaction: Database, companyId: string): Promise<void> {
  const admin = await selectActiveAdmins(transaction, companyId).select('id').limit(1).executeTakeFirst();
  if (!admin) throw new DomainError('last_admin', 'The last active admin cannot be disabled or demoted');
}

async function writeEmployeeUpdate(
  transaction: Database,
  { companyId, userId: actorId }: Actor,
  id: string,
  input: UpdateEmployeeInput,
  at: Date,
): Promise<void> {
  // Serializes the company's updates, so that two admins cannot remove each other.
  await transaction.selectFrom('companies').where('id', '=', companyId).forNoKeyUpdate().execute();

  const oldValues = await transaction
    .selectFrom('users')
    .select(['status', 'role'])
    .where((where) => where.and({ id, companyId }))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!oldValues) throw createNotFoundError('Employee', id);
  if (input.status && oldValues.status === 'invited') {
    throw new DomainError('invitation_pending', `status: Employee ${id} has not accepted the invitation`);
  }

  const newValues = { status: input.status ?? oldValues.status, role: input.role ?? oldValues.role };
  if (newValues.status === oldValues.status && newValues.role === oldValues.role) return;

  await transaction.updateTable('users').set(newValues).where('id', '=', id).execute();
  await assertActiveAdminExists(transaction, companyId);
  if (newValues.status === 'disabled') {
    await revokeUserSessions(transaction, { userId: id, revokedAt: at });
    await withdrawOpenRequests(transaction, { holderId: id }, at);
  }
  await recordAuditEvent(transaction, {
    companyId,
    actorId,
    action: 'employee.updated',
    oldValues: { userId: id, ...oldValues },
    newValues: { userId: id, ...newValues },
    at,
  });
}

export async function updateEmployee(
  context: ServerContext,
  actor: Actor,
  id: string,
  input: UpdateEmployeeInput,
): Promise<Employee> {
  const { companyId } = actor;
  await context.database
    .transaction()
    .execute((transaction) => writeEmployeeUpdate(transaction, actor, id, input, context.clock.now()));

  publishProfileChange(context, { companyId, userId: id });
  publishEmployeeChange(context, companyId);
  if (input.status === 'disabled') publishRequestChange(context, companyId, id);
  return getEmployee(context, actor, id);
}
