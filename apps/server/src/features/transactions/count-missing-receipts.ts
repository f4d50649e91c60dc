import type { Database } from '../../database/connection.ts';

export async function countMissingReceipts(database: Database, companyId: string): Promise<number> {
  const { missingCount } = await database
    .selectFrom('missingReceiptCounts')
    .select((select) => select.fn.sum<number | null>('missingCount').as('missingCount'))
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
  return missingCount ?? 0;
}
