import { getCalendarMonth } from '@corporate-card/core/periods';
import type { Employee, ListEmployeesQuery } from '@corporate-card/core/schemas/employees';
import type { Page } from '@corporate-card/core/schemas/primitives';
import type { InferResult } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import { createSearchPatterns } from '../../database/search-patterns.ts';
import { createNotFoundError } from '../../errors.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import type { Actor } from '../access/actor.ts';
import { getNextReminderTime } from './reminder-interval.ts';

const sortKeySchema = z.tuple([z.int32(), z.string().regex(/^[^\0]*$/), z.uuid()]);

// The totals are subqueries, so PostgreSQL computes them only for the rows of the page.
function selectEmployees({ database, clock }: ServerContext, { companyId, timeZone }: Actor) {
  return database
    .selectFrom('users')
    .select(['id', 'email', 'fullName', 'displayName', 'role', 'status', 'statusRank'])
    .select((user) => [
      user
        .selectFrom('cards')
        .select((cards) => cards.fn.countAll<number>().as('count'))
        .whereRef('cards.holderId', '=', 'users.id')
        .where('cards.status', '<>', 'terminated')
        .as('cardCount'),
      user
        .selectFrom('cardSpend')
        .select((spend) => spend.fn.sum<number>('spentMinor').as('sum'))
        .where('cardSpend.companyId', '=', companyId)
        .where('cardSpend.month', '=', getCalendarMonth(clock.now(), timeZone))
        .whereRef('cardSpend.holderId', '=', 'users.id')
        .as('spentMinor'),
      user
        .selectFrom('missingReceiptCounts')
        .select('missingCount')
        .whereRef('holderId', '=', 'users.id')
        .as('missingCount'),
      user
        .selectFrom('adminReminders')
        .select('remindedAt')
        .whereRef('userId', '=', 'users.id')
        .as('remindedAt'),
      user
        .selectFrom('emailLinks')
        .select('expiresAt')
        .where('purpose', '=', 'invitation')
        .whereRef('subjectId', '=', 'users.id')
        .as('invitationExpiresAt'),
    ])
    .where('users.companyId', '=', companyId);
}

type EmployeeRow = InferResult<ReturnType<typeof selectEmployees>>[number];

function toEmployee(
  { statusRank, cardCount, spentMinor, missingCount, remindedAt, invitationExpiresAt, ...user }: EmployeeRow,
  now: Date,
): Employee {
  return {
    ...user,
    isInvitationExpired:
      user.status === 'invited' && invitationExpiresAt !== null && invitationExpiresAt <= now,
    cardCount: cardCount ?? 0,
    spentThisPeriodMinor: spentMinor ?? 0,
    missingReceiptCount: missingCount ?? 0,
    nextReminderAt: getNextReminderTime(remindedAt, now)?.toISOString() ?? null,
  };
}

export async function getEmployee(context: ServerContext, actor: Actor, id: string): Promise<Employee> {
  const row = await selectEmployees(context, actor).where('id', '=', id).executeTakeFirst();
  if (!row) throw createNotFoundError('Employee', id);
  return toEmployee(row, context.clock.now());
}

/** Sorted by status (active, invited, disabled), then by name. */
export async function listEmployees(
  context: ServerContext,
  actor: Actor,
  { search = '', status, cursor, pageSize }: ListEmployeesQuery,
): Promise<Page<Employee>> {
  let query = selectEmployees(context, actor)
    .orderBy('statusRank')
    .orderBy('displayName')
    .orderBy('id')
    .limit(pageSize + 1);

  if (status) query = query.where('status', '=', status);
  for (const pattern of createSearchPatterns(search)) query = query.where('searchText', 'like', pattern);
  if (cursor) {
    const sortKey = decodeCursor(cursor, sortKeySchema);
    query = query.where((where) =>
      where(where.refTuple('statusRank', 'displayName', 'id'), '>', where.tuple(...sortKey)),
    );
  }

  const page = createPage(await query.execute(), pageSize, (row) => [
    row.statusRank,
    row.displayName,
    row.id,
  ]);
  const now = context.clock.now();
  return { ...page, items: page.items.map((row) => toEmployee(row, now)) };
}
