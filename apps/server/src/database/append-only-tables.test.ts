import { useTestServer } from '@corporate-card/test/support/server';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

const server = useTestServer();

test.each([
  'update ledger_entries set amount_minor = 1',
  'delete from ledger_entries',
  "update audit_events set action = 'card.locked'",
  'delete from audit_events',
])('the database rejects `%s`', async (statement) => {
  await expect(sql.raw(statement).execute(server.context.database)).rejects.toThrow('append-only');
});
