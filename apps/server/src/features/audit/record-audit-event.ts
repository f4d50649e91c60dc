import type { Database } from '../../database/connection.ts';

export interface NewAuditEvent {
  companyId: string | null;
  /** null for the operator, the issuer or a job. */
  actorId: string | null;
  cardId?: string;
  /** `<subject>.<past tense verb>`, for example `card.locked`. */
  action: string;
  oldValues?: object;
  newValues?: object;
  at: Date;
}

export async function recordAuditEvent(
  database: Database,
  { oldValues = {}, newValues = {}, ...event }: NewAuditEvent,
): Promise<void> {
  await database
    .insertInto('auditEvents')
    .values({ ...event, oldValues: JSON.stringify(oldValues), newValues: JSON.stringify(newValues) })
    .execute();
}
