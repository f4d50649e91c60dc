import { getCalendarDate } from '@corporate-card/core/periods';
import type { Perk } from '@corporate-card/core/schemas/perks';
import { sql } from 'kysely';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import type { Actor } from '../access/actor.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';

/** In the catalogue's order, without expired perks. */
export async function listPerks({ database, clock }: ServerContext, actor: Actor): Promise<Perk[]> {
  const today = getCalendarDate(clock.now(), actor.timeZone);
  return database
    .selectFrom('perks')
    .select(['id', 'partnerName', 'category', 'texts', 'url', 'promoCode', 'validUntil'])
    .where((row) => row.or([row('validUntil', 'is', null), row('validUntil', '>=', today)]))
    .orderBy('sortIndex')
    .$castTo<Perk>()
    .execute();
}

/** Replaces the whole catalogue and returns the ids of the perks that it no longer holds. */
export async function importPerks(database: Database, perks: Perk[], at: Date): Promise<string[]> {
  const perkIds = perks.map(({ id }) => id);
  return database.transaction().execute(async (transaction) => {
    // Serializes concurrent imports without blocking reads.
    await sql`lock table perks in exclusive mode`.execute(transaction);
    const oldPerks = await transaction.deleteFrom('perks').returningAll().execute();
    if (perks.length > 0) {
      await transaction
        .insertInto('perks')
        .values(perks.map((perk, sortIndex) => ({ ...perk, sortIndex })))
        .execute();
    }
    await recordAuditEvent(transaction, {
      companyId: null,
      actorId: null,
      action: 'perks.imported',
      oldValues: { perks: oldPerks },
      newValues: { perks },
      at,
    });
    return oldPerks.map(({ id }) => id).filter((id) => !perkIds.includes(id));
  });
}
