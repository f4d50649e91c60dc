import type { Employee } from '@corporate-card/core/schemas/employees';
import type { ReminderResult } from '@corporate-card/core/schemas/reminders';
import { sql } from 'kysely';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { DomainError } from '../../errors.ts';
import { enqueueMessage } from '../../jobs/outbox.ts';
import type { Actor } from '../access/actor.ts';
import { reminderRequestedTopic } from './deliver-reminder.ts';
import { getEmployee } from './employee-queries.ts';
import { publishEmployeeChange } from './publish-employee-change.ts';
import { REMINDER_INTERVAL_MS } from './reminder-interval.ts';

/** Returns the ids of those users who were not reminded within the interval. */
async function recordReminders(transaction: Database, userIds: string[], now: Date): Promise<string[]> {
  const rows = await transaction
    .insertInto('adminReminders')
    .columns(['userId', 'remindedAt'])
    .expression((query) =>
      query
        .selectFrom('users')
        .select(['id', sql`${now}::timestamptz`.as('remindedAt')])
        .where('id', '=', sql<string>`any(${userIds})`)
        // A fixed lock order prevents a deadlock between two concurrent calls.
        .orderBy('id'),
    )
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet({ remindedAt: now })
        .where('adminReminders.remindedAt', '<=', new Date(now.getTime() - REMINDER_INTERVAL_MS)),
    )
    .returning('userId')
    .execute();
  return rows.map((row) => row.userId);
}

/** Returns the number of reminders that were queued. */
async function queueReminders(context: ServerContext, actor: Actor, userIds: string[]): Promise<number> {
  const remindedCount = await context.database.transaction().execute(async (transaction) => {
    const dueUserIds = await recordReminders(transaction, userIds, context.clock.now());
    for (const userId of dueUserIds) {
      await enqueueMessage(transaction, reminderRequestedTopic, { userId, adminId: actor.userId });
    }
    return dueUserIds.length;
  });
  publishEmployeeChange(context, actor.companyId);
  return remindedCount;
}

export async function remindEmployee(context: ServerContext, actor: Actor, id: string): Promise<Employee> {
  const { status, missingReceiptCount } = await getEmployee(context, actor, id);
  if (status !== 'active') throw new DomainError('holder_not_active', `Employee ${id} is ${status}`);
  if (missingReceiptCount === 0)
    throw new DomainError('no_missing_receipts', `Employee ${id} has no missing receipts`);

  const remindedCount = await queueReminders(context, actor, [id]);
  if (remindedCount === 0)
    throw new DomainError('already_reminded', `Employee ${id} was reminded in the last 24 hours`);
  return getEmployee(context, actor, id);
}

export async function remindAllEmployees(context: ServerContext, actor: Actor): Promise<ReminderResult> {
  const users = await context.database
    .selectFrom('missingReceiptCounts')
    .innerJoin('users', 'users.id', 'holderId')
    .select('users.id')
    .where('missingReceiptCounts.companyId', '=', actor.companyId)
    .where('missingCount', '>', 0)
    .where('users.status', '=', 'active')
    .execute();
  const remindedCount = await queueReminders(
    context,
    actor,
    users.map((user) => user.id),
  );
  return { remindedCount, skippedCount: users.length - remindedCount };
}
