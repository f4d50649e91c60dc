import { idSchema } from '@corporate-card/core/schemas/primitives';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { DomainError } from '../../errors.ts';

/** Accepts the id, or the name in any case if only one company has it. */
export async function getCompany(database: Database, idOrName: string) {
  const text = idOrName.trim().normalize();
  const id = idSchema.safeParse(text).data;
  const [company, ...otherCompanies] = await database
    .selectFrom('companies')
    .select(['id', 'name', 'currency'])
    .where(
      id
        ? sql<boolean>`id = ${id}`
        : sql<boolean>`lower(normalize(name) collate "und-x-icu") = ${text.toLowerCase()}`,
    )
    .execute();
  if (!company) throw new DomainError('not_found', `company: No company has the id or name "${text}"`);
  if (otherCompanies.length > 0) {
    const ids = [company, ...otherCompanies].map((match) => match.id).join(', ');
    throw new DomainError(
      'conflict',
      `company: Several companies are named "${text}"; pass one of the ids ${ids}`,
    );
  }
  return company;
}
