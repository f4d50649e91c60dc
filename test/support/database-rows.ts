import { sql } from 'kysely';

// Direct access, for states that no route creates without side effects and for data that no route returns.

export function updateCompanyRow({ context }, id, fields) {
  return context.database.updateTable('companies').set(fields).where('id', '=', id).execute();
}

export function updateUserRow({ context }, id, fields) {
  return context.database.updateTable('users').set(fields).where('id', '=', id).execute();
}

export function getLatestAuditEvent({ context }) {
  return context.database
    .selectFrom('auditEvents')
    .selectAll()
    .orderBy('sequenceNumber', 'desc')
    .executeTakeFirst();
}

/** Returns the rows of all tables as XML, the job queues included. */
export async function dumpDatabase({ context }) {
  const { rows } = await sql`select database_to_xml(true, false, '')::text as content`.execute(
    context.database,
  );
  return rows[0].content;
}
